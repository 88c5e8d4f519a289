import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { formProblems } from '../../../src/services/reports/formProblems.js';
import { at, startPhone } from '../../support/phone.js';

process.env.TZ = 'Europe/Athens';
let phone, companyId, draftId;

beforeEach(async () => {
  phone = await startPhone();
  phone.device.clock = new Date('2027-01-07T07:41:30Z');
  companyId = await phone.addCompany();
  draftId = await phone.drafts.start({ companyId });
});

const problemsOf = async () =>
  formProblems((await phone.drafts.get(draftId)).form).map(({ path, message }) => `${path} ${message}`);

test('a new draft arrives now, has no number, and lists what is missing in screen order', async () => {
  const [summary] = await phone.drafts.list(companyId);
  assert.deepEqual([summary.number, summary.arrivalAt], [null, '2027-01-07T09:41:00+02:00']);
  assert.deepEqual(await problemsOf(), [
    'customer.name customerNameRequired',
    'workType workTypeRequired',
    'departure.time timeRequired',
    'diagnosis workTextRequired',
    'technicianName technicianNameRequired',
  ]);
});

test('half-typed and wrong values survive a restart, each with its message', async () => {
  await phone.fillIn(draftId, {
    customer: { vatNumber: '0999', email: 'bakery' },
    departure: at('1'.repeat(5)),
    diagnosis: 'α'.repeat(20001),
    parts: [
      { id: 'empty', description: '', code: '', quantity: '1' },
      { id: 'typo', description: '', code: '', quantity: '1,,5' },
    ],
  });
  const { form } = await phone.drafts.get(draftId);
  phone = await phone.restart();
  assert.deepEqual((await phone.drafts.get(draftId)).form, form);
  assert.deepEqual(await problemsOf(), [
    'customer.vatNumber vatLength',
    'customer.email email',
    'departure.time timeFormat',
    'diagnosis longTextTooLong',
    'parts[1].description partRequired',
    'parts[1].quantity quantity',
  ]);
});

test('a report too large for the office cannot be signed', async () => {
  const text = '€'.repeat(500);
  const rows = Array.from({ length: 200 }, (_, id) => ({
    id,
    model: text,
    serial: text,
    description: text,
    code: text,
    quantity: '1',
  }));
  await phone.fillIn(draftId, { equipment: rows, parts: rows });
  await assert.rejects(phone.signAsCustomer(draftId), { code: 'validation.reportTooLarge' });
});

test('the document holds clean values and no empty rows', async () => {
  await phone.finish(draftId, {
    customer: { name: ' Φούρνος ', vatNumber: 'el 099.900.015' },
    arrival: at('930'),
    equipment: [{ id: 'empty', model: ' ', serial: '' }],
    parts: [
      { id: 'gas', description: 'R32', code: '', quantity: '1,5' },
      { id: 'empty', description: '', code: '', quantity: '' },
    ],
  });
  const { document } = await phone.reports.get(draftId);
  assert.deepEqual(document.customer, {
    name: 'Φούρνος',
    vatNumber: '099900015',
    address: '',
    phone: null,
    email: null,
  });
  assert.deepEqual([document.arrivalAt, document.totalMinutes], ['2027-01-07T09:30:00+02:00', 180]);
  assert.deepEqual([document.equipment, document.parts], [[], [{ description: 'R32', code: null, quantity: 1.5 }]]);
});

test('discarding leaves no file, case or customer', async () => {
  await phone.addPhotos(draftId);
  await phone.fillIn(draftId);
  await phone.signBoth(draftId);
  await phone.drafts.discard(draftId);
  assert.deepEqual([...phone.device.files.stored.keys()], []);
  for (const table of ['reports', 'drafts', 'signatures', 'cases', 'customers', 'trash']) {
    assert.deepEqual(await phone.database.all(`SELECT * FROM ${table}`), [], table);
  }
});

test('a task has one draft, for the matching customer, in the case that the office named', async () => {
  const customer = { name: 'Φούρνος', vatNumber: '099900015', address: 'Έδρα 1' };
  await phone.finish(draftId, { customer, equipment: [{ id: 'oven', model: 'Oven', serial: 'O-1' }] });
  const first = await phone.reports.get(draftId);
  const task = {
    companyId,
    id: 'task',
    customerName: 'ΦΟΥΡΝΟΣ ΟΕ',
    vatNumber: '099900015',
    address: 'Κατάστημα 2',
    caseId: first.caseId,
    workType: 'maintenance',
    dueAt: '2027-01-08T10:00:00Z',
    status: 'open',
  };
  await phone.database.transaction((tx) => tx.insert('assigned_tasks', task));

  const [id, again] = await Promise.all([1, 2].map(() => phone.drafts.startForTask(companyId, 'task')));
  const { form, previous, caseId } = await phone.drafts.get(id);
  assert.equal(again, id);
  assert.deepEqual([caseId, previous.id, form.customerId], [first.caseId, first.id, first.customerId]);
  assert.deepEqual(
    [form.customer.address, form.siteAddress, form.workType, form.equipment[0].serial],
    ['Έδρα 1', 'Κατάστημα 2', 'maintenance', 'O-1'],
  );

  await phone.finish(id);
  await assert.rejects(phone.drafts.startForTask(companyId, 'task'), { code: 'errors.taskGone' });
});
