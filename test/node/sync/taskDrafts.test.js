import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startLinkedPhone } from '../../support/linkedPhone.js';

/** Assigns a task with `fields`, fetches it and returns the draft that tapping it opens. */
async function openTask({ phone, companyId, addTask }, fields) {
  const task = addTask(fields);
  await phone.pullToRefresh();
  return phone.drafts.get(await phone.drafts.startForTask(companyId, task.id));
}

test("a task's draft is prefilled with its customer and work type", async (t) => {
  const contact = { address: 'Οδός 1', vatNumber: '099900015', phone: '210 000 0002' };
  const { form } = await openTask(await startLinkedPhone(t), {
    ...contact,
    customerName: 'Πελάτης',
    workType: 'upgrade',
  });
  assert.deepEqual(form.customer, { ...contact, name: 'Πελάτης', email: '' });
  assert.equal(form.workType, 'upgrade');
});

test("a task's draft uses the stored customer with the same VAT number", async (t) => {
  const fixture = await startLinkedPhone(t);
  const { phone, companyId } = fixture;
  const { id } = await phone.finalizeReport(companyId, { customer: { vatNumber: '099900015' } });
  const { form } = await openTask(fixture, { vatNumber: '099900015' });
  assert.equal(form.customerId, (await phone.reports.get(id)).customerId);
});

test('a task with a caseId continues that case', async (t) => {
  const fixture = await startLinkedPhone(t);
  const { id } = await fixture.phone.finalizeReport(fixture.companyId);
  const { caseId } = await fixture.phone.reports.get(id);
  const draft = await openTask(fixture, { caseId });
  assert.deepEqual({ caseId: draft.caseId, previousId: draft.previous.id }, { caseId, previousId: id });
});

test('a task with an unknown caseId opens a case under that id', async (t) => {
  const draft = await openTask(await startLinkedPhone(t), { caseId: 'case-of-a-colleague' });
  assert.equal(draft.caseId, 'case-of-a-colleague');
});

test('opening a task again returns the same draft', async (t) => {
  const fixture = await startLinkedPhone(t);
  const { id, taskId } = await openTask(fixture);
  assert.equal(await fixture.phone.drafts.startForTask(fixture.companyId, taskId), id);
});

test("the roster's isSelf row supplies the technician name when Settings has none", async (t) => {
  const { form } = await openTask(await startLinkedPhone(t));
  assert.equal(form.technicianName, 'Νίκος Δοκιμής');
});

test('a task with a numeric id and only the required fields opens a draft', async (t) => {
  const { phone, companyId, setRouteMode } = await startLinkedPhone(t);
  const task = { id: 7, customerName: 'Πελάτης', dueAt: '2027-03-01T09:00:00Z', status: 'open', unknownField: 1 };
  setRouteMode('/tasks', { status: 200, body: [task] });
  await phone.pullToRefresh();
  const { form } = await phone.drafts.get(await phone.drafts.startForTask(companyId, '7'));
  assert.equal(form.customer.name, 'Πελάτης');
});
