import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { applyByteEdits, byteEdits, FUZZ_OPTIONS } from '../../support/fuzzing.js';
import { BOUNDARY, createUploadParts, encodeMultipart, openUpload } from '../../support/multipart.js';
import { signInOverHttp } from '../../support/officeClient.js';
import { correctionOf, photoEntry, reportDocument, sampleFiles } from '../../support/reportDocument.js';
import { readStoredReport, startServer } from '../../support/server.js';

const RESPONSE_TIMEOUT_MS = 20000;

const server = await startServer({ limits: { rates: { refusedUploads: { max: 1e9, timeWindow: 60000 } } } });
after(server.stop);

const { company, code, officeKey } = await server.addCompany();

const createDocument = () => correctionOf(reportDocument({ photos: [photoEntry()], colleagues: ['Μαρία'] }));

/** Lists the path of every value in a document, and of one unknown key in every object. */
function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  const childPaths = Object.keys(value).flatMap((key) => [
    [key],
    ...listPaths(value[key]).map((path) => [key, ...path]),
  ]);
  return [['unknown'], ...childPaths];
}

const EDGE_CASE_JSON = [
  'null',
  '-0',
  '1e400',
  '-1',
  '0.5',
  '2147483648',
  'true',
  '[]',
  '[null]',
  '{}',
  '""',
  '" "',
  '"\\u0000"',
  '"\\ud800"',
  '{"toString":1}',
  '{"toJSON":1,"valueOf":1}',
  '{"__proto__":null}',
  '{"length":2}',
  '"2027-02-30T10:00:00+02:00"',
  '"1000-01-01T00:00Z"',
  '"2999-12-31T23:59:59.999999999-14:59"',
  JSON.stringify('ﷺ'.repeat(500)),
];

const jsonValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...EDGE_CASE_JSON) },
  { weight: 1, arbitrary: fc.json({ maxDepth: 2, stringUnit: 'binary' }) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }).map((text) => JSON.stringify(text)) },
  { weight: 1, arbitrary: fc.constant(undefined) },
);

/** Serializes `document` with the value at `path` replaced by `json`, or removed if `json` is undefined. */
function replaceJsonValue(document, path, json) {
  const copy = structuredClone(document);
  const parent = path.slice(0, -1).reduce((value, key) => value[key], copy);
  parent[path.at(-1)] = json && 'PLACEHOLDER';
  return JSON.stringify(copy).replace('"PLACEHOLDER"', () => json);
}

/** Sends `body` in HTTP chunks that end at `splitOffsets`. */
function sendInChunks(body, splitOffsets = []) {
  const upload = openUpload(server.url, code, { signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS) });
  let start = 0;
  for (const end of splitOffsets.toSorted((a, b) => a - b)) {
    upload.request.write(body.subarray(start, end));
    start = end;
  }
  upload.request.end(body.subarray(start));
  return upload.response;
}

async function assertAcceptedOrRefused(body, splitOffsets) {
  const { status, body: responseBody, error } = await sendInChunks(body, splitOffsets);
  assert.ifError(error);
  if (status === 201) return;
  assert.equal(status, 400);
  assert.match(responseBody.message, /^.+: ./s);
}

async function assertNoOrphanFiles() {
  const { Report } = server.database;
  assert.equal((await server.storedFiles()).length, (await Report.count()) + (await Report.sum('photoCount')));
}

/** One accepted report that the index could not process would break every page of its company. */
async function assertOfficeReadsReports() {
  const office = await signInOverHttp(server.url, officeKey);
  for (const path of ['/office/reports', '/office/reports/export.xlsx', '/office/reports/pdfs.zip']) {
    const response = await office.sendRequest(path);
    await response.arrayBuffer();
    assert.equal(response.status, 200, path);
  }
}

const SAMPLE_BODY = encodeMultipart(createUploadParts(createDocument()));
const boundaryOffsets = [...SAMPLE_BODY.toString('latin1').matchAll(BOUNDARY)].map(({ index }) => index);

// Parser faults cluster around boundaries and part headers.
const bodyOffset = fc.oneof(
  fc.nat(SAMPLE_BODY.length),
  fc
    .tuple(fc.constantFrom(...boundaryOffsets), fc.integer({ min: -6, max: 140 }))
    .map(([offset, distance]) => Math.max(0, offset + distance)),
);
const splitOffsets = fc.array(bodyOffset, { maxLength: 8 });

test('a document with any one value replaced is accepted or gets 400', async () => {
  const path = fc.constantFrom(...listPaths(createDocument()));
  const property = fc.asyncProperty(path, jsonValue, async (valuePath, json) => {
    const document = createDocument();
    const [reportPart, ...fileParts] = createUploadParts(document);
    const content = replaceJsonValue(document, valuePath, json);
    await assertAcceptedOrRefused(encodeMultipart([{ ...reportPart, content }, ...fileParts]));
  });

  await fc.assert(property, FUZZ_OPTIONS);
  await assertNoOrphanFiles();
  await assertOfficeReadsReports();
});

test('a corrupted multipart body is accepted or gets 400', async () => {
  const fragments = [
    '\r\n',
    '\r\n\r\n',
    '--',
    '"',
    '\0',
    `\r\n--${BOUNDARY}`,
    `\r\n--${BOUNDARY}\r\n`,
    `\r\n--${BOUNDARY}--`,
  ];
  const property = fc.asyncProperty(byteEdits(bodyOffset, fragments), splitOffsets, async (edits, offsets) => {
    const body = applyByteEdits(encodeMultipart(createUploadParts(createDocument())), edits);
    await assertAcceptedOrRefused(body, offsets);
  });

  await fc.assert(property, FUZZ_OPTIONS);
  await assertNoOrphanFiles();
});

test('a valid body is stored unchanged wherever its chunks are split', async () => {
  const property = fc.asyncProperty(splitOffsets, async (offsets) => {
    const document = createDocument();

    const response = await sendInChunks(encodeMultipart(createUploadParts(document)), offsets);

    assert.deepEqual(response, { status: 201, body: { id: document.id } });
    assert.deepEqual(await readStoredReport(server, company.id, document.id), { document, ...sampleFiles(document) });
  });

  await fc.assert(property, { ...FUZZ_OPTIONS, examples: [[[...SAMPLE_BODY.keys()]]] });
});
