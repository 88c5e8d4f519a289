import { createMemoryBackend } from '../../dev/backend/index.js';
import { startPhone } from './phone.js';

export const MINUTE_MS = 60000;

/** Starts a phone with background sync running. It stops when the test `t` ends. */
export async function startSyncingPhone(t, options) {
  const phone = await startPhone(options);
  const { sync } = phone;
  t.after(phone.stop);
  await phone.start();
  await sync.settled();

  /** Resolves to the result of `promise` once the background work that it triggered has finished. */
  async function waitForIdle(promise) {
    const result = await promise;
    await sync.settled();
    return result;
  }

  const previewCode = (code) => sync.previewCode(JSON.stringify(code));

  return {
    ...phone,
    waitForIdle,
    previewCode,
    scanCode: async (code, choices) => waitForIdle(sync.link((await previewCode(code)).code, choices)),
    pullToRefresh: () => waitForIdle(sync.refresh()),
    setConnected: (isConnected) => waitForIdle(phone.device.network.setConnected(isConnected)),
    finalizeReport: (companyId, fields) => waitForIdle(phone.writeReport(companyId, fields)),
    finalizeTask: async (companyId, taskId) =>
      waitForIdle(phone.finish(await phone.drafts.startForTask(companyId, taskId))),
    getUploadState: async ({ id }) => (await phone.reports.get(id)).uploadState,
    getNextNumber: async (companyId) => (await phone.companies.get(companyId)).nextReportNumber,
    getTaskStatuses: async (companyId) => (await sync.tasks(companyId)).map(({ status }) => status),

    async restart() {
      await phone.stop();
      return startSyncingPhone(t, { device: phone.device, backend: phone.backend });
    },
  };
}

/** Starts a phone on the in-memory backend, beside an office with one technician whose `code` is not yet scanned. */
export async function startUnlinkedPhone(t, officeDetails) {
  const memoryBackend = createMemoryBackend();
  const office = memoryBackend.addOffice(officeDetails);
  const technician = office.addTechnician('Νίκος Δοκιμής');
  const connection = memoryBackend.connect();
  const phone = await startSyncingPhone(t, { backend: connection.backend });

  return {
    memoryBackend,
    office,
    technician,
    code: office.issueCode(technician),
    connection,
    phone,

    addTask: ({ dueInMinutes = 120, ...fields } = {}) =>
      office.addTask({
        customerName: 'Φούρνος Δοκιμής',
        dueAt: new Date(phone.device.now().getTime() + dueInMinutes * MINUTE_MS).toISOString(),
        ...fields,
      }),

    getRequests: (pathSuffix) => connection.requests.filter(({ path }) => path.endsWith(pathSuffix)),

    /** Applies `mode` to requests whose path ends with `pathSuffix`. All other requests succeed. */
    setRouteMode(pathSuffix, mode) {
      connection.mode = ({ path }) => (path.endsWith(pathSuffix) ? mode : 'succeed');
    },

    /**
     * Calls `trigger` and withholds the response to the next request whose path ends with `pathSuffix`. Resolves to
     * `{ result, releaseResponse }` once `trigger` has returned `result` and the backend has handled that request.
     */
    async deferResponse(pathSuffix, trigger) {
      const deferral = new Promise((onDeferred) => {
        connection.mode = async ({ path }, handleRequest) => {
          if (!path.endsWith(pathSuffix)) return 'succeed';
          connection.mode = 'succeed';
          const response = await handleRequest();
          await new Promise((releaseResponse) => onDeferred(releaseResponse));
          return response;
        };
      });
      return { result: await trigger(), releaseResponse: await deferral };
    },
  };
}

/** As `startUnlinkedPhone`, with the code scanned. Adds the local `companyId`. */
export async function startLinkedPhone(t, officeDetails) {
  const fixture = await startUnlinkedPhone(t, officeDetails);
  return { ...fixture, companyId: await fixture.phone.scanCode(fixture.code) };
}
