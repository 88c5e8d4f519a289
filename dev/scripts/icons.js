// Generates the app icons in src/assets from the logo: a slip with a torn edge and a signature.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT_DIR } from '../host/places.js';

const OUTPUT_DIRECTORY = join(ROOT_DIR, 'src/assets');
const NAVY = '#102C54';
const AMBER = '#FFB61F';

const SLIP_PATH = `M-21-34h42a5 5 0 0 1 5 5V34${'l-6.5-5.5-6.5 5.5'.repeat(4)}V-29a5 5 0 0 1 5-5z`;
const TEXT_LINES_PATH = 'M-16-22H16M-16-13H4';
const SIGNATURE_PATH = 'M-18 16C-8 13 3 1-3-3C-11-7-14 18-6 18C-1 18 0 7 4 7S4 16 9 16S15 12 18 10';
// A launcher may mask an adaptive icon to a circle of 61% of its width. At this size the logo fits inside that circle.
const ADAPTIVE_VIEW_BOX_SIZE = 144;

const drawStroke = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const drawLogo = (textColor, signatureColor) =>
  `<path d="${SLIP_PATH}" fill="#fff"/>${drawStroke(TEXT_LINES_PATH, textColor, 4)}${drawStroke(SIGNATURE_PATH, signatureColor, 3.6)}`;
const drawBackground = (attributes) => `<rect x="-80" y="-80" width="160" height="160" ${attributes}/>`;
const createSvg = (size, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${content}</svg>\n`;

const colorLogo = drawLogo(NAVY, AMBER);
// Android tints monochrome and notification icons, and reads only their alpha channel.
const alphaLogo = `<mask id="slip">${drawLogo('#000', '#000')}</mask>${drawBackground('fill="#fff" mask="url(#slip)"')}`;
const iconSvg = createSvg(104, drawBackground(`fill="${NAVY}"`) + colorLogo);

const ICONS = [
  { fileName: 'icon.png', pixelSize: 1024, svg: iconSvg },
  { fileName: 'adaptive-icon.png', pixelSize: 1024, svg: createSvg(ADAPTIVE_VIEW_BOX_SIZE, colorLogo) },
  { fileName: 'monochrome-icon.png', pixelSize: 1024, svg: createSvg(ADAPTIVE_VIEW_BOX_SIZE, alphaLogo) },
  { fileName: 'notification-icon.png', pixelSize: 96, svg: createSvg(76, alphaLogo) },
];

await writeFile(join(OUTPUT_DIRECTORY, 'icon.svg'), iconSvg);
for (const { fileName, pixelSize, svg } of ICONS) {
  await sharp(Buffer.from(svg)).resize(pixelSize).png({ compressionLevel: 9 }).toFile(join(OUTPUT_DIRECTORY, fileName));
}
