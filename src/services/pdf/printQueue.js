import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';

const PRINT_TIMEOUT_MS = 60000;

/**
 * Prints HTML to a temporary PDF, one document at a time: on Android two prints at once can hang, and on both
 * platforms a renderer that dies never answers.
 */
export default function createPrintQueue({ printer, files }) {
  const turns = new Mutex();

  return (html) =>
    turns.runExclusive(async () => {
      const printing = printer.toPdf(html);
      try {
        return await pTimeout(printing, { milliseconds: PRINT_TIMEOUT_MS });
      } catch (error) {
        // Nobody waits for a late answer, so its file would stay in the cache with the customer's details.
        Promise.allSettled([printing.then((uri) => files.discard(uri))]);
        throw error;
      }
    });
}
