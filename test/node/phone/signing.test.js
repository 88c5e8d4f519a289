import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { reportSchema } from '@fieldslip/rules';
import i18n from '../../../i18n.js';
import { at, LOGO_PNG, PHOTO_JPEG, SIGNATURE_PNG, startPhone } from '../../support/phone.js';

let phone, companyId, draftId;

beforeEach(async () => {
  phone = await startPhone();
  companyId = await phone.addCompany({ name: 'Πρώτη', logoUri: phone.device.files.addTemporary(LOGO_PNG) });
  draftId = await phone.drafts.start({ companyId });
  await phone.addPhotos(draftId);
  await phone.fillIn(draftId, {
    equipment: [{ id: 'unit', model: 'CR-40', serial: '1' }],
    parts: [{ id: 'filter', description: 'Φίλτρο', code: '', quantity: '1' }],
    colleagues: [{ id: 'helper', fullName: 'Βοηθός' }],
  });
});

const bytesAt = (path) => phone.device.files.stored.get(path);

test('Finalize needs both signatures', async () => {
  await assert.rejects(phone.signing.finalize(draftId), { code: 'validation.customerSignatureRequired' });
  await phone.signAsCustomer(draftId);
  await assert.rejects(phone.signing.finalize(draftId), { code: 'validation.technicianSignatureRequired' });
});

test('the customer signs only a complete report, and under a name', async () => {
  await assert.rejects(phone.signAsCustomer(draftId, '  '), { message: 'signerNameRequired' });
  await phone.fillIn(draftId, { departure: at('09:00') });
  await assert.rejects(phone.signAsCustomer(draftId), { code: 'validation.departureBeforeArrival' });
});

test('a change after the review voids it', async () => {
  const { editCount } = await phone.signing.review(draftId);
  await phone.fillIn(draftId, { tasksDone: 'Και κάτι ακόμη' });
  const signature = { signerName: 'Πελάτης', png: SIGNATURE_PNG, editCount };
  await assert.rejects(phone.signing.signAsCustomer(draftId, signature), { code: 'errors.changedSinceReview' });
});

test('reformatting a time after the review does not invalidate it', async () => {
  await phone.fillIn(draftId, { departure: at('1230') });
  const { editCount } = await phone.signing.review(draftId);
  await phone.fillIn(draftId, { departure: at('12:30') });
  await phone.signing.signAsCustomer(draftId, { signerName: 'Πελάτης', png: SIGNATURE_PNG, editCount });
  assert.equal((await phone.drafts.get(draftId)).isLocked, true);
});

test("the customer's signature locks every way of editing, and unlocking removes it", async () => {
  await phone.signBoth(draftId);
  const { form, signatures } = await phone.drafts.get(draftId);
  const edits = [
    () => phone.fillIn(draftId, { diagnosis: 'Άλλο' }),
    () => phone.addPhotos(draftId),
    () => phone.photos.withMarks(draftId, form.photos[0], { marks: [{}], jpeg: PHOTO_JPEG }),
    () => phone.signing.saveRemarks(draftId, 'Άλλο'),
  ];
  for (const edit of edits) await assert.rejects(edit, { code: 'errors.draftLocked' });

  await phone.signing.unlock(draftId);
  for (const edit of edits) await edit();
  assert.equal(bytesAt(signatures.customer.pngPath), undefined);
  await assert.rejects(phone.signing.finalize(draftId), { code: 'validation.customerSignatureRequired' });
});

test('the report keeps the company, logo, remarks and language that the customer saw', async (context) => {
  context.after(() => i18n.changeLanguage('en'));
  await phone.signing.saveRemarks(draftId, 'Πίεση <2 bar & "R32"\nΌλα καλά');
  const { content } = await phone.signing.review(draftId);
  await phone.signBoth(draftId);
  await phone.companies.edit(companyId, { name: 'Δεύτερη', logoUri: null });
  await i18n.changeLanguage('el');
  phone = await phone.restart();
  await phone.signing.finalize(draftId);

  const { document, images } = await phone.reports.get(draftId);
  assert.deepEqual({ ...document, ...content }, document);
  assert.deepEqual([document.company.name, document.language], ['Πρώτη', 'en']);
  assert.equal(document.customerRemarks, 'Πίεση <2 bar & "R32"\nΌλα καλά');
  assert.deepEqual(bytesAt(images.logo), LOGO_PNG);
  assert.ok(reportSchema.isValidSync(document));
});

test("the default signature fills the technician's place, and the report keeps its own copy", async () => {
  await phone.settings.setSignature(LOGO_PNG);
  assert.equal((await phone.drafts.get(draftId)).signatures.technician.isDefault, true);
  await phone.signAsCustomer(draftId);
  await phone.signing.finalize(draftId);
  await phone.settings.setSignature(null);
  assert.deepEqual(bytesAt((await phone.reports.get(draftId)).images.signatures.technician), LOGO_PNG);
});

test('the database itself refuses any change to a signed report but its delivery and its PDF', async () => {
  await phone.finish(draftId);
  const refused = (sql) => assert.rejects(phone.database.run(sql), /never changes|CHECK constraint/, sql);
  const columns = await phone.database.all(
    `SELECT name FROM pragma_table_info('reports') WHERE name NOT IN ('status', 'uploadState', 'pdfPath')`,
  );
  for (const { name } of columns) await refused(`UPDATE reports SET ${name} = 'changed'`);
  await refused(`UPDATE reports SET status = 'draft'`);
  for (const table of ['equipment_lines', 'part_lines', 'photos', 'signatures', 'report_colleagues']) {
    await refused(`UPDATE ${table} SET reportId = reportId`);
    await refused(`DELETE FROM ${table}`);
    await refused(`INSERT OR REPLACE INTO ${table} SELECT * FROM ${table}`);
  }
  await refused('INSERT OR REPLACE INTO reports SELECT * FROM reports');
  await assert.rejects(phone.drafts.discard(draftId), { code: 'errors.draftGone' });
  assert.deepEqual(
    await phone.database.run(`UPDATE reports SET status = 'uploaded', uploadState = 'done', pdfPath = 'a.pdf'`),
    { changes: 1 },
  );
});
