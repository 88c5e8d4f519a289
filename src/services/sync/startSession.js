import i18n from '../../../i18n.js';
import { createQueue } from './createQueue.js';
import { createRefresher } from './createRefresher.js';
import { createReminders } from './createReminders.js';
import { completions } from './errands/completions.js';
import { logos } from './errands/logos.js';
import { prefixes } from './errands/prefixes.js';
import { uploads } from './errands/uploads.js';

/** NetInfo also reports its first state and changes of detail, which are no reconnection. */
function subscribeToReconnects(network, run, listener) {
  let wasConnected;
  run(async () => {
    const isConnected = await network.isConnected();
    wasConnected ??= isConnected;
  });
  return network.subscribe((isConnected) => {
    if (isConnected && wasConnected === false) listener();
    wasConnected = isConnected;
  });
}

/** The background work from one start to the next stop. `track` is told of every piece of it. */
export function startSession(core, { track, onProgress }) {
  const { database, device, settings } = core;
  const stopper = new AbortController();
  const { signal } = stopper;
  const run = (work) => (signal.aborted ? undefined : track(work()));

  const refresher = createRefresher(core, { signal });
  const reminders = createReminders(core);
  const queues = [uploads(core), completions(core), logos(core), prefixes(core, refresher)].map((errand) =>
    createQueue(core, { run, signal, onProgress }, errand),
  );
  const [uploadQueue] = queues;

  const hurry = () => queues.forEach((queue) => queue.hurry());
  const refresh = (companyId) => run(() => refresher.refresh(companyId));
  const updateReminders = () => run(reminders.update);

  function catchUp() {
    hurry();
    run(reminders.renew);
    return run(async () => {
      const linked = await database.all('SELECT id FROM companies WHERE portalToken IS NOT NULL');
      await Promise.all(linked.map(({ id }) => refresh(id)));
    });
  }

  i18n.on('languageChanged', updateReminders);
  const endings = [
    () => stopper.abort(),
    () => i18n.off('languageChanged', updateReminders),
    ...queues.map((queue) => queue.stop),
    settings.subscribe(updateReminders),
    database.subscribe(updateReminders),
    database.subscribe(() => queues.forEach((queue) => queue.advance())),
    device.appState.subscribe((state) => state === 'active' && catchUp()),
    subscribeToReconnects(device.network, run, catchUp),
  ];
  catchUp();

  return {
    catchUp,
    hurry,
    refresh,
    progressOf: uploadQueue.progressOf,
    renewReminders: () => run(reminders.renew),
    reminderState: () => run(reminders.state),
    end: () => endings.forEach((end) => end()),
  };
}
