import { recordRefusal, refusalOf } from './refusals.js';

// A missing token, a removed company or switching uploads off pauses a report. It stays owed.
const SENDABLE = `FROM reports JOIN companies ON companies.id = companyId
  WHERE uploadState = 'pending' AND portalEnabled AND portalToken IS NOT NULL AND removedAt IS NULL`;

/** Signed reports that the office is owed, the newest first. */
export function uploads({ backend, database, device: { files }, pdf, reports, restoreChecks }) {
  async function partsOf(id) {
    // The office keeps the first files that it receives for a report.
    await restoreChecks.requireIntactImages(id);
    const pdfPath = await pdf.ensure(id);
    const { document, images } = await reports.get(id);
    const photoPart = ({ path }, index) =>
      files.uploadPart(path, { name: `photo-${index + 1}.jpg`, type: 'image/jpeg' });
    return {
      document,
      pdf: await files.uploadPart(pdfPath, { name: 'report.pdf', type: 'application/pdf' }),
      photos: await Promise.all(images.photos.map(photoPart)),
    };
  }

  return {
    name: 'uploads',
    owed: async () =>
      (await database.all(`SELECT reports.id ${SENDABLE} ORDER BY reports.rowid DESC`)).map(({ id }) => id),

    async attempt(id, signal) {
      const parts = await partsOf(id);
      // Read after printing, which takes long enough for the user to switch uploads off.
      const link = await database.first(
        `SELECT companyId, remoteCompanyId, portalToken ${SENDABLE} AND reports.id = ?`,
        [id],
      );
      if (!link) return;
      const refusal = await refusalOf(backend.reports.upload(link, parts, { signal }));
      await database.transaction(async (tx) => {
        await tx.run(`DELETE FROM delivery_failures WHERE companyId = ? AND kind = 'report' AND itemId = ?`, [
          link.companyId,
          id,
        ]);
        if (!refusal) await tx.update('reports', id, { status: 'uploaded', uploadState: 'done' });
        else if (await recordRefusal(tx, link, { kind: 'report', itemId: id }, refusal)) {
          await tx.update('reports', id, { uploadState: 'failed' });
        }
      });
    },
  };
}
