import fc from 'fast-check';
import { backUp, restore } from '../backup.js';
import { MINUTE_MS } from '../linkedPhone.js';
import { createLink } from './simulation.js';

const MERGED_SETS = ['reportIds', 'requiredUploadIds', 'completedTaskIds'];

async function createBackup({ simulation, phone }) {
  if (phone.links.size === 0) return;
  simulation.latestBackup = {
    archives: await simulation.waitForJob(backUp(phone.app)),
    links: [...phone.links.values()].map(({ office, ...state }) => ({ office, ...structuredClone(state) })),
  };
}

function mergeLink(phone, savedLink) {
  const { office, isRemoved, uploadsEnabled } = savedLink;
  if (!phone.links.has(office)) phone.links.set(office, createLink(office, { isRemoved, uploadsEnabled }));
  const link = phone.links.get(office);
  link.isRemoved &&= isRemoved;
  for (const name of MERGED_SETS) link[name] = new Set([...link[name], ...savedLink[name]]);
}

async function restoreLatestBackup({ simulation, phone }) {
  if (!simulation.latestBackup) return;
  await simulation.waitForJob(restore(phone.app, simulation.latestBackup.archives));
  for (const savedLink of simulation.latestBackup.links) mergeLink(phone, savedLink);
}

/** What happens to a phone as a whole. */
export const DEVICE_ACTIONS = {
  returnToForeground: { weight: 2, run: ({ phone }) => phone.device.appState.set('active') },

  killAndRestartApp: {
    async run({ phone }) {
      await phone.app.stop();
      await phone.startApp();
    },
  },

  setClock: {
    weight: 2,
    parameters: { offsetMinutes: fc.constantFrom(-600000, -60, -3, 0, 3, 60, 600000) },
    run({ phone }, { offsetMinutes }) {
      phone.clockOffsetMs = offsetMinutes * MINUTE_MS;
    },
  },

  deleteAllData: {
    async run({ phone }) {
      await phone.app.wipe();
      phone.links.clear();
      phone.installationKey = Symbol();
    },
  },

  createBackup: { run: createBackup },
  restoreLatestBackup: { weight: 2, run: restoreLatestBackup },

  moveToNewPhone: {
    async run(context) {
      await createBackup(context);
      await context.phone.uninstall();
      await context.phone.install();
      await restoreLatestBackup(context);
    },
  },
};
