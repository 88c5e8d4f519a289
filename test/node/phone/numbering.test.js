import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { startPhone } from '../../support/phone.js';

const eraseReport = async (phone, { id }) => phone.customers.erase((await phone.reports.get(id)).customerId);

test('each company counts on its own', async () => {
  const phone = await startPhone();
  const ids = [await phone.addCompany({ prefix: 'A', nextNumber: '7' }), await phone.addCompany({ prefix: 'B' })];
  const reports = await Promise.all(ids.map((id) => phone.writeReport(id)));
  assert.deepEqual(
    reports.map(({ number }) => number),
    ['A7', 'B1'],
  );
  assert.deepEqual(
    (await phone.companies.list()).map(({ nextNumber }) => nextNumber),
    [8, 2],
  );
});

test('a double tap takes one number', async () => {
  const phone = await startPhone();
  const companyId = await phone.addCompany();
  const id = await phone.drafts.start({ companyId });
  await phone.fillIn(id);
  await phone.signBoth(id);
  const answers = await Promise.all([phone.signing.finalize(id), phone.signing.finalize(id)]);
  assert.deepEqual(
    answers.map(({ number }) => number),
    ['A1', 'A1'],
  );
  assert.equal((await phone.companies.get(companyId)).nextNumber, 2);
});

test('a used number is refused under any prefix that spells it, also after its report is erased', async () => {
  const phone = await startPhone();
  const companyId = await phone.addCompany({ nextNumber: 11 });
  await eraseReport(phone, await phone.writeReport(companyId));
  for (const [prefix, nextNumber] of [
    ['A', 11],
    ['A1', 1],
    ['a', 11],
    ['Α', 11],
  ]) {
    const values = { number: prefix + nextNumber, next: nextNumber + 1 };
    await assert.rejects(phone.companies.edit(companyId, { prefix, nextNumber }), {
      code: 'errors.numberUsed',
      values,
    });
  }
});

test('a company erased for good and added again does not start over', async () => {
  const phone = await startPhone();
  const companyId = await phone.addCompany();
  await phone.writeReport(companyId);
  await phone.companies.edit(companyId, { vatNumber: '999000018' });
  await phone.companies.remove(companyId);
  await phone.companies.erase(companyId);
  await assert.rejects(phone.addCompany({ vatNumber: '999000018' }), { code: 'errors.numberUsed' });
});

test('no run of reports, erasures and counter edits repeats a number', async () => {
  const series = fc.record({
    prefix: fc.constantFrom('', '1', 'A', 'A1'),
    nextNumber: fc.integer({ min: 1, max: 12 }),
  });
  const steps = fc.array(fc.record({ series, reports: fc.nat(3), erase: fc.boolean() }), {
    minLength: 4,
    maxLength: 10,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (plan) => {
      const phone = await startPhone();
      const companyId = await phone.addCompany();
      const issued = [];
      for (const step of plan) {
        const edit = phone.companies.edit(companyId, step.series);
        await (issued.includes(step.series.prefix + step.series.nextNumber) ? assert.rejects(edit) : edit);
        for (let count = 0; count < step.reports; count += 1) {
          const { nextReportNumber } = await phone.companies.get(companyId);
          const report = await phone.writeReport(companyId);
          assert.equal(report.number, nextReportNumber);
          assert.ok(!issued.includes(report.number), `${report.number} was issued twice`);
          issued.push(report.number);
          if (step.erase) await eraseReport(phone, report);
        }
      }
    }),
    { seed: 7, numRuns: 25 },
  );
});
