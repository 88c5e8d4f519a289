import { tooLarge } from '../Refusal.js';

/**
 * Makes a multipart request fail with 413 if its body exceeds `maxBytes`. Call it before parsing. The parser's own
 * limits are not enough: they ignore the bytes that it skips, and a chunked body declares no length.
 */
export function limitBodySize({ headers, raw: body }, maxBytes) {
  if (Number(headers['content-length']) > maxBytes) throw tooLarge('body', maxBytes);
  if (!headers['transfer-encoding']) return;

  let byteCount = 0;
  // Paused, so that no data flows before the parser is attached.
  body.pause().on('data', function countBytes(chunk) {
    byteCount += chunk.length;
    if (byteCount <= maxBytes) return;
    body.off('data', countBytes);
    // Unlike destroy(), this stops the parser and keeps the connection open for the response.
    if (body.listenerCount('error') > 0) body.emit('error', tooLarge('body', maxBytes));
  });
}
