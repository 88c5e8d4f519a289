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

function renderHtml(document, { logo, photos, customerSignature, technicianSignature }) {
  const encodedImages = {
    logo: logo.toString('base64'),
    photos: Object.fromEntries(document.photos.map(({ id }, index) => [id, photos[index].toString('base64')])),
    signatures: { customer: customerSignature.toString('base64'), technician: technicianSignature.toString('base64') },
  };
  return renderReportHtml(document, encodedImages, { pageMargin: CSS_PAGE_MARGIN });
}

/** Prints `documents` with the app's template. Resolves to each one's `{ document, pdf, photos }`. */
export async function printReports(printer, documents, images) {
  const pdfs = await printer.printAll(documents.map((document) => renderHtml(document, images)));
  return documents.map((document, index) => ({
    document,
    pdf: pdfs[index],
    photos: images.photos.slice(0, document.photos.length),
  }));
}
