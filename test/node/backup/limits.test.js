import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { constants, deflateRawSync } from 'node:zlib';
import { unzipSync } from 'fflate';
import { MANIFEST_NAME } from '../../../src/services/backup/archive/layout.js';
import {
  DEFLATED,
  directoryEnd,
  directoryEntry,
  zip64End,
  zip64Locator,
} from '../../../src/services/backup/zip/records.js';
import { backUp, withJsonChanged } from '../../support/backup.js';
import { startBusyPhone } from '../../support/busyPhone.js';
import { buildRawZip, toRawEntries } from '../../support/rawZip.js';

const MIB = 1024 * 1024;
const MEMORY_CAP_MB = 128;
const INSPECT_SCRIPT = join(import.meta.dirname, '../../support/inspectArchiveProcess.js');
const REPORTS_PAGE = 'fieldslip-data/reports-1.json';

const { phone } = await startBusyPhone();
const [archive] = await backUp(phone);
const entries = toRawEntries(unzipSync(archive));

const overrideEntries = (nameSuffix, fields) =>
  buildRawZip(entries.map((entry) => (entry.name.endsWith(nameSuffix) ? { ...entry, ...fields } : entry)));

/** Deflate data that inflates to 1 GiB of zeros. */
function createDeflateBomb() {
  const block = deflateRawSync(Buffer.alloc(MIB), { finishFlush: constants.Z_FULL_FLUSH });
  return Buffer.concat(Array(1024).fill(block));
}

function createZipWithEntryCount(entryCount) {
  const directory = Buffer.alloc(entryCount * directoryEntry.length, directoryEntry.encode({}));
  return Buffer.concat([
    directory,
    zip64End.encode({ entries: entryCount, directorySize: directory.length }),
    zip64Locator.encode({ offset: directory.length }),
    directoryEnd.encode({}),
  ]);
}

function inspectInChildProcess(archivePath) {
  const command = [process.execPath, `--max-old-space-size=${MEMORY_CAP_MB}`, INSPECT_SCRIPT, archivePath];
  // On Linux a direct child inherits this process's peak RSS, so a shell forks it instead.
  return JSON.parse(execFileSync('sh', ['-c', '"$@"; exit $?', 'sh', ...command]));
}

const CASES = {
  'an archive of 4 GiB': { reason: 'oversized', createBytes: () => archive, sparseSize: 4096 * MIB },
  'an archive of 1,000,001 entries': { reason: 'oversized', createBytes: () => createZipWithEntryCount(1_000_001) },
  'a file over 32 MiB': { reason: 'oversized', createBytes: () => overrideEntries('.pdf', { size: 32 * MIB + 1 }) },
  'a page over 8 MiB': { reason: 'oversized', createBytes: () => overrideEntries(REPORTS_PAGE, { size: 8 * MIB + 1 }) },
  'an entry that declares 1 KiB and inflates to 1 GiB': {
    reason: 'damaged',
    createBytes: () => overrideEntries(MANIFEST_NAME, { data: createDeflateBomb(), method: DEFLATED, size: 1024 }),
  },
  'an archive of 60,000 entries with one name': {
    reason: 'damaged',
    createBytes: () => buildRawZip(Array(60_000).fill({ name: 'x', data: new Uint8Array(0) })),
  },
  'a page of 51 reports': {
    reason: 'damaged',
    createBytes: () => withJsonChanged(archive, REPORTS_PAGE, (page) => page.push(...Array(45).fill(page[0]))),
  },
  'a report with 500,000 parts': {
    reason: 'damaged',
    createBytes: () =>
      withJsonChanged(archive, REPORTS_PAGE, ([{ document }]) => {
        document.parts = Array(500_000).fill({});
      }),
  },
  'a manifest with 1,001 companies': {
    reason: 'damaged',
    createBytes: () =>
      withJsonChanged(archive, MANIFEST_NAME, ({ companies }) => {
        while (companies.length <= 1000) companies.push({ ...companies[0], id: `company-${companies.length}` });
      }),
  },
};

for (const [description, { reason, createBytes, sparseSize }] of Object.entries(CASES)) {
  test(`${description} is refused within ${MEMORY_CAP_MB} MB of memory`, (t) => {
    const directory = mkdtempSync(join(tmpdir(), 'fieldslip-limits-'));
    t.after(() => rmSync(directory, { recursive: true }));
    const archivePath = join(directory, 'archive.zip');
    writeFileSync(archivePath, createBytes());
    if (sparseSize) truncateSync(archivePath, sparseSize);

    const { errorCode, memoryGrowthMb } = inspectInChildProcess(archivePath);

    assert.equal(errorCode, `backup.errors.${reason}`);
    assert.ok(memoryGrowthMb < MEMORY_CAP_MB, `memoryGrowthMb=${memoryGrowthMb}`);
  });
}
