import { readFile } from 'node:fs/promises';
import { fileNamePart } from '@fieldslip/rules';
import { createZipStream } from './zipStream.js';

async function* readPdfFiles(reports, files) {
  const occurrencesByNumber = new Map();
  for await (const report of reports) {
    const { number, customer, signedAt } = report.document;
    // Two reports can have the same number, and most file systems are case-insensitive.
    const key = fileNamePart(number).split(' ')[0].normalize().toLowerCase();
    const occurrence = (occurrencesByNumber.get(key) ?? 0) + 1;
    occurrencesByNumber.set(key, occurrence);
    yield {
      name: `${fileNamePart(number)}${occurrence > 1 ? ` #${occurrence}` : ''} ${fileNamePart(customer.name)}.pdf`,
      modifiedAt: new Date(signedAt.slice(0, 16)),
      content: await readFile(files.pdfPath(report)),
    };
  }
}

/** Streams the PDFs of `reports` as one zip, each named by its number and customer. */
export const pdfZipStream = (reports, files) => createZipStream(readPdfFiles(reports, files));
