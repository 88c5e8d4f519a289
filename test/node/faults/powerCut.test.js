import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addHours } from 'date-fns/addHours';
import { backUp, restore } from '../../support/backup.js';
import { LOGO_PNG, SIGNATURE_PNG, startPhone } from '../../support/phone.js';
import { storedFiles } from '../../support/storedData.js';

async function createReport() {
  const phone = await startPhone();
  const companyId = await phone.addCompany({ logoUri: phone.device.files.addTemporary(LOGO_PNG) });
  const draftId = await phone.drafts.start({ companyId });
  await phone.addPhotos(draftId);
  await phone.finish(draftId);
  return { phone, report: await phone.reports.get(draftId) };
}

function restartAfterOneHour(phone) {
  phone.device.clock = addHours(phone.device.now(), 1);
  return phone.restart();
}

const listJournaledReportFiles = ({ database }) =>
  database.all(`SELECT path FROM file_journal WHERE path LIKE 'reports/%'`);

test('a report finalized just before a power cut regains all its images, however late the next start is', async () => {
  const { phone } = await createReport();
  const expected = storedFiles(phone);
  await phone.device.files.remove('reports');

  assert.deepEqual(storedFiles(await restartAfterOneHour(phone)), expected);
});

test('an image that a power cut left with the right size but zeroed is rewritten', async () => {
  const { phone, report } = await createReport();
  const path = report.images.signatures.customer;
  await phone.device.files.write(path, new Uint8Array(SIGNATURE_PNG.length));

  assert.deepEqual(storedFiles(await phone.restart()).get(path), SIGNATURE_PNG);
});

test("a new company's logo survives a power cut", async () => {
  const phone = await startPhone();
  const companyId = await phone.addCompany({ logoUri: phone.device.files.addTemporary(LOGO_PNG) });
  const { logoPath } = await phone.companies.get(companyId);
  await phone.device.files.remove(logoPath);

  assert.deepEqual(storedFiles(await phone.restart()).get(logoPath), LOGO_PNG);
});

test('a new default signature survives a power cut', async () => {
  const phone = await startPhone();
  await phone.settings.setSignature(SIGNATURE_PNG);
  const { signaturePath } = phone.settings.get();
  await phone.device.files.remove(signaturePath);

  assert.deepEqual(storedFiles(await phone.restart()).get(signaturePath), SIGNATURE_PNG);
});

test('a second power cut right after the repair loses no image', async () => {
  const { phone } = await createReport();
  const expected = storedFiles(phone);
  await phone.device.files.remove('reports');
  const repairedPhone = await restartAfterOneHour(phone);
  await phone.device.files.remove('reports');

  assert.deepEqual(storedFiles(await repairedPhone.restart()), expected);
});

test('the journal drops old entries whose files are intact', async () => {
  const { phone } = await createReport();
  assert.deepEqual(await listJournaledReportFiles(await restartAfterOneHour(phone)), []);
});

test("erasing a customer deletes their report's images from the journal", async () => {
  const { phone, report } = await createReport();
  await phone.customers.erase(report.customerId);
  assert.deepEqual(await listJournaledReportFiles(phone), []);
});

test('a restore does not replace a signed image that differs from the archived one', async () => {
  const { phone, report } = await createReport();
  const archives = await backUp(phone);
  const path = report.images.signatures.customer;
  const localBytes = Buffer.from('other');
  await phone.device.files.write(path, localBytes);

  await restore(phone, archives);

  assert.deepEqual(storedFiles(phone).get(path), localBytes);
});
