import { LIMITS } from '@fieldslip/rules';

export const MEGABYTE = 1024 * 1024;
const MINUTE = 60 * 1000;
const HOUR = 60 * MINUTE;

/** What only the server limits. The limits that a phone must know too are in rules/. */
export const SERVER_LIMITS = Object.freeze({
  companyStorageBytes: 200 * 1024 * MEGABYTE,
  // The largest report, and room for the multipart framing.
  uploadBytes: LIMITS.documentBytes + LIMITS.pdfBytes + LIMITS.photos * LIMITS.photoBytes + MEGABYTE,
  requestMs: HOUR,
  silenceMs: 5 * MINUTE,
  technicians: 2000,
  logoBytes: 5 * MEGABYTE,
  taskFileBytes: 2 * MEGABYTE,
  taskFileRows: 5000,
  rates: Object.freeze({
    // Counted by token, so that a firm behind one address shares nothing.
    phoneRequests: { max: 1200, timeWindow: MINUTE },
    refusedUploads: { max: 1200, timeWindow: MINUTE },
    // Counted by address.
    vatLookups: { max: 300, timeWindow: MINUTE },
    signIn: { max: 120, timeWindow: MINUTE },
    companyCreation: { max: 60, timeWindow: HOUR },
  }),
});
