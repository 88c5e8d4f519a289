// Control characters and broken surrogate pairs, which PostgreSQL and spreadsheets cannot hold.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/gu;

const LATIN_LOOKALIKES = 'abezhikmnoptyx';
const GREEK_TWINS = 'αβεζηικμνορτυχ';
const TWIN_OF = { ς: 'σ', ...Object.fromEntries([...LATIN_LOOKALIKES].map((letter, at) => [letter, GREEK_TWINS[at]])) };
const HAS_TWIN = new RegExp(`[ς${LATIN_LOOKALIKES}]`, 'g');

export const isStorableText = (text) => text.search(UNSTORABLE) === -1;

/** Typed or pasted text as it is stored: trimmed, with plain line breaks. */
export const cleanText = (typed) =>
  (typed ?? '')
    .replace(/\r\n?|[\v\f]/g, '\n')
    .replace(UNSTORABLE, '')
    .trim();

/** Text as lists order it: no case, accents or extra spaces, and each alphabet kept apart. */
export const sortKeyOf = (text) =>
  cleanText(text).normalize('NFKD').toLowerCase().replace(/\p{M}/gu, '').replace(/\s+/g, ' ').trim();

/** Text as it is compared: also without final sigma, and with Latin twins of Greek capitals read as Greek. */
export const foldText = (text) => sortKeyOf(text).replace(HAS_TWIN, (letter) => TWIN_OF[letter]);

export const utf8Length = (text) => new TextEncoder().encode(text).length;

/** Users' text as one part of a file name that every system accepts. */
export function fileNamePart(text) {
  const plain = cleanText(text).replace(/[\s\p{Cf}<>:"/\\|?*%#]+/gu, ' ');
  return (
    [...plain]
      .slice(0, 50)
      .join('')
      .replace(/^[. ]+|[. ]+$/g, '') || '_'
  );
}
