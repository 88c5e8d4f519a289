import { ValidationError } from 'yup';
import { MEGABYTE } from '../limits.js';
import { encodeLogo } from '../services/logos.js';

/** The largest result of `encodeLogo`, in base64. */
export const MAX_ENCODED_LOGO_BYTES = 2 * MEGABYTE;

/** Returns undefined for the empty file that a browser submits when none is selected. */
export const getUploadedFile = (field) => (Buffer.isBuffer(field) && field.length > 0 ? field : undefined);

/** The logo of a company form: an image, null to remove the stored logo, or undefined to keep it. */
export function getSubmittedLogo({ logo, encodedLogo, removeLogo }) {
  if (getUploadedFile(logo)) return logo;
  if (removeLogo) return null;
  return encodedLogo ? Buffer.from(encodedLogo, 'base64') : undefined;
}

/** The values to refill a form with. A page cannot refill a file input, so `logo` becomes the hidden `encodedLogo`. */
export async function toRetainedValues({ logo, ...values }) {
  if (!getUploadedFile(logo)) return values;
  try {
    return { ...values, encodedLogo: (await encodeLogo(logo)).toString('base64'), removeLogo: '' };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { ...values, hasInvalidLogo: true };
  }
}
