import { fileNamePart } from '@fieldslip/rules';
import i18n from '../../../i18n.js';
import AppError from '../../helpers/AppError.js';
import { SHARE_FOLDER } from '../storage/createTrash.js';
import createKeptPdfs from './keptPdfs.js';
import createPrintQueue from './printQueue.js';
import readPictures from './readPictures.js';
import reportHtml from './reportHtml.js';

const explainedAs = (code) => (cause) => {
  throw cause instanceof AppError ? cause : new AppError(code, { cause });
};

// The recipient sees this name. The folder keeps equal names apart while another app still reads one.
const sharePath = ({ id, customer }, label) =>
  `${SHARE_FOLDER}/${id}/${[label, customer.name].filter(Boolean).map(fileNamePart).join(' ')}.pdf`;

/** Makes, keeps and shares PDFs. A signed report's PDF comes from its frozen document alone. */
export default function createPdf(core) {
  const { device, reports, signing } = core;
  const { files, printer, sharing } = device;
  const printInTurn = createPrintQueue(device);
  const kept = createKeptPdfs(core);
  const underWay = new Map();

  const htmlOf = async ({ document, images }) =>
    reportHtml(document, await readPictures(files, images), { pageMargin: printer.cssPageMargin });

  /** Hands a report's temporary PDF to `take`, and leaves none behind whatever that does. */
  async function print(report, take) {
    const uri = await printInTurn(await htmlOf(report));
    try {
      return await take(uri);
    } finally {
      await files.discard(uri);
    }
  }

  async function signedReport(reportId) {
    const report = await reports.get(reportId);
    if (!report) throw new AppError('errors.reportGone');
    return report;
  }

  const findOrPrint = async (reportId) =>
    (await kept.find(reportId)) ?? print(await signedReport(reportId), (uri) => kept.keep(reportId, uri));

  /** The path of a signed report's PDF, printed now if there is none. Callers at the same time share one print. */
  function ensure(reportId) {
    if (!underWay.has(reportId)) {
      const printing = findOrPrint(reportId)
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
      const uri = await files.uriOf(await ensure(reportId));
      return { uri, html: await htmlOf(await signedReport(reportId)) };
    },

    async share(reportId) {
      const path = await ensure(reportId);
      const { document } = await signedReport(reportId);
      const copy = sharePath(document, document.number);
      await files.copy(path, copy).catch(explainedAs('pdf.shareFailed'));
      await openShareSheet(copy);
    },

    /** Shares a draft as it stands, marked as unsigned even if someone has already signed it. */
    async shareDraft(draftId) {
      const { content, images } = await signing.review(draftId);
      const path = sharePath(content, i18n.t('pdf.draft.fileName', { lng: content.language }));
      const draft = { document: content, images: { ...images, signatures: {} } };
      await print(draft, (uri) => files.adopt(uri, path)).catch(explainedAs('pdf.printFailed'));
      await openShareSheet(path);
    },
  };
}
