import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import i18n from '../../../i18n.js';
import { at, startPhone } from '../../support/phone.js';
import { waitUntil } from '../../support/polling.js';

afterEach(() => i18n.changeLanguage('en'));

async function phoneWithReport(fields) {
  const phone = await startPhone();
  const companyId = await phone.addCompany();
  const { id } = await phone.writeReport(companyId, fields);
  return { ...phone, ...phone.device, id, companyId };
}

const pdfFiles = (files) => [...files.stored].filter(([, bytes]) => bytes.includes('%PDF')).map(([path]) => path);

/** Holds every print until its function in the answered list is called. */
function holdPrints(printer) {
  const { toPdf } = printer;
  const held = [];
  printer.toPdf = (html) => new Promise((resolve) => held.push(() => resolve(toPdf(html))));
  return held;
}

test('a report is printed once, however many ask and when', async (t) => {
  const { id, pdf, printer, files, reports } = await phoneWithReport();
  const toPdf = t.mock.method(printer, 'toPdf');

  const [path] = await Promise.all([pdf.ensure(id), pdf.ensure(id), pdf.preview(id)]);
  await pdf.ensure(id);

  assert.equal(toPdf.mock.callCount(), 1);
  assert.deepEqual(pdfFiles(files), [path]);
  assert.equal((await reports.get(id)).pdfPath, path);
});

async function createSignedDraft(phone) {
  const draftId = await phone.drafts.start({ companyId: await phone.addCompany() });
  await phone.fillIn(draftId, { photos: await phone.addPhotos(draftId) });
  await phone.signBoth(draftId);
  return draftId;
}

test('the preview shares the print that started at the commit', async (t) => {
  const phone = await startPhone();
  const draftId = await createSignedDraft(phone);
  const toPdf = t.mock.method(phone.device.printer, 'toPdf');

  await phone.signing.finalize(draftId, { onCommit: phone.pdf.startPrinting });
  const { html } = await phone.pdf.preview(draftId);

  assert.deepEqual(
    toPdf.mock.calls.map((call) => call.arguments[0]),
    [html],
  );
});

test('the PDF printed at the commit equals one printed from the stored report', async () => {
  const phone = await startPhone();
  const { files } = phone.device;
  const draftId = await createSignedDraft(phone);
  await phone.signing.finalize(draftId, { onCommit: phone.pdf.startPrinting });
  const path = await phone.pdf.ensure(draftId);
  const firstBytes = await files.read(path);

  await files.remove(path);

  assert.deepEqual(await files.read(await phone.pdf.ensure(draftId)), firstBytes);
});

test('a failure of the print that started at the commit does not reject finalize', async (t) => {
  const phone = await startPhone();
  const draftId = await createSignedDraft(phone);
  const toPdf = t.mock.method(phone.device.printer, 'toPdf', () => Promise.reject(new Error('Renderer crashed')));

  const { number } = await phone.signing.finalize(draftId, { onCommit: phone.pdf.startPrinting });
  await waitUntil(() => toPdf.mock.callCount() === 1);

  assert.equal(number, 'A1');
});

test('a lost PDF is made again as signed, whatever company and language have become', async () => {
  await i18n.changeLanguage('el');
  const { id, companyId, pdf, files, companies } = await phoneWithReport();
  const path = await pdf.ensure(id);
  const original = await files.read(path);

  await files.remove(path);
  await companies.edit(companyId, { ...(await companies.get(companyId)), name: 'Renamed' });
  await i18n.changeLanguage('en');

  assert.deepEqual(await files.read(await pdf.ensure(id)), original);
});

test('half a file left by a crash is never taken for the PDF', async (t) => {
  const { id, pdf, files, restart } = await phoneWithReport();
  const path = await pdf.ensure(id);
  const whole = await files.read(path);
  await files.remove(path);

  const neverFinishes = () => new Promise(() => files.write(path, whole.slice(0, 20)));
  t.mock.method(files, 'adopt', neverFinishes, { times: 1 });
  pdf.ensure(id);
  await waitUntil(() => files.stored.has(path));

  assert.deepEqual(await files.read(await (await restart()).pdf.ensure(id)), whole);
});

for (const [part, call] of [
  ['printer', 'toPdf'],
  ['files', 'adopt'],
]) {
  test(`a failing ${part}.${call} is explained, leaves no file, and can be tried again`, async (t) => {
    const { id, pdf, files, device } = await phoneWithReport();
    t.mock.method(device[part], call, () => Promise.reject(new Error('Broken')), { times: 1 });

    await assert.rejects(pdf.ensure(id), { code: 'pdf.printFailed' });
    assert.deepEqual(pdfFiles(files), []);
    assert.deepEqual([await pdf.ensure(id)], pdfFiles(files));
  });
}

test('prints take turns, and one that hangs gives way to the next', async (t) => {
  const { id, companyId, pdf, printer, files, writeReport } = await phoneWithReport();
  const other = await writeReport(companyId);
  const held = holdPrints(printer);
  t.mock.timers.enable({ apis: ['setTimeout'] });

  const [hanging, waiting] = [pdf.ensure(id), pdf.ensure(other.id)];
  await waitUntil(() => held.length > 0);
  await nextTurn();
  assert.equal(held.length, 1);

  t.mock.timers.runAll();
  await assert.rejects(hanging, { code: 'pdf.printFailed' });
  await waitUntil(() => held.length === 2);
  held.forEach((finish) => finish());
  assert.deepEqual([await waiting], pdfFiles(files));
});

test('deleting all data during a print leaves no PDF behind', async () => {
  const { id, pdf, printer, files, wipe } = await phoneWithReport();
  const held = holdPrints(printer);
  const printing = pdf.ensure(id);
  await waitUntil(() => held.length > 0);

  await wipe();
  held[0]();

  await assert.rejects(printing, { code: 'errors.reportGone' });
  assert.deepEqual(pdfFiles(files), []);
});

test('erasing the customer just as the PDF is stored leaves none behind', async (t) => {
  const { id, pdf, files, reports, customers } = await phoneWithReport();
  const { adopt } = files;
  t.mock.method(files, 'adopt', async (uri, path) => {
    await customers.erase((await reports.get(id)).customerId);
    await adopt(uri, path);
  });

  await assert.rejects(pdf.ensure(id), { code: 'errors.reportGone' });
  assert.deepEqual(pdfFiles(files), []);
});

test('the shared copy is the kept PDF, named for its number and customer', async () => {
  const { id, pdf, files, sharing } = await phoneWithReport({ customer: { name: '../Αφοί "Α/Β" Ο.Ε.' } });
  await pdf.share(id);

  const [{ path, bytes, mimeType }] = sharing.shared;
  assert.equal(path, `cache/share/${id}/A1 Αφοί Α Β Ο.Ε.pdf`);
  assert.equal(mimeType, 'application/pdf');
  assert.deepEqual(bytes, await files.read(await pdf.ensure(id)));
});

test('an unfinished draft can be shared, and prints nothing for what is missing or wrong', async () => {
  const { companyId, drafts, fillIn, pdf, sharing } = await phoneWithReport();
  const draftId = await drafts.start({ companyId });
  await pdf.shareDraft(draftId);
  await fillIn(draftId, { departure: at('9:00'), parts: [{ id: '1', description: 'Valve', code: '', quantity: '?' }] });
  await pdf.shareDraft(draftId);

  assert.deepEqual(
    sharing.shared.map(({ title }) => title),
    ['Draft.pdf', 'Draft Πελάτης Δοκιμής.pdf'],
  );
  for (const { bytes } of sharing.shared) {
    assert.doesNotMatch(Buffer.from(bytes).toString(), /null|undefined|NaN|Total hours/);
  }
});

test('a shared draft carries no signature and takes no number, even once both have signed', async () => {
  const { companyId, drafts, fillIn, signBoth, signing, pdf, sharing } = await phoneWithReport();
  const draftId = await drafts.start({ companyId });
  await fillIn(draftId);
  await signBoth(draftId);
  await pdf.shareDraft(draftId);

  const page = Buffer.from(sharing.shared[0].bytes).toString();
  assert.match(page, /UNSIGNED DRAFT/);
  assert.doesNotMatch(page, /<img|Υπεύθυνος Δοκιμής/);
  assert.equal((await signing.finalize(draftId)).number, 'A2');
});
