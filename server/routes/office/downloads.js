import { extname } from 'node:path';
import contentDisposition from 'content-disposition';

const MIME_TYPES = {
  '.pdf': 'application/pdf',
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.txt': 'text/plain; charset=utf-8',
  '.xlsx': 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  '.zip': 'application/zip',
};

/** `content` is a Buffer or a stream, and `disposition` is `attachment` or `inline`. */
export function sendFile(reply, fileName, content, disposition = 'attachment') {
  const asciiFileName = fileName.replace(/[^ -~]/g, '_');
  return reply
    .type(MIME_TYPES[extname(fileName)])
    .header('content-disposition', contentDisposition(fileName, { type: disposition, fallback: asciiFileName }))
    .send(content);
}
