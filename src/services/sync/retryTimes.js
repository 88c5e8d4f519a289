const BACKOFFS_MS = [1, 5, 30].map((minutes) => minutes * 60000);
// Android allows about 2 MB in one entry. An id that is left out only starts its waits over.
const MOST_STORED = 1000;
const UNTRIED = Object.freeze({ attempts: 0, retryAt: 0 });

/** A queue's ids and retry times in AsyncStorage. SQLite says what is owed, so losing these loses nothing. */
export function createRetryTimes(device, storageKey) {
  let entries = new Map();
  let stored = '[]';

  const entryOf = (id) => entries.get(id) ?? UNTRIED;
  const makeDue = (id) => entries.set(id, { ...entryOf(id), retryAt: 0 });

  return {
    entryOf,
    forget: (id) => entries.delete(id),

    /** Takes up the counts of an earlier run. Everything is due at start. */
    async load() {
      try {
        stored = (await device.keyValue.getItem(storageKey)) ?? stored;
        entries = new Map(JSON.parse(stored).map(({ id, attempts }) => [id, { attempts, retryAt: 0 }]));
      } catch {
        stored = null;
      }
    },

    async rebuild(ids) {
      entries = new Map(ids.map((id) => [id, entryOf(id)]));
      const rows = [...entries].slice(0, MOST_STORED).map(([id, { attempts, retryAt }]) => ({ id, attempts, retryAt }));
      if (JSON.stringify(rows) === stored) return;
      stored = JSON.stringify(rows);
      // A full disk is no reason to hold a report back.
      await device.keyValue.setItem(storageKey, stored).catch(() => {});
    },

    /** Records a failed attempt and returns the backoff in milliseconds. The caller calls `makeDue` after that time. */
    postpone(id, error) {
      const { attempts } = entryOf(id);
      const backoffMs = BACKOFFS_MS[attempts] ?? BACKOFFS_MS.at(-1);
      entries.set(id, { attempts: attempts + 1, retryAt: device.now().getTime() + backoffMs, error });
      return backoffMs;
    },

    makeDue,
    makeAllDue: () => [...entries.keys()].forEach(makeDue),
    isDue: (id) => entryOf(id).retryAt === 0,
  };
}
