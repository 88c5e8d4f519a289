import { once } from 'node:events';
import { createWriteStream } from 'node:fs';

// Chunks that arrive during a write are buffered up to this size, and then written in one system call.
const WRITE_BUFFER_BYTES = 512 * 1024;

/**
 * Creates a new file. `write(chunks)` resolves once all chunks are buffered, so the caller can start its next file.
 * `opened` resolves when the file exists, and `synced` when it is on disk and closed. `destroy()` closes it early.
 */
export function createSyncedFile(path) {
  const stream = createWriteStream(path, { flags: 'wx', mode: 0o640, flush: true, highWaterMark: WRITE_BUFFER_BYTES });
  const opened = once(stream, 'open');
  const synced = once(stream, 'close');
  // This also marks both promises as handled: they can reject before the caller awaits them.
  const settled = Promise.allSettled([opened, synced]);

  return {
    opened,
    synced,

    async write(chunks) {
      for await (const chunk of chunks) {
        if (!stream.write(chunk)) await Promise.race([once(stream, 'drain'), synced]);
      }
      stream.end();
    },

    async destroy() {
      stream.destroy();
      await settled;
    },
  };
}
