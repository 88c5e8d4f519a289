import { SIGNER_ROLES } from '@fieldslip/rules';
import i18n from '../../../i18n.js';
import reportOutline from '../../helpers/reportOutline.js';
import {
  gallery,
  letterhead,
  note,
  panel,
  passage,
  signatureBlock,
  table,
  unsignedNotice,
  watermark,
} from './blocks.js';
import { markup } from './markup.js';
import stylesheet from './stylesheet.js';

/**
 * The page that gets printed. A report's content without signatures comes out marked as an unsigned draft.
 * `pictures` holds base64, since iOS prints no local files: `{ logo, photos: { [id] }, signatures: { [role] } }`.
 */
export default function reportHtml(report, pictures, { pageMargin }) {
  const t = i18n.getFixedT(report.language, null, 'pdf');
  const outline = reportOutline(report);
  const isDraft = !report.signatures;
  const name = isDraft ? t('draft.mark') : `${t('title')} ${report.number}`;
  const unsigned = isDraft && unsignedNotice({ mark: name, explanation: t('draft.explanation') });
  const signerOf = (role) => ({
    ...report.signatures.find((signature) => signature.role === role),
    label: t(`signature.${role}`),
    png: pictures.signatures[role],
  });
  // Photos follow the signatures, so that an ordinary report is signed on the page that describes the work.
  const photos = outline.photos.map((photo) => ({ ...photo, jpeg: pictures.photos[photo.id] }));
  const acceptance = [t('acceptance'), photos.length > 0 && t('photosFollow', { count: photos.length })];

  return markup`<!DOCTYPE html>
<html lang="${report.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=794">
  <title>${name}</title>
  <style>${stylesheet({ pageMargin, footer: name })}</style>
</head>
<body>
  ${isDraft && watermark(name)}
  ${letterhead({ ...outline, logo: pictures.logo, title: t('title'), number: report.number })}
  ${unsigned}
  ${note(outline.origin)}
  <div class="panels">${panel(outline.customer)}${panel(outline.visit)}</div>
  ${outline.work.map(passage)}
  ${note(outline.followUp)}
  ${outline.tables.map(table)}
  ${passage({ label: t('remarks'), value: report.customerRemarks })}
  ${unsigned || signatureBlock({ title: name, acceptance, signers: SIGNER_ROLES.map(signerOf) })}
  ${gallery({ title: t('photos'), photos })}
</body>
</html>`.source;
}
