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

const WITHOUT_VAT = { ...CUSTOMER, vatNumber: null };
const NAME_ONLY = { ...WITHOUT_VAT, address: '' };

test('erasing a customer known only by name removes their correction and continuation', async () => {
  const office = await createTestOffice(server);
  const original = await office.uploadReport({ customer: NAME_ONLY });
  const correction = await office.uploadDocument(correctionOf(original));
  await office.uploadReport({ sequence: 3, customer: NAME_ONLY, case: original.case });
  await eraseCustomer(office, correction);
  assert.deepEqual(await findStoredCustomerValues(office), []);
});

const CORRECTED_DETAILS = [
  ['address', WITHOUT_VAT, { ...WITHOUT_VAT, address: 'ληθη 17' }],
  ['name', WITHOUT_VAT, { ...WITHOUT_VAT, name: 'ξεχασμενου' }],
  ['missing VAT number', NAME_ONLY, CUSTOMER],
];
for (const [detail, customer, correctedCustomer] of CORRECTED_DETAILS) {
  for (const version of ['original', 'correction']) {
    test(`erasing from the ${version} removes both versions of a visit with a corrected ${detail}`, async () => {
      const office = await createTestOffice(server);
      const original = await office.uploadReport({ customer });
      const overrides = { customer: correctedCustomer, case: { id: 'new case', title: '' } };
      const correction = await office.uploadDocument(correctionOf(original, overrides));
      await eraseCustomer(office, { original, correction }[version]);
      assert.deepEqual(await office.listNumbers({}), []);
    });
  }
}

const OTHER_CUSTOMERS = [
  ['another VAT number', CUSTOMER, { ...CUSTOMER, vatNumber: '099900015' }],
  ['another name and a VAT number', WITHOUT_VAT, { name: 'Άλλος', vatNumber: '099900015' }],
  ['another name and address', WITHOUT_VAT, { name: 'Άλλος', vatNumber: null, address: 'Ερμού 1' }],
];
for (const [difference, customer, otherCustomer] of OTHER_CUSTOMERS) {
  test(`erasing a customer keeps a correction with ${difference}, and its follow-up task`, async () => {
    const office = await createTestOffice(server);
    const original = await office.uploadReport({ customer });
    const correction = await office.uploadDocument(correctionOf(original, { customer: otherCustomer }));
    await office.postForm(`/office/reports/${correction.id}/follow-up`);

    await eraseCustomer(office, original);

    assert.deepEqual(await office.listNumbers({}), ['A1-2']);
    assert.equal((await office.fetchPhoneTasks()).length, 1);
  });
}

test('erasing a customer keeps the other records of a namesake whom a corrected report named', async () => {
  const office = await createTestOffice(server);
  const namesake = { ...WITHOUT_VAT, address: 'Ερμού 1', phone: null };
  const original = await office.uploadReport({ customer: namesake });
  const correction = await office.uploadDocument(correctionOf(original, { customer: WITHOUT_VAT }));
  await office.uploadReport({ sequence: 3, customer: namesake });
  await office.createTask({ customerName: namesake.name, address: namesake.address });

  await eraseCustomer(office, correction);

  assert.deepEqual(await office.listNumbers({}), ['A1-3']);
  assert.equal((await office.fetchPhoneTasks()).length, 1);
});

const TASK_CONTACTS = {
  'work site': { address: 'Αποθήκη Β' },
  'phone number': { phone: '690 000 0077' },
  'second phone number': { phone: '2100000001, +30 6900000077' },
};
for (const [detail, taskValues] of Object.entries(TASK_CONTACTS)) {
  for (const section of ['reports', 'tasks']) {
    test(`erasing from ${section} removes a report and a task that share a name and a ${detail}`, async () => {
      const office = await createTestOffice(server);
      const report = await office.uploadReport({ customer: WITHOUT_VAT, siteAddress: 'Αποθήκη Β' });
      const task = await office.createTask({ customerName: CUSTOMER.name, ...taskValues });
      const { id } = section === 'reports' ? report : task;
      await confirmErasure(office, `/office/${section}/${id}/erase-customer`);
      assert.deepEqual(await findStoredCustomerValues(office), []);
    });
  }
}

test('erasing a customer keeps another customer’s task at the same work site', async () => {
  const office = await createTestOffice(server);
  const document = await office.uploadReport({ customer: WITHOUT_VAT, siteAddress: 'Αποθήκη Β' });
  await office.createTask({ address: 'Αποθήκη Β' });
  await eraseCustomer(office, document);
  assert.equal((await office.fetchPhoneTasks()).length, 1);
});

test('erasing a task’s customer keeps reports with the same name and address but another VAT number', async () => {
  const office = await createTestOffice(server);
  await office.uploadReport({ customer: CUSTOMER });
  await office.uploadReport({ sequence: 2, customer: WITHOUT_VAT });
  const task = await office.createTask({
    customerName: CUSTOMER.name,
    address: CUSTOMER.address,
    vatNumber: '099900015',
  });
  await confirmErasure(office, `/office/tasks/${task.id}/erase-customer`);
  assert.deepEqual(await office.listNumbers({}), ['A1-2', 'A1-1']);
});

test('an open task links to its customer’s erasure', async () => {
  const office = await createTestOffice(server);
  const { id } = await office.createTask();
  const { html } = await office.getPage(`/office/tasks/${id}`);
  assert.ok(html.querySelector(`a[href="/office/tasks/${id}/erase-customer"]`));
});
