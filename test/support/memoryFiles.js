import { randomUUID } from 'node:crypto';

const URI_SCHEME = 'memory:';
const TEMPORARY_DIRECTORY = 'cache/temporary';
const MAX_SEGMENT_BYTES = 255;

function validatePath(path) {
  for (const segment of path.split('/')) {
    if (segment === '..') throw new Error(`Path ${path} leaves the store`);
    if (Buffer.byteLength(segment) > MAX_SEGMENT_BYTES) throw new Error(`ENAMETOOLONG: ${segment}`);
  }
}

function copyBytes(bytes) {
  if (!(bytes instanceof Uint8Array)) throw new TypeError(`Expected a Uint8Array, received ${bytes}`);
  return Buffer.from(bytes);
}

function parseUri(uri) {
  if (!uri.startsWith(URI_SCHEME)) throw new Error(`Expected a ${URI_SCHEME} URI, received ${uri}`);
  return uri.slice(URI_SCHEME.length);
}

/** `device.files` on a Map, `stored`. It rejects what the phone's file system rejects. */
export function createMemoryFiles() {
  const stored = new Map();

  function getBytes(path) {
    if (!stored.has(path)) throw new Error(`No file at ${path}`);
    return stored.get(path);
  }

  function setBytes(path, bytes) {
    validatePath(path);
    stored.set(path, bytes);
  }

  function moveFile(source, target) {
    setBytes(target, getBytes(source));
    stored.delete(source);
  }

  const listPaths = (directory) => [...stored.keys()].filter((path) => path.startsWith(`${directory}/`));
  const removePath = (path) => [path, ...listPaths(path)].forEach((filePath) => stored.delete(filePath));

  return {
    stored,
    bytesOfUri: (uri) => getBytes(parseUri(uri)),
    addTemporary(bytes) {
      const path = `${TEMPORARY_DIRECTORY}/${randomUUID()}`;
      stored.set(path, Buffer.from(bytes));
      return URI_SCHEME + path;
    },

    write: async (path, bytes) => setBytes(path, copyBytes(bytes)),
    read: async (path) => new Uint8Array(getBytes(path)),
    readBase64: async (path) => getBytes(path).toString('base64'),
    exists: async (path) => stored.has(path),
    size: async (path) => getBytes(path).length,
    copy: async (source, target) => setBytes(target, getBytes(source)),
    move: async (source, target) => moveFile(source, target),
    adopt: async (uri, path) => moveFile(parseUri(uri), path),
    discard: async (uri) => void stored.delete(parseUri(uri)),
    remove: async (path) => removePath(path),
    list: async (directory) => listPaths(directory),
    uriOf: async (path) => URI_SCHEME + path,
    uploadPart: async (path, { name, type }) => new File([getBytes(path)], name, { type }),
    clearTemporary: async () => removePath(TEMPORARY_DIRECTORY),
    wipe: async () => stored.clear(),

    /** Each write is visible at once, so an interrupted writer leaves a partial file. */
    async openWriter(path) {
      let buffer = Buffer.alloc(0);
      let length = 0;
      setBytes(path, buffer);
      return {
        async write(bytes) {
          if (!buffer) throw new Error(`The writer of ${path} is closed`);
          if (length + bytes.length > buffer.length) buffer = Buffer.concat([buffer], 2 * length + bytes.length);
          length += copyBytes(bytes).copy(buffer, length);
          // As on a POSIX file system, writing to a deleted file does not recreate it.
          if (stored.has(path)) stored.set(path, buffer.subarray(0, length));
        },
        async close() {
          buffer = null;
        },
      };
    },

    async openReader(uri) {
      let bytes = getBytes(parseUri(uri));
      return {
        size: bytes.length,
        async read(offset, length) {
          if (!bytes) throw new Error(`The reader of ${uri} is closed`);
          return new Uint8Array(bytes.subarray(offset, offset + length));
        },
        async close() {
          bytes = null;
        },
      };
    },
  };
}
