import { sampleLogo } from '../../dev/samples/pictures.js';
import { photoEntry, reportDocument, sampleFiles } from '../support/reportDocument.js';
import { expect, test } from './support/fixtures.js';
import {
  addTechnician,
  assignTask,
  createCompany,
  decodeQrCode,
  downloadFile,
  issueNewCode,
  openSection,
  signIn,
} from './support/office.js';

const COMPANY = { name: 'Ψυκτική Αιγαίου Ο.Ε.', vatNumber: '999000018', technicianName: 'Νίκος Δείγματος' };

const fetchTasks = (server, code) => server.call(code, `/companies/${code.companyId}/tasks`);

test('office setup: from a new company to its first received report', async ({ page, server }) => {
  await createCompany(page, server.url, { ...COMPANY, logo: await sampleLogo() });
  const { code } = await addTechnician(page, 'Μαρία Παραδείγματος');
  expect(code).toMatchObject({ v: 1, name: COMPANY.name, vatNumber: COMPANY.vatNumber, prefix: 'B1-' });
  expect(code.logoUrl).toBe(`${server.url}/companies/${code.companyId}/logo`);

  const task = { customerName: 'Κλινική Πρότυπο', technician: 'Μαρία Παραδείγματος', date: '2030-07-01', time: '930' };
  await assignTask(page, task);
  const [fetchedTask] = await (await fetchTasks(server, code)).json();
  expect(fetchedTask.customerName).toBe(task.customerName);
  expect(new Date(fetchedTask.dueAt)).toEqual(new Date('2030-07-01T09:30:00+03:00'));
  await page.reload();
  await expect(page.getByRole('row', { name: task.customerName })).toContainText('Reached the phone');

  const document = reportDocument({ prefix: code.prefix, photos: [photoEntry('Ο καυστήρας')] });
  await server.upload(code, document);
  await openSection(page, 'Reports');
  await page.getByRole('link', { name: 'B1-1' }).click();
  await expect(page.getByText(document.diagnosis)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalWidth', 160);
  const pdfPath = await page.getByRole('link', { name: 'Open the PDF' }).getAttribute('href');
  const pdfResponse = await page.request.get(server.url + pdfPath);
  expect(await pdfResponse.body()).toEqual(sampleFiles(document).pdf);
});

test('office setup: the downloaded key signs in', async ({ page, server }) => {
  await page.goto(server.url);
  await page.getByLabel('Company name').fill(COMPANY.name);
  await page.getByLabel('First technician').fill(COMPANY.technicianName);
  await page.getByRole('button', { name: 'Create and get the QR code' }).click();
  const officeKey = (await downloadFile(page, 'Download the key')).content.toString();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await signIn(page, server.url, officeKey);

  await expect(page.getByRole('main')).toContainText(COMPANY.name);
});

test('office setup: a new code revokes the old one', async ({ page, server }) => {
  const { code: oldCode } = await createCompany(page, server.url, COMPANY);

  const { code: newCode } = await issueNewCode(page, COMPANY.technicianName);

  expect((await fetchTasks(server, oldCode)).status).toBe(401);
  expect((await fetchTasks(server, newCode)).status).toBe(200);
});

test('office setup: the downloaded code is the displayed one', async ({ page, server }) => {
  await createCompany(page, server.url, COMPANY);
  const { code } = await addTechnician(page, 'Μαρία Παραδείγματος');

  const { content } = await downloadFile(page, 'Download the code');

  expect(await decodeQrCode(content)).toEqual(code);
});
