import { columnOf, putCell } from './cells.js';

const RANGE = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/;

/**
 * A cell merged over several rows has its value only in the first. Answers a function that fills it into the others,
 * given the rows in order. `ranges` are like `C2:C5`.
 */
export function mergedCellFiller(ranges) {
  const startingAt = new Map();
  for (const range of ranges) {
    const [, letters, first, last] = RANGE.exec(range) ?? [];
    if (first === last) continue;
    if (!startingAt.has(Number(first))) startingAt.set(Number(first), []);
    startingAt.get(Number(first)).push({ column: columnOf(letters), last: Number(last) });
  }

  const running = new Map();
  return ({ line, cells }) => {
    for (const [column, { last, value }] of running) {
      if (line > last) running.delete(column);
      else putCell(cells, column, value);
    }
    for (const { column, last } of startingAt.get(line) ?? []) {
      if (cells[column]) running.set(column, { last, value: cells[column] });
    }
  };
}
