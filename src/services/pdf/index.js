import { fileNamePart } from '@fieldslip/rules';
import i18n from '../../../i18n.js';
import AppError from '../../helpers/AppError.js';
import { SHARE_FOLDER } from '../storage/createTrash.js';
import createPdfStore from './createPdfStore.js';
import createPrintQueue from './printQueue.js';
import readPictures from './readPictures.js';
import renderReportHtml from './reportHtml.js';

const rethrowAs = (code) => (cause) => {
  throw cause instanceof AppError ? cause : new AppError(code, { cause });
};

// The recipient sees the file name. One directory per report prevents a collision while another app reads the file.
const getSharePath = ({ id, customer }, label) =>
  `${SHARE_FOLDER}/${id}/${[label, customer.name].filter(Boolean).map(fileNamePart).join(' ')}.pdf`;

/** Makes, keeps and shares PDFs. A signed report's PDF comes from its frozen document alone. */
export default function createPdf(core) {
  const { device, reports, restoreChecks, signing } = core;
  const { files, printer, sharing } = device;
  const enqueuePrint = createPrintQueue(device);
  const pdfStore = createPdfStore(core);
  const pendingJobs = new Map();

  const renderHtml = async ({ document, images }) =>
    renderReportHtml(document, await readPictures(files, images), { pageMargin: printer.cssPageMargin });

  /** Prints `html` to a temporary file and calls `storeFile(uri)`. The temporary file is always deleted. */
  async function printHtml(html, storeFile) {
    const uri = await enqueuePrint(html);
    try {
      return await storeFile(uri);
    } finally {
      await files.discard(uri);
    }
  }

  async function getSignedReport(reportId) {
    const report = await reports.get(reportId);
    if (!report) throw new AppError('errors.reportGone');
    return report;
  }

  const renderSignedHtml = async (reportId) => renderHtml(await getSignedReport(reportId));

  async function printAndStore(reportId, html) {
    await restoreChecks.requireIntactImages(reportId);
    return printHtml(html, (uri) => pdfStore.storePdf(reportId, uri));
  }

  const findOrPrint = async (reportId, getHtml) =>
    (await pdfStore.findPdf(reportId)) ?? printAndStore(reportId, await getHtml());

  /** Lists a job until `pathPromise` settles, so that concurrent callers share one print. */
  function registerJob(reportId, { pathPromise, htmlPromise }) {
    const job = {
      pathPromise: pathPromise.catch(rethrowAs('pdf.printFailed')).finally(() => pendingJobs.delete(reportId)),
      htmlPromise,
    };
    pendingJobs.set(reportId, job);
    return job;
  }

  /** Resolves to the stored PDF's path, printing `getHtml()` if there is none. */
  function ensurePdf(reportId, getHtml = () => renderSignedHtml(reportId)) {
    const job = pendingJobs.get(reportId) ?? registerJob(reportId, { pathPromise: findOrPrint(reportId, getHtml) });
    return job.pathPromise;
  }

  const openShareSheet = (path) =>
    sharing
      .share(path, { mimeType: 'application/pdf', title: path.split('/').at(-1) })
      .catch(rethrowAs('pdf.shareFailed'));

  return {
    ensure: (reportId) => ensurePdf(reportId),

    /** Starts printing a `report` that was just committed, without reading it back from the database. */
    startPrinting(report) {
      const reportId = report.document.id;
      const htmlPromise = renderHtml(report);
      const pathPromise = htmlPromise.then((html) => printAndStore(reportId, html));
      // A caller that joins the job receives its error, and a later one prints again.
      registerJob(reportId, { pathPromise, htmlPromise }).pathPromise.catch(() => {});
    },

    /** Resolves to the PDF's `uri` and its source `html`, which Android displays because its WebView has no PDF support. */
    async preview(reportId) {
      const html = await (pendingJobs.get(reportId)?.htmlPromise ?? renderSignedHtml(reportId));
      const path = await ensurePdf(reportId, () => html);
      return { uri: await files.uriOf(path), html };
    },

    async share(reportId) {
      const path = await ensurePdf(reportId);
      const { document } = await getSignedReport(reportId);
      const copy = getSharePath(document, document.number);
      await files.copy(path, copy).catch(rethrowAs('pdf.shareFailed'));
      await openShareSheet(copy);
    },

    /** Shares a draft as it stands, marked as unsigned even if someone has already signed it. */
    async shareDraft(draftId) {
      const { content, images } = await signing.review(draftId);
      const path = getSharePath(content, i18n.t('pdf.draft.fileName', { lng: content.language }));
      const draft = { document: content, images: { ...images, signatures: {} } };
      const html = await renderHtml(draft).catch(rethrowAs('pdf.printFailed'));
      await printHtml(html, (uri) => files.adopt(uri, path)).catch(rethrowAs('pdf.printFailed'));
      await openShareSheet(path);
    },
  };
}
