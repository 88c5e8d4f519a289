import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { reportSearchText, searchWords } from '@fieldslip/rules';
import { createCompanyWithReports } from '../../../bench/support/bulkReports.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

// More reports than MAX_SELECTIVE_MATCHES, so that these queries cover all three forms of the text predicate.
const { company, customers } = await createCompanyWithReports(server, { reportCount: 2100 });
const QUERIES = [customers[0].name, 'A1-2', 'και', '1', 'και 1 θάλαμος'];

const reports = await server.database.Report.findAll({ raw: true });
const searchTexts = reports.map(({ document }) => reportSearchText(document));

for (const q of QUERIES) {
  test(`"${q}" matches as many reports as a substring search of every document`, async () => {
    const expectedCount = searchTexts.filter((text) => searchWords(q).every((word) => text.includes(word))).length;
    const { count, replacedCount } = await server.services.reportSearch.getTotals(company.id, { q });
    assert.ok(expectedCount > 0);
    assert.equal(count + replacedCount, expectedCount);
  });
}
