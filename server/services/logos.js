import sharp from 'sharp';
import { SERVER_LIMITS } from '../limits.js';
import { fieldMistake } from './validation.js';

const LONG_EDGE = 600;
const MOST_PIXELS = 50e6;
// No SVG: a few lines of it can take minutes to draw.
const FORMATS = ['png', 'jpeg', 'webp', 'gif'];

/** An uploaded picture as a small upright PNG that keeps its shape and transparency, and nothing else. */
export async function encodeLogo(bytes) {
  if (bytes.length > SERVER_LIMITS.logoBytes) throw fieldMistake('logo', 'logoTooLarge');
  try {
    const picture = sharp(bytes, { limitInputPixels: MOST_PIXELS, autoOrient: true });
    const { format } = await picture.metadata();
    if (!FORMATS.includes(format)) throw new Error(`Unsupported format ${format}`);
    return await picture.resize(LONG_EDGE, LONG_EDGE, { fit: 'inside', withoutEnlargement: true }).png().toBuffer();
  } catch {
    throw fieldMistake('logo', 'logoUnreadable');
  }
}
