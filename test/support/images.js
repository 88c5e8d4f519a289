import sharp from 'sharp';
import { sampleLogo, samplePhoto } from '../../dev/samples/pictures.js';

export { sampleLogo, samplePhoto, sampleSignature } from '../../dev/samples/pictures.js';

// Maximum error per channel after repeated JPEG compression.
const COLOR_TOLERANCE = 48;
const THUMBNAIL_SIZE = 16;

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

/** Decodes an image file to `{ data, width, height }`, the format of the images that `readPdf` returns. */
export async function decodeImage(bytes) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

const getChannelCount = ({ data, width, height }) => data.length / (width * height);

/** Whether the pixel at `[x, y]`, in fractions of the image's size, is opaque and close to `color` (`#RRGGBB`). */
export function hasColorAt(image, [x, y], color) {
  const channelCount = getChannelCount(image);
  const offset = (Math.floor(y * image.height) * image.width + Math.floor(x * image.width)) * channelCount;
  const expectedRgba = Buffer.from(`${color.slice(1)}ff`, 'hex');
  return image.data
    .subarray(offset, offset + channelCount)
    .every((value, channel) => Math.abs(value - expectedRgba[channel]) <= COLOR_TOLERANCE);
}

function createThumbnail(image) {
  const raw = { width: image.width, height: image.height, channels: getChannelCount(image) };
  return sharp(image.data, { raw })
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
}

/** Whether the decoded `image` is a scaled or recompressed copy of the image file `sourceBytes`. */
export async function isCopyOf(image, sourceBytes) {
  const [actual, expected] = await Promise.all([image, await decodeImage(sourceBytes)].map(createThumbnail));
  return actual.every((value, index) => Math.abs(value - expected[index]) <= COLOR_TOLERANCE);
}
