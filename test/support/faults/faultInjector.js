/**
 * - `ioError`: one write fails.
 * - `diskFull`: one write fails, and so does every later write that needs space.
 * - `kill`: the process ends in the middle of a write.
 * - `powerCut`: like `kill`, and the files that the operation wrote are truncated, emptied or lost.
 */
export const FAULT_MODES = ['ioError', 'diskFull', 'kill', 'powerCut'];
export const FATAL_MODES = ['kill', 'powerCut'];

const WRITING_SCRIPT = /COMMIT|CREATE|wal_checkpoint/;

const getFirstHalf = (items) => items.slice(0, Math.floor(items.length / 2));

function interceptFileWrites({ files }, intercept) {
  const { stored } = files;
  const writePartially = (path, bytes) => stored.set(path, Buffer.from(getFirstHalf(bytes)));
  const removePartially = (prefix) =>
    getFirstHalf([...stored.keys()].filter((path) => path.startsWith(prefix))).forEach((path) => stored.delete(path));

  intercept(files, 'write', { applyPartially: writePartially });
  intercept(files, 'copy', { applyPartially: (source, target) => writePartially(target, stored.get(source)) });
  intercept(files, 'adopt', { applyPartially: (uri, target) => writePartially(target, files.bytesOfUri(uri)) });
  intercept(files, 'move');
  intercept(files, 'remove', { needsSpace: false, applyPartially: (path) => removePartially(`${path}/`) });
  intercept(files, 'wipe', { needsSpace: false, applyPartially: () => removePartially('') });
  intercept(files, 'discard', { needsSpace: false });
  intercept(files, 'clearTemporary', { needsSpace: false });

  const { openWriter } = files;
  files.openWriter = async (path) => {
    const writer = await openWriter(path);
    intercept(writer, 'write');
    intercept(writer, 'close');
    return writer;
  };
  intercept(files, 'openWriter');
}

function interceptDatabaseWrites({ sqlite }, intercept) {
  const { open } = sqlite;
  sqlite.open = async (name) => {
    const connection = await open(name);
    intercept(connection, 'runAsync');
    intercept(connection, 'execAsync', { isWrite: (sql) => WRITING_SCRIPT.test(sql) });
    return connection;
  };
  intercept(sqlite, 'remove', { needsSpace: false, freesSpace: true });
}

/**
 * Intercepts every write of a memory device. After `arm({ mode, writeIndex })`, the write with that zero-based index
 * is applied partially and throws. In a fatal mode `onKill` is called at that instant, to capture the storage.
 */
export function createFaultInjector(device, onKill) {
  let fault = null;
  let writeCount = 0;

  function shouldFail(writeIndex, needsSpace) {
    if (!fault) return false;
    return fault.mode === 'diskFull' ? needsSpace && writeIndex >= fault.writeIndex : writeIndex === fault.writeIndex;
  }

  function intercept(target, methodName, { isWrite = () => true, needsSpace = true, freesSpace, applyPartially } = {}) {
    const original = target[methodName];
    target[methodName] = async (...args) => {
      if (!isWrite(...args)) return original(...args);
      const writeIndex = writeCount;
      writeCount += 1;
      if (shouldFail(writeIndex, needsSpace)) {
        applyPartially?.(...args);
        if (FATAL_MODES.includes(fault.mode)) onKill();
        throw new Error(`${fault.mode === 'diskFull' ? 'ENOSPC' : 'EIO'}: injected into ${methodName}`);
      }
      if (freesSpace && fault?.mode === 'diskFull') fault = null;
      return original(...args);
    };
  }

  interceptFileWrites(device, intercept);
  interceptDatabaseWrites(device, intercept);
  // AsyncStorage is a journaled database on Android, so its deletions need space too.
  for (const methodName of ['setItem', 'removeItem', 'clear']) intercept(device.keyValue, methodName);
  intercept(device.images, 'render');
  intercept(device.printer, 'toPdf');
  intercept(device.reminders, 'cancelAll', { needsSpace: false });

  return {
    getWriteCount: () => writeCount,

    /** Resets the write count. A `nextFault` of null disables injection. */
    arm(nextFault) {
      fault = nextFault;
      writeCount = 0;
    },

    isDiskFull: () => fault?.mode === 'diskFull' && writeCount > fault.writeIndex,
  };
}
