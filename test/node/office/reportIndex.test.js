import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { startServer } from '../../support/server.js';
import { createTestOffice, dumpCompanyRows, getTotalsText } from '../../support/testOffice.js';

const server = await startServer();
after(server.stop);

test('an upload is indexed without a page request', { timeout: 60000 }, async () => {
  const office = await createTestOffice(server);
  const { id, number } = await office.uploadReport();
  const findEntry = () => server.database.ReportIndexEntry.findOne({ where: { id } });
  while (!(await findEntry())) await setTimeout(200);
  assert.equal((await findEntry()).number, number);
});

test('concurrent uploads and page requests count every report once', async () => {
  const office = await createTestOffice(server);
  async function uploadAndList(sequence) {
    const { number } = await office.uploadReport({ sequence });
    assert.ok((await office.listNumbers({})).includes(number));
  }
  await Promise.all(Array.from({ length: 20 }, (_, index) => uploadAndList(index + 1)));
  assert.equal(getTotalsText(await office.searchReports({})), '20 reports · 30:00 hours');
});

test('the indexer discards the queued reports of an erased company', async () => {
  const office = await createTestOffice(server);
  await office.uploadReport();
  await server.services.erasure.eraseCompany(office.company.id);
  await server.services.reportIndex.indexNextBatches();
  assert.deepEqual(await dumpCompanyRows(server, office.company.id), {});
});
