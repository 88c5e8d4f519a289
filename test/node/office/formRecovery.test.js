import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { startServer } from '../../support/server.js';
import { createTestOffice, getFieldError, getFieldValue, getFlashText, TASK_FORM } from '../../support/testOffice.js';

const server = await startServer();
after(server.stop);

const TYPED_TEXT = 'Πίεση <2 bar & "R32"';
const NEW_TASK_PATH = '/office/tasks/new';
const TASK_VALUES = { ...TASK_FORM, customerName: TYPED_TEXT };

/** Loads the form at `path`. Resolves to a function that submits it with the hidden fields of that page. */
async function openForm(office, path) {
  const page = await office.getPage(path);
  const hiddenFields = { _csrf: getFieldValue(page, '_csrf'), _company: getFieldValue(page, '_company') };
  return (values) => office.postForm(path, { ...hiddenFields, ...values });
}

const replaceKey = async ({ company }) => (await server.services.companies.replaceOfficeKey(company.id)).officeKey;

const submitSignIn = (office, page, officeKey) =>
  office.postForm('/sign-in', {
    officeKey,
    returnTo: getFieldValue(page, 'returnTo'),
    pendingForm: getFieldValue(page, 'pendingForm'),
  });

/** Submits the form at `path` after the key was replaced. Resolves to `{ signInPage, newKey }`. */
async function submitAfterKeyReplacement(office, path, values) {
  const submitForm = await openForm(office, path);
  const newKey = await replaceKey(office);
  return { signInPage: await submitForm(values), newKey };
}

const FORMS = [
  ['new task', 'customerName', () => NEW_TASK_PATH],
  ['edit task', 'customerName', async (office) => `/office/tasks/${(await office.createTask()).id}`],
  ['company', 'name', () => '/office/company'],
  ['new technician', 'fullName', () => '/office/technicians'],
  ['rename technician', 'fullName', (office) => `/office/technicians/${office.technician.id}`],
];
for (const [formName, field, getPath] of FORMS) {
  test(`the ${formName} form is refilled after signing in with a replaced key`, async () => {
    const office = await createTestOffice(server);
    const path = await getPath(office);
    const { signInPage, newKey } = await submitAfterKeyReplacement(office, path, { [field]: TYPED_TEXT });
    const page = await submitSignIn(office, signInPage, newKey);
    assert.equal(page.path, path);
    assert.equal(getFieldValue(page, field), TYPED_TEXT);
  });
}

test('a recovered form is not saved until it is submitted again', async () => {
  const office = await createTestOffice(server);
  const { signInPage, newKey } = await submitAfterKeyReplacement(office, NEW_TASK_PATH, TASK_VALUES);
  assert.match(getFlashText(await submitSignIn(office, signInPage, newKey)), /not saved yet/);
  assert.deepEqual(await office.fetchPhoneTasks(), []);
});

test('a form is refilled only once', async () => {
  const office = await createTestOffice(server);
  const { signInPage, newKey } = await submitAfterKeyReplacement(office, NEW_TASK_PATH, TASK_VALUES);
  await submitSignIn(office, signInPage, newKey);
  assert.equal(getFieldValue(await office.getPage(NEW_TASK_PATH), 'customerName'), '');
});

test('a form is refilled after its cookies have expired', async () => {
  const office = await createTestOffice(server);
  const submitForm = await openForm(office, NEW_TASK_PATH);
  office.cookies.clear();
  const page = await submitSignIn(office, await submitForm(TASK_VALUES), office.officeKey);
  assert.equal(getFieldValue(page, 'customerName'), TYPED_TEXT);
});

test('a form is refilled after a sign-in in another tab', async () => {
  const office = await createTestOffice(server);
  const submitForm = await openForm(office, NEW_TASK_PATH);
  await office.postForm('/sign-in', { officeKey: office.officeKey });
  assert.equal(getFieldValue(await submitForm(TASK_VALUES), 'customerName'), TYPED_TEXT);
});

test('a mistyped key keeps the pending form', async () => {
  const office = await createTestOffice(server);
  const { signInPage, newKey } = await submitAfterKeyReplacement(office, NEW_TASK_PATH, TASK_VALUES);
  const page = await submitSignIn(office, await submitSignIn(office, signInPage, 'mistyped'), newKey);
  assert.equal(getFieldValue(page, 'customerName'), TYPED_TEXT);
});

test('another company’s key does not open the pending form', async () => {
  const office = await createTestOffice(server);
  const { signInPage } = await submitAfterKeyReplacement(office, NEW_TASK_PATH, TASK_VALUES);
  const page = await submitSignIn(office, signInPage, (await server.addCompany()).officeKey);
  assert.match(getFieldError(page, 'officeKey'), /another company/);
});

test('a form submitted while signed in to another company asks for a sign-in', async () => {
  const office = await createTestOffice(server);
  const submitForm = await openForm(office, NEW_TASK_PATH);
  await office.postForm('/sign-in', { officeKey: (await server.addCompany()).officeKey });
  assert.equal((await submitForm(TASK_VALUES)).status, 401);
});

test('a form with an unsigned company id is not recovered', async () => {
  const office = await createTestOffice(server);
  const { status } = await office.postForm(NEW_TASK_PATH, { ...TASK_VALUES, _csrf: '', _company: office.company.id });
  assert.equal(status, 403);
});

test('edits to a task that was closed before the sign-in fill the form for a new task', async () => {
  const office = await createTestOffice(server);
  const task = await office.createTask();
  const { signInPage, newKey } = await submitAfterKeyReplacement(office, `/office/tasks/${task.id}`, TASK_VALUES);
  await server.services.tasks.cancelTask(task);
  assert.equal(getFieldValue(await submitSignIn(office, signInPage, newKey), 'customerName'), TYPED_TEXT);
});

test('an incompressible logo survives the sign-in and is then saved', async () => {
  const office = await createTestOffice(server);
  const raw = { width: 600, height: 600, channels: 4 };
  const logo = await sharp(randomBytes(600 * 600 * 4), { raw })
    .png()
    .toBuffer();
  const { signInPage, newKey } = await submitAfterKeyReplacement(office, '/office/company', { name: 'A', logo });
  const encodedLogo = getFieldValue(await submitSignIn(office, signInPage, newKey), 'encodedLogo');

  await office.postForm('/office/company', { name: 'A', logo: Buffer.alloc(0), encodedLogo });

  assert.deepEqual(await server.services.companies.logo(office.company.id), logo);
});
