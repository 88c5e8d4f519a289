import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createCustomerFields } from '../../../src/services/reports/draftForms.js';
import { startPhone } from '../../support/phone.js';

const ORIGINAL_DETAILS = { name: 'Φούρνος', address: 'Οδός 1', phone: '210 000 0001' };
const EDITED_DETAILS = { name: 'Αρτοποιείο', address: 'Οδός 2', phone: '210 000 0002' };

let phone, companyId, report, customerId;

beforeEach(async () => {
  phone = await startPhone();
  companyId = await phone.addCompany();
  const fields = { customer: ORIGINAL_DETAILS, siteAddress: 'Υποκατάστημα', needsAnotherVisit: true };
  report = await phone.reports.get((await phone.writeReport(companyId, fields)).id);
  ({ customerId } = report);
});

const finalizeDraft = async (draftId, fields) => phone.reports.get((await phone.finish(draftId, fields)).id);
const finalizeCorrection = async () => finalizeDraft(await phone.drafts.continueFrom(report.id, { correction: true }));

async function insertTask(fields) {
  const { name: customerName, address } = ORIGINAL_DETAILS;
  const task = { companyId, id: 'task', customerName, address, dueAt: '2027-01-08T08:00:00Z', status: 'open' };
  await phone.database.transaction((tx) => tx.insert('assigned_tasks', { ...task, ...fields }));
}

async function startFollowUpDraft() {
  await insertTask({ caseId: report.caseId });
  return phone.drafts.get(await phone.drafts.startForTask(companyId, 'task'));
}

test('a correction stays with a customer who was renamed after the original report', async () => {
  await phone.customers.edit(customerId, EDITED_DETAILS);

  assert.equal((await finalizeCorrection()).customerId, customerId);
});

test("a correction does not revert later edits of the customer's record", async () => {
  await phone.customers.edit(customerId, EDITED_DETAILS);
  await finalizeCorrection();

  const { name, address, phone: phoneNumber } = await phone.customers.get(customerId);
  assert.deepEqual({ name, address, phone: phoneNumber }, EDITED_DETAILS);
});

test('erasing a renamed customer deletes a draft that was started under the old name', async () => {
  await phone.drafts.start({ companyId, customerId });
  await phone.customers.edit(customerId, EDITED_DETAILS);
  await phone.customers.erase(customerId);

  assert.deepEqual(await phone.drafts.list(companyId), []);
});

test('erasing a customer deletes their completed tasks, and no other task', async () => {
  await insertTask({ id: 'completed', status: 'done' });
  await insertTask({ id: 'open' });
  await insertTask({ id: 'other-customer', status: 'done', customerName: 'Κρεοπωλείο' });
  await insertTask({ id: 'reported', caseId: report.caseId, address: 'Υποκατάστημα' });
  await finalizeDraft(await phone.drafts.startForTask(companyId, 'reported'));
  await phone.customers.erase(customerId);

  const tasks = await phone.database.all('SELECT id FROM assigned_tasks ORDER BY id');
  assert.deepEqual(tasks, [{ id: 'open' }, { id: 'other-customer' }]);
});

test('a continuation that is changed to another customer opens a new case', async () => {
  const { document } = await finalizeDraft(await phone.drafts.continueFrom(report.id), {
    ...createCustomerFields({ name: 'Κρεοπωλείο' }),
    diagnosis: 'Νέα βλάβη',
  });

  assert.notEqual(document.case.id, report.caseId);
  assert.equal(document.case.title, 'Νέα βλάβη');
  assert.equal(document.previous, null);
});

test('a follow-up task continues the case of a customer who was renamed on the phone', async () => {
  await phone.customers.edit(customerId, EDITED_DETAILS);

  const draft = await startFollowUpDraft();
  assert.equal(draft.caseId, report.caseId);
  assert.equal(draft.form.customer.name, EDITED_DETAILS.name);
});

test("a follow-up task at the customer's own address does not inherit the previous work site", async () => {
  assert.equal((await startFollowUpDraft()).form.siteAddress, '');
});

/** The form of a draft in which the stored customer was picked and `edits` were then typed. */
async function createPickedForm(edits) {
  const fields = createCustomerFields(await phone.customers.get(customerId));
  return { ...fields, customer: { ...fields.customer, ...edits } };
}

const predictOutcome = async (edits) => phone.customers.predictOutcome(companyId, await createPickedForm(edits));

test('a picked customer with another address is predicted to stay the same customer', async () => {
  assert.equal((await predictOutcome({ address: 'Οδός 9' })).kind, 'existing');
});

test('a picked customer without a VAT number is predicted to be new under another name', async () => {
  assert.equal((await predictOutcome({ name: 'Ταβέρνα' })).kind, 'new');
});

test('a picked customer with a VAT number is predicted to be renamed under another name', async () => {
  await phone.customers.edit(customerId, { ...ORIGINAL_DETAILS, vatNumber: '099900015' });

  assert.deepEqual(await predictOutcome({ name: 'Ταβέρνα' }), { kind: 'renamed', storedName: ORIGINAL_DETAILS.name });
});

test('a record that was renamed after the pick is not predicted to be renamed back', async () => {
  const form = await createPickedForm();
  await phone.customers.edit(customerId, EDITED_DETAILS);

  assert.equal((await phone.customers.predictOutcome(companyId, form)).kind, 'existing');
});
