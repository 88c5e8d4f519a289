import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { correctionOf, photoEntry } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';
import { createTestOffice, dumpCompanyRows, getFieldError, getFieldValue } from '../../support/testOffice.js';

const server = await startServer();
after(server.stop);

// Lowercase Greek without accents, so that the folded search terms contain the same strings.
const CUSTOMER = { name: 'ξεχασμενη', vatNumber: '999000020', address: 'ληθη 7', phone: '6900000077' };

/** Opens the confirmation page and submits it. */
async function confirmErasure(office, path, fields) {
  const reportCount = getFieldValue(await office.getPage(path), 'reportCount');
  return office.postForm(path, { reportCount, ...fields });
}

const eraseReport = (office, { id }) => confirmErasure(office, `/office/reports/${id}/erase`);
const eraseCustomer = (office, { id }) => confirmErasure(office, `/office/reports/${id}/erase-customer`);

async function findStoredCustomerValues({ company }) {
  const storedText = JSON.stringify(await dumpCompanyRows(server, company.id));
  return Object.values(CUSTOMER).filter((value) => storedText.includes(value));
}

test('erasing a report leaves no row, search term or file of it', async () => {
  const office = await createTestOffice(server);
  await office.uploadReport();
  const otherFiles = await server.storedFiles();
  const document = await office.uploadReport({ sequence: 2, customer: CUSTOMER, photos: [photoEntry()] });
  assert.deepEqual(await findStoredCustomerValues(office), Object.values(CUSTOMER));

  await eraseReport(office, document);

  assert.deepEqual(await findStoredCustomerValues(office), []);
  assert.deepEqual(await server.storedFiles(), otherFiles);
});

test('search terms shared with an erased report still match', async () => {
  const office = await createTestOffice(server);
  await office.uploadReport();
  await eraseReport(office, await office.uploadReport({ sequence: 2 }));
  assert.deepEqual(await office.listNumbers({ q: 'λεβητας' }), ['A1-1']);
});

test('a late retry of an erased report succeeds and stores nothing', async () => {
  const office = await createTestOffice(server);
  const otherFiles = await server.storedFiles();
  const document = await office.uploadReport({ customer: CUSTOMER });
  await eraseReport(office, document);

  assert.equal((await server.upload(office.code, document)).status, 200);

  assert.deepEqual(await findStoredCustomerValues(office), []);
  assert.deepEqual(await server.storedFiles(), otherFiles);
});

test('erased reports leave neither a gap nor a clash', async () => {
  const office = await createTestOffice(server);
  for (const sequence of [1, 3]) await office.uploadReport({ sequence });
  for (const sequence of [2, 3]) await eraseReport(office, await office.uploadReport({ sequence }));
  assert.match((await office.getPage('/office')).text, /No clashes or gaps/);
});

test('the confirmation counts the customer’s reports, photos and tasks', async () => {
  const office = await createTestOffice(server);
  const { id } = await office.uploadReport({ customer: CUSTOMER, photos: [photoEntry()] });
  await office.uploadReport({ sequence: 2, customer: CUSTOMER });
  await office.createTask({ vatNumber: CUSTOMER.vatNumber });
  assert.match((await office.getPage(`/office/reports/${id}/erase-customer`)).text, /2 reports\s*1 photo\s*1 task/);
});

test('the export offered before an erasure includes replaced reports', async () => {
  const office = await createTestOffice(server);
  const original = await office.uploadReport();
  const correction = await office.uploadDocument(correctionOf(original));
  const { html } = await office.getPage(`/office/reports/${original.id}/erase-customer`);
  const zip = await office.downloadFile(html.querySelector('a[href*="pdfs.zip"]').getAttribute('href'));
  assert.ok(zip.includes(original.id));
  assert.ok(zip.includes(correction.id));
});

test('erasing a customer removes the reports and tasks that match by VAT number or by name and address', async () => {
  const office = await createTestOffice(server);
  const document = await office.uploadReport({ customer: CUSTOMER, needsAnotherVisit: true });
  await office.uploadReport({ sequence: 2, customer: { ...CUSTOMER, name: 'Νέα επωνυμία' } });
  await office.uploadReport({ sequence: 3, customer: { ...CUSTOMER, name: 'ΞΕΧΑΣΜΈΝΗ', vatNumber: null } });
  await office.postForm(`/office/reports/${document.id}/follow-up`);
  await office.createTask({ customerName: CUSTOMER.name, address: CUSTOMER.address });

  await eraseCustomer(office, document);

  assert.deepEqual(await findStoredCustomerValues(office), []);
});

test('erasing a customer keeps other customers with the same name', async () => {
  const office = await createTestOffice(server);
  const document = await office.uploadReport({ customer: CUSTOMER });
  await office.uploadReport({ sequence: 2, customer: { ...CUSTOMER, vatNumber: '099900015' } });
  await office.uploadReport({ sequence: 3, customer: { ...CUSTOMER, vatNumber: null, address: 'Ερμού 1' } });
  await office.createTask({ customerName: CUSTOMER.name, address: 'Ερμού 1' });

  await eraseCustomer(office, document);

  assert.deepEqual(await office.listNumbers({}), ['A1-3', 'A1-2']);
  assert.equal((await office.fetchPhoneTasks()).length, 1);
});

test('a customer who has only tasks is erased from one of them', async () => {
  const office = await createTestOffice(server);
  const { id } = await office.createTask({ customerName: CUSTOMER.name, address: CUSTOMER.address });
  await office.createTask({ customerName: CUSTOMER.name, address: CUSTOMER.address, phone: CUSTOMER.phone });
  await office.createTask();

  await confirmErasure(office, `/office/tasks/${id}/erase-customer`);

  assert.deepEqual(await findStoredCustomerValues(office), []);
  assert.equal((await office.fetchPhoneTasks()).length, 1);
});

test('erasing a task’s customer removes their reports too', async () => {
  const office = await createTestOffice(server);
  await office.uploadReport({ customer: CUSTOMER });
  const { id } = await office.createTask({ vatNumber: CUSTOMER.vatNumber });
  await confirmErasure(office, `/office/tasks/${id}/erase-customer`);
  assert.deepEqual(await findStoredCustomerValues(office), []);
});

test('nothing is erased if a report arrived after the confirmation was rendered', async () => {
  const office = await createTestOffice(server);
  const { id } = await office.uploadReport();
  await office.uploadReport({ sequence: 2 });
  const { status } = await office.postForm(`/office/reports/${id}/erase-customer`, { reportCount: 1 });
  assert.equal(status, 409);
  assert.equal((await office.listNumbers({})).length, 2);
});

test('erasing the company requires its name', async () => {
  const office = await createTestOffice(server);
  const page = await confirmErasure(office, '/office/company/erase', { companyName: 'Another' });
  assert.match(getFieldError(page, 'companyName'), /Nothing was erased/);
  assert.ok(await server.services.companies.get(office.company.id));
});

test('erasing the company leaves no row or file of it', async () => {
  const office = await createTestOffice(server);
  const otherFiles = await server.storedFiles();
  await office.markInvoiced(await office.uploadReport({ photos: [photoEntry()] }));
  await eraseReport(office, await office.uploadReport({ sequence: 2 }));
  await office.createTask({ technicianId: office.technician.id });

  const page = await confirmErasure(office, '/office/company/erase', { companyName: office.company.name });

  assert.match(page.text, /The company and all its data were erased/);
  assert.equal(await server.services.companies.get(office.company.id), null);
  assert.deepEqual(await dumpCompanyRows(server, office.company.id), {});
  assert.deepEqual(await server.storedFiles(), otherFiles);
});
