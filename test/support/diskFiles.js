import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join, relative } from 'node:path';

const TEMPORARY_DIRECTORY = 'cache/temporary';

/**
 * `device.files` in `rootDirectory`, for measurements that must not count file contents as memory. Its I/O is
 * synchronous, like the phone's. A URI is an absolute path.
 */
export function createDiskFiles(rootDirectory) {
  const resolvePath = (path) => join(rootDirectory, path);
  const removePath = (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true });

  function prepareTarget(path) {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    bytesOfUri: (uri) => fs.readFileSync(uri),
    addTemporary(bytes) {
      const uri = prepareTarget(`${TEMPORARY_DIRECTORY}/${randomUUID()}`);
      fs.writeFileSync(uri, bytes);
      return uri;
    },

    write: async (path, bytes) => fs.writeFileSync(prepareTarget(path), bytes),
    read: async (path) => fs.readFileSync(resolvePath(path)),
    readBase64: async (path) => fs.readFileSync(resolvePath(path), 'base64'),
    exists: async (path) => fs.existsSync(resolvePath(path)),
    size: async (path) => fs.statSync(resolvePath(path)).size,
    copy: async (source, target) => fs.copyFileSync(resolvePath(source), prepareTarget(target)),
    move: async (source, target) => fs.renameSync(resolvePath(source), prepareTarget(target)),
    adopt: async (uri, path) => fs.renameSync(uri, prepareTarget(path)),
    discard: async (uri) => fs.rmSync(uri, { force: true }),
    remove: async (path) => removePath(path),
    clearTemporary: async () => removePath(TEMPORARY_DIRECTORY),
    uriOf: async (path) => resolvePath(path),

    async list(directory) {
      if (!fs.existsSync(resolvePath(directory))) return [];
      return fs
        .readdirSync(resolvePath(directory), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) => relative(rootDirectory, join(parentPath, name)));
    },

    async openWriter(path) {
      const descriptor = fs.openSync(prepareTarget(path), 'w');
      return {
        write: async (bytes) => fs.appendFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },

    async openReader(uri) {
      const descriptor = fs.openSync(uri, 'r');
      return {
        size: fs.fstatSync(descriptor).size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
  };
}
