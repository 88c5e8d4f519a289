import { editorOn } from './support/editor.js';
import { BAKERY, COLD_ROOM, expect, getReportCard, openCustomer, test } from './support/history.js';
import { sharePdf, signAndFinalize } from './support/signing.js';

async function startCorrection(phone, diagnosis) {
  await phone.getByRole('button', { name: 'Correct', exact: true }).click();
  await phone.getByRole('button', { name: 'Start the correction' }).click();
  await editorOn(phone).enter({ diagnosis });
}

async function finalizeCorrection(phone, diagnosis) {
  await startCorrection(phone, diagnosis);
  await signAndFinalize(phone);
}

test('acceptance 12: "Continuation of" opens a draft in the same case, linked to the report', async ({ phone }) => {
  await getReportCard(phone, 'A4').click();
  await phone.getByRole('button', { name: 'Continuation of A4' }).click();

  await expect(editorOn(phone).heading).toBeVisible();
  const [report] = await phone.sql(`SELECT id, caseId FROM reports WHERE number = 'A4'`);
  const drafts = await phone.sql(`SELECT previousReportId, caseId FROM reports WHERE status = 'draft'`);
  expect(drafts).toEqual([{ previousReportId: report.id, caseId: report.caseId }]);
});

test('history: a continuation copies the customer, work site and equipment, but not the work', async ({ phone }) => {
  await openCustomer(phone, BAKERY);
  await phone.getByRole('button', { name: 'Continuation of A2' }).click();

  const editor = editorOn(phone);
  await expect(editor.field('name')).toHaveValue(BAKERY.name);
  await expect(editor.field('siteAddress')).toHaveValue('Back store');
  await expect(editor.field('serial')).toHaveValue(COLD_ROOM.serial);
  await expect(editor.field('departure')).toHaveValue('');
  await expect(editor.field('diagnosis')).toHaveValue('');
  await expect(editor.field('description')).toHaveCount(0);
});

test('history: a continuation stops naming its report once the customer is cleared', async ({ phone }) => {
  await getReportCard(phone, 'A2').click();
  await phone.getByRole('button', { name: 'Continuation of A2' }).click();
  const correctionSwitch = phone.getByRole('switch', { name: 'Corrects A2' });
  await correctionSwitch.waitFor();

  await editorOn(phone).button('customer.change').click();

  await expect(correctionSwitch).toBeHidden();
});

test('correction: a continuation marked "Corrects" becomes a copy without signatures', async ({ phone }) => {
  await getReportCard(phone, 'A2').click();
  await phone.getByRole('button', { name: 'Continuation of A2' }).click();
  await phone.getByRole('switch', { name: 'Corrects A2' }).click();

  const editor = editorOn(phone);
  await expect(editor.field('diagnosis')).toHaveValue('Refrigerant leak at the valve');
  await expect(editor.field('description')).toHaveValue('Refrigerant R32');
  await expect(editor.total).toContainText('2:30');
  await expect(editor.button('signatures.technician.title')).toBeVisible();
  await expect(editor.button('signatures.customer.title')).toBeVisible();
});

test('correction: switching "Corrects" off after one change asks for confirmation', async ({ phone }) => {
  await getReportCard(phone, 'A1').click();
  await startCorrection(phone, 'The compressor is seized');

  await phone.getByRole('switch', { name: 'Corrects A1' }).click();

  await expect(phone.getByText('Your corrections will be lost.')).toBeVisible();
  expect(await editorOn(phone).storedForm()).toMatchObject({ diagnosis: 'The compressor is seized' });
});

test('correction: the PDF names the report that it replaces', async ({ phone }) => {
  await getReportCard(phone, 'A1').click();
  await finalizeCorrection(phone, 'The compressor is seized');

  const { text } = await sharePdf(phone);
  expect(text).toContain('The compressor is seized');
  expect(text).toMatch(/replaces.*A1/i);
});

test('correction: a replaced report offers its correction instead of "Correct"', async ({ phone }) => {
  await getReportCard(phone, 'A1').click();
  await finalizeCorrection(phone, 'The compressor is seized');
  await phone.getByRole('button', { name: BAKERY.name }).click();
  await getReportCard(phone, 'A1').click();

  const correctionLink = phone.getByRole('button', { name: 'Open A5' });
  await correctionLink.waitFor();
  await expect(phone.getByRole('button', { name: 'Correct', exact: true })).toBeHidden();
  await correctionLink.click();
  await expect(phone.getByRole('heading', { name: 'Report A5' })).toBeVisible();
});

test('correction: a 2:30 visit totals 2:30 after two corrections', async ({ phone }) => {
  await getReportCard(phone, 'A1').click();
  await finalizeCorrection(phone, 'The compressor is seized');
  await finalizeCorrection(phone, 'The compressor relay is burnt');
  await phone.restart();
  await phone.getByRole('button', { name: 'All reports' }).click();

  await expect(phone.getByRole('button', { name: 'Replaced' })).toHaveText([/A5/, /A1/]);
  await expect(phone.getByText(/reports? · /)).toHaveText(['3 reports · 7:30', '1 report · 2:30']);
});

test('correction: one Back leads Home after a continuation and its correction', async ({ phone }) => {
  await getReportCard(phone, 'A4').click();
  await phone.getByRole('button', { name: 'Continuation of A4' }).click();
  await editorOn(phone).fillIn();
  await signAndFinalize(phone);
  await finalizeCorrection(phone, 'The compressor is seized');

  await phone.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(phone.getByRole('button', { name: 'New report' })).toBeVisible();
});
