import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import { TableError } from './TableError.js';

const DEEPEST_NESTING = 50;
const MOST_BYTES_BETWEEN_TAGS = 1024 * 1024;

const unreadable = (cause) => (cause instanceof TableError ? cause : new TableError('unreadable', {}, { cause }));

/** Some programs put a prefix on every name, as in `x:row`. */
export const localName = (name) => name.slice(name.indexOf(':') + 1);

async function* parseInChunks(chunks, { onOpen, onClose }) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = new SaxesParser({ position: false });
  let text = '';
  let depth = 0;
  let bytesSinceTag = 0;

  const addText = (piece) => (text += piece);
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ name, attributes }) => {
    if (++depth > DEEPEST_NESTING) throw unreadable();
    text = '';
    onOpen?.(localName(name), attributes);
  });
  parser.on('closetag', ({ name }) => {
    depth -= 1;
    bytesSinceTag = 0;
    onClose?.(localName(name), text);
  });

  for await (const chunk of chunks) {
    bytesSinceTag += chunk.length;
    parser.write(decoder.decode(chunk, { stream: true }));
    if (bytesSinceTag > MOST_BYTES_BETWEEN_TAGS) throw unreadable();
    yield;
  }
  parser.close();
}

/** The XML files in a zip, given by its path or its bytes. A damaged one throws a TableError. */
export async function openXmlParts(source, { maxUnpackedBytes = Infinity }) {
  const entries = new Map();
  const entryAt = (path) => entries.get(path?.toLowerCase());
  let unpackedBytes = 0;
  let zip;
  try {
    zip = await (Buffer.isBuffer(source)
      ? yauzl.fromBufferPromise(source)
      : yauzl.openPromise(source, { autoClose: false }));
    for await (const entry of zip.eachEntry()) entries.set(entry.fileName.toLowerCase(), entry);
  } catch (cause) {
    zip?.close();
    throw unreadable(cause);
  }

  /** Calls `onOpen(name, attributes)` and `onClose(name, text)` for each element, and pauses after each chunk. */
  async function* stream(path, handlers) {
    try {
      const entry = entryAt(path);
      if (!entry) throw unreadable();
      unpackedBytes += entry.uncompressedSize;
      if (unpackedBytes > maxUnpackedBytes) throw new TableError('unpacksTooLarge');
      yield* parseInChunks(await zip.openReadStreamPromise(entry), handlers);
    } catch (cause) {
      throw unreadable(cause);
    }
  }

  async function read(path, { afterChunk, ...handlers }) {
    const chunks = stream(path, handlers);
    while (!(await chunks.next()).done) await afterChunk?.();
  }

  return { stream, read, sizeOf: (path) => entryAt(path)?.uncompressedSize, close: () => zip.close() };
}
