import scaleToFit from '../../helpers/scaleToFit.js';

const MM_PER_INCH = 25.4;
// A little above 200, so that rounding a side never takes a photo below it.
const PRINT_DPI = 205;
const PRINT_QUALITY = 0.7;

/** The most room that one photo takes in the PDF's two columns. */
export const PHOTO_BOX_MM = Object.freeze({ width: 88, height: 66 });

/** Options for `images.render` that leave a photo as many pixels as its place in the PDF can show. */
export function printCopyOptions({ width, height }) {
  const mmPerPixel = scaleToFit({ width, height }, PHOTO_BOX_MM);
  const longEdgeInches = (Math.max(width, height) * mmPerPixel) / MM_PER_INCH;
  return { longEdge: Math.ceil(longEdgeInches * PRINT_DPI), format: 'jpeg', quality: PRINT_QUALITY };
}
