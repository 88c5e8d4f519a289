import { readFile } from 'node:fs/promises';
import { after, before, describe } from 'node:test';
import { AxiosError, getAdapter } from 'axios';
import { createMemoryBackend } from '../../dev/backend/index.js';
import { createBackend } from '../../src/services/api/index.js';
import { startServer } from './server.js';

// A driver gives tests one interface to either backend:
// - `connect()` returns `{ backend, mode }`, where `backend` is the app's API client and `mode` is 'succeed' or
//   'dropResponse'.
// - `createOffice({ logo })` returns a company with one technician, and the operations of its office.

const TECHNICIAN_NAME = 'Νίκος Δοκιμής';

function startMemoryDriver() {
  const memoryBackend = createMemoryBackend();
  return {
    connect: memoryBackend.connect,

    async createOffice({ logo } = {}) {
      const office = memoryBackend.addOffice({ logo });
      const technician = office.addTechnician(TECHNICIAN_NAME);
      return {
        technician: { id: technician.id, fullName: TECHNICIAN_NAME },
        code: office.issueCode(technician),
        reissueCode: async () => office.issueCode(technician),
        addColleague: async (fullName) => office.addTechnician(fullName).id,
        addTask: async (fields) => office.addTask(fields).id,
        getTaskStatus: async (taskId) => office.tasks.find(({ id }) => id === taskId).status,
        listReports: async () => [...office.reports.values()],
      };
    },
  };
}

function connectToServer(apiUrl) {
  const connection = { mode: 'succeed' };
  async function adapter(request) {
    const response = await getAdapter('http')(request);
    if (connection.mode === 'dropResponse') throw new AxiosError('Response dropped', AxiosError.ERR_NETWORK);
    return response;
  }
  return Object.assign(connection, { backend: createBackend({ apiUrl, adapter, proxy: false }) });
}

async function readStoredReport(files, report) {
  const readBytes = async (path) => new Uint8Array(await readFile(path));
  const photoPaths = Array.from({ length: report.photoCount }, (_, index) => files.photoPath(report, index));
  return {
    document: report.document,
    pdf: await readBytes(files.pdfPath(report)),
    photos: await Promise.all(photoPaths.map(readBytes)),
  };
}

async function startServerDriver() {
  const { url, services, database, stop } = await startServer();
  return {
    stop,
    connect: () => connectToServer(url),

    async createOffice({ logo } = {}) {
      const details = { name: 'Δείγμα Ψυκτική Ε.Π.Ε.', technicianName: TECHNICIAN_NAME, logo };
      const { technician, code } = await services.companies.create(details);
      const { companyId } = code;
      return {
        technician: { id: technician.id, fullName: TECHNICIAN_NAME },
        code,
        reissueCode: async () => (await services.technicians.issueCode(companyId, technician.id)).code,
        addColleague: async (fullName) => (await services.technicians.add(companyId, { fullName })).technician.id,
        addTask: async (fields) => (await database.Task.create({ companyId, ...fields })).id,
        getTaskStatus: async (taskId) => (await database.Task.findByPk(taskId)).status,
        async listReports() {
          const reports = await database.Report.findAll({ where: { companyId }, order: ['receivedAt'] });
          return Promise.all(reports.map((report) => readStoredReport(services.files, report)));
        },
      };
    },
  };
}

/** Calls `defineTests(driver)` in one suite for the in-memory backend and in one for the real server. */
export function describeEachBackend(defineTests) {
  for (const [name, startDriver] of [
    ['in-memory backend', startMemoryDriver],
    ['real server', startServerDriver],
  ]) {
    describe(name, () => {
      const driver = {};
      before(async () => Object.assign(driver, await startDriver()));
      after(() => driver.stop?.());
      defineTests(driver);
    });
  }
}
