import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { createMemoryBackend } from '../../../dev/backend/index.js';
import { BAKERY } from '../busyPhone.js';
import { LOGO_PNG } from '../phone.js';
import { withApp } from './appProcess.js';
import { FATAL_MODES } from './faultInjector.js';
import { damageUnsyncedFiles } from './powerCut.js';
import {
  assertDatabaseIntegrity,
  assertNoOrphanedFiles,
  assertReportsPrintable,
  assertTextNotStored,
  readState,
} from './storedState.js';

const FULL_DISK = { mode: 'diskFull', writeIndex: 0 };

/** Runs `work(app, environment)` on a phone that already has a company, a signed report and a draft to lose. */
export function withPopulatedApp(work) {
  const memoryBackend = createMemoryBackend();
  const { backend } = memoryBackend.connect();
  return withApp({ backend }, async (app) => {
    const { phone } = app;
    const companyId = await phone.addCompany({ logoUri: phone.device.files.addTemporary(LOGO_PNG) });
    await phone.writeReport(companyId, { customer: BAKERY });
    await phone.addPhotos(await phone.drafts.start({ companyId }));
    return work(app, { memoryBackend, backend });
  });
}

/**
 * Prepares `scenario` on `app`, then runs it without a fault on a copy of the storage. That reference run gives the
 * operation's `writeCount` and `expectedState`, which includes every report number and counter.
 */
export async function prepareOperation(app, { memoryBackend, backend }, scenario) {
  const context = await scenario.prepare(app.phone, memoryBackend);
  const run = (phone) => scenario.run(phone, context);
  const storage = app.phone.device.captureStorage();
  return withApp({ storage, backend }, async ({ phone, injector }) => {
    const initialState = await readState(phone);
    await run(phone);
    const writeCount = injector.getWriteCount();
    const expectedState = await readState(phone);
    assert.notDeepEqual(expectedState, initialState, 'The scenario changes no data');
    return { ...scenario, run, storage, backend, initialState, expectedState, writeCount };
  });
}

function assertNothingLost(state, { isResumable, initialState, expectedState }) {
  if (!isResumable) return assert.deepEqual(state, initialState);
  const lostRows = initialState.filter((row) => expectedState.includes(row) && !state.includes(row));
  assert.deepEqual(lostRows, []);
}

async function restartAfterPowerCut(app, operation, { writeIndex }) {
  const syncedFiles = new Map(operation.storage.files);
  await app.restart(null, (storage) => damageUnsyncedFiles(storage, (path) => !syncedFiles.has(path), writeIndex));
  const { phone } = app;
  if (operation.needsRerunAfterPowerCut) await operation.run(phone);
  // Every use of a PDF goes through `ensure`, which prints a damaged one again.
  for (const { id } of await phone.database.all('SELECT id FROM reports WHERE pdfPath IS NOT NULL')) {
    await phone.pdf.ensure(id);
  }
}

/**
 * Runs `operation` with `fault`. An acknowledged operation must be stored; a failed one must lose nothing, and a retry
 * must give the reference run's state. After an `ioError` the retry happens without a restart. A `writeIndex` equal
 * to the operation's `writeCount` places the fault right after the operation.
 */
export async function runWithFault(app, operation, fault) {
  app.injector.arm(fault);
  const [{ status }] = await Promise.allSettled([operation.run(app.phone)]);
  const wasKilled = FATAL_MODES.includes(fault.mode) && app.injector.getWriteCount() > fault.writeIndex;
  const wasAcknowledged = status === 'fulfilled' && !wasKilled;

  if (fault.mode === 'ioError') app.injector.arm(null);
  else if (fault.mode === 'powerCut') await restartAfterPowerCut(app, operation, fault);
  else await app.restart(app.injector.isDiskFull() ? FULL_DISK : null);

  const state = await readState(app.phone);
  if (!wasAcknowledged && !isDeepStrictEqual(state, operation.expectedState)) {
    assertNothingLost(state, operation);
    await operation.run(app.phone);
  }
  assert.deepEqual(await readState(app.phone), operation.expectedState);
}

/** Restarts `app`, and checks that it holds the result of `operation` and nothing else. */
export async function assertRecovered(app, { expectedState, erasedText }) {
  await app.restart();
  assert.deepEqual(await readState(app.phone), expectedState);
  await assertNoOrphanedFiles(app.phone);
  await assertDatabaseIntegrity(app.phone);
  if (erasedText) assertTextNotStored(app.phone, erasedText);
  await assertReportsPrintable(app.phone);
}

/** Checks one `fault` on a new copy of the operation's initial storage. */
export async function checkFault(operation, fault) {
  try {
    await withApp(operation, async (app) => {
      await runWithFault(app, operation, fault);
      await assertRecovered(app, operation);
    });
  } catch (cause) {
    throw new Error(`Check failed for mode=${fault.mode}, writeIndex=${fault.writeIndex}`, { cause });
  }
}

export const prepareScenario = (scenario) =>
  withPopulatedApp((app, environment) => prepareOperation(app, environment, scenario));
