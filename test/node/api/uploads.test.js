import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { LIMITS } from '@fieldslip/rules';
import { createUploadParts, encodeMultipart, sendUpload } from '../../support/multipart.js';
import { createJpeg, createPdf, photoEntry, reportDocument, sampleFiles } from '../../support/reportDocument.js';
import { readStoredReport, startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

const { company, code } = await server.addCompany();

const createDocument = (overrides) => reportDocument({ photos: [photoEntry(), photoEntry()], ...overrides });
const readReport = ({ id }) => readStoredReport(server, company.id, id);
const countFiles = async () => (await server.storedFiles()).length;
const getSortedStatuses = (responses) => responses.map(({ status }) => status).sort();

test('a new report gets 201 with its id', async () => {
  const document = createDocument();

  const response = await server.upload(code, document);

  assert.equal(response.status, 201);
  assert.deepEqual(await response.json(), { id: document.id });
});

test('the document, the PDF and the photos are stored unchanged and in order', async () => {
  const document = createDocument({ diagnosis: 'Πίεση <2 bar & "R32"\n$1 \\0 \'; --' });

  await server.upload(code, document);

  assert.deepEqual(await readReport(document), { document, ...sampleFiles(document) });
});

test('a retry gets 200 and changes nothing, even with different files', async () => {
  const document = createDocument();
  await server.upload(code, document);
  const fileCount = await countFiles();

  const response = await server.upload(code, document, { pdf: createPdf(99), photos: [createJpeg(9), createJpeg(9)] });

  assert.equal(response.status, 200);
  assert.deepEqual(await response.json(), { id: document.id });
  assert.deepEqual(await readReport(document), { document, ...sampleFiles(document) });
  assert.equal(await countFiles(), fileCount);
});

test('a retry with different key order and whitespace gets 200', async () => {
  const document = createDocument();
  await server.upload(code, document);
  const reformatted = JSON.stringify(Object.fromEntries(Object.entries(document).reverse()), null, 2);

  assert.equal((await server.upload(code, reformatted, sampleFiles(document))).status, 200);
});

test('eight concurrent retries get one 201 and seven 200, and store one set of files', async () => {
  const document = createDocument();
  const fileCount = await countFiles();

  const responses = await Promise.all(Array.from({ length: 8 }, () => server.upload(code, document)));

  assert.deepEqual(getSortedStatuses(responses), [200, 200, 200, 200, 200, 200, 200, 201]);
  assert.deepEqual(await readReport(document), { document, ...sampleFiles(document) });
  assert.equal(await countFiles(), fileCount + 3);
});

test('a different document under a stored id gets 409 and changes nothing', async () => {
  const document = createDocument();
  await server.upload(code, document);
  const fileCount = await countFiles();

  const response = await server.upload(code, { ...document, diagnosis: 'Άλλη διάγνωση' });

  assert.equal(response.status, 409);
  assert.deepEqual(await readReport(document), { document, ...sampleFiles(document) });
  assert.equal(await countFiles(), fileCount);
});

test('of concurrent different documents under one id, the one that gets 201 is stored', async () => {
  const id = randomUUID();
  const documents = Array.from({ length: 8 }, () => createDocument({ id }));

  const responses = await Promise.all(documents.map((document) => server.upload(code, document)));

  assert.deepEqual(getSortedStatuses(responses), [201, 409, 409, 409, 409, 409, 409, 409]);
  const document = documents[responses.findIndex(({ status }) => status === 201)];
  assert.deepEqual(await readReport(document), { document, ...sampleFiles(document) });
});

test('two reports with the same number are both stored', async () => {
  const documents = [createDocument({ sequence: 77 }), createDocument({ sequence: 77 })];

  for (const document of documents) assert.equal((await server.upload(code, document)).status, 201);

  for (const document of documents) assert.deepEqual((await readReport(document)).document, document);
});

test('two companies can store different reports under the same id', async () => {
  const document = createDocument();
  await server.upload(code, document);
  const { code: otherCode } = await server.addCompany();

  assert.equal((await server.upload(otherCode, createDocument({ id: document.id }))).status, 201);
  assert.deepEqual(await readReport(document), { document, ...sampleFiles(document) });
});

test('an unknown prefix, task and previous report are accepted', async () => {
  const document = createDocument({ prefix: 'ΩΩ', taskId: 'unknown', previous: { id: randomUUID(), number: 'X9' } });
  assert.equal((await server.upload(code, document)).status, 201);
});

test('unknown document fields are stored', async () => {
  const document = createDocument({ futureField: { nested: [1, 'two'] } });

  await server.upload(code, document);

  assert.deepEqual((await readReport(document)).document, document);
});

test('the report field may follow the files', async () => {
  const [reportPart, ...fileParts] = createUploadParts(createDocument());
  assert.equal((await sendUpload(server.url, code, encodeMultipart([...fileParts, reportPart]))).status, 201);
});

test('the report field may be labelled application/json', async () => {
  const [reportPart, ...fileParts] = createUploadParts(createDocument());
  const body = encodeMultipart([{ ...reportPart, contentType: 'application/json' }, ...fileParts]);
  assert.equal((await sendUpload(server.url, code, body)).status, 201);
});

test('an unknown text field is ignored', async () => {
  const body = encodeMultipart([{ name: 'appVersion', content: '9.0' }, ...createUploadParts(createDocument())]);
  assert.equal((await sendUpload(server.url, code, body)).status, 201);
});

test('an upload at every byte limit is accepted', async () => {
  const document = createDocument({ photos: Array.from({ length: LIMITS.photos }, () => photoEntry()) });
  const json = JSON.stringify(document);
  const paddedJson = json + ' '.repeat(LIMITS.documentBytes - Buffer.byteLength(json));
  const files = { pdf: createPdf(LIMITS.pdfBytes), photos: Array(LIMITS.photos).fill(createJpeg(LIMITS.photoBytes)) };

  assert.equal((await server.upload(code, paddedJson, files)).status, 201);
});

test('the database rejects an update of a stored report', async () => {
  const document = createDocument();
  await server.upload(code, document);

  const update = server.database.Report.update({ document: {} }, { where: { id: document.id } });

  await assert.rejects(update, /A signed report never changes/);
});
