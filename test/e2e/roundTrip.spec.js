import { editorOn } from './support/editor.js';
import { addTechnician, assignTask, createCompany, openSection } from './support/office.js';
import { sharePdf, signAndFinalize } from './support/signing.js';
import { COMPANY_NAME, expect, getTaskCard, getUploadStatus, scanAndConfirm, test } from './support/sync.js';

const VISITS = [
  { technician: 'Νίκος Δοκιμής', customerName: 'Example Bakery', expectedNumber: 'A1-1' },
  { technician: 'Άννα Δοκιμής', customerName: 'Example Hotel', expectedNumber: 'B1-1' },
];

/** Finalizes the only task on `phone` in airplane mode. Returns the bytes of the PDF that the phone shares. */
async function finalizeTaskOffline(phone, { technician, customerName }) {
  await expect(getTaskCard(phone, 'Example')).toContainText(customerName);
  await phone.setOffline(true);
  await getTaskCard(phone, customerName).click();
  await editorOn(phone).fillIn({ name: customerName, technicianName: technician });
  await signAndFinalize(phone);
  await expect(getUploadStatus(phone)).toContainText('Upload pending');
  return (await sharePdf(phone)).bytes;
}

async function downloadOfficePdf(page, { customerName, expectedNumber }) {
  await openSection(page, 'Reports');
  await page.getByRole('row', { name: customerName }).getByRole('link', { name: expectedNumber }).click();
  const pdfUrl = await page.getByRole('link', { name: 'Open the PDF' }).evaluate(({ href }) => href);
  return (await page.request.get(pdfUrl)).body();
}

test('round trip: two phones finalize assigned tasks offline, and the office receives both reports', async ({
  page,
  server,
  camera,
  openPhone,
}) => {
  test.slow();
  const qrCodes = [
    await createCompany(page, server.url, { name: COMPANY_NAME, technicianName: VISITS[0].technician }),
    await addTechnician(page, VISITS[1].technician),
  ];
  for (const { technician, customerName } of VISITS) await assignTask(page, { technician, customerName });

  const results = [];
  for (const [index, visit] of VISITS.entries()) {
    const phone = await openPhone({ apiUrl: server.url });
    await camera.show(qrCodes[index].image);
    await scanAndConfirm(phone);
    results.push({ phone, visit, phonePdf: await finalizeTaskOffline(phone, visit) });
  }
  for (const { phone } of results) await phone.setOffline(false);

  for (const { phone, visit, phonePdf } of results) {
    await expect(getUploadStatus(phone)).toContainText('Upload done');
    const officePdf = await downloadOfficePdf(page, visit);
    expect(officePdf.equals(phonePdf), `the PDFs of ${visit.expectedNumber} are byte-identical`).toBe(true);
  }
  await openSection(page, 'Tasks');
  await page.getByRole('link', { name: 'Done', exact: true }).click();
  for (const { customerName } of VISITS)
    await expect(page.getByRole('row', { name: customerName })).toContainText('Done');
});
