import { openCompany } from './support/companies.js';
import { editorOn } from './support/editor.js';
import { seedPhone } from './support/seedPhone.js';
import { signAndFinalize, signAsCustomer, signAsTechnician, waitForPdf } from './support/signing.js';
import { COMPANY_NAME, expect, getButton, getNotice, getUploadStatus, test } from './support/sync.js';

const countOfficeReports = (server, { code }) => server.database.Report.count({ where: { companyId: code.companyId } });

async function finalizeNewReport(phone) {
  const editor = editorOn(phone);
  await editor.startNew();
  await editor.fillIn();
  await signAndFinalize(phone);
}

test('acceptance 10: a report finalized in airplane mode is pending, and done after reconnecting', async ({
  server,
  office,
  openLinkedPhone,
}) => {
  const phone = await openLinkedPhone();
  await phone.setOffline(true);
  await finalizeNewReport(phone);
  await expect(getUploadStatus(phone)).toContainText('Upload pending');
  expect(await countOfficeReports(server, office)).toBe(0);

  await phone.setOffline(false);
  await expect(getUploadStatus(phone)).toContainText('Upload done');
  expect(await countOfficeReports(server, office)).toBe(1);
});

test('a PDF printed by the upload replaces the print error on the report screen', async ({ openLinkedPhone }) => {
  const phone = await openLinkedPhone();
  const editor = editorOn(phone);
  await phone.setOffline(true);
  await editor.startNew();
  await editor.fillIn();
  await signAsTechnician(phone);
  await signAsCustomer(phone);
  const restorePrinter = await phone.breakDevice('printer.toPdf', 'The renderer exited');
  await getButton(phone, 'Finalize').click();
  await expect(phone.getByText('The PDF could not be made')).toBeVisible();

  await restorePrinter();
  await phone.setOffline(false);
  await waitForPdf(phone);
  await expect(phone.getByText('The PDF could not be made')).toBeHidden();
});

test('a rejected upload is counted on Home with its reason until Retry sends it', async ({
  server,
  office,
  watchdog,
  openLinkedPhone,
}) => {
  watchdog.expectFailedRequest(/status of 413/);
  const phone = await openLinkedPhone();
  await phone.route('**/reports', (route) => route.fulfill({ status: 413 }), { times: 1 });
  await finalizeNewReport(phone);
  await expect(getUploadStatus(phone)).toContainText('Upload failed');
  await getButton(phone, 'Back').click();
  await expect(phone.getByRole('alert').filter({ hasText: 'unsent' })).toContainText(/1 unsent report.*too large/);

  await getButton(phone, 'Retry').click();
  await expect.poll(() => countOfficeReports(server, office)).toBe(1);
  await expect(getNotice(phone, 'unsent')).toBeHidden();
});

test('"Send reports since…" uploads a report that was finalized with uploads off', async ({
  server,
  office,
  openPhone,
}) => {
  const phone = await openPhone({ apiUrl: server.url });
  await seedPhone(phone, async ({ sync, writeReport }) =>
    writeReport(await sync.link(office.code, { uploads: false })),
  );
  await openCompany(phone, COMPANY_NAME);
  await phone.getByRole('switch', { name: 'Upload signed reports' }).click();
  await getButton(phone, 'Send reports since…').click();
  await getButton(phone, 'Send 1 report').click();
  await expect.poll(() => countOfficeReports(server, office)).toBe(1);
});
