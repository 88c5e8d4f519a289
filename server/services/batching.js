import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 50;
const BATCH_WINDOW_MS = 2;

/**
 * Returns a function of one item. The items of all calls within `BATCH_WINDOW_MS` go to a single
 * `processBatch(items)`, which resolves to one result or Error per item. Nothing is cached.
 */
export function batchCalls(processBatch) {
  const loader = new DataLoader(processBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatchBatch) => setTimeout(dispatchBatch, BATCH_WINDOW_MS),
  });
  return (item) => loader.load(item);
}
