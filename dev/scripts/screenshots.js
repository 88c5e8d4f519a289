import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from 'playwright-core';
import sharp from 'sharp';
import { chromiumOptions } from '../host/chromium.js';
import { ROOT_DIR } from '../host/places.js';
import { captureApp } from '../screenshots/captureApp.js';
import { captureOffice } from '../screenshots/captureOffice.js';
import { composePhones } from '../screenshots/composePhones.js';

const OUTPUT_DIRECTORY = join(ROOT_DIR, 'docs/images');
const PAGE_BORDER = { top: 2, right: 2, bottom: 2, left: 2, background: '#d8dee7' };

async function writePalettePng(fileName, image) {
  const outputPath = join(OUTPUT_DIRECTORY, fileName);
  await sharp(image).png({ palette: true, dither: 0 }).toFile(outputPath);
  console.log(outputPath);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const browser = await chromium.launch(chromiumOptions(['--use-fake-device-for-media-stream', '--disable-lcd-text']));
try {
  const { screens, pdfPage } = await captureApp(browser);
  await writePalettePng('app.png', await composePhones(browser, screens));
  await writePalettePng('pdf.png', await sharp(pdfPage).extend(PAGE_BORDER).toBuffer());
  await writePalettePng('office.png', await captureOffice(browser));
} finally {
  await browser.close();
}
