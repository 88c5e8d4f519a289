import AppError from '../../helpers/AppError.js';
import { reportFolder } from '../reports/reportFiles.js';
import { isCompletePdf } from '../storage/isCompletePdf.js';

const RECORD = 'UPDATE reports SET pdfPath = ? WHERE id = ?';

/** The PDFs of signed reports. A row names its file only once that is whole, and no file outlives its report. */
export default function createKeptPdfs({ database, device: { files }, trash }) {
  async function find(reportId) {
    const row = await database.first('SELECT pdfPath FROM reports WHERE id = ?', [reportId]);
    if (!row) throw new AppError('errors.reportGone');
    return row.pdfPath && (await isCompletePdf(files, row.pdfPath)) ? row.pdfPath : null;
  }

  async function adopt(reportId, uri) {
    const path = `${reportFolder(reportId)}/report.pdf`;
    await database.run(`${RECORD} AND pdfPath IS NOT NULL`, [null, reportId]);
    await trash.reserve([path]);
    try {
      await files.adopt(uri, path);
      await database.transaction(async (tx) => {
        const { changes } = await tx.run(RECORD, [path, reportId]);
        if (changes === 0) throw new AppError('errors.reportGone');
        await trash.release(tx, [path]);
      });
      return path;
    } catch (error) {
      await files.remove(path);
      await trash.release(database, [path]);
      throw error;
    }
  }

  return {
    /** Resolves to the path of a report's PDF, or null if the file is missing or truncated. */
    find,

    /** Takes a printed file in, unless the report was erased or got a PDF while it was printing. */
    keep: async (reportId, uri) => (await find(reportId)) ?? adopt(reportId, uri),
  };
}
