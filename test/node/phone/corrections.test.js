import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { at, startPhone } from '../../support/phone.js';

let phone, companyId, original;

beforeEach(async () => {
  phone = await startPhone();
  companyId = await phone.addCompany({ nextNumber: 7 });
  const id = await phone.drafts.start({ companyId });
  await phone.addPhotos(id);
  await phone.signing.saveRemarks(id, 'Άργησε');
  await phone.finish(id, {
    siteAddress: 'Αποθήκη',
    needsAnotherVisit: true,
    equipment: [{ id: 'unit', model: 'CR-40', serial: 'S-1' }],
    parts: [{ id: 'gas', description: 'R32', code: 'G', quantity: '1,125' }],
    colleagues: [{ id: 'helper', fullName: 'Βοηθός' }],
  });
  original = await phone.reports.get(id);
});

const correct = async (id, fields) => phone.finish(await phone.drafts.continueFrom(id, { correction: true }), fields);

test('a continuation carries over customer, work site and equipment, and nothing else', async () => {
  const { form, caseId, previous, signatures } = await phone.drafts.get(await phone.drafts.continueFrom(original.id));
  assert.deepEqual([caseId, previous.number, form.customerId], [original.caseId, 'A7', original.customerId]);
  assert.deepEqual([form.siteAddress, form.equipment[0].serial], ['Αποθήκη', 'S-1']);
  assert.deepEqual([form.departure.time, form.diagnosis, form.parts, form.photos], ['', '', [], []]);
  assert.deepEqual(signatures, { customer: null, technician: null });
});

test('a correction starts as a copy without signatures, with its own files', async () => {
  const id = await phone.drafts.continueFrom(original.id);
  await phone.drafts.setCorrection(id, true);
  const { content, images } = await phone.signing.review(id);
  const links = {
    id,
    previous: { id: original.id, number: 'A7' },
    correction: { originalId: original.id, revision: 1 },
  };
  assert.deepEqual({ ...original.document, ...content }, { ...original.document, ...links });
  assert.deepEqual(images.signatures, { customer: null, technician: null });
  assert.ok(images.photos[0].path.includes(id));
});

test('a 2:30 visit totals 2:30 however often it is corrected, and the original stays as signed', async () => {
  const latest = await correct((await correct(original.id)).id, { diagnosis: 'Διορθωμένο' });
  const { rows } = await phone.history.reportsByMonth({ companyId });
  assert.deepEqual(rows[0].month, { key: '2027-01', count: 1, minutes: 150 });
  assert.deepEqual(
    rows.filter(({ isReplaced }) => !isReplaced).map(({ number }) => number),
    ['A9'],
  );

  const replaced = await phone.reports.get(original.id);
  assert.deepEqual([replaced.document, replaced.replacedBy], [original.document, latest]);
  assert.deepEqual((await phone.reports.get(latest.id)).document.correction, { originalId: original.id, revision: 2 });
});

test('only the latest version can be corrected, also by a draft begun earlier', async () => {
  const overtaken = await phone.drafts.continueFrom(original.id, { correction: true });
  await phone.signBoth(overtaken);
  await correct(original.id);
  await assert.rejects(correct(original.id), { code: 'errors.alreadyCorrected' });
  await assert.rejects(phone.signing.finalize(overtaken), { code: 'errors.alreadyCorrected' });
});

test('correcting an earlier visit does not reopen its case', async () => {
  await phone.finish(await phone.drafts.continueFrom(original.id), { arrival: at('12:00') });
  await correct(original.id);
  const [{ status, latestVisit }] = (await phone.cases.ofCustomer({ customerId: original.customerId })).rows;
  assert.deepEqual([status, latestVisit.number], ['closed', 'A8']);
});

test('a visit corrected to another customer outlives the erasure of the first', async () => {
  const { id } = await correct(original.id, { customer: { name: 'Ο σωστός πελάτης' } });
  await phone.customers.erase(original.customerId);
  const { customerId, images } = await phone.reports.get(id);
  assert.equal((await phone.cases.ofCustomer({ customerId })).rows[0].latestVisit.id, id);
  assert.ok(await phone.device.files.exists(images.photos[0].path));
});
