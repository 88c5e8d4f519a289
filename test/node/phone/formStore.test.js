import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import createFormStore from '../../../src/hooks/editor/createFormStore.js';
import { startPhone } from '../../support/phone.js';

let phone, draftId;

beforeEach(async () => {
  phone = await startPhone();
  draftId = await phone.drafts.start({ companyId: await phone.addCompany() });
  await phone.fillIn(draftId);
});

const openForm = async () => createFormStore(phone.drafts, await phone.drafts.get(draftId));

test('a draft that is reopened while its saves are pending has the last edit', async () => {
  const closedForm = await openForm();
  closedForm.type('diagnosis', 'Low pressure');
  closedForm.save();
  closedForm.set('workType', 'training');
  closedForm.save();

  const { values } = (await openForm()).getState();

  assert.deepEqual([values.diagnosis, values.workType], ['Low pressure', 'training']);
});

test('a reload keeps text that was typed while it was pending', async () => {
  const form = await openForm();

  const pendingReload = form.reload();
  form.type('diagnosis', 'Low pressure');
  await Promise.all([pendingReload, form.save()]);

  assert.equal(form.getState().values.diagnosis, 'Low pressure');
});

test('settle waits for a pending reload, so the next step sees a new signature', async () => {
  const form = await openForm();
  await phone.signAsCustomer(draftId, 'Shift Manager');

  form.reload();
  await form.settle();

  assert.equal(form.getState().draft.signatures.customer.signerName, 'Shift Manager');
});
