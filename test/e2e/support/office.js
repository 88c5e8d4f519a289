import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without wasmBinary, the decoder would download its WebAssembly module from a CDN.
const WASM_PATH = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: await readFile(WASM_PATH) } });

// Every function takes the Playwright `page` of the office's browser, in English.

/** Opens Overview, Reports, Tasks, Technicians or Company from the top bar. */
export async function openSection(page, name) {
  await page.getByRole('navigation', { name: 'Sections' }).getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { level: 1, name, exact: true })).toBeVisible();
}

export async function signIn(page, serverUrl, officeKey) {
  await page.goto(`${serverUrl}/sign-in`);
  await page.getByLabel('Office key').fill(officeKey);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { level: 1, name: 'Overview' })).toBeVisible();
}

export async function decodeQrCode(image) {
  const [barcode] = await readBarcodes(image, { formats: ['QRCode'] });
  return JSON.parse(barcode.text);
}

/** Takes a screenshot of the displayed QR code. Resolves to `{ image, code }`: the PNG and its decoded payload. */
export async function readQrCode(page) {
  const image = await page.getByRole('img', { name: /^QR code for/ }).screenshot();
  return { image, code: await decodeQrCode(image) };
}

/** Creates a company and leaves `page` signed in on its overview. Resolves to `{ officeKey, image, code }`. */
export async function createCompany(page, serverUrl, { name, technicianName, vatNumber = '', address = '', logo }) {
  await page.goto(serverUrl);
  await page.getByLabel('Company name').fill(name);
  await page.getByLabel('VAT number').fill(vatNumber);
  await page.getByLabel('Address').fill(address);
  if (logo) await page.getByLabel('Logo').setInputFiles({ name: 'logo.png', mimeType: 'image/png', buffer: logo });
  await page.getByLabel('First technician').fill(technicianName);
  await page.getByRole('button', { name: 'Create and get the QR code' }).click();

  const qrCode = await readQrCode(page);
  const officeKey = await page.locator('#office-key').textContent();
  await page.getByRole('button', { name: 'I have saved the key' }).click();
  await expect(page.getByRole('heading', { level: 1, name: 'Overview' })).toBeVisible();
  return { officeKey, ...qrCode };
}

/** Resolves to the new technician's `{ image, code }`. */
export async function addTechnician(page, fullName) {
  await openSection(page, 'Technicians');
  await page.getByLabel('Full name').fill(fullName);
  await page.getByRole('button', { name: 'Add technician' }).click();
  return readQrCode(page);
}

/** Revokes the technician's setup code. Resolves to the new `{ image, code }`. */
export async function issueNewCode(page, fullName) {
  await openSection(page, 'Technicians');
  await page.getByRole('listitem').filter({ hasText: fullName }).getByRole('link', { name: 'New code' }).click();
  await page.getByRole('button', { name: 'Issue a new code' }).click();
  return readQrCode(page);
}

/** `technician` and `workType` are option labels. `date` (YYYY-MM-DD) and `time` (HH:mm) are in Athens time. */
export async function assignTask(page, task) {
  const { customerName, address = '', vatNumber = '', notes = '', technician = 'Anyone', workType, date, time } = task;
  await openSection(page, 'Tasks');
  await page.getByRole('link', { name: 'New task' }).click();
  await page.getByLabel('Customer name').fill(customerName);
  await page.getByLabel('Address').fill(address);
  await page.getByLabel('VAT number').fill(vatNumber);
  if (date) await page.getByLabel('Date').fill(date);
  if (time) await page.getByLabel('Time').fill(time);
  await page.getByLabel('Technician').selectOption({ label: technician });
  if (workType) await page.getByLabel('Work type').selectOption({ label: workType });
  await page.getByLabel('Notes').fill(notes);
  await page.getByRole('button', { name: 'Create task' }).click();
  await expect(page.getByRole('status')).toContainText('was created');
}

/** Clicks a download link or button. Resolves to `{ fileName, content }`. */
export async function downloadFile(page, name) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('link', { name }).or(page.getByRole('button', { name })).click();
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** The number cells of the report list. */
export const getNumberCells = (page) => page.getByRole('rowheader');
