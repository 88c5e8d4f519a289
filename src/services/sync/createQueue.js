import { coalesce } from './coalesce.js';
import { createRetryTimes } from './retryTimes.js';

// Enough that a stuck item holds up no other, and few enough that each finishes on a weak signal.
const AT_ONCE = 3;
// A long backlog is read again only this often, which is also how soon a new report gets ahead of it.
const BATCH_SIZE = 25;
const SENDING = Object.freeze({ isSending: true });

/**
 * Works through one kind of errand, and holds the app's only retrying. `owed()` answers the ids that SQLite says can
 * go now. `attempt(id, signal)` either settles the id in SQLite, or throws and is tried again later.
 */
export function createQueue({ backend, device }, { run, signal, onProgress }, { name, owed, attempt }) {
  const retries = createRetryTimes(device, `queue.${name}`);
  const loading = retries.load();
  const sending = new Set();
  const retryTimers = new Map();
  let batch = [];

  // A timer measures the backoff, so that changing the phone's clock does not affect it.
  function scheduleRetry(id, backoffMs) {
    const timer = setTimeout(() => {
      retries.makeDue(id);
      run(advance);
    }, backoffMs);
    retryTimers.set(id, timer);
  }

  function cancelRetry(id) {
    clearTimeout(retryTimers.get(id));
    retryTimers.delete(id);
  }

  async function sendItem(id) {
    cancelRetry(id);
    sending.add(id);
    onProgress();
    try {
      await attempt(id, signal);
      retries.forget(id);
    } catch (error) {
      const backoffMs = retries.postpone(id, error);
      if (!signal.aborted) scheduleRetry(id, backoffMs);
    }
    sending.delete(id);
    onProgress();
    run(advance);
  }

  async function readBatch() {
    await loading;
    const ids = await owed();
    await retries.rebuild(ids);
    return ids
      .filter((id) => !sending.has(id) && retries.isDue(id))
      .sort((left, right) => retries.entryOf(left).attempts - retries.entryOf(right).attempts)
      .slice(0, BATCH_SIZE);
  }

  const advance = coalesce(async () => {
    if (batch.length === 0) batch = await readBatch();
    const canSend = batch.length > 0 && backend.hasAddress && (await device.network.isConnected());
    if (!canSend || signal.aborted) batch = [];
    for (const id of batch.splice(0, AT_ONCE - sending.size)) run(() => sendItem(id));
  });

  return {
    advance: () => run(advance),
    stop: () => [...retryTimers.keys()].forEach(cancelRetry),

    /** Tries everything now, whatever its retry time. */
    hurry() {
      retries.makeAllDue();
      run(advance);
    },

    /** `{ isSending }`, or `{ error }` after a try that failed. It is the same object until it changes. */
    progressOf: (id) => (sending.has(id) ? SENDING : retries.entryOf(id)),
  };
}
