import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { openZip } from '../../../src/services/backup/zip/openZip.js';
import { writeZip } from '../../../src/services/backup/zip/writeZip.js';
import { createMemoryFiles } from '../../support/memoryFiles.js';

/** Writes `entries` as a zip, and reads it with both our reader and fflate's. */
async function writeAndOpenZip(entries, options) {
  const files = createMemoryFiles();
  await writeZip({ files, path: 'test.zip', modifiedAt: new Date(0) }, async (zip) => {
    for (const [name, bytes] of Object.entries(entries)) await zip.add(name, bytes, options);
  });
  assert.deepEqual([...files.stored.keys()], ['test.zip']);
  const names = [];
  const zip = await openZip(await files.openReader(await files.uriOf('test.zip')));
  const findEntries = await zip.createIndex(
    ({ name }) => name,
    ({ name }) => names.push(name),
  );
  const read = async (name, maxBytes) => zip.readContent((await findEntries(name))[0], maxBytes);
  return { names, read, unpacked: unzipSync(await files.read('test.zip')) };
}

for (const compress of [false, true]) {
  test(`${compress ? 'compressed' : 'stored'} files come back whole, even those that hold a zip's own signatures`, async () => {
    const entries = {
      'Εταιρεία/κενό.pdf': new Uint8Array(0),
      'large.jpg': Uint8Array.from({ length: 700000 }, (_, at) => (at * at) % 251),
      'photo.jpg': zipSync({ 'inner.txt': strToU8('inside') }),
    };
    const { names, read, unpacked } = await writeAndOpenZip(entries, { compress });
    assert.deepEqual(names, Object.keys(entries));
    assert.deepEqual({ ...unpacked }, entries);
    for (const name of names) assert.deepEqual(await read(name, Infinity), entries[name]);
  });
}

test('an archive holds more than 65,535 entries', async () => {
  const entries = Object.fromEntries(Array.from({ length: 66000 }, (_, at) => [`${at}.txt`, strToU8(`${at}`)]));
  const { names, read, unpacked } = await writeAndOpenZip(entries);
  assert.deepEqual([names.length, Object.keys(unpacked).length], [66000, 66000]);
  for (const at of [65999, 0, 65535]) assert.deepEqual(await read(`${at}.txt`, 5), strToU8(`${at}`));
});
