import { imagePaths } from '../../reports/reportFiles.js';

// Where things are inside a backup. docs/formats.md describes it.

const MEGABYTE = 1024 * 1024;

export const BACKUP_FORMAT = 1;
export const MANIFEST_NAME = 'fieldslip-backup.json';

/** A part ends with the report that takes it past this, which keeps it under the 2 GiB that many apps accept. */
export const PART_BYTES = 2_000_000_000;
export const MOST_FILE_BYTES = 32 * MEGABYTE;
export const MOST_JSON_BYTES = 8 * MEGABYTE;

/** Records come in pages of one kind, and a page is all that either direction holds at once. */
export const RECORDS_A_PAGE = Object.freeze({
  numbers: 1000,
  tasks: 100,
  reports: 50,
  drafts: 50,
  restoredDrafts: 1000,
});
export const KINDS = Object.keys(RECORDS_A_PAGE);

export const pageName = (kind, index) => `fieldslip-data/${kind}-${index + 1}.json`;
export const storedName = (path) => `fieldslip-data/${path}`;

const storedFiles = (paths) => [...new Set(paths.filter(Boolean))].map((path) => ({ path, name: storedName(path) }));

const FILES_OF = {
  manifest: ({ companies, settings }) =>
    storedFiles([...companies.map(({ logoPath }) => logoPath), settings.signaturePath]),
  reports: ({ images, pdfPath, pdfName }) => [
    ...(pdfPath ? [{ path: pdfPath, name: pdfName }] : []),
    ...storedFiles(imagePaths(images)),
  ],
  drafts: ({ logoPath, signatures, form }) =>
    storedFiles([
      logoPath,
      ...signatures.map(({ pngPath }) => pngPath),
      ...form.photos.flatMap(({ path, printPath, originalPath }) => [path, printPath, originalPath]),
    ]),
};

/** A record's files, each with its `path` on the phone and its `name` in the archive, less those the phone had lost. */
export const filesOf = (kind, record) =>
  (FILES_OF[kind]?.(record) ?? []).filter(({ path }) => !record.lostFiles?.includes(path));
