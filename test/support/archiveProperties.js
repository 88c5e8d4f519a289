import assert from 'node:assert/strict';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import ArchiveError from '../../src/services/backup/ArchiveError.js';
import { backUp, inspect, restore, withJsonChanged } from './backup.js';
import { assertDatabaseIntegrity, assertReportsPrintable, readState } from './faults/storedState.js';
import { startPhone } from './phone.js';

// `undefined` deletes a property.
const REPLACEMENT_VALUES = [
  ...[undefined, null, true, 0, -1, 1.5, 2 ** 53, [], [null], [{}], {}],
  ...['', ' ', 'x', '__proto__', 'constructor', '../../x.png', '/etc/x.png', 'logos/x.png', '2027-02-31T10:00:00Z'],
  '00000000-0000-4000-8000-000000000000',
];

/** Restores `archive` on a new phone and passes that to `checkRestored`, or asserts a refusal that changed nothing. */
async function checkRefusedOrRestored(archive, checkRestored) {
  const phone = await startPhone();
  try {
    const initialState = await readState(phone);
    const [{ reason: error }] = await Promise.allSettled([restore(phone, [archive])]);
    if (!error) return await checkRestored(phone);
    if (!(error instanceof ArchiveError)) throw error;
    assert.deepEqual(await readState(phone), initialState);
    assert.equal(phone.device.files.stored.size, 0);
  } finally {
    phone.device.sqlite.close();
  }
}

// A PDF whose directory entry is corrupted is printed again, so states are compared after printing.
async function readPrintedState(phone) {
  await assertReportsPrintable(phone);
  return readState(phone);
}

/** Property: with bytes overwritten, inserted, removed or cut off, `archive` is refused or restores the same data. */
export async function createCorruptionProperty(archive) {
  const expectedState = await checkRefusedOrRestored(archive, readPrintedState);
  const bytes = Buffer.from(archive);
  const directoryOffset = bytes.readUInt32LE(bytes.length - 6);
  const corruption = fc.record({
    offset: fc.oneof(fc.noBias(fc.nat(directoryOffset)), fc.integer({ min: directoryOffset, max: bytes.length - 1 })),
    inserted: fc.uint8Array({ maxLength: 8 }),
    removedCount: fc.option(fc.constantFrom(0, 1, 4096, Infinity), { freq: 2 }),
  });

  return fc.asyncProperty(corruption, ({ offset, inserted, removedCount }) => {
    const remainder = bytes.subarray(offset + (removedCount ?? inserted.length));
    return checkRefusedOrRestored(Buffer.concat([bytes.subarray(0, offset), inserted, remainder]), async (phone) => {
      assert.deepEqual(await readPrintedState(phone), expectedState);
    });
  });
}

function listJsonPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listJsonPaths(child).map((path) => [key, ...path]),
  ]);
}

async function assertUsable(phone) {
  await assertDatabaseIntegrity(phone);
  for (const { id: companyId } of await phone.companies.list()) {
    await phone.history.reports({ companyId });
    await phone.sync.tasks(companyId);
    for (const { id } of await phone.drafts.list(companyId)) await phone.signing.review(id);
  }
  await inspect(phone, await backUp(phone));
}

/** Property: with one JSON value replaced and valid checksums, `archive` is refused or restores to a working phone. */
export function createJsonMutationProperty(archive) {
  const targets = Object.entries(unzipSync(archive))
    .filter(([name]) => name.endsWith('.json'))
    .flatMap(([name, bytes]) => listJsonPaths(JSON.parse(strFromU8(bytes))).map((path) => ({ name, path })));
  const target = fc.noBias(fc.constantFrom(...targets));

  return fc.asyncProperty(target, fc.constantFrom(...REPLACEMENT_VALUES), ({ name, path }, value) => {
    const mutated = withJsonChanged(archive, name, (json) => {
      const parent = path.slice(0, -1).reduce((node, key) => node[key], json);
      parent[path.at(-1)] = value;
    });
    return checkRefusedOrRestored(mutated, assertUsable);
  });
}
