import { randomUUID } from 'node:crypto';
import { backUp } from '../../../support/backup.js';
import { sampleLogo, samplePhoto, sampleSignature } from '../../../support/images.js';
import { startPhone } from '../../../support/phone.js';
import { DRAFT, FIRST_SEQUENCE, MANUAL_COMPANY, SETUP_CODE, SIGNED_REPORTS, TECHNICIAN_NAME } from './records.js';

const addRowIds = (rows) => rows.map((row) => ({ id: randomUUID(), ...row }));

async function addPhotos(phone, draftId, captions) {
  const images = await Promise.all(captions.map((caption, seed) => samplePhoto({ width: 800, height: 600, seed })));
  const photos = await phone.addPhotos(draftId, images);
  return photos.map((photo, index) => ({ ...photo, caption: captions[index] }));
}

async function fillDraft(phone, draftId, { date, times, equipment, parts, photoCaptions, ...fields }) {
  const [arrival, departure] = times.map((time) => ({ date, time, offset: null }));
  phone.device.clock = new Date(`${date}T${departure.time}`);
  await phone.fillIn(draftId, {
    ...fields,
    arrival,
    departure,
    technicianName: TECHNICIAN_NAME,
    ...(equipment && { equipment: addRowIds(equipment) }),
    ...(parts && { parts: addRowIds(parts) }),
    ...(photoCaptions && { photos: await addPhotos(phone, draftId, photoCaptions) }),
  });
}

async function addSignedReports(phone, companyId) {
  const reportIds = [];
  for (const { previousIndex, isCorrection, ...report } of SIGNED_REPORTS) {
    const previousId = reportIds[previousIndex];
    const reportId = previousId
      ? await phone.drafts.continueFrom(previousId, { correction: isCorrection })
      : await phone.drafts.start({ companyId });
    await fillDraft(phone, reportId, report);
    await phone.signAsCustomer(reportId);
    await phone.signing.finalize(reportId);
    reportIds.push(reportId);
  }
  await phone.database.run(`UPDATE reports SET status = 'uploaded', uploadState = 'done'`);
}

/** Enters the tour's records through the app's services in Node, and returns their backup as a Playwright file. */
export async function createBackupArchive() {
  const phone = await startPhone();
  // The Node printer produces no real PDF. With none in the archive, the browser prints each report on demand.
  phone.device.printer.toPdf = () => Promise.reject(new Error('Printing is disabled for the tour archive'));
  await phone.settings.update({ technicianName: TECHNICIAN_NAME });
  await phone.settings.setSignature(await sampleSignature({ seed: 2 }));

  const companyId = await phone.sync.link(SETUP_CODE);
  await phone.companies.edit(companyId, { nextNumber: FIRST_SEQUENCE });
  await phone.companies.setLogo(companyId, await sampleLogo());
  await addSignedReports(phone, companyId);
  await fillDraft(phone, await phone.drafts.start({ companyId }), DRAFT);
  await phone.colleagues.add(await phone.companies.add(MANUAL_COMPANY), 'Γιώργος Αλεξίου');

  const [buffer] = await backUp(phone);
  return { name: 'Fieldslip-backup.zip', mimeType: 'application/zip', buffer: Buffer.from(buffer) };
}
