import sharp from 'sharp';
import { printCopyOptions } from '../../src/services/pdf/printCopy.js';
import { sampleLogo, samplePhoto, sampleSignature } from './pictures.js';

const LANDSCAPE = { width: 1000, height: 750 };
const PORTRAIT = { width: 750, height: 1000 };

const base64 = async (picture) => (await picture).toString('base64');

/** The copy of a JPEG that the app would make for printing. */
async function printCopyOf(jpeg) {
  const { longEdge, quality } = printCopyOptions(await sharp(jpeg).metadata());
  return sharp(jpeg)
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer();
}

/** Sample pictures for a report document, landscape and portrait mixed, as the PDF template takes them. */
export async function samplePicturesFor(report) {
  const photos = report.photos.map(async ({ id }, seed) => {
    const photo = await samplePhoto({ ...(seed % 3 === 1 ? PORTRAIT : LANDSCAPE), seed });
    return [id, await base64(printCopyOf(photo))];
  });
  return {
    logo: await base64(sampleLogo()),
    photos: Object.fromEntries(await Promise.all(photos)),
    signatures: {
      customer: await base64(sampleSignature({ seed: 1 })),
      technician: await base64(sampleSignature({ seed: 2 })),
    },
  };
}
