import { fileNamePart } from '@fieldslip/rules';
import i18n from '../../../i18n.js';
import AppError from '../../helpers/AppError.js';
import createPrintQueue from './printQueue.js';
import readPictures from './readPictures.js';
import reportHtml from './reportHtml.js';

const explainedAs = (code) => (cause) => {
  throw cause instanceof AppError ? cause : new AppError(code, { cause });
};

// The recipient sees this name. The folder keeps equal names apart while another app still reads one.
const sharePath = ({ id, customer }, label) =>
  `cache/share/${id}/${fileNamePart(label)} ${fileNamePart(customer.name)}.pdf`;

/** Makes, keeps and shares PDFs. A signed report's PDF comes from its frozen document alone. */
export default function createPdf({ device, database, reports, signing }) {
  const { files, printer, sharing } = device;
  const print = createPrintQueue(device);
  const underWay = new Map();

  const htmlOf = async (report, images) =>
    reportHtml(report, await readPictures(files, images), { pageMargin: printer.cssPageMargin });

  async function printTo(path, report, images) {
    const uri = await print(await htmlOf(report, images));
    try {
      await files.adopt(uri, path);
    } catch (error) {
      await files.discard(uri);
      throw error;
    }
  }

  async function signedReport(reportId) {
    const report = await reports.get(reportId);
    if (!report) throw new AppError('pdf.gone');
    return report;
  }

  async function record(reportId, pdfPath) {
    const { changes } = await database.run('UPDATE reports SET pdfPath = ? WHERE id = ?', [pdfPath, reportId]);
    if (changes === 0) throw new AppError('pdf.gone');
  }

  async function printIfMissing(reportId) {
    const { document, images, pdfPath } = await signedReport(reportId);
    if (pdfPath && (await files.exists(pdfPath))) return pdfPath;

    // The row names the file only once it is whole, so half a file left by a crash is printed over.
    if (pdfPath) await record(reportId, null);
    const path = `reports/${reportId}/report.pdf`;
    try {
      await printTo(path, document, images);
      await record(reportId, path);
    } catch (error) {
      await files.remove(path);
      throw error;
    }
    return path;
  }

  /** The path of a signed report's PDF, printed now if there is none. Callers at the same time share one print. */
  function ensure(reportId) {
    if (!underWay.has(reportId)) {
      const printing = printIfMissing(reportId)
        .catch(explainedAs('pdf.printFailed'))
        .finally(() => underWay.delete(reportId));
      underWay.set(reportId, printing);
    }
    return underWay.get(reportId);
  }

  const openShareSheet = (path) =>
    sharing
      .share(path, { mimeType: 'application/pdf', title: path.split('/').at(-1) })
      .catch(explainedAs('pdf.shareFailed'));

  return {
    ensure,

    /** What the device's viewer shows: the file, and the same page as HTML for a phone that cannot show a PDF. */
    async preview(reportId) {
      const path = await ensure(reportId);
      const { document, images } = await signedReport(reportId);
      return { uri: await files.uriOf(path), html: await htmlOf(document, images) };
    },

    async share(reportId) {
      const path = await ensure(reportId);
      const { document } = await signedReport(reportId);
      const copy = sharePath(document, document.number);
      await files.copy(path, copy).catch(explainedAs('pdf.shareFailed'));
      await openShareSheet(copy);
    },

    /** Shares a draft as it stands, marked as unsigned. Nothing is kept. */
    async shareDraft(draftId) {
      const { content, images } = await signing.review(draftId);
      const path = sharePath(content, i18n.t('pdf.draft.fileName', { lng: content.language }));
      await printTo(path, content, { logo: images.logo, photos: images.photos }).catch(explainedAs('pdf.printFailed'));
      await openShareSheet(path);
    },
  };
}
