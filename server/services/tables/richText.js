const ESCAPED = /_x([\da-f]{4})_/gi;

export const unescapeCell = (text) => text.replace(ESCAPED, (_, code) => String.fromCharCode(parseInt(code, 16)));

/** Joins the runs of a cell's text as their elements close, without the phonetic hints. */
export function createRichText() {
  let runs = [];
  return {
    onClose(name, text) {
      if (name === 't') runs.push(text);
      else if (name === 'rPh') runs.pop();
    },
    take() {
      const text = unescapeCell(runs.join(''));
      runs = [];
      return text;
    },
  };
}
