import crc32 from 'crc-32';
import { imagePaths } from '../../reports/reportFiles.js';

// Where things are inside a backup. docs/formats.md describes it.

const MEGABYTE = 1024 * 1024;

export const BACKUP_FORMAT = 1;
export const MANIFEST_NAME = 'fieldslip-backup.json';

/** A part ends with the report that takes it past this, which keeps it under the 2 GiB that many apps accept. */
export const PART_BYTES = 2_000_000_000;
export const MAX_FILE_BYTES = 32 * MEGABYTE;
export const MAX_JSON_BYTES = 8 * MEGABYTE;

/** Records come in pages of one kind, and a page is all that either direction holds at once. */
export const MAX_PAGE_RECORDS = Object.freeze({
  numbers: 1000,
  tasks: 100,
  reports: 50,
  drafts: 50,
  restoredDrafts: 1000,
});
export const KINDS = Object.keys(MAX_PAGE_RECORDS);

export const pageName = (kind, index) => `fieldslip-data/${kind}-${index + 1}.json`;
const storedName = (path) => `fieldslip-data/${path}`;

/** The CRC-32 of what the customer signed. Unlike an entry's checksum, it reveals an edit in a repacked archive. */
export const getContentChecksum = (signedContent) => crc32.str(JSON.stringify(signedContent)) >>> 0;

const storedFiles = (paths) => [...new Set(paths.filter(Boolean))].map((path) => ({ path, name: storedName(path) }));

const FILE_LISTERS = {
  manifest: ({ companies, settings }) =>
    storedFiles([...companies.map(({ logoPath }) => logoPath), settings.signaturePath]),
  reports: ({ images, pdfPath, pdfName }) => [
    ...(pdfPath ? [{ path: pdfPath, name: pdfName, isPdf: true }] : []),
    ...storedFiles(imagePaths(images)),
  ],
  drafts: ({ logoPath, signatures, form }) =>
    storedFiles([
      logoPath,
      ...signatures.map(({ pngPath }) => pngPath),
      ...form.photos.flatMap(({ path, printPath, originalPath }) => [path, printPath, originalPath]),
    ]),
};

/**
 * The files of a record, each with its `path` on the phone, its `name` in the archive and its `digest`
 * (`{ size, checksum }`). A null digest marks a file that was missing from the phone; those are omitted.
 */
export const listFiles = (kind, record) =>
  (FILE_LISTERS[kind]?.(record) ?? [])
    .map((file) => ({ ...file, digest: record.digests?.[file.path] }))
    .filter(({ digest }) => digest !== null);
