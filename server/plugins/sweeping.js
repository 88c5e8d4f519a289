const EVERY_MS = 15 * 60 * 1000;

/** Sweeps at start and then regularly, one sweep at a time. */
export default async function sweeping(app) {
  let timer;
  let sweeps = Promise.resolve();
  const sweep = () => {
    sweeps = sweeps.then(app.services.sweeper.sweep).catch((err) => app.log.error({ err }, 'sweep failed'));
  };

  app.addHook('onReady', async () => {
    sweep();
    timer = setInterval(sweep, EVERY_MS).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await sweeps;
  });
}
