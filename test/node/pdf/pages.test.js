import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '@fieldslip/rules';
import { createPdfPrinter } from '../../../dev/host/pdfPrinter.js';
import { samplePicturesFor } from '../../../dev/samples/reportPictures.js';
import { CSS_PAGE_MARGIN, MARGIN_POINTS } from '../../../src/services/device/paper.js';
import renderReportHtml from '../../../src/services/pdf/reportHtml.js';
import { readPdf } from '../../support/pdf.js';
import { correctionOf, photoEntry, reportDocument } from '../../support/reportDocument.js';

const printer = createPdfPrinter();
after(() => printer.close());

const print = async (report) =>
  readPdf(
    await printer.print(renderReportHtml(report, await samplePicturesFor(report), { pageMargin: CSS_PAGE_MARGIN })),
  );

const createArray = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));
const countOccurrences = (text, substring) => text.split(substring).length - 1;
const createNumberedWords = (stem, count) => createArray(count, (index) => `${stem}${index};`);

function assertContains({ text }, substrings) {
  assert.deepEqual(
    substrings.filter((substring) => !text.includes(substring)),
    [],
  );
}

function assertPageLayout({ pages }) {
  const edge = MARGIN_POINTS - 2;
  for (const [index, { width, height, runs, images }] of pages.entries()) {
    const aboveFooter = [...runs.filter(({ box }) => box.top > edge), ...images];
    assert.notEqual(aboveFooter.length, 0, `page ${index + 1} is blank`);
    for (const { box, text = 'an image' } of aboveFooter) {
      const room = Math.min(box.left, box.bottom, width - box.right, height - box.top);
      assert.ok(room >= edge, `${text} runs into the margin of page ${index + 1}`);
    }
  }
}

function assertSignedInOneBlock({ pages }, { number, signatures: [customer, technician] }) {
  const page = pages.find(({ text }) => text.includes('Υπογραφή πελάτη'));
  assertContains(page, [
    `${number}\nΔιάβασα`,
    `${customer.signerName}\nΥπογραφή πελάτη · 03/02/2027 10:45`,
    `${technician.signerName}\nΥπογραφή τεχνικού · 03/02/2027 10:45`,
  ]);
  assert.equal(page.images.filter(({ width, height }) => width / height > 2.5).length, 2);
}

test('a minimal report is one A4 page without its empty sections', async () => {
  const report = reportDocument({
    language: 'en',
    diagnosis: '',
    equipment: [],
    parts: [],
    customer: { vatNumber: null, address: '' },
  });
  const pdf = await print(report);

  assert.deepEqual(
    pdf.pages.map(({ width, height }) => [width, height].map((points) => Math.round((points / 72) * 25.4))),
    [[210, 297]],
  );
  assertContains(pdf, [
    'Service report A1-1',
    'Breakdown',
    'Tasks done',
    'Customer’s signature',
    'Technician’s signature',
  ]);
  assert.doesNotMatch(
    pdf.text,
    /Diagnosis|Equipment|Spare parts|[Pp]hoto|remarks|Address|Work site|Colleagues|null|false|undefined/,
  );
  assertPageLayout(pdf);
});

test('an ordinary report is signed on its first page, and its photos follow', async () => {
  const report = reportDocument({
    siteAddress: 'Υπόγειο λεβητοστάσιο',
    colleagues: ['Βοηθός Ένα', 'Βοηθός Δύο'],
    parts: createArray(4, (index) => ({ description: `Φλάντζα ${index}`, code: null, quantity: 1.5 })),
    photos: [photoEntry('Πριν'), photoEntry('Μετά')],
    needsAnotherVisit: true,
    customerRemarks: 'Να ελεγχθεί και ο κυκλοφορητής.',
  });
  const pdf = await print(report);

  assertContains(pdf.pages[0], [
    ...Object.values(report.company),
    ...[report.customer.name, report.customer.vatNumber, report.customer.address, report.siteAddress],
    ...['Βλάβη', '03/02/2027 09:15', '1:30', 'Βοηθός Ένα, Βοηθός Δύο', report.diagnosis, report.tasksDone],
    ...['LB24-000731', 'Φλάντζα 3 1,5', 'Απαιτείται νέα επίσκεψη', report.customerRemarks, 'Οι 2 φωτογραφίες'],
  ]);
  assertSignedInOneBlock({ pages: [pdf.pages[0]] }, report);
  assertContains(pdf.pages[1], ['Φωτογραφία 1 Πριν', 'Φωτογραφία 2 Μετά', report.number, '2 / 2']);
  assertPageLayout(pdf);
});

test('a report with every optional section and no photos fits one page', async () => {
  const original = reportDocument({
    customer: { phone: '210 000 0002', email: 'accounts@example.com' },
    siteAddress: 'Υπόγειο λεβητοστάσιο',
    diagnosis: createNumberedWords('αιτία', 2).join('\n'),
    colleagues: ['Βοηθός Ένα'],
    parts: createArray(4, (index) => ({ description: `Φλάντζα ${index}`, code: null, quantity: 1 })),
    needsAnotherVisit: true,
    customerRemarks: 'Να ελεγχθεί και ο κυκλοφορητής.',
  });
  assert.equal((await print(correctionOf(original))).pages.length, 1);
});

test('60 parts, very long texts and ten mixed photos print whole, at 200 dpi or more', async () => {
  const [diagnosis, tasksDone] = [createNumberedWords('αιτία', 1800), createNumberedWords('βήμα', 1800)];
  const [parts, captions] = [createNumberedWords('ανταλλακτικό', 60), createNumberedWords('λεζάντα', 10)];
  const report = reportDocument({
    diagnosis: diagnosis.join(' '),
    tasksDone: tasksDone.join(' '),
    parts: parts.map((description) => ({ description, code: 'Q'.repeat(40), quantity: 999999998.123456 })),
    photos: captions.map(photoEntry),
  });
  const pdf = await print(report);

  assertContains(pdf, [...diagnosis, ...tasksDone, ...parts, ...captions]);
  assert.equal(countOccurrences(pdf.text, '999999998,123456'), 60);
  assert.equal(pdf.images.length, 13);
  assert.ok(
    pdf.images.every(({ dpi }) => dpi >= 200),
    `${pdf.images.map(({ dpi }) => dpi)}`,
  );
  assertSignedInOneBlock(pdf, report);
  assertPageLayout(pdf);
});

test('the longest unbroken text in every field wraps inside the margins', async () => {
  const long = 'Q'.repeat(LIMITS.shortText);
  const details = { name: long, address: long, phone: long, email: long };
  const report = reportDocument({
    prefix: 'W'.repeat(LIMITS.prefix),
    sequence: LIMITS.sequence,
    company: { ...details, vatNumber: '' },
    customer: details,
    siteAddress: long,
    diagnosis: long,
    technician: long,
    colleagues: [long],
    equipment: [{ model: long, serial: long }],
    parts: [{ description: long, code: long, quantity: 1 }],
    photos: [photoEntry(long)],
  });
  const pdf = await print(report);

  assert.equal(countOccurrences(pdf.text, 'Q'), countOccurrences(JSON.stringify(report), 'Q'));
  assertPageLayout(pdf);
});

test('the signature block stays whole wherever the page ends', async () => {
  const pageCounts = new Set();
  for (const lineCount of [14, 18, 21, 24, 27]) {
    const report = reportDocument({ tasksDone: createNumberedWords('γραμμή', lineCount).join('\n') });
    const pdf = await print(report);
    assertSignedInOneBlock(pdf, report);
    assertPageLayout(pdf);
    pageCounts.add(pdf.pages.length);
  }
  assert.deepEqual([...pageCounts], [1, 2]);
});

test('typed text prints as typed, in the running footer too', async () => {
  const typed = 'Πίεση <2 bar & "R32"\n<img src=x> &amp; {{number}} $t(pdf.title)';
  const previous = { id: reportDocument().id, number: '$t(pdf.title){{x}}$&' };
  const pdf = await print(
    reportDocument({ prefix: '"</style>\\', diagnosis: typed, customerRemarks: typed, previous }),
  );

  assert.equal(countOccurrences(pdf.text, typed), 2);
  assert.equal(countOccurrences(pdf.text, '"</style>\\1'), 3);
  assertContains(pdf, [`Συνέχεια του ${previous.number}`]);
});

test('times print at their own offsets', async () => {
  const times = { arrivalAt: '2027-10-31T02:30:00+03:00', departureAt: '2027-10-31T04:30:00+02:00' };
  assertContains(await print(reportDocument(times)), ['31/10/2027 02:30', '31/10/2027 04:30', '3:00']);
});

test('a correction says which report it replaces', async () => {
  const pdf = await print(correctionOf(reportDocument({ language: 'en' })));
  assertContains(pdf, ['Service report A1-2', 'This report corrects and replaces A1-1']);
});

test('every page of an unsigned draft says so', async () => {
  const { number, prefix, sequence, signatures, signedAt, ...content } = reportDocument({
    language: 'en',
    tasksDone: createNumberedWords('line', 80).join('\n'),
  });
  const pdf = await print(content);

  assert.ok(pdf.pages.length > 1);
  pdf.pages.forEach((page) => assertContains(page, ['UNSIGNED DRAFT']));
  assert.doesNotMatch(pdf.text, /A1-1|’s signature/);
  assert.equal(pdf.images.length, 1);
});
