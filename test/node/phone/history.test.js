import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { createCustomerFields } from '../../../src/services/reports/draftForms.js';
import { at, startPhone } from '../../support/phone.js';

const BAKERY = { name: 'Φούρνος', address: 'Οδός 1' };
const machine = (model, serial) => ({ id: serial, model, serial });
const part = (description, code) => ({ id: code, description, code, quantity: '1' });
let phone, companyId, otherCompanyId;

before(async () => {
  phone = await startPhone();
  [companyId, otherCompanyId] = [await phone.addCompany(), await phone.addCompany()];
  const visit = (date, fields) =>
    phone.writeReport(companyId, { arrival: at('10:00', date), departure: at('11:00', date), ...fields });
  await visit('2026-12-31', {
    customer: BAKERY,
    equipment: [machine('Cooler 40', 'CR-1')],
    parts: [part('Φίλτρο λαδιού', 'F1')],
  });
  await visit('2027-01-04', {
    customer: BAKERY,
    equipment: [machine('Cooler 40', 'cr-1')],
    parts: [part('Φίλτρο λαδιού', 'F1')],
  });
  const mistaken = await visit('2027-01-05', { tasksDone: 'Καθαρισμός', equipment: [machine('Cooler typo', 'CR-9')] });
  const correction = await phone.drafts.continueFrom(mistaken.id, { correction: true });
  await phone.finish(correction, { equipment: [machine('Cooler 80', 'CR-2')], parts: [part('Φίλτρο αέρα', 'F2')] });
});

test('reports are found by number, customer, serial and text', async () => {
  const found = async (query) =>
    (await phone.history.reports({ companyId, query })).rows.map(({ number }) => number).sort();
  assert.deepEqual(await Promise.all(['α2', 'ΦΟΥΡΝΟΣ', 'cr-2', 'καθαρισμοσ'].map(found)), [
    ['A2'],
    ['A1', 'A2'],
    ['A4'],
    ['A3', 'A4'],
  ]);
});

test("a month's heading counts the whole month, not the page", async () => {
  const first = await phone.history.reportsByMonth({ companyId, limit: 1 });
  const rest = await phone.history.reportsByMonth({ companyId, cursor: first.cursor });
  assert.deepEqual(first.rows[0].month, { key: '2027-01', count: 2, minutes: 120 });
  assert.deepEqual(
    [rest.rows.length, rest.rows.at(-1).month, rest.cursor],
    [3, { key: '2026-12', count: 1, minutes: 60 }, null],
  );
});

test('suggestions put the most used first and leave out what was corrected away', async () => {
  assert.deepEqual(await phone.suggestions.models(companyId, 'cool'), ['Cooler 40', 'Cooler 80']);
  assert.deepEqual(
    (await phone.suggestions.parts(companyId, 'φιλτρο')).map(({ code }) => code),
    ['F1', 'F2'],
  );
  assert.equal(await phone.suggestions.modelOf(companyId, 'Cr-2'), 'Cooler 80');
  assert.equal(await phone.suggestions.modelOf(companyId, 'CR-9'), null);
  assert.equal(await phone.suggestions.partOf(companyId, 'f2'), 'Φίλτρο αέρα');
});

test('a returning customer brings their equipment and last signer', async () => {
  const form = createCustomerFields(BAKERY);
  assert.deepEqual(
    (await phone.suggestions.equipmentOf(companyId, form)).map(({ serial, visits }) => [serial, visits]),
    [['cr-1', 2]],
  );
  assert.equal(await phone.suggestions.lastSigner(companyId, form), 'Υπεύθυνος Δοκιμής');
  assert.deepEqual(
    (await phone.equipment.visits({ companyId, serial: 'CR-1' })).rows.map(({ number }) => number),
    ['A2', 'A1'],
  );
});

test('nothing crosses between companies', async () => {
  const { suggestions, equipment } = phone;
  const form = createCustomerFields(BAKERY);
  const lists = [
    suggestions.models(otherCompanyId, ''),
    suggestions.parts(otherCompanyId, ''),
    suggestions.equipmentOf(otherCompanyId, form),
  ];
  const values = [
    suggestions.modelOf(otherCompanyId, 'CR-1'),
    suggestions.partOf(otherCompanyId, 'F1'),
    suggestions.lastSigner(otherCompanyId, form),
  ];
  assert.deepEqual(await Promise.all([...lists, ...values]), [[], [], [], null, null, null]);
  assert.deepEqual((await equipment.visits({ companyId: otherCompanyId, serial: 'CR-1' })).rows, []);
});
