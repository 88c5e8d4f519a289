import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startPhone } from '../../support/phone.js';

const CUSTOMER_EDITS = {
  'correcting the name': [{ name: 'Φούρνς' }, { name: 'Φούρνος' }],
  'adding a VAT number and the legal name': [{ name: 'Φούρνος' }, { name: 'Άρτος Α.Ε.', vatNumber: '099900015' }],
  'correcting the VAT number': [{ vatNumber: '999000020' }, { vatNumber: '099900015' }],
};

for (const [editName, [originalCustomer, editedCustomer]] of Object.entries(CUSTOMER_EDITS)) {
  test(`a continuation stays in its case after ${editName}`, async () => {
    const phone = await startPhone();
    const { id, number } = await phone.writeReport(await phone.addCompany(), { customer: originalCustomer });

    const continuation = await phone.finish(await phone.drafts.continueFrom(id), { customer: editedCustomer });

    const { document } = await phone.reports.get(continuation.id);
    assert.equal(document.case.id, (await phone.reports.get(id)).caseId);
    assert.deepEqual(document.previous, { id, number });
  });
}

test('a continuation that is typed over with another business opens a new case', async () => {
  const phone = await startPhone();
  const bakery = { name: 'Φούρνος', address: 'Οδός 1', vatNumber: '999000020' };
  const butcher = { name: 'Κρεοπωλείο', address: 'Οδός 2', vatNumber: '099900015' };
  const { id } = await phone.writeReport(await phone.addCompany(), { customer: bakery });

  const continuation = await phone.finish(await phone.drafts.continueFrom(id), { customer: butcher });

  const { document } = await phone.reports.get(continuation.id);
  assert.equal(document.case.id, continuation.id);
  assert.equal(document.previous, null);
});
