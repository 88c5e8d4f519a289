import { sampleLogo, samplePhoto } from '../../dev/samples/pictures.js';

export { sampleLogo, samplePhoto, sampleSignature } from '../../dev/samples/pictures.js';

// How far a channel may drift through two rounds of JPEG.
const COLOUR_TOLERANCE = 48;

/** A sample photo as Playwright's file chooser takes it. */
export const photoFile = async (options) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await samplePhoto(options),
});

/** A sample logo as Playwright's file chooser takes it. */
export const logoFile = async (options) => ({
  name: 'logo.png',
  mimeType: 'image/png',
  buffer: await sampleLogo(options),
});

/** Whether decoded pixels show the colour `#RRGGBB` at a spot given in fractions of their width and height. */
export function hasColourAt({ data, width, height }, { x, y }, colour) {
  const channels = data.length / (width * height);
  const start = (Math.floor(y * height) * width + Math.floor(x * width)) * channels;
  return Buffer.from(colour.slice(1), 'hex').every(
    (level, at) => Math.abs(data[start + at] - level) <= COLOUR_TOLERANCE,
  );
}
