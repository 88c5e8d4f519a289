import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { backUp, inspect, restore } from '../../support/backup.js';
import { startBusyPhone } from '../../support/busyPhone.js';
import { PHOTO_JPEG, startPhone } from '../../support/phone.js';
import { storedData, storedFiles, storedRows } from '../../support/storedData.js';

/** What a restore must give back exactly: all but drafts, which get new ids, and this phone's own link to an office. */
async function lastingData(phone) {
  const { drafts, restored_drafts, file_journal, companies, assigned_tasks: tasks, ...rows } = await storedRows(phone);
  const isOfDraft = (text) => drafts.some(({ reportId }) => text.includes(reportId));
  return {
    ...rows,
    reports: rows.reports.filter(({ id }) => !isOfDraft(id)),
    signatures: rows.signatures.filter(({ reportId }) => !isOfDraft(reportId)),
    companies: companies.map(({ portalToken, installationId, grantedPrefix, refreshedAt, ...company }) => company),
    tasks: tasks.map(({ reminderId, reminderAt, reminderDueAt, ...task }) => task),
    files: new Map([...storedFiles(phone)].filter(([path]) => !isOfDraft(path) && !path.startsWith('settings/'))),
    settings: { ...phone.settings.get(), signaturePath: storedFiles(phone).get(phone.settings.get().signaturePath) },
  };
}

test('back up, delete all and restore gives the same rows and byte-identical files', async () => {
  const { phone } = await startBusyPhone();
  const archives = await backUp(phone);
  const before = await lastingData(phone);
  assert.equal([...before.files.keys()].filter((path) => path.endsWith('.pdf')).length, 6);

  await phone.wipe();
  const outcome = await restore(phone, archives);

  assert.deepEqual(await lastingData(phone), before);
  assert.deepEqual(outcome, {
    reports: 6,
    drafts: 2,
    alreadyHere: 0,
    missingPdfs: 0,
    clashes: 0,
    companiesToRescan: ['Δείγμα Ψυκτική Ε.Π.Ε.'],
  });
});

test('the PDFs lie in folders by company and year, under names that any computer takes', async () => {
  const { phone, reportId } = await startBusyPhone();
  const oddities = { name: '../A: "B"', prefix: '1/' };
  await phone.writeReport(await phone.addCompany(oddities), { customer: { name: 'C*?' } });
  const namesake = await phone.writeReport(await phone.addCompany(oddities), { customer: { name: 'c' } });

  const entries = unzipSync((await backUp(phone))[0]);

  assert.deepEqual(
    Object.keys(entries).filter((name) => name.endsWith('.pdf')),
    [
      'Ψυκτική Δοκιμής/2027/A7 Αρτοποιείο Παράδειγμα.pdf',
      'Ψυκτική Δοκιμής/2027/A8 Αρτοποιείο Παράδειγμα.pdf',
      'Ψυκτική Δοκιμής/2026/A9 Example Hotel.pdf',
      'Παλιά Εταιρεία/2027/Π1 Πελάτης Δοκιμής.pdf',
      'Δείγμα Ψυκτική Ε.Π.Ε/2027/A1-1 Πελάτης Δοκιμής.pdf',
      'Δείγμα Ψυκτική Ε.Π.Ε/2027/A1-2 Κυλικείο Δείγμα.pdf',
      'A B/2027/1 1 C.pdf',
      `A B/2027/1 1 c (${namesake.id}).pdf`,
    ],
  );
  assert.deepEqual(
    entries['Ψυκτική Δοκιμής/2027/A7 Αρτοποιείο Παράδειγμα.pdf'],
    await phone.device.files.read(await phone.pdf.ensure(reportId)),
  );
});

test('a backup holds no token, no installation id and no erased customer', async () => {
  const { phone, linkedId } = await startBusyPhone();
  const { portalToken, installationId, remoteCompanyId } = await phone.companies.get(linkedId);
  const unpacked = Buffer.concat(Object.values(unzipSync((await backUp(phone))[0])));

  assert.ok(unpacked.includes(remoteCompanyId));
  for (const secret of [portalToken, installationId, 'Διαγραμμένος']) assert.ok(!unpacked.includes(secret), secret);
});

test('what was owed stays owed, and goes once the code is scanned again', async (t) => {
  const { phone: old, office, line, code, task, owedId } = await startBusyPhone();
  await old.database.run(`UPDATE reports SET uploadState = 'failed' WHERE id = ?`, [owedId]);
  const phone = await startPhone({ backend: line.backend });
  t.after(phone.stop);
  await phone.start();

  await restore(phone, await backUp(old));
  await phone.sync.settled();
  assert.equal((await phone.reports.get(owedId)).uploadState, 'pending');
  assert.deepEqual([office.reports.size, task.status], [1, 'open']);

  const companyId = await phone.sync.link(code);
  await phone.sync.settled();
  assert.deepEqual([office.reports.size, task.status], [2, 'done']);
  assert.equal((await phone.writeReport(companyId)).number, 'A2-3');
});

test('a large backup goes out in parts that each restore alone, in any order', async () => {
  const { phone: old } = await startBusyPhone();
  const parts = await backUp(old, { partBytes: 15000 });
  assert.ok(parts.length >= 3);
  assert.match(
    (await old.device.files.list('cache/share')).join(),
    /^[^,]+\/Fieldslip-backup-2027-01-0\d-part-\d\.zip$/,
  );

  const together = await startPhone();
  let reports = 0;
  for (const part of parts.toReversed()) {
    reports += (await restore(await startPhone(), [part])).reports;
    await restore(together, [part]);
  }
  assert.equal(reports, 6);
  assert.deepEqual(await lastingData(together), await lastingData(old));

  const atOnce = await startPhone();
  assert.equal((await inspect(atOnce, parts)).companies.length, 3);
  await restore(atOnce, parts);
  assert.deepEqual(await lastingData(atOnce), await lastingData(old));
});

test('restoring twice, or onto the phone that made the backup, changes nothing', async () => {
  const { phone: old } = await startBusyPhone();
  const archives = await backUp(old);
  const restored = await startPhone();
  await restore(restored, archives);

  for (const phone of [old, restored]) {
    const before = await storedData(phone);
    const { reports, drafts, alreadyHere } = await restore(phone, archives);
    assert.deepEqual([reports, drafts, alreadyHere], [0, 0, 6]);
    assert.deepEqual(await storedData(phone), before);
  }
});

test('a lost file or a failing printer keeps nothing else from being saved', async () => {
  const { phone: old, reportId } = await startBusyPhone();
  const [lost, kept] = (await old.reports.get(reportId)).images.photos;
  await old.device.files.remove(lost.path);
  old.device.printer.toPdf = () => Promise.reject(new Error('The renderer died'));

  const part = await old.backup.writePart();
  assert.deepEqual([part.reports, part.lostFiles, part.unprinted], [6, 1, 5]);

  const phone = await startPhone();
  await restore(phone, [await old.device.files.read(part.path)]);
  assert.deepEqual(await phone.device.files.read(kept.path), await old.device.files.read(kept.path));
  assert.ok(await phone.device.files.exists(await phone.pdf.ensure(reportId)));
});

test('each step tells its progress, and a stopped backup leaves no file', async () => {
  const { phone } = await startBusyPhone();
  const [saving, restoring] = [[], []];
  const archives = await backUp(phone, { onProgress: (share) => saving.push(share) });
  await restore(await startPhone(), archives, { onProgress: (share) => restoring.push(share) });
  for (const shares of [saving, restoring]) assert.deepEqual([shares[0], shares.at(-1)], [0, 1]);

  await assert.rejects(phone.backup.writePart({ signal: AbortSignal.abort() }), { code: 'backup.errors.stopped' });
  assert.deepEqual(await phone.device.files.list('cache/share'), []);
});

test('a restored draft has a new id and a note, keeps all that was entered, and can be finalized', async () => {
  const { phone: old, companyId, openDraftId, signedDraftId } = await startBusyPhone();
  let phone = await startPhone();
  await restore(phone, await backUp(old));
  phone = await phone.restart();

  const [signed, open] = await Promise.all((await phone.drafts.list(companyId)).map(({ id }) => phone.drafts.get(id)));
  assert.ok(open.wasRestored && signed.wasRestored);
  assert.ok(open.id !== openDraftId && signed.id !== signedDraftId);
  const { form } = await old.drafts.get(openDraftId);
  assert.deepEqual(open.form, JSON.parse(JSON.stringify(form).replaceAll(openDraftId, open.id)));
  assert.deepEqual(Buffer.from(await phone.device.files.read(open.form.photos[0].path)), PHOTO_JPEG);

  assert.equal((await phone.signing.finalize(signed.id)).number, 'A11');
  assert.equal((await phone.reports.get(signed.id)).document.id, signed.id);
  await phone.pdf.ensure(signed.id);
});

test('a draft is restored once, even after its copy is discarded and the phone is replaced again', async () => {
  const { phone: first, companyId } = await startBusyPhone();
  const oldest = await backUp(first);
  const second = await startPhone();
  await restore(second, oldest);
  await second.drafts.discard((await second.drafts.list(companyId))[0].id);
  assert.equal((await restore(second, oldest)).drafts, 0);

  const third = await startPhone();
  await restore(third, await backUp(second));
  await restore(third, oldest);
  assert.equal((await third.drafts.list(companyId)).length, 1);
});
