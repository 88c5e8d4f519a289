import { LIMITS } from '@fieldslip/rules';
import { invalidField, Refusal, tooLarge } from '../../Refusal.js';
import { readDocument } from './document.js';

const TEXT = { signature: Buffer.alloc(0), limit: LIMITS.documentBytes };
const PDF = { name: 'PDF', signature: Buffer.from('%PDF-'), limit: LIMITS.pdfBytes };
const JPEG = { name: 'JPEG', signature: Buffer.from([0xff, 0xd8, 0xff]), limit: LIMITS.photoBytes };

/**
 * Validates and stores the parts of one upload, in any order, and throws at the first invalid chunk.
 * `availableBytes` is the company's remaining quota; `fileSet` comes from `files.createFileSet()`.
 */
export function createReceipt({ fileSet, availableBytes }) {
  const received = { text: null, document: null, hasPdf: false, photoCount: 0, bytes: 0 };

  async function* validateChunks(field, chunks, { name, signature, limit }) {
    let size = 0;
    for await (const chunk of chunks) {
      const expected = signature.subarray(size, size + chunk.length);
      if (expected.compare(chunk, 0, expected.length) !== 0) throw invalidField(field, `not a ${name} file`);
      size += chunk.length;
      received.bytes += chunk.length;
      if (size > limit) throw tooLarge(field, limit);
      // The quota applies only once the document is known, because a retry of a stored report is exempt.
      if (received.document) checkQuota();
      yield chunk;
    }
    if (size < signature.length) throw invalidField(field, `not a ${name} file`);
  }

  function checkQuota() {
    if (received.bytes > availableBytes) throw new Refusal(507, 'storageFull', "The company's storage is full.");
  }

  async function readText(field, chunks) {
    const pieces = [];
    for await (const piece of validateChunks(field, chunks, TEXT)) pieces.push(piece);
    return Buffer.concat(pieces);
  }

  async function receivePart({ field, isFile, chunks }) {
    if (field === 'report') {
      if (received.document) throw invalidField(field, 'sent twice');
      Object.assign(received, readDocument(await readText(field, chunks)));
    } else if (field === 'pdf') {
      if (received.hasPdf) throw invalidField(field, 'sent twice');
      received.hasPdf = true;
      await fileSet.writePdf(validateChunks(field, chunks, PDF));
    } else if (field === 'photos') {
      const index = received.photoCount++;
      if (index === LIMITS.photos) throw invalidField(field, `more than ${LIMITS.photos} files`);
      await fileSet.writePhoto(index, validateChunks(`photos[${index}]`, chunks, JPEG));
    } else if (isFile) {
      throw invalidField(field, 'not a file of a report');
    } else {
      const ignored = await readText(field, chunks);
      received.bytes -= ignored.length;
    }
  }

  function checkComplete() {
    if (!received.document) throw invalidField('report', 'missing');
    if (!received.hasPdf) throw invalidField('pdf', 'missing');
    const expectedPhotoCount = received.document.photos.length;
    if (received.photoCount !== expectedPhotoCount) {
      throw invalidField('photos', `${received.photoCount} sent, but the report lists ${expectedPhotoCount}`);
    }
    checkQuota();
  }

  return { received, receivePart, checkComplete };
}
