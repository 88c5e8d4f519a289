export const MOST_COLUMNS = 1024;

/** 0 for `A7`, 27 for `AB7`. */
export function columnOf(reference) {
  let column = 0;
  for (let at = 0; reference[at] >= 'A'; at += 1) column = column * 26 + (reference.charCodeAt(at) % 32);
  return column - 1;
}

/** Leaves `cells` sparse, because padding every row up to a distant column is slow. */
export function putCell(cells, column, text) {
  if (text !== '' && column < MOST_COLUMNS) cells[column] = text;
}
