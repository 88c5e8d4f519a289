const MEGABYTE = 1024 * 1024;

export const LIMITS = Object.freeze({
  photos: 10,
  photoBytes: 5 * MEGABYTE,
  pdfBytes: 25 * MEGABYTE,
  documentBytes: MEGABYTE,
  longText: 20000,
  shortText: 500,
  rows: 200,
  prefix: 20,
  sequence: 999999999,
  quantity: 999999999,
  setupCodeBytes: 800,
});
