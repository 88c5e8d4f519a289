import { companyPath } from './client.js';
import { receiptSchema } from './replySchemas.js';

// On Android the limit covers the whole transfer, and ten photos on a weak signal take minutes.
const UPLOAD_TIMEOUT_MS = 15 * 60000;

export const createReportService = (client) => ({
  /** `pdf` and `photos` are file parts from `device.files.uploadPart`. */
  async upload(link, { document, pdf, photos }, { signal } = {}) {
    const data = new FormData();
    data.append('report', JSON.stringify(document));
    data.append('pdf', pdf);
    for (const photo of photos) data.append('photos', photo);
    await client.json(
      { method: 'post', url: companyPath(link, 'reports'), data, timeout: UPLOAD_TIMEOUT_MS, link, signal },
      receiptSchema,
    );
  },
});
