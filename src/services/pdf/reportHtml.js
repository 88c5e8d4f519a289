import { SIGNER_ROLES } from '@fieldslip/rules';
import i18n from '../../../i18n.js';
import buildReportOutline from '../../helpers/reportOutline.js';
import {
  renderDraftNotice,
  renderLetterhead,
  renderNote,
  renderPanel,
  renderPhotos,
  renderSignatureBlock,
  renderTable,
  renderTextSection,
  renderWatermark,
} from './blocks.js';
import { markup } from './markup.js';
import renderStylesheet from './stylesheet.js';

/**
 * Returns the HTML to print. A `report` without `signatures` is marked as an unsigned draft.
 * `images` holds base64, because iOS cannot print local files: `{ logo, photos: { [id] }, signatures: { [role] } }`.
 */
export default function renderReportHtml(report, images, { pageMargin }) {
  const t = i18n.getFixedT(report.language, null, 'pdf');
  const outline = buildReportOutline(report);
  const isDraft = !report.signatures;
  const reportName = isDraft ? t('draft.mark') : `${t('title')} ${report.number}`;
  const draftNotice = isDraft && renderDraftNotice({ title: reportName, explanation: t('draft.explanation') });
  const photos = outline.photos.map((photo) => ({ ...photo, jpeg: images.photos[photo.id] }));

  function renderSignatures() {
    const acceptanceLines = [t('acceptance')];
    if (photos.length > 0) acceptanceLines.push(t('photosFollow', { count: photos.length }));
    const signatures = SIGNER_ROLES.map((role) => ({
      ...report.signatures.find((signature) => signature.role === role),
      label: t(`signature.${role}`),
      png: images.signatures[role],
    }));
    return renderSignatureBlock({ title: reportName, acceptanceLines, signatures });
  }

  // Photos come last, so that a typical report is signed on the page that describes the work.
  return markup`<!DOCTYPE html>
<html lang="${report.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=794">
  <title>${reportName}</title>
  <style>${renderStylesheet({ pageMargin, footer: reportName })}</style>
</head>
<body>
  ${isDraft && renderWatermark(reportName)}
  ${renderLetterhead({ ...outline, logo: images.logo, title: t('title'), number: report.number })}
  ${draftNotice}
  ${renderNote(outline.origin)}
  <div class="panels">${renderPanel(outline.customer)}${renderPanel(outline.visit)}</div>
  ${outline.work.map(renderTextSection)}
  ${renderNote(outline.followUp)}
  ${outline.tables.map(renderTable)}
  ${renderTextSection({ label: t('remarks'), value: report.customerRemarks })}
  ${isDraft ? draftNotice : renderSignatures()}
  ${renderPhotos({ title: t('photos'), reportName, photos })}
</body>
</html>`.source;
}
