import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import i18n from '../../../i18n.js';
import { hasColorAt } from '../../support/images.js';
import { readPdf } from '../../support/pdf.js';

const PRINT_TIMEOUT_MS = 90_000;
const INK_COLOR = '#102C54';

const SIGNATURE_POINTS = [
  [0.12, 0.62],
  [0.24, 0.28],
  [0.3, 0.64],
  [0.42, 0.4],
  [0.5, 0.62],
  [0.62, 0.36],
  [0.68, 0.6],
  [0.88, 0.5],
];

/** Two strokes that `identifyDiagonal` can tell apart in a signature image. */
export const DIAGONALS = {
  ascending: [
    [0.25, 0.75],
    [0.75, 0.25],
  ],
  descending: [
    [0.25, 0.25],
    [0.75, 0.75],
  ],
};

/** Returns the key in `DIAGONALS` of the stroke that the decoded signature `image` shows. */
export const identifyDiagonal = (image) =>
  Object.keys(DIAGONALS).find((key) => DIAGONALS[key].every((point) => hasColorAt(image, point, INK_COLOR)));

export const getButton = (phone, name) => phone.getByRole('button', { name, exact: true });

/** Draws one stroke through `points`, given as `[x, y]` in fractions of the canvas. A single point draws a dot. */
export async function drawStroke(canvas, points = SIGNATURE_POINTS) {
  const { mouse } = canvas.page();
  await canvas.hover();
  const box = await canvas.boundingBox();
  const [first, ...rest] = points.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
  await mouse.move(...first);
  await mouse.down();
  for (const point of rest) await mouse.move(...point, { steps: 2 });
  await mouse.up();
}

export const getSignaturePad = (phone, language = 'en') =>
  phone.getByRole('img', { name: i18n.t('signing.signature.pad', { lng: language }) });

/** On the Signature screen, in any role: signs and saves. `signerName` applies to the customer only. */
export async function signAndSave(phone, { signerName, points, language = 'en' } = {}) {
  const t = i18n.getFixedT(language);
  if (signerName) await phone.getByRole('textbox', { name: t('signing.signature.name') }).fill(signerName);
  await drawStroke(getSignaturePad(phone, language), points);
  await getButton(phone, t('common.save')).click();
  await expect(getSignaturePad(phone, language)).toBeHidden();
}

/** From a filled editor back to the editor. Keeps a signature that is already there, such as the default one. */
export async function signAsTechnician(phone, { points, language = 'en' } = {}) {
  const name = i18n.t('editor.signatures.technician.title', { lng: language });
  const [emptySlot, signature] = [getButton(phone, name), phone.getByRole('img', { name, exact: true })];
  await emptySlot.or(signature).first().waitFor();
  if (!(await emptySlot.isVisible())) return;
  await emptySlot.click();
  await signAndSave(phone, { points, language });
  await signature.waitFor();
}

/** From a filled editor, through the review, back to the locked editor. */
export async function signAsCustomer(phone, { signerName = 'Sample Signer', remarks, points, language = 'en' } = {}) {
  const t = i18n.getFixedT(language);
  await getButton(phone, t('editor.signatures.customer.title')).click();
  if (remarks) await phone.getByRole('textbox', { name: t('signing.review.remarks') }).fill(remarks);
  await getButton(phone, t('signing.review.sign')).click();
  await signAndSave(phone, { signerName, points, language });
  await phone.getByText(t('editor.lock.note')).waitFor();
}

/** Waits until the report screen shows a PDF. */
export async function waitForPdf(phone, { language = 'en' } = {}) {
  const name = i18n.t('report.preview', { lng: language, number: '' }).trim();
  await phone.getByLabel(name).filter({ visible: true }).waitFor({ timeout: PRINT_TIMEOUT_MS });
}

/** From a signed editor to the report screen, with its PDF printed. */
export async function finalizeReport(phone, { language = 'en' } = {}) {
  await getButton(phone, i18n.t('editor.finalize', { lng: language })).click();
  await waitForPdf(phone, { language });
}

/** From a filled editor to the report screen. `options` is `{ signerName, remarks, language }`. */
export async function signAndFinalize(phone, options = {}) {
  await signAsTechnician(phone, options);
  await signAsCustomer(phone, options);
  await finalizeReport(phone, options);
}

/** Clicks the button `name`, which shares a PDF. Returns the PDF's `name`, `bytes`, `text`, `images` and `pages`. */
export async function sharePdf(phone, name = 'Share') {
  const [download] = await Promise.all([
    phone.waitForEvent('download', { timeout: PRINT_TIMEOUT_MS }),
    getButton(phone, name).click(),
  ]);
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes, ...(await readPdf(bytes)) };
}
