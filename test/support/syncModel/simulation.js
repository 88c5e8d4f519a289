import { setImmediate } from 'node:timers/promises';
import FakeTimers from '@sinonjs/fake-timers';
import { createMemoryBackend } from '../../../dev/backend/index.js';
import { MINUTE_MS } from '../linkedPhone.js';
import { createMemoryDevice } from '../memoryDevice.js';
import { LOGO_PNG, startPhone } from '../phone.js';
import { createFaultyNetwork } from './network.js';
import { createReusableSqlite } from './reusableSqlite.js';

const START_TIME = new Date('2027-03-27T08:00:00Z');

export const PHONE_COUNT = 3;
export const TECHNICIAN_NAMES = ['Νίκος Δοκιμής', 'Άννα Δοκιμής'];
// Both offices issue the same prefixes, so a report sent to the wrong one would repeat a number.
export const OFFICE_DETAILS = [
  { name: 'Πρώτη Ε.Π.Ε.', vatNumber: '999000018', logo: LOGO_PNG },
  { name: 'Δεύτερη Α.Ε.', vatNumber: '099900015' },
];

const sqlitePool = Array.from({ length: PHONE_COUNT }, createReusableSqlite);

function createOffice(memoryBackend, details) {
  const office = memoryBackend.addOffice(details);
  const issuedCodes = TECHNICIAN_NAMES.map((fullName) => office.issueCode(office.addTechnician(fullName)));
  return Object.assign(office, { issuedCodes });
}

/** The model of one company on one phone. */
export const createLink = (office, fields) => ({
  office,
  isRemoved: false,
  uploadsEnabled: true,
  // False until the phone receives a roster. Only numbers issued before that may repeat on another phone.
  hasReceivedRoster: false,
  reportIds: new Set(),
  requiredUploadIds: new Set(),
  completedTaskIds: new Set(),
  ...fields,
});

/** A phone: the real `app` on a `device` and a `network`, and its model in `links`, a Map keyed by office. */
function createPhone(simulation, memoryBackend, sqlite) {
  const phone = {
    clockOffsetMs: 0,

    network: createFaultyNetwork(memoryBackend, ({ path }) => {
      const link = [...phone.links.values()].find(({ office }) => path === `/companies/${office.id}/technicians`);
      return ({ status }) => {
        if (link && status === 200) link.hasReceivedRoster = true;
      };
    }),

    async startApp() {
      phone.app = await startPhone({ device: phone.device, backend: phone.network.backend });
      await phone.app.start();
    },

    async install() {
      const device = createMemoryDevice();
      device.sqlite = sqlite;
      device.now = () => new Date(simulation.clock.now + phone.clockOffsetMs);
      // sharp runs on the thread pool, which would make the order of events differ between runs of one seed.
      device.images.render = async (uri) => ({
        uri: device.files.addTemporary(device.files.bytesOfUri(uri)),
        width: 32,
        height: 24,
      });
      Object.assign(phone, { device, links: new Map(), installationKey: Symbol() });
      await phone.startApp();
    },

    async uninstall() {
      await phone.app.stop();
      await sqlite.remove();
    },

    getCompanyId: async (office) => (await phone.app.companies.match({ remoteCompanyId: office.id })).company.id,
  };
  return phone;
}

/** Three phones and two offices on one simulated clock. setTimeout is mocked until `stop()`. */
export async function startSimulation() {
  const clock = FakeTimers.install({ now: START_TIME, toFake: ['setTimeout', 'clearTimeout'] });
  const memoryBackend = createMemoryBackend();
  const simulation = {
    clock,
    offices: OFFICE_DETAILS.map((details) => createOffice(memoryBackend, details)),
    // The model of every finalized report, by id.
    reports: new Map(),
    latestBackup: null,

    // Everything runs in memory, so the app is idle once the microtask queue is empty.
    waitForIdle: () => setImmediate(),

    advanceTime: (minutes) => clock.tickAsync(minutes * MINUTE_MS),

    /** Awaits a backup or restore, which yields to the UI through the mocked setTimeout. */
    async waitForJob(job) {
      let isSettled = false;
      Promise.allSettled([job]).then(() => (isSettled = true));
      while (!isSettled) await clock.tickAsync(1);
      return job;
    },

    async stop() {
      for (const phone of simulation.phones) await phone.uninstall();
      clock.uninstall();
    },
  };
  simulation.phones = sqlitePool.map((sqlite) => createPhone(simulation, memoryBackend, sqlite));
  for (const phone of simulation.phones) await phone.install();
  return simulation;
}
