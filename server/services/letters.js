const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Counts as a spreadsheet names its columns: 1 is A, 26 is Z and 27 is AA. */
export const lettersOf = (ordinal) =>
  ordinal === 0
    ? ''
    : lettersOf(Math.floor((ordinal - 1) / ALPHABET.length)) + ALPHABET[(ordinal - 1) % ALPHABET.length];
