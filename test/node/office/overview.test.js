import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { correctionOf } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';
import { createTestOffice, getFormAction } from '../../support/testOffice.js';

const server = await startServer();
after(server.stop);

const NOW = new Date('2027-02-10T12:00:00+02:00');
const NEXT_DAY = { arrivalAt: '2027-02-04T09:00:00+02:00', departureAt: '2027-02-04T10:00:00+02:00' };

async function getSummary({ company }) {
  await server.services.reportIndex.indexPendingReports(company.id);
  return server.services.overview.getSummary(company, NOW);
}

const listFollowUps = (office) => office.listNumbers({ only: 'followUps' });

test('today ends at midnight in the company’s time zone', async () => {
  const office = await createTestOffice(server);
  await office.createTask({ customerName: 'overdue', dueDay: '2027-02-10', dueTime: '11:59' });
  await office.createTask({ customerName: 'today', dueDay: '2027-02-10', dueTime: '23:59' });
  await office.createTask({ customerName: 'tomorrow', dueDay: '2027-02-11', dueTime: '00:00' });
  const { overdue, today } = await getSummary(office);
  assert.deepEqual(
    overdue.rows.map((task) => task.customerName),
    ['overdue'],
  );
  assert.deepEqual(
    today.rows.map((task) => task.customerName),
    ['today'],
  );
});

test('the month’s hours per technician exclude replaced reports and other months', async () => {
  const office = await createTestOffice(server);
  const colleague = await office.addTechnician('Μαρία');
  await office.uploadDocument(correctionOf(await office.uploadReport(), NEXT_DAY));
  await office.uploadReport({ sequence: 3, arrivalAt: '2027-01-31T23:00:00+02:00' });
  await office.uploadReport({ prefix: 'B1-' }, colleague.code);
  const { month } = await getSummary(office);
  assert.deepEqual(
    month.technicians.map(({ id, minutes }) => ({ id, minutes })),
    [
      { id: colleague.technician.id, minutes: 90 },
      { id: office.technician.id, minutes: 60 },
    ],
  );
});

test('a gap is listed until its reports arrive', async () => {
  const office = await createTestOffice(server);
  for (const sequence of [1, 4]) await office.uploadReport({ sequence });
  assert.match((await office.getPage('/office')).text, /A1-2 – A1-3 .* 2 missing/);
  for (const sequence of [3, 2]) await office.uploadReport({ sequence });
  assert.match((await office.getPage('/office')).text, /No clashes or gaps/);
});

test('both reports with the same number are listed as a clash', async () => {
  const office = await createTestOffice(server);
  for (const sequence of [1, 2, 2]) await office.uploadReport({ sequence });
  assert.deepEqual(await office.listNumbers({ only: 'duplicates' }), ['A1-2', 'A1-2']);
  assert.match((await office.getPage('/office')).text, /Number clash/);
});

test('one click creates the follow-up task in the same case', async () => {
  const office = await createTestOffice(server);
  const document = await office.uploadReport({ needsAnotherVisit: true, siteAddress: 'Αποθήκη Β' });

  await office.postForm(getFormAction(await office.getPage('/office'), '/office/reports/'));

  const [{ caseId, address }] = await office.fetchPhoneTasks();
  assert.deepEqual({ caseId, address }, { caseId: document.case.id, address: 'Αποθήκη Β' });
  assert.deepEqual(await listFollowUps(office), []);
});

test('concurrent clicks create one follow-up task', async () => {
  const office = await createTestOffice(server);
  const { id } = await office.uploadReport({ needsAnotherVisit: true });
  await Promise.all(Array.from({ length: 4 }, () => office.postForm(`/office/reports/${id}/follow-up`)));
  assert.equal((await office.fetchPhoneTasks()).length, 1);
});

test('a case is listed again after its follow-up task is cancelled', async () => {
  const office = await createTestOffice(server);
  const { id } = await office.uploadReport({ needsAnotherVisit: true });
  await office.postForm(`/office/reports/${id}/follow-up`);
  const [task] = await office.fetchPhoneTasks();
  await office.postForm(`/office/tasks/${task.id}/cancel`);
  assert.deepEqual(await listFollowUps(office), ['A1-1']);
});

test('a case needs no follow-up if its latest visit needs none, whichever arrived first', async () => {
  const office = await createTestOffice(server);
  const latestVisit = await office.uploadReport({ sequence: 2, ...NEXT_DAY });
  await office.uploadReport({ case: latestVisit.case, needsAnotherVisit: true });
  assert.deepEqual(await listFollowUps(office), []);
});

const dismissFollowUp = (office, { id }) => office.postForm(`/office/reports/${id}/dismiss-follow-up`);

test('a dismissed follow-up is no longer listed', async () => {
  const office = await createTestOffice(server);
  await dismissFollowUp(office, await office.uploadReport({ needsAnotherVisit: true }));
  assert.deepEqual(await listFollowUps(office), []);
});

test('undoing a dismissal lists the follow-up again', async () => {
  const office = await createTestOffice(server);
  const document = await office.uploadReport({ needsAnotherVisit: true });
  await office.postForm(
    getFormAction(await dismissFollowUp(office, document), `/office/reports/${document.id}/restore`),
  );
  assert.deepEqual(await listFollowUps(office), ['A1-1']);
});

test('a dismissed case is listed again if a later visit needs another', async () => {
  const office = await createTestOffice(server);
  const document = await office.uploadReport({ needsAnotherVisit: true });
  await dismissFollowUp(office, document);
  await office.uploadReport({ sequence: 2, case: document.case, needsAnotherVisit: true, ...NEXT_DAY });
  assert.deepEqual(await listFollowUps(office), ['A1-2']);
});
