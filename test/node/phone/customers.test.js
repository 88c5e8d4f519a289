import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, test } from 'node:test';
import { createMemoryDevice } from '../../support/memoryDevice.js';
import { at, startPhone } from '../../support/phone.js';

let phone, companyId;

beforeEach(async () => {
  phone = await startPhone();
  companyId = await phone.addCompany();
});

const customerOf = async ({ id }) => (await phone.reports.get(id)).customerId;
const visit = async (customer, company = companyId) => customerOf(await phone.writeReport(company, { customer }));
const namesFound = async (query) => (await phone.customers.search({ companyId, query })).rows.map(({ name }) => name);

const MATCHES = [
  ['the same VAT number', true, { name: 'Α', vatNumber: '099900015' }, { name: 'Β', vatNumber: 'EL099900015' }],
  ['the same name and address', true, { name: 'Φούρνος', address: 'Οδός 1' }, { name: 'ΦΟΥΡΝΟΣ', address: 'οδος  1' }],
  ['a VAT number learnt later', true, { address: 'Οδός 1' }, { address: 'Οδός 1', vatNumber: '099900015' }],
  ['a name alone', false, { name: 'Φούρνος' }, { name: 'Φούρνος' }],
  ['another address', false, { address: 'Οδός 1' }, { address: 'Οδός 2' }],
  [
    'two VAT numbers',
    false,
    { address: 'Οδός 1', vatNumber: '099900015' },
    { address: 'Οδός 1', vatNumber: '999000018' },
  ],
];
for (const [what, isSame, first, second] of MATCHES) {
  test(`${what}: ${isSame ? 'one customer' : 'two customers'}`, async () => {
    assert.equal((await visit(first)) === (await visit(second)), isSame);
  });
}

test('customers belong to one company', async () => {
  const customer = { vatNumber: '099900015' };
  assert.notEqual(await visit(customer), await visit(customer, await phone.addCompany()));
});

test('a picked customer stays picked, until another name is typed over theirs', async () => {
  const customerId = await visit({ name: 'Φούρνος' });
  const newVisit = async (customer) =>
    customerOf(await phone.finish(await phone.drafts.start({ companyId, customerId }), { customer }));
  assert.equal(await newVisit({ phone: '210 000 0000' }), customerId);
  assert.notEqual(await newVisit({ name: 'Κρεοπωλείο' }), customerId);
  assert.equal((await phone.customers.get(customerId)).phone, '210 000 0000');
});

test('search reads name, VAT number, phone and address, with % and _ as plain characters', async () => {
  await visit({ name: 'ΠΑΠΑΔΌΠΟΥΛΟΣ', vatNumber: '099900015', phone: '210 123 4567', address: 'Λιμένος 3' });
  await visit({ name: '100% Χυμός' });
  for (const query of ['παπαδοπουλοσ', 'ΠAΠA', 'EL 099 900 015', '2101234567', '123 45', 'λιμενος παπα']) {
    assert.deepEqual(await namesFound(query), ['ΠΑΠΑΔΌΠΟΥΛΟΣ'], query);
  }
  assert.deepEqual(await namesFound('%'), ['100% Χυμός']);
  assert.deepEqual(await namesFound('_'), []);
});

test('the list pages in alphabetical order, past equal names', async () => {
  for (const name of ['Ωμέγα', 'βήτα', 'Βήτα', 'Άλφα', 'Βήτα']) await visit({ name });
  const names = [];
  let cursor;
  do {
    const page = await phone.customers.search({ companyId, cursor, limit: 2 });
    names.push(...page.rows.map(({ name }) => name.toLowerCase()));
    ({ cursor } = page);
  } while (cursor);
  assert.deepEqual(names, ['άλφα', 'βήτα', 'βήτα', 'βήτα', 'ωμέγα']);
});

test("editing changes no signed report, and can't take another customer's VAT number", async () => {
  await visit({ name: 'Άλλος', vatNumber: '099900015' });
  const report = await phone.writeReport(companyId, { customer: { name: 'Παλιό' } });
  const id = await customerOf(report);
  assert.deepEqual(await phone.customers.edit(id, { name: 'Νέο', vatNumber: '099900015' }), { problem: 'vatTaken' });
  await phone.customers.edit(id, { name: 'Νέο' });
  assert.deepEqual(await namesFound('νεο'), ['Νέο']);
  assert.equal((await phone.reports.get(report.id)).document.customer.name, 'Παλιό');
});

test('a case is named by its first report, stays open for another visit, and keeps a new name', async () => {
  const first = await phone.writeReport(companyId, { diagnosis: 'Δεν ψύχει.\nΔιαρροή.', needsAnotherVisit: true });
  const customerId = await customerOf(first);
  const readCase = async () => (await phone.cases.ofCustomer({ customerId })).rows[0];
  const opened = await readCase();
  assert.deepEqual([opened.title, opened.status], ['Δεν ψύχει', 'open']);

  await phone.cases.rename(companyId, opened.id, 'Θάλαμος');
  await phone.finish(await phone.drafts.continueFrom(first.id), { arrival: at('11:30') });
  const { title, status, visits, totalMinutes } = await readCase();
  assert.deepEqual(
    [title, status, visits.map(({ number }) => number), totalMinutes],
    ['Θάλαμος', 'closed', ['A1', 'A2'], 210],
  );
});

test('erasing a customer lists what goes, then leaves their name in no stored byte', async (context) => {
  const directory = mkdtempSync(join(tmpdir(), 'fieldslip-'));
  context.after(() => rmSync(directory, { recursive: true }));
  phone = await startPhone({ device: createMemoryDevice({ directory }) });
  companyId = await phone.addCompany();
  await visit({ name: 'Remaining Bakery' });
  const report = await phone.writeReport(companyId, { customer: { name: 'Vanishing Bakery' } });
  const customerId = await customerOf(report);
  await phone.pdf.share(report.id);
  await phone.addPhotos(await phone.drafts.continueFrom(report.id));

  const { reports } = await phone.customers.erasureFacts(customerId);
  assert.deepEqual(
    reports.map(({ number, isUnsent }) => [number, isUnsent]),
    [
      [null, false],
      ['A2', true],
    ],
  );
  await phone.customers.erase(customerId);

  const databaseFiles = readdirSync(directory).filter((name) => !name.endsWith('.lock'));
  const bytes = Buffer.concat([
    ...databaseFiles.map((name) => readFileSync(join(directory, name))),
    ...phone.device.files.stored.values(),
  ]);
  assert.deepEqual([bytes.includes('Remaining'), bytes.includes('Vanishing')], [true, false]);
  assert.equal(phone.device.files.stored.size, 2);
});
