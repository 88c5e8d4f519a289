import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 50;

/**
 * Returns a function of one item. The items of all calls in one event-loop iteration go to a single
 * `processBatch(items)`, which resolves to one result or Error per item. Nothing is cached.
 */
export function batchCalls(processBatch) {
  const loader = new DataLoader(processBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (item) => loader.load(item);
}
