import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import i18n from '../../../i18n.js';
import { readPdf } from '../../support/pdf.js';

const SCRAWL = [
  [0.12, 0.62],
  [0.24, 0.28],
  [0.3, 0.64],
  [0.42, 0.4],
  [0.5, 0.62],
  [0.62, 0.36],
  [0.68, 0.6],
  [0.88, 0.5],
];

const button = (phone, name) => phone.getByRole('button', { name, exact: true });

/** Draws one stroke through spots given as `[x, y]` in fractions of the canvas. A single spot is a dot. */
export async function drawOn(canvas, spots = SCRAWL) {
  const { mouse } = canvas.page();
  await canvas.hover();
  const box = await canvas.boundingBox();
  const [first, ...others] = spots.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
  await mouse.move(...first);
  await mouse.down();
  for (const spot of others) await mouse.move(...spot, { steps: 2 });
  await mouse.up();
}

export const signaturePad = (phone, language = 'en') =>
  phone.getByRole('img', { name: i18n.t('signing.signature.pad', { lng: language }) });

/** On the Signature screen, in any role: signs and saves. Only the customer gives a `signerName`. */
export async function signAndSave(phone, { signerName, language = 'en' } = {}) {
  const t = i18n.getFixedT(language);
  if (signerName) await phone.getByRole('textbox', { name: t('signing.signature.name') }).fill(signerName);
  await drawOn(signaturePad(phone, language));
  await button(phone, t('common.save')).click();
  await expect(signaturePad(phone, language)).toBeHidden();
}

/** Taps a button that shares a PDF, and answers the PDF's `name`, `bytes`, `text`, `images` and `pages`. */
export async function sharePdf(phone, name = 'Share') {
  const [download] = await Promise.all([
    phone.waitForEvent('download', { timeout: 90_000 }),
    button(phone, name).click(),
  ]);
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes, ...(await readPdf(bytes)) };
}
