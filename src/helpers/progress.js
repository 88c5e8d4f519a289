import AppError from './AppError.js';

const PAUSE_EVERY_MS = 100;

/**
 * Answers `advance(amount)` for a long job of `total` units. The phone reads and writes files on the JavaScript thread,
 * so the job pauses now and then for the screen to draw and hear a tap on Cancel.
 */
export function createProgress(total, { onProgress, signal }) {
  let done = 0;
  let pausedAt = -Infinity;

  return async function advance(amount = 1) {
    done += amount;
    if (performance.now() - pausedAt >= PAUSE_EVERY_MS || (amount > 0 && done >= total)) {
      onProgress?.(Math.min(1, done / (total || 1)));
      await new Promise((resolve) => setTimeout(resolve));
      pausedAt = performance.now();
    }
    if (signal?.aborted) throw new AppError('backup.errors.stopped');
  };
}
