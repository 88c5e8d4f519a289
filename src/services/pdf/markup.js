import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  return value || value === 0 ? escapeHtml(value) : '';
}

/** Source that goes in as it is. Never for anything a user typed. */
export const trusted = (source) => new Markup(source);

/** A template tag that escapes every value, unless the value is itself markup. Absent values print nothing. */
export const markup = (parts, ...values) =>
  trusted(values.reduce((source, value, at) => source + sourceOf(value) + parts[at + 1], parts[0]));

/** A CSS string with every character escaped, so that none can end the string or the style element. */
export const cssString = (text) =>
  `"${[...text].map((character) => `\\${character.codePointAt(0).toString(16)} `).join('')}"`;
