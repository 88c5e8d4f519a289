import { LIMITS } from '@fieldslip/rules';
import BackendError from './BackendError.js';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

/** Anyone can print a setup code, so only the path of its address counts: the host is always the app's own backend. */
function onOwnBackend(logoUrl, apiUrl) {
  if (!apiUrl) throw new BackendError('noAddress');
  try {
    const { pathname, search } = new URL(logoUrl, apiUrl);
    return Object.assign(new URL(apiUrl), { pathname, search }).href;
  } catch (cause) {
    throw new BackendError('notFound', { cause });
  }
}

export const createLogoService = (client, apiUrl) => ({
  /** The PNG's bytes. */
  async download(logoUrl, { signal } = {}) {
    const bytes = await client.bytes({ url: onOwnBackend(logoUrl, apiUrl), signal });
    const isPng = PNG_SIGNATURE.every((byte, at) => bytes[at] === byte);
    if (!isPng || bytes.length > LIMITS.photoBytes) throw new BackendError('malformed');
    return bytes;
  },
});
