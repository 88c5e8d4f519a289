import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBackend } from '../../../src/services/api/index.js';
import { startLinkedPhone, startSyncingPhone, startUnlinkedPhone } from '../../support/linkedPhone.js';
import { LOGO_PNG } from '../../support/phone.js';

/** Picks a gallery image in which the barcode reader finds `texts`. */
function previewGalleryImage(phone, texts) {
  phone.device.images.gallery.push(LOGO_PNG);
  phone.device.barcodes = { readFromImage: async () => texts };
  return phone.sync.previewGalleryCode();
}

test('a first scan adds the company with the details and prefix of the code', async (t) => {
  const { phone, code, companyId } = await startLinkedPhone(t);
  const company = await phone.companies.get(companyId);
  for (const field of ['name', 'vatNumber', 'address', 'phone', 'email', 'prefix']) {
    assert.equal(company[field], code[field], field);
  }
});

test('a scan makes its company the active one', async (t) => {
  const { phone, companyId } = await startLinkedPhone(t);
  assert.equal(phone.settings.get().activeCompanyId, companyId);
});

test('a first scan switches uploads on', async (t) => {
  const { phone, companyId } = await startLinkedPhone(t);
  assert.equal((await phone.companies.get(companyId)).portalEnabled, true);
});

test('uploads can be switched off in the preview', async (t) => {
  const { phone, code } = await startUnlinkedPhone(t);
  const companyId = await phone.scanCode(code, { uploads: false });
  assert.equal((await phone.companies.get(companyId)).portalEnabled, false);
});

test('a preview stores and requests nothing', async (t) => {
  const { phone, code, connection } = await startUnlinkedPhone(t, { logo: LOGO_PNG });
  await phone.waitForIdle(phone.previewCode(code));
  assert.deepEqual(await phone.companies.list(), []);
  assert.deepEqual(connection.requests, []);
});

test('text that is not a setup code is rejected', async (t) => {
  const { phone, code } = await startUnlinkedPhone(t);
  for (const text of ['', 'https://example.com', 'null', '[]', JSON.stringify({ ...code, name: '' })]) {
    await assert.rejects(phone.sync.previewCode(text), { code: 'sync.scan.notSetupCode' });
  }
});

test('an unknown version is rejected', async (t) => {
  const { phone, code } = await startUnlinkedPhone(t);
  await assert.rejects(phone.previewCode({ ...code, v: 2 }), { code: 'sync.scan.unknownSetupVersion' });
});

test('the setup code is selected among several barcodes in a gallery image', async (t) => {
  const { phone, code } = await startUnlinkedPhone(t);
  const preview = await previewGalleryImage(phone, ['https://example.com', JSON.stringify(code)]);
  assert.deepEqual(preview.code, code);
});

test('a gallery image without a barcode is rejected', async (t) => {
  const { phone } = await startUnlinkedPhone(t);
  await assert.rejects(previewGalleryImage(phone, []), { code: 'sync.scan.noCodeInPicture' });
});

test('cancelling the gallery picker returns no preview', async (t) => {
  const { phone } = await startUnlinkedPhone(t);
  assert.equal(await phone.sync.previewGalleryCode(), null);
});

test("the picker's copy of a gallery image is deleted, because it contains the token", async (t) => {
  const { phone, code } = await startUnlinkedPhone(t);
  await previewGalleryImage(phone, [JSON.stringify(code)]);
  assert.deepEqual([...phone.device.files.stored.keys()], []);
});

test('a rescan updates the details of the same company', async (t) => {
  const { phone, code, companyId } = await startLinkedPhone(t);
  await phone.scanCode({ ...code, name: 'Νέα Επωνυμία' });
  const companies = (await phone.companies.list()).map(({ id, name }) => ({ id, name }));
  assert.deepEqual(companies, [{ id: companyId, name: 'Νέα Επωνυμία' }]);
});

test('a rescan keeps the counter under the new prefix', async (t) => {
  const { phone, office, technician, companyId } = await startLinkedPhone(t);
  await phone.finalizeReport(companyId);
  await phone.scanCode(office.issueCode(technician));
  assert.equal(await phone.getNextNumber(companyId), 'A2-2');
});

test('a rescan keeps uploads switched off', async (t) => {
  const { phone, code, companyId } = await startLinkedPhone(t);
  await phone.sync.setUploads(companyId, false);
  assert.equal((await phone.previewCode(code)).uploads, false);
  await phone.scanCode(code);
  assert.equal((await phone.companies.get(companyId)).portalEnabled, false);
});

test('a rescan does not change a signed report', async (t) => {
  const { phone, code, companyId } = await startLinkedPhone(t);
  const { id } = await phone.finalizeReport(companyId);
  const expectedReport = await phone.reports.get(id);
  await phone.scanCode({ ...code, name: 'Νέα Επωνυμία' });
  assert.deepEqual(await phone.reports.get(id), expectedReport);
});

test("scanning a removed company's code restores it with its counter", async (t) => {
  const { phone, code, companyId } = await startLinkedPhone(t);
  await phone.finalizeReport(companyId);
  await phone.companies.remove(companyId);
  await phone.scanCode(code);
  const [{ id, nextReportNumber }] = await phone.companies.list();
  assert.deepEqual({ id, nextReportNumber }, { id: companyId, nextReportNumber: 'A1-2' });
});

/** An unlinked phone with a manually added company, next number X40, that has the code's VAT number. */
async function startPhoneWithSameVat(t) {
  const { phone, code } = await startUnlinkedPhone(t);
  await phone.addCompany({ vatNumber: `EL ${code.vatNumber}`, prefix: 'X', nextNumber: 40 });
  return { phone, code };
}

const listNextNumbers = async (phone) => (await phone.companies.list()).map(({ nextReportNumber }) => nextReportNumber);

test('a match by VAT number needs confirmation', async (t) => {
  const { phone, code } = await startPhoneWithSameVat(t);
  assert.equal((await phone.previewCode(code)).match.needsConfirmation, true);
});

test('a confirmed VAT match links the existing company and keeps the higher counter', async (t) => {
  const { phone, code } = await startPhoneWithSameVat(t);
  await phone.scanCode(code, { isSameCompany: true });
  assert.deepEqual(await listNextNumbers(phone), ['A1-40']);
});

test('a declined VAT match adds a separate company', async (t) => {
  const { phone, code } = await startPhoneWithSameVat(t);
  await phone.scanCode(code, { isSameCompany: false });
  assert.deepEqual(await listNextNumbers(phone), ['X40', 'A1-1']);
});

test('another office with the same VAT number does not replace a linked company', async (t) => {
  const { memoryBackend, phone, companyId } = await startLinkedPhone(t);
  const otherOffice = memoryBackend.addOffice();
  const otherCode = otherOffice.issueCode(otherOffice.addTechnician('Άλλος'));
  assert.notEqual(await phone.scanCode(otherCode, { isSameCompany: true }), companyId);
});

test('a code without a token sets up a company with no portal', async (t) => {
  const { phone, connection } = await startUnlinkedPhone(t);
  const companyId = await phone.scanCode({ v: 1, companyId: 'opaque', name: 'Δείγμα', prefix: 'B' }, { uploads: true });
  const report = await phone.finalizeReport(companyId);
  const { hasPortal, needsRescan } = await phone.sync.companyStatus(companyId);
  assert.deepEqual({ hasPortal, needsRescan }, { hasPortal: false, needsRescan: false });
  assert.equal(await phone.getUploadState(report), 'none');
  assert.deepEqual(connection.requests, []);
});

async function linkWithoutBackendAddress(t) {
  const { code } = await startUnlinkedPhone(t);
  const phone = await startSyncingPhone(t, { backend: createBackend({}) });
  return { phone, companyId: await phone.scanCode(code) };
}

test('without a backend address, a scan records why it cannot connect', async (t) => {
  const { phone, companyId } = await linkWithoutBackendAddress(t);
  assert.equal((await phone.sync.companyStatus(companyId)).refreshProblem, 'noAddress');
});

test('without a backend address, a report is finalized and stays pending', async (t) => {
  const { phone, companyId } = await linkWithoutBackendAddress(t);
  const report = await phone.finalizeReport(companyId);
  assert.equal(report.number, 'A1-1');
  assert.equal(await phone.getUploadState(report), 'pending');
});
