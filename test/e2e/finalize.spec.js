import { hasColorAt, isCopyOf, logoFile, photoFile } from '../support/images.js';
import { activeCompany, addCompany, switchCompany } from './support/companies.js';
import { editorOn } from './support/editor.js';
import { expect, test } from './support/fixtures.js';
import { CUSTOMER_NAME, openFromHome, openSignableDraft } from './support/signableDraft.js';
import {
  DIAGONALS,
  finalizeReport,
  getButton,
  identifyDiagonal,
  sharePdf,
  signAndFinalize,
  signAsCustomer,
  signAsTechnician,
  waitForPdf,
} from './support/signing.js';

const LOGO_COLOR = '#0B7A8F';
const TEXT_WITH_MARKUP = 'Πίεση <2 bar & "R32"\nSecond line';

const getReportHeading = (phone, number) => phone.getByRole('heading', { name: `Report ${number}`, exact: true });

test('acceptance 8: each company numbers its own reports', async ({ phone }) => {
  const editor = editorOn(phone);
  await addCompany(phone, { name: 'Alpha Cooling', prefix: 'A', nextNumber: 7 });
  await addCompany(phone, { name: 'Beta Lifts', prefix: 'B', nextNumber: 1 });

  for (const [companyName, expectedNumber] of [
    ['Alpha Cooling', 'A7'],
    ['Beta Lifts', 'B1'],
  ]) {
    await switchCompany(phone, companyName);
    await editor.startNew();
    await editor.fillIn();
    await signAndFinalize(phone);
    await expect(getReportHeading(phone, expectedNumber)).toBeVisible();
    await getButton(phone, 'Back').click();
  }

  await expect(activeCompany(phone)).toContainText('B2');
  await switchCompany(phone, 'Alpha Cooling');
  await expect(activeCompany(phone)).toContainText('A8');
});

test('acceptance 9: a report written offline, with a restart, is shared as a complete PDF', async ({ phone }) => {
  const editor = editorOn(phone);
  const photos = [await photoFile({ seed: 1 }), await photoFile({ seed: 2, width: 900, height: 1200 })];
  await phone.setOffline(true);
  await addCompany(phone, { name: 'Example Cooling', logo: await logoFile({ colour: LOGO_COLOR }) });
  await editor.startNew();
  await editor.fillIn({ name: CUSTOMER_NAME, diagnosis: TEXT_WITH_MARKUP, photos });
  await signAsCustomer(phone, { signerName: 'Shift Manager', remarks: 'Call first.', points: DIAGONALS.ascending });

  await phone.restart();
  await openFromHome(phone);
  await signAsTechnician(phone, { points: DIAGONALS.descending });
  await finalizeReport(phone);
  const pdf = await sharePdf(phone);

  expect(pdf.name).toBe(`A1 ${CUSTOMER_NAME}.pdf`);
  for (const text of ['Example Cooling', 'Service report A1', TEXT_WITH_MARKUP, 'Call first.', 'Shift Manager']) {
    expect(pdf.text).toContain(text);
  }
  expect(pdf.images).toHaveLength(5);
  const [logo, customerSignature, technicianSignature, firstPhoto, secondPhoto] = pdf.images;
  expect(hasColorAt(logo, [0.06, 0.5], LOGO_COLOR)).toBe(true);
  expect(identifyDiagonal(customerSignature)).toBe('ascending');
  expect(identifyDiagonal(technicianSignature)).toBe('descending');
  expect(await isCopyOf(firstPhoto, photos[0].buffer)).toBe(true);
  expect(await isCopyOf(secondPhoto, photos[1].buffer)).toBe(true);
});

test('finalize: a double tap takes one number', async ({ phone }) => {
  await openSignableDraft(phone, { isSigned: true });
  await getButton(phone, 'Finalize').dblclick();
  await waitForPdf(phone);

  expect(await phone.sql('SELECT number FROM reports')).toEqual([{ number: 'A1' }]);
  await getButton(phone, 'Back').click();
  await expect(activeCompany(phone)).toContainText('A2');
});

test('finalize: after a failed print the report is signed, and a retry prints it', async ({ phone }) => {
  await openSignableDraft(phone, { isSigned: true });
  const restorePrinter = await phone.breakDevice('printer.toPdf', 'The renderer exited');
  await getButton(phone, 'Finalize').click();
  await expect(getReportHeading(phone, 'A1')).toBeVisible();
  await expect(phone.getByText('The PDF could not be made')).toBeVisible();

  await restorePrinter();
  await getButton(phone, 'Retry').click();
  await waitForPdf(phone);
  expect((await sharePdf(phone)).text).toContain('Service report A1');
});

test('draft pdf: a shared draft is marked as unsigned, with no number and no signature', async ({ phone }) => {
  await openSignableDraft(phone);
  await signAsTechnician(phone);
  const pdf = await sharePdf(phone, 'Share unsigned draft');

  expect(pdf.name).toBe(`Draft ${CUSTOMER_NAME}.pdf`);
  expect(pdf.text).toContain('UNSIGNED DRAFT');
  expect(pdf.text).toContain(CUSTOMER_NAME);
  expect(pdf.text).not.toContain('A1');
  expect(pdf.images).toHaveLength(0);
});

test('draft pdf: Finalize still requires both signatures after a draft is shared', async ({ phone }) => {
  await openSignableDraft(phone);
  await sharePdf(phone, 'Share unsigned draft');
  await getButton(phone, 'Finalize').click();

  await expect(phone.getByText('The technician’s signature is missing.')).toBeVisible();
  await expect(phone.getByText('The customer’s signature is missing.')).toBeVisible();
  expect(await phone.sql('SELECT status, number FROM reports')).toEqual([{ status: 'draft', number: null }]);
});
