import { Directory, File, FileMode, Paths } from 'expo-file-system';

const STORE_DIRECTORY_NAME = 'Fieldslip';
const CACHE_PREFIX_PATTERN = /^cache(\/|$)/;
const LIBRARY_CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];
const MIN_FREE_BYTES = 1024 * 1024;

/** Converts a store-relative `path` to a file URI. */
export function resolveUri(path) {
  const segments = path.replace(CACHE_PREFIX_PATTERN, '').split('/').filter(Boolean);
  if (segments.includes('..')) throw new Error(`Path "${path}" is outside the file store`);
  const root = new Directory(CACHE_PREFIX_PATTERN.test(path) ? Paths.cache : Paths.document, STORE_DIRECTORY_NAME);
  // `Paths.join` leaves characters such as [ and | unescaped, and Android's URI parser rejects them.
  return [root.uri.replace(/\/$/, ''), ...segments.map(encodeURIComponent)].join('/');
}

const getFile = (path) => new File(resolveUri(path));
const getDirectory = (path) => new Directory(resolveUri(path));

/** For calls that would ignore a missing `file`, or delete their destination before they fail on it. */
function requireExisting(file) {
  if (!file.exists) throw new Error(`File "${file.name}" does not exist`);
  return file;
}

/** Creates the parent directories of `path` and returns its File. */
function prepareDestination(path) {
  const parentPath = path.split('/').slice(0, -1).join('/');
  getDirectory(parentPath).create({ intermediates: true, idempotent: true });
  return getFile(path);
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

function listRecursively(directory, pathPrefix) {
  return directory.list().flatMap((entry) => {
    const path = pathPrefix + entry.name;
    return entry instanceof File ? [path] : listRecursively(entry, `${path}/`);
  });
}

/** The iOS image picker can leave copies in the cache root, next to expo-asset's `ExponentAsset-*` fonts. */
function isLibraryOutput(cacheEntry) {
  if (cacheEntry instanceof File) return !cacheEntry.name.startsWith('ExponentAsset');
  return LIBRARY_CACHE_DIRECTORY_NAMES.includes(cacheEntry.name);
}

/** Deletes the temporary files of the pickers, the image manipulator and the printer. */
async function clearTemporary() {
  Paths.cache.list().filter(isLibraryOutput).forEach(deleteIfExists);
}

async function openWriter(path) {
  const file = prepareDestination(path);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
}

export default {
  clearTemporary,
  openWriter,
  read: async (path) => getFile(path).bytes(),
  readBase64: async (path) => getFile(path).base64(),
  exists: async (path) => getFile(path).exists,
  size: async (path) => requireExisting(getFile(path)).size,
  copy: async (from, to) => requireExisting(getFile(from)).copy(prepareDestination(to), { overwrite: true }),
  move: async (from, to) => requireExisting(getFile(from)).move(prepareDestination(to), { overwrite: true }),
  discard: async (uri) => deleteIfExists(new File(uri)),
  uriOf: async (path) => resolveUri(path),
  uploadPart: async (path, { name, type }) => ({ uri: requireExisting(getFile(path)).uri, name, type }),

  /** Uses a file handle, because Android's `File.write` ignores a short write on a full disk. */
  async write(path, bytes) {
    const writer = await openWriter(path);
    try {
      await writer.write(bytes);
    } finally {
      await writer.close();
    }
  },

  async adopt(uri, path) {
    // Android's image encoder ignores write errors, so a file encoded on a full disk may be truncated.
    if (Paths.availableDiskSpace < MIN_FREE_BYTES) throw new Error('No space left on device');
    await requireExisting(new File(uri)).move(prepareDestination(path), { overwrite: true });
  },

  /** Deletes the file or directory at `path`, if there is one. */
  async remove(path) {
    deleteIfExists(getFile(path));
    deleteIfExists(getDirectory(path));
  },

  async list(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (!directory.exists) return [];
    const needsSeparator = directoryPath !== '' && !directoryPath.endsWith('/');
    return listRecursively(directory, needsSeparator ? `${directoryPath}/` : directoryPath);
  },

  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async wipe() {
    deleteIfExists(new Directory(Paths.document, STORE_DIRECTORY_NAME));
    deleteIfExists(new Directory(Paths.cache, STORE_DIRECTORY_NAME));
    await clearTemporary();
  },
};
