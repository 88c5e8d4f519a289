import { clear, createStore, delMany, get, keys, set } from 'idb-keyval';

const TYPES = { jpg: 'image/jpeg', png: 'image/png', pdf: 'application/pdf', zip: 'application/zip' };
// The limit of Android's file systems.
const MAX_FILE_NAME_BYTES = 255;

const store = createStore('fieldslip-files', 'files');
const uris = new Map();

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());
const blobOfUri = async (uri) => (await fetch(uri)).blob();

function validatePath(path) {
  if (/^\/|^\w+:|(^|\/)\.\.(\/|$)/.test(path)) throw new Error(`Path "${path}" is outside the file store`);
  if (path.split('/').some((segment) => new Blob([segment]).size > MAX_FILE_NAME_BYTES)) {
    throw new Error(`ENAMETOOLONG: a segment of "${path}" exceeds ${MAX_FILE_NAME_BYTES} bytes`);
  }
  return path;
}

function blobOfBytes(bytes) {
  if (!(bytes instanceof Uint8Array)) throw new TypeError('A file is written from a Uint8Array');
  return new Blob([bytes]);
}

async function load(path) {
  const blob = await get(validatePath(path), store);
  if (!blob) throw new Error(`${path} does not exist`);
  return blob;
}

async function save(path, parts) {
  await set(validatePath(path), new Blob(parts, { type: TYPES[path.split('.').at(-1)] }), store);
  uris.delete(path);
}

async function forget(paths) {
  await delMany(paths, store);
  paths.forEach((path) => uris.delete(path));
}

async function list(directory) {
  const start = validatePath(directory).replace(/([^/])$/, '$1/');
  return (await keys(store)).filter((path) => path.startsWith(start));
}

/** The app's files, kept in IndexedDB so that they outlive a reload. */
export default {
  write: async (path, bytes) => save(path, [blobOfBytes(bytes)]),
  read: async (path) => bytesOf(await load(path)),
  readBase64: async (path) => (await bytesOf(await load(path))).toBase64(),
  exists: async (path) => Boolean(await get(validatePath(path), store)),
  size: async (path) => (await load(path)).size,
  copy: async (from, to) => save(to, [await load(from)]),
  list,
  remove: async (path) => forget([path, ...(await list(path))]),
  discard: async (uri) => URL.revokeObjectURL(uri),
  // Temporary files are object URLs, which a reload revokes.
  clearTemporary: async () => {},
  uploadPart: async (path, { name, type }) => new File([await load(path)], name, { type }),

  async move(from, to) {
    await save(to, [await load(from)]);
    await forget([from]);
  },

  async adopt(uri, path) {
    await save(path, [await blobOfUri(uri)]);
    URL.revokeObjectURL(uri);
  },

  async uriOf(path) {
    const blob = await get(validatePath(path), store);
    // On a phone a missing file has an address too, at which nothing loads.
    if (!blob) return 'data:,';
    if (!uris.has(path)) uris.set(path, URL.createObjectURL(blob));
    return uris.get(path);
  },

  async openWriter(path) {
    const parts = [];
    let isClosed = false;
    await save(path, parts);
    return {
      async write(bytes) {
        if (isClosed) throw new Error(`The file handle of "${path}" is closed`);
        parts.push(blobOfBytes(bytes));
      },
      async close() {
        isClosed = true;
        await save(path, parts);
      },
    };
  },

  async openReader(uri) {
    const blob = await blobOfUri(uri);
    let isClosed = false;
    return {
      size: blob.size,
      async read(offset, length) {
        if (isClosed) throw new Error(`The file handle of "${uri}" is closed`);
        return bytesOf(blob.slice(offset, offset + length));
      },
      async close() {
        isClosed = true;
      },
    };
  },

  async wipe() {
    await clear(store);
    uris.clear();
  },
};
