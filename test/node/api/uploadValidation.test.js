import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '@fieldslip/rules';
import { encodeMultipart, sendUpload } from '../../support/multipart.js';
import { createJpeg, createPdf, photoEntry, reportDocument } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

const { code } = await server.addCompany();

const createReportPart = (overrides) => ({ name: 'report', content: JSON.stringify(reportDocument(overrides)) });

const REPORT = createReportPart();
const REPORT_WITH_PHOTO = createReportPart({ photos: [photoEntry()] });
const PDF = { name: 'pdf', fileName: 'report.pdf', content: createPdf(100) };
const PHOTO = { name: 'photos', fileName: 'photo.jpg', content: createJpeg(100) };
const DEEP_ARRAY = '['.repeat(200000) + ']'.repeat(200000);

const prependMembers = (json) => ({ name: 'report', content: `{${json},${REPORT.content.slice(1)}` });

// Each case is its title, the field that the message must name, and the parts.
const INVALID_UPLOADS = [
  ['a missing report', 'report', [PDF]],
  ['a repeated report', 'report', [REPORT, REPORT, PDF]],
  ['malformed JSON', 'report', [{ name: 'report', content: '{"id":' }, PDF]],
  ['invalid UTF-8', 'report', [{ name: 'report', content: Buffer.from([0x22, 0xe1, 0x22]) }, PDF]],
  ['a null document', 'report', [{ name: 'report', content: 'null' }, PDF]],
  ['deep nesting', 'report', [prependMembers(`"x":${DEEP_ARRAY}`), PDF]],
  ['deep nesting under a repeated key', 'report', [prependMembers(`"x":${DEEP_ARRAY},"x":1`), PDF]],
  ['an unknown format', 'report.format', [createReportPart({ format: 2 }), PDF]],
  ['a malformed id', 'report.id', [createReportPart({ id: '../1' }), PDF]],
  ['a number that is not prefix and sequence', 'report.number', [createReportPart({ number: 'B7' }), PDF]],
  ['a wrong total', 'report.totalMinutes', [createReportPart({ totalMinutes: 1 }), PDF]],
  ['no signatures', 'report.signatures', [createReportPart({ signatures: [] }), PDF]],
  ['a NUL character', 'report.diagnosis', [createReportPart({ diagnosis: 'a\0' }), PDF]],
  ['a long text over its limit', 'report.diagnosis', [createReportPart({ diagnosis: 'α'.repeat(20001) }), PDF]],
  ['a short text over its limit', 'report.siteAddress', [createReportPart({ siteAddress: 'α'.repeat(501) }), PDF]],
  ['201 rows', 'report.equipment', [createReportPart({ equipment: Array(201).fill({ model: '', serial: '' }) }), PDF]],
  ['a missing PDF', 'pdf', [REPORT]],
  ['a repeated PDF', 'pdf', [REPORT, PDF, PDF]],
  ['an empty PDF', 'pdf', [REPORT, { ...PDF, content: '' }]],
  ['a JPEG sent as the PDF', 'pdf', [REPORT, { ...PDF, content: PHOTO.content }]],
  ['a missing photo', 'photos', [REPORT_WITH_PHOTO, PDF]],
  ['an extra photo', 'photos', [REPORT, PDF, PHOTO]],
  ['eleven photos', 'photos', [...Array(11).fill(PHOTO), REPORT, PDF]],
  ['a PDF sent as a photo', 'photos[0]', [REPORT_WITH_PHOTO, PDF, { ...PHOTO, content: PDF.content }]],
  ['an unknown file', 'attachment', [REPORT, PDF, { ...PDF, name: 'attachment' }]],
];

const OVERSIZED_UPLOADS = [
  ['a document over 1 MB', 'report', [{ name: 'report', content: ' '.repeat(LIMITS.documentBytes + 1) }, PDF]],
  ['a PDF over 25 MB', 'pdf', [REPORT, { ...PDF, content: createPdf(LIMITS.pdfBytes + 1) }]],
  [
    'a photo over 5 MB',
    'photos[0]',
    [REPORT_WITH_PHOTO, PDF, { ...PHOTO, content: createJpeg(LIMITS.photoBytes + 1) }],
  ],
];

for (const [expectedStatus, cases] of [
  [400, INVALID_UPLOADS],
  [413, OVERSIZED_UPLOADS],
]) {
  for (const [title, expectedField, parts] of cases) {
    test(`an upload with ${title} gets ${expectedStatus} naming ${expectedField}, and stores nothing`, async () => {
      const { status, body } = await sendUpload(server.url, code, encodeMultipart(parts));

      assert.equal(status, expectedStatus);
      assert.equal(body.message.split(':')[0], expectedField);
      assert.equal(await server.database.Report.count(), 0);
      assert.deepEqual(await server.storedFiles(), []);
    });
  }
}

for (const contentType of ['application/json', 'multipart/form-data', 'multipart/form-data; boundary=""']) {
  test(`a body of type "${contentType}" gets 400`, async () => {
    const { status } = await sendUpload(server.url, code, REPORT.content, { headers: { 'content-type': contentType } });
    assert.equal(status, 400);
  });
}
