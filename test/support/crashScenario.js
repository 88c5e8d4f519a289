import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { faker } from '@faker-js/faker/locale/el';
import { withStorage } from '../../server/commands/withStorage.js';
import { createReportIndex } from '../../server/services/office/reportIndex/index.js';
import { createUploadParts, encodeMultipart, sendUpload } from './multipart.js';
import { createPdf, photoEntry, reportDocument, sampleFiles } from './reportDocument.js';
import { createStorage, expireUploadMarkers, readStoredReport, terminateConnections } from './server.js';
import { spawnServer } from './serverProcess.js';

const RETRY_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 100;
const PDF_PADDING = createPdf(100 * 1024);

function createFiles(document) {
  const { pdf, photos } = sampleFiles(document);
  return { pdf: Buffer.concat([pdf, PDF_PADDING]), photos };
}

/** Retries as the phone does: after no response or a 503, on a random instance. */
async function uploadUntilAcknowledged({ instances, setupCode, counts }, document) {
  const body = encodeMultipart(createUploadParts(document, createFiles(document)));
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const instance = faker.helpers.arrayElement(instances);
    const response = await sendUpload(instance.url, setupCode, body);
    if (response.status === 200) counts.alreadyStored += 1;
    if (response.status === 200 || response.status === 201) return;
    // Another test's server can bind the port of a killed instance.
    const isRetryable = response.error || response.status === 503 || (instance.isKilled && response.status === 401);
    assert.ok(isRetryable, `Unexpected response: ${JSON.stringify(response)}`);
    counts.retries += 1;
    await setTimeout(RETRY_DELAY_MS * (attempt + 1));
  }
  assert.fail(`Report ${document.id} was not acknowledged in ${MAX_ATTEMPT_COUNT} attempts`);
}

/** A unique application name spares an instance during start-up, when a lost connection is a reported failure. */
async function startInstance({ env }) {
  const applicationName = randomUUID();
  const databaseUrl = new URL(env.DATABASE_URL);
  databaseUrl.searchParams.set('application_name', applicationName);
  return { applicationName, ...(await spawnServer({ ...env, DATABASE_URL: databaseUrl.href })) };
}

async function terminateInstanceConnections({ instances, storage, counts }) {
  for (const { applicationName } of instances) {
    counts.terminatedConnections += await terminateConnections(storage.databaseName, applicationName);
  }
}

async function killAndRestartInstance({ instances, storage, counts }) {
  const index = counts.kills % instances.length;
  instances[index].isKilled = true;
  const exitCode = await instances[index].stop('SIGKILL');
  assert.equal(exitCode, null, 'An instance exited before it was killed');
  counts.kills += 1;
  instances[index] = await startInstance(storage);
}

async function assertStoredExactlyOnce(storage, companyId, documents) {
  await withStorage(storage.env, async ({ database, services }) => {
    // The sweep runs first, to show that it deletes all leftovers and no stored report's file.
    await expireUploadMarkers(storage);
    await services.sweeper.sweep();

    assert.equal(await database.Report.count(), documents.length);
    let expectedFileCount = 0;
    for (const document of documents) {
      const stored = await readStoredReport({ database, services }, companyId, document.id);
      assert.deepEqual(stored, { document, ...createFiles(document) });
      expectedFileCount += 1 + document.photos.length;
    }
    assert.equal((await storage.storedFiles()).length, expectedFileCount);

    await createReportIndex({ database }).indexPendingReports(companyId);
    assert.equal(await database.ReportIndexEntry.count(), documents.length);

    const [{ countedBytes }] = await database.select(
      'SELECT sum(bytes)::float8 AS "countedBytes" FROM storage_counters',
    );
    assert.equal(countedBytes, await database.Report.sum('bytes'));
  });
}

async function uploadUnderFaults(scenario, documents, uploadsPerSecond) {
  const endTime = Date.now() + (1000 * documents.length) / uploadsPerSecond;
  async function repeatFault(injectFault) {
    while (Date.now() < endTime) {
      await setTimeout(faker.number.int({ min: 200, max: 1000 }));
      await injectFault();
    }
  }

  const faults = Promise.allSettled([
    repeatFault(() => killAndRestartInstance(scenario)),
    repeatFault(() => terminateInstanceConnections(scenario)),
  ]);
  const uploads = await Promise.allSettled(
    documents.map(async (document, index) => {
      await setTimeout((index * 1000) / uploadsPerSecond);
      await uploadUntilAcknowledged(scenario, document);
    }),
  );

  const failure = [...(await faults), ...uploads].find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

/**
 * Uploads to two instances on one database and directory, while the instances are killed with SIGKILL and their
 * database connections are terminated. Throws unless every report is stored exactly once with all its files.
 * Returns the counts of reports, faults and retries.
 */
export async function runCrashScenario({ seed, durationSeconds, uploadsPerSecond }) {
  faker.seed(seed);
  const documents = Array.from({ length: durationSeconds * uploadsPerSecond }, (_, index) =>
    reportDocument({ sequence: index + 1, photos: Array.from({ length: faker.number.int(3) }, () => photoEntry()) }),
  );
  const counts = { reports: documents.length, kills: 0, terminatedConnections: 0, retries: 0, alreadyStored: 0 };
  const storage = await createStorage();
  const instances = [];
  try {
    const { code: setupCode } = await storage.addCompany();
    instances.push(await startInstance(storage));
    instances.push(await startInstance(storage));
    await uploadUnderFaults({ storage, instances, setupCode, counts }, documents, uploadsPerSecond);
    for (const instance of instances) assert.equal(await instance.stop('SIGKILL'), null, 'An instance had exited');
    await assertStoredExactlyOnce(storage, setupCode.companyId, documents);
    return counts;
  } finally {
    await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
    await storage.remove();
  }
}
