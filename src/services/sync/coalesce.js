import { Mutex } from 'async-mutex';

/** Runs `work` one at a time. All the calls made during a run share the single run that follows it. */
export function coalesce(work) {
  const turns = new Mutex();
  let next = null;
  return () =>
    (next ??= turns.runExclusive(() => {
      next = null;
      return work();
    }));
}
