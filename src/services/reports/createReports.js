import { readSignedReport } from './signedReports.js';

export function createReports({ database }) {
  return { get: (id) => database.snapshot((tx) => readSignedReport(tx, id)) };
}
