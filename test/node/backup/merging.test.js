import assert from 'node:assert/strict';
import { test } from 'node:test';
import { restoreFormOf, restoreFormSchema } from '../../../src/services/backup/restoring/restoreForm.js';
import { backUp, inspect, restore } from '../../support/backup.js';
import { BAKERY, startBusyPhone } from '../../support/busyPhone.js';
import { at, startPhone } from '../../support/phone.js';

const busy = await startBusyPhone();
const archives = await backUp(busy.phone);

const reportsOf = async (phone, companyId) => (await phone.history.reports({ companyId })).rows;

/** A new phone on which the backup's first company was typed in again, and its A7 written. */
async function phoneWithNamesake(company) {
  const phone = await startPhone();
  const companyId = await phone.addCompany({ name: 'Η ίδια, ξανά', vatNumber: '999000020', nextNumber: 7, ...company });
  await phone.writeReport(companyId, { customer: { ...BAKERY, name: 'Νέα Επωνυμία' } });
  return { phone, companyId };
}

test('a company is matched by its office, and keeps its token and series here', async (t) => {
  const phone = await startPhone({ backend: busy.line.backend });
  t.after(phone.stop);
  await phone.start();
  const companyId = await phone.sync.link(busy.code, { uploads: false });

  const { companiesToRescan } = await restore(phone, archives);

  const { portalToken, portalEnabled, nextReportNumber } = await phone.companies.get(companyId);
  assert.deepEqual([portalToken, portalEnabled, nextReportNumber], [busy.code.portalToken, false, 'A2-3']);
  assert.equal((await reportsOf(phone, companyId)).length, 2);
  assert.deepEqual(companiesToRescan, []);
});

test('a match by VAT number alone needs an answer, and no number below the counter is taken', async () => {
  const { phone } = await phoneWithNamesake({ nextNumber: 30 });
  const plan = await inspect(phone, archives);
  const [first, ...others] = restoreFormOf(plan).answers;
  const problemOf = (answer) =>
    restoreFormSchema(plan)
      .validate({ answers: [{ ...first, ...answer }, ...others] })
      .then(
        () => null,
        ({ message }) => message,
      );

  assert.equal(await problemOf({}), 'sameCompanyRequired');
  assert.equal(await problemOf({ isSame: false, nextNumber: '11' }), null);
  assert.equal(await problemOf({ isSame: false, nextNumber: '10' }), 'counterLowered');
  assert.equal(await problemOf({ isSame: true, nextNumber: '30' }), 'counterLowered');
  assert.equal(await problemOf({ isSame: true, nextNumber: '1.000' }), 'nextNumber');
  assert.equal(await problemOf({ isSame: true, nextNumber: ' 31 ' }), null);
});

test('merged companies share their customers, and two reports with one number are both kept and marked', async () => {
  const { phone, companyId } = await phoneWithNamesake();

  const { clashes } = await restore(phone, archives, { answers: [{ isSame: true }] });

  const reports = await reportsOf(phone, companyId);
  assert.equal(reports.length, 4);
  assert.deepEqual(
    reports.filter(({ hasClash }) => hasClash).map(({ number }) => number),
    ['A7', 'A7'],
  );
  assert.equal(clashes, 2);
  const { rows: customers } = await phone.customers.search({ companyId });
  assert.deepEqual(customers.map(({ name }) => name).sort(), ['Example Hotel', 'Νέα Επωνυμία']);
  const { name, nextReportNumber } = await phone.companies.get(companyId);
  assert.deepEqual([name, nextReportNumber], ['Η ίδια, ξανά', 'A11']);
});

test('companies that the user keeps apart stay apart', async () => {
  const { phone, companyId } = await phoneWithNamesake();
  await restore(phone, archives, { answers: [{ isSame: false }] });
  assert.equal((await reportsOf(phone, companyId)).length, 1);
  assert.equal((await reportsOf(phone, busy.companyId)).length, 3);
});

test('a counter rises to what the user confirms, and never falls', async () => {
  const phone = await startPhone();
  await restore(phone, archives, { answers: [{ nextNumber: '40' }] });
  await restore(phone, archives, { answers: [{ nextNumber: '2' }] });
  assert.equal((await phone.writeReport(busy.companyId)).number, 'A40');
});

test('the number of an erased report stays used on the next phone', async () => {
  const phone = await startPhone();
  await restore(phone, archives);
  await assert.rejects(phone.companies.edit(busy.companyId, { nextNumber: 10 }), { code: 'errors.numberUsed' });
});

test('a later backup adds its visits, closes their case and asks for what was since queued', async () => {
  const [phone, other] = [await startPhone(), await startPhone()];
  for (const each of [phone, other]) await restore(each, archives);
  const nextDay = { arrival: at('09:00', '2027-01-08'), departure: at('10:00', '2027-01-08') };
  await other.finish(await other.drafts.continueFrom(busy.reportId), nextDay);
  await other.sync.send(busy.reportId);

  await restore(phone, await backUp(other));

  const [filed] = (await phone.cases.ofCustomer({ customerId: busy.customerId })).rows;
  assert.deepEqual([filed.title, filed.status, filed.visits.length], ['Ψυκτικός θάλαμος', 'closed', 3]);
  assert.equal((await phone.reports.get(busy.reportId)).uploadState, 'pending');
});

test('a company removed here comes back with a backup in which it is in use', async () => {
  const phone = await startPhone();
  await restore(phone, archives);
  await phone.companies.remove(busy.linkedId);
  await phone.companies.restore(busy.removedId);
  await restore(phone, archives);
  assert.deepEqual(await phone.companies.listRemoved(), []);
});

test("settings chosen here stay, and another technician's signature is not taken", async () => {
  const phone = await startPhone();
  await phone.settings.update({ technicianName: 'Άλλος Τεχνικός', theme: 'dark' });
  await restore(phone, archives);
  const { technicianName, theme, leadMinutes, signaturePath } = phone.settings.get();
  assert.deepEqual([technicianName, theme, leadMinutes, signaturePath], ['Άλλος Τεχνικός', 'dark', 30, null]);
});

test('a draft here that a copy of this phone finalized is kept beside the report', async (t) => {
  const phone = await startPhone();
  const companyId = await phone.addCompany();
  t.mock.method(phone.device, 'newId', () => busy.reportId);
  await (await phone.restart()).drafts.start({ companyId });
  t.mock.restoreAll();
  await phone.addPhotos(busy.reportId);
  await phone.fillIn(busy.reportId, { diagnosis: 'Γράφτηκε μόνο εδώ.' });

  await restore(phone, archives);

  assert.equal((await phone.reports.get(busy.reportId)).number, 'A7');
  const { form } = await phone.drafts.get((await phone.drafts.list(companyId))[0].id);
  assert.equal(form.diagnosis, 'Γράφτηκε μόνο εδώ.');
  assert.ok(await phone.device.files.exists(form.photos[0].path));
});
