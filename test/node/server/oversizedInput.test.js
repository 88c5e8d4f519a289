// The server runs with a capped heap, and each input is endless or far larger than the cap.
import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { after, test } from 'node:test';
import { MEGABYTE, SERVER_LIMITS } from '../../../server/limits.js';
import {
  BOUNDARY,
  createUploadParts,
  encodeMultipart,
  encodePartHeader,
  openUpload,
  sendUpload,
} from '../../support/multipart.js';
import { signInOverHttp } from '../../support/officeClient.js';
import { createJpeg, createPdf, reportDocument } from '../../support/reportDocument.js';
import { createStorage } from '../../support/server.js';
import { parsePeakMemory, PEAK_MEMORY_ENV, spawnServer } from '../../support/serverProcess.js';
import { rawXlsx } from '../../support/tables.js';

const MAX_HEAP_MB = 128;
const MAX_RSS_MB = 512;
// Allowance for the bytes that are in socket buffers when the response arrives.
const IN_FLIGHT_BYTES = 64 * MEGABYTE;

let log = '';
const storage = await createStorage();
const { code, officeKey } = await storage.addCompany();
const server = await spawnServer(
  { ...storage.env, NODE_OPTIONS: `${PEAK_MEMORY_ENV.NODE_OPTIONS} --max-old-space-size=${MAX_HEAP_MB}` },
  { onLog: (line) => (log += line) },
);
after(() => server.stop('SIGKILL').then(storage.remove));

const office = await signInOverHttp(server.url, officeKey, { 'accept-language': 'en' });

/** Sends `prefixChunks` and then repeats `filler` until the server responds. */
async function sendEndlessUpload(prefixChunks, filler = 'x') {
  const chunk = Buffer.from(filler.repeat(MEGABYTE / filler.length));
  const upload = openUpload(server.url, code);
  for (const prefixChunk of prefixChunks) upload.request.write(prefixChunk);
  try {
    for (let sentBytes = 0; sentBytes < SERVER_LIMITS.uploadBytes + IN_FLIGHT_BYTES; sentBytes += chunk.length) {
      const written = new Promise((resolve) => upload.request.write(chunk, () => setImmediate(resolve)));
      const response = await Promise.race([upload.response, written]);
      if (response) return response;
    }
    return assert.fail('The server did not respond to a body far over its limit');
  } finally {
    upload.request.destroy();
  }
}

const ENDLESS_UPLOADS = [
  ['document', [encodePartHeader({ name: 'report' })]],
  ['PDF', [encodePartHeader({ name: 'pdf', fileName: 'a' }), createPdf(10)]],
  ['photo', [encodePartHeader({ name: 'photos', fileName: 'a' }), createJpeg(10)]],
  ['unknown text field', [encodePartHeader({ name: 'unknown' })]],
  ['preamble', []],
  ['part header', [`--${BOUNDARY}\r\nContent-Type: `]],
  ['part without Content-Disposition', [`--${BOUNDARY}\r\nContent-Type: text/plain\r\n\r\n`]],
];

for (const [title, prefixChunks] of ENDLESS_UPLOADS) {
  test(`an upload with an endless ${title} gets 413`, async () => {
    assert.equal((await sendEndlessUpload(prefixChunks)).status, 413);
    assert.deepEqual(await storage.storedFiles(), []);
  });
}

test('an upload with endless parts gets 400', async () => {
  assert.equal((await sendEndlessUpload([], `${encodePartHeader({ name: 'unknown' })}x\r\n`)).status, 400);
});

test('a Content-Length over the limit gets 413 before any of the body is sent', async (context) => {
  const upload = openUpload(server.url, code, { headers: { 'content-length': SERVER_LIMITS.uploadBytes + 1 } });
  context.after(() => upload.request.destroy());

  upload.request.flushHeaders();

  assert.equal((await upload.response).status, 413);
});

test('a document with 300,000 rows gets 400', async () => {
  const body = encodeMultipart(createUploadParts(reportDocument({ parts: Array(300000).fill({}) })));
  assert.match((await sendUpload(server.url, code, body)).body.message, /^report\.parts: /);
});

const CSV_HEADER = 'Customer,Date\n';
const SHEET_HEADER = '<worksheet><row><c t="str"><v>Customer</v></c><c t="str"><v>Date</v></c></row>';

const repeatToSize = (text, megabytes) => text.repeat((megabytes * MEGABYTE) / text.length);
const createCsv = (text, megabytes) => Buffer.from(CSV_HEADER + repeatToSize(text, megabytes));

function createWorkbook(xml, megabytes) {
  const chunks = [SHEET_HEADER, ...Array(megabytes).fill(repeatToSize(xml, 1)), '</worksheet>'];
  return rawXlsx({ sheet: Readable.from(chunks, { objectMode: false }) });
}

const OVERSIZED_TASK_FILES = [
  ['of 20 MB', () => createCsv('x', 20), /larger than 2 MB/],
  ['with 400,000 rows', () => createCsv('a,b\n', 1.6), /more than 5000 rows/],
  ['with 100,000 empty lines', () => createCsv('\n', 0.1), /no rows under them/],
  ['with 500,000 columns', () => createCsv(',', 0.5), /no rows under them/],
  ['with an unclosed quote', () => Buffer.from(`${CSV_HEADER}"${repeatToSize('x', 1.9)}`), /longer than 1 MB/],
  ['that unpacks to 200 MB', () => createWorkbook('<row/>', 200), /holds too much/],
  ['with a million nested elements', () => createWorkbook('<a>', 3), /damaged/],
  [
    'with 60,000 rows in distant columns',
    () => createWorkbook('<row><c r="AMJ1"><v>1</v></c></row>', 2),
    /no rows under them/,
  ],
];

for (const [title, createFile, expectedMessage] of OVERSIZED_TASK_FILES) {
  test(`a task file ${title} is refused with a message`, async () => {
    const { status, text } = await office.postForm('/office/tasks/import', { file: await createFile() });

    assert.equal(status, 400);
    assert.match(text, expectedMessage);
  });
}

test(`the server’s resident memory stays under ${MAX_RSS_MB} MB throughout`, async () => {
  assert.equal(await server.stop(), 0);
  assert.ok(parsePeakMemory(log) < MAX_RSS_MB, `Peak RSS was ${parsePeakMemory(log)} MB`);
});
