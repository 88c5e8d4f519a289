import assert from 'node:assert/strict';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { pdfZipStream } from '../../../server/services/exports/pdfZip.js';
import { workbookStream } from '../../../server/services/exports/workbook.js';
import { reportDocument, sampleFiles } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';
import { openWorkbook, tableWords } from '../../support/tables.js';

const t = await tableWords('en');

async function exported(documents) {
  const stream = workbookStream(
    documents.map((document) => ({ document, invoicing: 'open' })),
    { t },
  );
  return (await openWorkbook(await buffer(stream))).worksheets.map((sheet) => {
    const [headings, ...rows] = sheet.getSheetValues().filter(Boolean);
    return rows.map((row) => Object.fromEntries(headings.flatMap((heading, at) => [[heading, row[at]]])));
  });
}

test('the workbook keeps texts as texts, numbers as numbers, and the times of the PDF', async () => {
  const diagnosis = 'Πίεση <2 bar & "R32"\nδεύτερη γραμμή';
  const [[visit], parts] = await exported([
    reportDocument({
      customer: { name: '=SUM(A1:A9)' },
      arrivalAt: '2027-03-28T00:30:00+02:00',
      departureAt: '2027-03-28T04:00:00+03:00',
      diagnosis,
      parts: [
        { description: '+Ψυκτικό', code: '007', quantity: 1.5 },
        { description: 'Φίλτρο', code: null, quantity: 2 },
      ],
    }),
  ]);
  assert.deepEqual(
    [visit.Number, visit.Customer, visit['VAT number'], visit.Hours, visit.Diagnosis],
    ['A1-1', '=SUM(A1:A9)', '099900015', 2.5, diagnosis],
  );
  assert.deepEqual(
    [visit.Date, visit.Arrival, visit.Departure],
    ['00:00', '00:30', '04:00'].map((clock) => new Date(`2027-03-28T${clock}Z`)),
  );
  assert.deepEqual(
    parts.map((part) => [part.Number, part.Code, part.Description, part.Quantity]),
    [
      ['A1-1', '007', '+Ψυκτικό', 1.5],
      ['A1-1', undefined, 'Φίλτρο', 2],
    ],
  );
});

test('a part of a replaced report is marked as replaced', async () => {
  const stream = workbookStream([{ document: reportDocument(), invoicing: 'replaced' }], { t });

  const [, partsSheet] = (await openWorkbook(await buffer(stream))).worksheets;

  assert.deepEqual(partsSheet.lastColumn.values.filter(Boolean), ['Invoicing', 'common.invoicing.replaced']);
});

test('both sheets are whole and in order, with no report or with thousands', async () => {
  assert.deepEqual(await exported([]), [[], []]);
  const documents = Array.from({ length: 2000 }, (_, at) => reportDocument({ sequence: at + 1, tasksDone: '\uffff' }));
  for (const rows of await exported(documents)) {
    assert.deepEqual(
      rows.map((row) => row.Number),
      documents.map(({ number }) => number),
    );
  }
});

test('a download that is given up stops reading reports', async () => {
  let stopped;
  const wasStopped = new Promise((resolve) => (stopped = resolve));
  async function* endless() {
    try {
      for (;;) yield { document: reportDocument(), invoicing: 'open' };
    } finally {
      stopped(true);
    }
  }
  const stream = workbookStream(endless(), { t });
  let bytes = 0;
  for await (const chunk of stream) if ((bytes += chunk.length) > 50000) break;
  assert.equal(await wasStopped, true);
});

test('a failure while reading breaks the download, so that no short file passes for whole', async () => {
  async function* failing() {
    yield* [];
    throw new Error('connection lost');
  }
  for (const streamOf of [workbookStream, pdfZipStream]) {
    await assert.rejects(once(streamOf(failing(), { t }).resume(), 'end'), /connection lost/);
  }
});

test('the zip holds every PDF under a safe name of its own', async (context) => {
  const server = await startServer();
  context.after(() => server.stop());
  const { code } = await server.addCompany();
  const customer = { name: '../Φούρνος: "Α/Β"' };
  const documents = [reportDocument({ customer }), reportDocument({ customer, prefix: 'a1-' })];
  for (const document of documents) await server.upload(code, document);

  const reports = await server.database.Report.findAll({ order: ['receivedAt'] });
  const entries = unzipSync(await buffer(pdfZipStream(reports, server.services.files)));
  assert.deepEqual(Object.keys(entries), ['A1-1 Φούρνος Α Β.pdf', 'a1-1 #2 Φούρνος Α Β.pdf']);
  assert.deepEqual(
    Object.values(entries).map((pdf) => Buffer.from(pdf)),
    documents.map((document) => sampleFiles(document).pdf),
  );
});
