import { randomUUID } from 'node:crypto';

const URI_SCHEME = 'memory:';

/** The device's files in a Map, `stored`. A temporary file is one under `cache/temporary/`, known by its uri. */
export function createMemoryFiles() {
  const stored = new Map();

  function bytesAt(path) {
    if (!stored.has(path)) throw new Error(`No file at ${path}`);
    return stored.get(path);
  }

  function pathOf(uri) {
    if (!uri.startsWith(URI_SCHEME)) throw new Error(`Not a uri: ${uri}`);
    return uri.slice(URI_SCHEME.length);
  }

  function move(from, to) {
    const bytes = bytesAt(from);
    stored.delete(from);
    stored.set(to, bytes);
  }

  const below = (folder) => [...stored.keys()].filter((path) => path.startsWith(`${folder}/`));

  return {
    stored,
    bytesOfUri: (uri) => bytesAt(pathOf(uri)),
    addTemporary(bytes) {
      const path = `cache/temporary/${randomUUID()}`;
      stored.set(path, Buffer.from(bytes));
      return URI_SCHEME + path;
    },

    write: async (path, bytes) => void stored.set(path, Buffer.from(bytes)),
    read: async (path) => new Uint8Array(bytesAt(path)),
    readBase64: async (path) => bytesAt(path).toString('base64'),
    exists: async (path) => stored.has(path),
    size: async (path) => bytesAt(path).length,
    copy: async (from, to) => void stored.set(to, bytesAt(from)),
    move: async (from, to) => move(from, to),
    adopt: async (uri, path) => move(pathOf(uri), path),
    discard: async (uri) => void stored.delete(pathOf(uri)),
    remove: async (path) => [path, ...below(path)].forEach((each) => stored.delete(each)),
    list: async (folder) => below(folder),
    uriOf: async (path) => URI_SCHEME + path,
    uploadPart: async (path, { name, type }) => new File([bytesAt(path)], name, { type }),
    wipe: async () => stored.clear(),

    async openWriter(path) {
      const chunks = [];
      stored.set(path, Buffer.alloc(0));
      return {
        write: async (bytes) => void chunks.push(Buffer.from(bytes)),
        close: async () => void stored.set(path, Buffer.concat(chunks)),
      };
    },

    async openReader(uri) {
      const bytes = bytesAt(pathOf(uri));
      return {
        size: bytes.length,
        read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
        close: async () => {},
      };
    },
  };
}
