import { CSS_PAGE_MARGIN } from '../../src/services/device/paper.js';
import renderReportHtml from '../../src/services/pdf/reportHtml.js';
import { samplePhoto, sampleSignature } from '../samples/pictures.js';

const PHOTO_SEEDS = [1, 2, 3];

/** The photos and signatures that all demo reports share. */
export async function createSampleImages() {
  return {
    photos: await Promise.all(PHOTO_SEEDS.map((seed) => samplePhoto({ width: 800, height: 600, seed }))),
    customerSignature: await sampleSignature({ seed: 1 }),
    technicianSignature: await sampleSignature({ seed: 2 }),
  };
}

/** Prints `document` with the app's template. Resolves to the `{ pdf, photos }` that a phone would upload. */
export async function createReportFiles(printer, document, { logo, photos, customerSignature, technicianSignature }) {
  const encodedImages = {
    logo: logo.toString('base64'),
    photos: Object.fromEntries(document.photos.map(({ id }, index) => [id, photos[index].toString('base64')])),
    signatures: { customer: customerSignature.toString('base64'), technician: technicianSignature.toString('base64') },
  };
  const pdf = await printer.print(renderReportHtml(document, encodedImages, { pageMargin: CSS_PAGE_MARGIN }));
  return { pdf, photos: photos.slice(0, document.photos.length) };
}
