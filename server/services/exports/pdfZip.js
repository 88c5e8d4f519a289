import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { fileNamePart } from '@fieldslip/rules';
import { makeZip } from 'client-zip';

async function* entriesOf(reports, files) {
  const holders = new Map();
  for await (const report of reports) {
    const { number, customer, signedAt } = report.document;
    // Two reports can hold one number, and most disks ignore letter case.
    const key = fileNamePart(number).split(' ')[0].normalize().toLowerCase();
    const holder = (holders.get(key) ?? 0) + 1;
    holders.set(key, holder);
    yield {
      name: `${fileNamePart(number)}${holder > 1 ? ` #${holder}` : ''} ${fileNamePart(customer.name)}.pdf`,
      lastModified: new Date(signedAt.slice(0, 16)),
      input: await readFile(files.pdfPath(report)),
    };
  }
}

/**
 * The PDFs of `reports` as one zip stream, each named for its number and customer. yazl, which zips the workbooks,
 * slows with the square of the number of files.
 */
export const pdfZipStream = (reports, files) =>
  Readable.from(makeZip(entriesOf(reports, files)), { objectMode: false });
