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
  let batch = [];
  let timer;

  async function send(id) {
    sending.add(id);
    onProgress();
    try {
      await attempt(id, signal);
      retries.forget(id);
    } catch (error) {
      retries.postpone(id, error);
    }
    sending.delete(id);
    onProgress();
    run(advance);
  }

  async function readBatch() {
    await loading;
    const ids = await owed();
    await retries.rebuild(ids);
    const resting = ids.filter((id) => !sending.has(id)).map((id) => ({ id, wait: retries.waitOf(id) }));
    const nearest = resting.reduce((least, { wait }) => (wait > 0 ? Math.min(least, wait) : least), Infinity);
    clearTimeout(timer);
    if (nearest < Infinity && !signal.aborted) timer = setTimeout(() => run(advance), nearest);
    return resting
      .flatMap(({ id, wait }) => (wait === 0 ? id : []))
      .sort((one, other) => retries.entryOf(one).attempts - retries.entryOf(other).attempts)
      .slice(0, BATCH_SIZE);
  }

  const advance = coalesce(async () => {
    if (batch.length === 0) batch = await readBatch();
    const canSend = batch.length > 0 && backend.hasAddress && (await device.network.isConnected());
    if (!canSend || signal.aborted) batch = [];
    for (const id of batch.splice(0, AT_ONCE - sending.size)) run(() => send(id));
  });

  return {
    advance: () => run(advance),
    stop: () => clearTimeout(timer),

    /** Tries everything now, whatever its retry time. */
    hurry() {
      retries.makeAllDue();
      run(advance);
    },

    /** `{ isSending }`, or `{ error }` after a try that failed. It is the same object until it changes. */
    progressOf: (id) => (sending.has(id) ? SENDING : retries.entryOf(id)),
  };
}
