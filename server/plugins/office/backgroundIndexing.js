const POLL_INTERVAL_MS = 500;
const RETRY_DELAY_MS = 5000;

/** Indexes uploaded reports in the background, so that a page request rarely finds a backlog. */
export default async function indexInBackground(app) {
  let timer;
  let currentRun;
  let isClosing = false;

  async function runIndexing() {
    let delayMs = RETRY_DELAY_MS;
    try {
      const hasPending = await app.services.reportIndex.indexNextBatches();
      delayMs = hasPending ? 0 : POLL_INTERVAL_MS;
    } catch (error) {
      app.log.error({ err: error }, 'report indexing failed');
    }
    if (!isClosing) scheduleRun(delayMs);
  }

  function scheduleRun(delayMs) {
    timer = setTimeout(() => {
      currentRun = runIndexing();
    }, delayMs).unref();
  }

  app.addHook('onReady', async () => scheduleRun(POLL_INTERVAL_MS));
  app.addHook('onClose', async () => {
    isClosing = true;
    clearTimeout(timer);
    await currentRun;
  });
}
