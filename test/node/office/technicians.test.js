import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServer } from '../../support/server.js';
import { createTestOffice, getFieldError, getFieldValue } from '../../support/testOffice.js';

const server = await startServer({ limits: { technicians: 2 } });
after(server.stop);

const fetchRoster = ({ code }) => server.call(code, `/companies/${code.companyId}/technicians`);
const removeFirstTechnician = (office) => office.postForm(`/office/technicians/${office.technician.id}/remove`);

test('a new technician gets a code with their own prefix', async () => {
  const office = await createTestOffice(server);
  const { text } = await office.postForm('/office/technicians', { fullName: 'Μαρία' });
  assert.match(text, /Setup code for Μαρία.*start with\s*B1-\s/);
});

test('a technician over the limit is refused beside the field', async () => {
  const office = await createTestOffice(server);
  await office.addTechnician('Μαρία');
  const page = await office.postForm('/office/technicians', { fullName: 'Κώστας' });
  assert.equal(getFieldError(page, 'fullName'), 'A company can have up to 2 technicians.');
  assert.equal(getFieldValue(page, 'fullName'), 'Κώστας');
});

test('a new name reaches the phone', async () => {
  const office = await createTestOffice(server);
  await office.postForm(`/office/technicians/${office.technician.id}`, { fullName: ' Νικόλαος ' });
  const [{ fullName }] = await (await fetchRoster(office)).json();
  assert.equal(fullName, 'Νικόλαος');
});

test('the list shows the last contact once a phone has used the code', async () => {
  const office = await createTestOffice(server);
  assert.match((await office.getPage('/office/technicians')).text, /Code not scanned yet/);
  await fetchRoster(office);
  const { text } = await office.getPage('/office/technicians');
  assert.match(text, /Last contact \d\d\/\d\d\/\d{4} \d\d:\d\d/);
  assert.doesNotMatch(text, /Code not scanned yet/);
});

test('removing a technician revokes their token', async () => {
  const office = await createTestOffice(server);
  await removeFirstTechnician(office);
  assert.equal((await fetchRoster(office)).status, 401);
});

test('removing a technician assigns their open tasks to anyone', async () => {
  const office = await createTestOffice(server);
  const colleague = await office.addTechnician('Μαρία');
  const task = await office.createTask({ technicianId: office.technician.id });
  await removeFirstTechnician(office);
  assert.equal((await office.fetchPhoneTasks(colleague.code))[0].id, task.id);
});

test('removing a technician keeps their reports', async () => {
  const office = await createTestOffice(server);
  await office.uploadReport();
  await removeFirstTechnician(office);
  assert.deepEqual(await office.listNumbers({ technician: office.technician.id }), ['A1-1']);
});

test('a new code restores a removed technician with a new prefix', async () => {
  const office = await createTestOffice(server);
  await removeFirstTechnician(office);
  assert.match((await office.postForm(`/office/technicians/${office.technician.id}/code`)).text, /start with\s*A2-\s/);
  assert.doesNotMatch((await office.getPage('/office/technicians')).text, /Removed technicians/);
});
