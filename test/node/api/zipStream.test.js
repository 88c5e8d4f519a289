import assert from 'node:assert/strict';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { createZipStream } from '../../../server/services/exports/zipStream.js';

const FILE = { name: 'A1-7 Φούρνος.pdf', modifiedAt: new Date('2027-02-03T10:45'), content: Buffer.from('content') };

const createAndOpenZip = async (files) => yauzl.fromBufferPromise(await buffer(createZipStream(files)));

async function readLastEntry(zip) {
  let lastEntry;
  for await (const entry of zip.eachEntry()) lastEntry = entry;
  return {
    name: lastEntry.fileName,
    modifiedAt: lastEntry.getLastModDate(),
    checksum: lastEntry.crc32,
    content: await text(await zip.openReadStreamPromise(lastEntry)),
  };
}

const EXPECTED_ENTRY = { ...FILE, checksum: crc32(FILE.content), content: 'content' };

test('an entry keeps its name, time, checksum and content', async () => {
  assert.deepEqual(await readLastEntry(await createAndOpenZip([FILE, FILE])), EXPECTED_ENTRY);
});

for (const entryCount of [0, 65537]) {
  test(`a zip of ${entryCount} files declares ${entryCount} entries`, async () => {
    assert.equal((await createAndOpenZip(Array(entryCount).fill(FILE))).entryCount, entryCount);
  });
}

test('an entry beyond 4 GB is readable', async (context) => {
  const directory = await mkdtemp(join(tmpdir(), 'fieldslip-zip-'));
  context.after(() => rm(directory, { recursive: true }));
  const zipPath = join(directory, 'large.zip');
  const zeros = Buffer.alloc(16 * 1024 * 1024);

  // The zeros are skipped, which leaves a sparse file.
  const zipFile = await open(zipPath, 'w');
  let position = 0;
  const stream = createZipStream([...Array(256).fill({ ...FILE, content: zeros }), FILE]);
  const writes = [];
  stream.on('data', (chunk) => {
    if (chunk !== zeros) writes.push(zipFile.write(chunk, { position }));
    position += chunk.length;
  });
  await finished(stream);
  await Promise.all(writes);
  await zipFile.close();

  const zip = await yauzl.openPromise(zipPath, { autoClose: false });
  context.after(() => zip.close());
  assert.deepEqual(await readLastEntry(zip), EXPECTED_ENTRY);
});
