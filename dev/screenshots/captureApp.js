import { openPhoneIn, PHONE_CONTEXT } from '../../test/e2e/support/phone.js';
import { visitSigning } from '../../test/e2e/support/tour/editorSegments.js';
import { visitRestoreAndScan } from '../../test/e2e/support/tour/setupSegments.js';
import { startTour } from '../../test/e2e/support/tour/startTour.js';
import { exportPreview, serveExportedPreview } from '../host/exportedPreview.js';

const DISPLAY = { viewport: { width: 390, height: 820 }, deviceScaleFactor: 2 };
const RIPPLE_DURATION_MS = 600;

const scrollToSection = (phone, name) =>
  phone.getByRole('group', { name, exact: true }).evaluate((section) => {
    section.style.scrollMarginTop = '12px';
    section.scrollIntoView();
  });

/** The tour checkpoints to capture, each with the step that prepares its screen. */
const PREPARE_BY_CHECKPOINT = {
  home: (phone) => phone.getByRole('alert').waitFor({ state: 'hidden' }),
  editor: (phone) => scrollToSection(phone, 'Times'),
  'editor-locked': (phone) => scrollToSection(phone, 'Signatures'),
  report: (phone) => getFirstPdfPage(phone).waitFor(),
};

const getFirstPdfPage = (phone) => phone.getByRole('document', { name: 'PDF' }).locator('canvas').first();

async function exportCanvas(canvas) {
  const dataUrl = await canvas.evaluate((element) => element.toDataURL());
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Signs the tour's draft in the production preview. Resolves to PNGs: `{ screens, pdfPage }`. */
export async function captureApp(browser) {
  await exportPreview();
  const preview = await serveExportedPreview();
  const images = { screens: [], pdfPage: null };

  async function openPhone({ apiUrl, before, ...contextOptions }) {
    const context = await browser.newContext({ ...PHONE_CONTEXT, ...DISPLAY, ...contextOptions });
    return openPhoneIn(context, { previewUrl: preview.url, apiUrl, before });
  }

  async function captureScreen(checkpointName, phone) {
    const prepareScreen = PREPARE_BY_CHECKPOINT[checkpointName];
    if (!prepareScreen) return;
    await phone.mouse.move(0, 0);
    await phone.waitForTimeout(RIPPLE_DURATION_MS);
    await prepareScreen(phone);
    images.screens.push(await phone.screenshot());
    if (checkpointName === 'report') images.pdfPage = await exportCanvas(getFirstPdfPage(phone));
  }

  try {
    const tour = await startTour({ openPhone, previewUrl: preview.url, language: 'en', onCheckpoint: captureScreen });
    await visitRestoreAndScan(tour);
    await visitSigning(tour);
    return images;
  } finally {
    await preview.close();
  }
}
