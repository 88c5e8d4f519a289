// Restores thousands of corrupted and edited backups. SOAK_SEED selects other cases.
import fc from 'fast-check';
import { createCorruptionProperty, createJsonMutationProperty } from '../support/archiveProperties.js';
import { backUp } from '../support/backup.js';
import { startBusyPhone } from '../support/busyPhone.js';

const PARAMETERS = { seed: Number(process.env.SOAK_SEED ?? 1), numRuns: 3000 };

const { phone } = await startBusyPhone();
const [archive] = await backUp(phone);

await fc.assert(await createCorruptionProperty(archive), PARAMETERS);
console.log(`${PARAMETERS.numRuns} archives with corrupted bytes`);
await fc.assert(createJsonMutationProperty(archive), PARAMETERS);
console.log(`${PARAMETERS.numRuns} archives with an edited JSON value`);
