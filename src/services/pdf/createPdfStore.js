import AppError from '../../helpers/AppError.js';
import { reportFolder } from '../reports/reportFiles.js';
import { isCompletePdf } from '../storage/isCompletePdf.js';

const UPDATE_PDF_PATH = 'UPDATE reports SET pdfPath = ? WHERE id = ?';

/** The PDFs of signed reports. A row names its file only once that is whole, and no file outlives its report. */
export default function createPdfStore({ database, device: { files }, trash }) {
  async function readPdfPath(reportId) {
    const row = await database.first('SELECT pdfPath FROM reports WHERE id = ?', [reportId]);
    if (!row) throw new AppError('errors.reportGone');
    return row.pdfPath;
  }

  async function findPdf(reportId) {
    const path = await readPdfPath(reportId);
    return path && (await isCompletePdf(files, path)) ? path : null;
  }

  async function storePdf(reportId, uri) {
    const previousPath = await readPdfPath(reportId);
    if (previousPath) {
      if (await isCompletePdf(files, previousPath)) return previousPath;
      await database.run(UPDATE_PDF_PATH, [null, reportId]);
    }
    const path = `${reportFolder(reportId)}/report.pdf`;
    await trash.reserve([path]);
    try {
      await files.adopt(uri, path);
      await database.transaction(async (tx) => {
        const { changes } = await tx.run(UPDATE_PDF_PATH, [path, reportId]);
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
    findPdf,

    /** Stores the printed file at `uri`, unless the report was erased or got a PDF while it was printing. */
    storePdf,
  };
}
