import fc from 'fast-check';
import { COMPANY_ACTIONS, scanCode } from './companyActions.js';
import { DEVICE_ACTIONS } from './deviceActions.js';
import { ENVIRONMENT_ACTIONS, repairNetwork } from './environmentActions.js';
import {
  assertHoursAddUp,
  assertNumbersUnique,
  assertOfficeReportsUnchanged,
  assertQueueDrained,
  assertReportsDelivered,
  assertTasksCompleted,
} from './invariants.js';
import { REPORT_ACTIONS } from './reportActions.js';
import { OFFICE_DETAILS, PHONE_COUNT, startSimulation } from './simulation.js';

const MAX_BACKOFF_MINUTES = 30;

// An action is `{ run(context, parameters), parameters, weight, needsCompany }`. `run` drives the real services and
// updates the model. With `needsCompany`, it is skipped unless the office's company is active on the phone.
const ACTIONS = { ...REPORT_ACTIONS, ...COMPANY_ACTIONS, ...DEVICE_ACTIONS, ...ENVIRONMENT_ACTIONS };

// Skewed, so that many steps of a sequence affect the same company on the same phone.
const anyPhoneIndex = fc.constantFrom(0, 0, 0, 1, 1, 2);
const anyOfficeIndex = fc.constantFrom(0, 0, 1);

function generateStep(actionNames, phoneIndex = anyPhoneIndex, officeIndex = anyOfficeIndex) {
  const choices = actionNames.map((name) => {
    const { weight = 1, parameters } = ACTIONS[name];
    const fields = { action: fc.constant(name), phoneIndex, officeIndex, ...parameters };
    return { weight, arbitrary: fc.record(fields, { noNullPrototype: true }) };
  });
  return fc.oneof(...choices);
}

// Every phone first scans a code of each office, on a network that may already be faulty.
const setupSteps = Array.from({ length: PHONE_COUNT }, (_, phoneIndex) => [
  generateStep(['repairNetwork', 'injectNetworkFault', 'goOffline'], fc.constant(phoneIndex)),
  ...OFFICE_DETAILS.map((_, officeIndex) =>
    generateStep(['scanCode'], fc.constant(phoneIndex), fc.constant(officeIndex)),
  ),
]).flat();
const randomSteps = fc.array(generateStep(Object.keys(ACTIONS)), { maxLength: 40, size: 'max' });

async function createContext(simulation, phone, office) {
  const link = phone.links.get(office);
  return { simulation, phone, office, link, companyId: link && (await phone.getCompanyId(office)) };
}

async function runStep(simulation, { action, phoneIndex, officeIndex, ...parameters }) {
  const context = await createContext(simulation, simulation.phones[phoneIndex], simulation.offices[officeIndex]);
  const { needsCompany, run } = ACTIONS[action];
  if (needsCompany && (!context.link || context.link.isRemoved)) return;
  await run(context, parameters);
  await simulation.waitForIdle();
}

async function forEachLink(simulation, callback) {
  for (const phone of simulation.phones) {
    for (const office of phone.links.keys()) await callback(await createContext(simulation, phone, office));
  }
}

/** Does only what the app's notices ask the user to do. */
async function followNotices(context) {
  const { simulation, phone, office, companyId } = context;
  const { needsRescan, uploads, refusal } = await phone.app.sync.companyStatus(companyId);
  if (needsRescan) await scanCode(context, office.issuedCodes.at(-1));
  else if (refusal) await phone.app.sync.retryAll(companyId);
  if (!uploads) await phone.app.sync.setUploads(companyId, true);
  await simulation.waitForIdle();
}

/** Runs `steps`, ends all faults and checks the invariants. Returns the number of reports that were finalized. */
async function runSequence(steps) {
  const simulation = await startSimulation();
  try {
    for (const step of steps) await runStep(simulation, step);

    for (const phone of simulation.phones) repairNetwork({ phone });
    await simulation.waitForIdle();
    await simulation.advanceTime(MAX_BACKOFF_MINUTES);
    await forEachLink(simulation, assertQueueDrained);

    await forEachLink(simulation, followNotices);
    // A retried upload can reveal that the token was revoked, which raises a second notice.
    await forEachLink(simulation, followNotices);
    await forEachLink(simulation, assertReportsDelivered);
    await forEachLink(simulation, assertTasksCompleted);
    await forEachLink(simulation, assertHoursAddUp);
    for (const office of simulation.offices) {
      assertOfficeReportsUnchanged(simulation, office);
      assertNumbersUnique(simulation, office);
    }
    return simulation.reports.size;
  } finally {
    await simulation.stop();
  }
}

/** Checks `sequenceCount` random sequences and returns totals. Throws with a shrunk sequence if an invariant fails. */
export async function checkSyncModel({ seed, sequenceCount }) {
  const totals = { stepCount: 0, reportCount: 0 };
  const property = fc.asyncProperty(fc.tuple(...setupSteps), randomSteps, async (...stepLists) => {
    const steps = stepLists.flat();
    totals.reportCount += await runSequence(steps);
    totals.stepCount += steps.length;
  });
  await fc.assert(property, { seed, numRuns: sequenceCount, unbiased: true });
  return totals;
}
