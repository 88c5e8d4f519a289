import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { waitUntil } from './polling.js';
import { sampleFiles } from './reportDocument.js';

export const BOUNDARY = 'fieldslip-test-7MA4YWxkTrZu0gW';
export const MULTIPART_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;

export function encodePartHeader({ name, fileName, contentType }) {
  const disposition = `Content-Disposition: form-data; name="${name}"${fileName ? `; filename="${fileName}"` : ''}`;
  const headers = contentType ? [disposition, `Content-Type: ${contentType}`] : [disposition];
  return Buffer.from(`--${BOUNDARY}\r\n${headers.join('\r\n')}\r\n\r\n`);
}

/** Encodes `[{ name, fileName, contentType, content }]` as a multipart/form-data body. */
export const encodeMultipart = (parts) =>
  Buffer.concat([
    ...parts.flatMap((part) => [encodePartHeader(part), Buffer.from(part.content), Buffer.from('\r\n')]),
    Buffer.from(`--${BOUNDARY}--\r\n`),
  ]);

/** Returns the parts of a valid upload, in the order in which the phone sends them. */
export const createUploadParts = (document, { pdf, photos = [] } = sampleFiles(document)) => [
  { name: 'report', content: JSON.stringify(document) },
  { name: 'pdf', fileName: 'report.pdf', contentType: 'application/pdf', content: pdf },
  ...photos.map((content) => ({ name: 'photos', fileName: 'photo.jpg', contentType: 'image/jpeg', content })),
];

/**
 * Opens an upload whose body the caller writes to `request`. `response` resolves to `{ status, body }`, or to
 * `{ error }` if the connection fails first.
 */
export function openUpload(serverUrl, setupCode, { headers, ...options } = {}) {
  const uploadRequest = request(`${serverUrl}/companies/${setupCode.companyId}/reports`, {
    method: 'POST',
    headers: { authorization: `Bearer ${setupCode.portalToken}`, 'content-type': MULTIPART_TYPE, ...headers },
    ...options,
  });
  const response = new Promise((resolve, reject) => uploadRequest.on('response', resolve).on('error', reject))
    .then(async (message) => ({ status: message.statusCode, body: await json(message) }))
    .catch((error) => ({ error }));
  return { request: uploadRequest, response };
}

/** Sends `body` as a complete upload. Resolves like the `response` of `openUpload`. */
export function sendUpload(serverUrl, setupCode, body, options) {
  const upload = openUpload(serverUrl, setupCode, options);
  upload.request.end(body);
  return upload.response;
}

/**
 * Sends an upload up to the middle of its last file, and waits until the server has created the PDF.
 * `finish()` sends the remainder and resolves to the response; `abort()` closes the connection.
 */
export async function startPartialUpload({ url, storedFiles }, setupCode, document, options) {
  const countPdfs = async () => (await storedFiles()).filter((path) => path.endsWith('.pdf')).length;
  const initialPdfCount = await countPdfs();
  const body = encodeMultipart(createUploadParts(document));
  const splitOffset = body.length - 100;

  const upload = openUpload(url, setupCode, options);
  upload.request.write(body.subarray(0, splitOffset));
  await waitUntil(async () => (await countPdfs()) > initialPdfCount);

  return {
    abort: () => upload.request.destroy(),
    finish() {
      upload.request.end(body.subarray(splitOffset));
      return upload.response;
    },
  };
}
