// Injects each fault mode into every write of every phone operation, then runs random sequences of faults on one
// phone, so that what one fault leaves behind meets the next. SOAK_SEED selects other sequences.
import { faker } from '@faker-js/faker/locale/en';
import { FAULT_MODES } from '../support/faults/faultInjector.js';
import {
  assertRecovered,
  checkFault,
  prepareOperation,
  prepareScenario,
  runWithFault,
  withPopulatedApp,
} from '../support/faults/faultRunner.js';
import { SCENARIOS } from '../support/faults/scenarios.js';

const FIRST_SEED = Number(process.env.SOAK_SEED ?? 1);
const SEQUENCE_COUNT = 60;
const SEQUENCE_LENGTH = 10;

async function checkEveryWrite(name, scenario) {
  const operation = await prepareScenario(scenario);
  console.log(`${name}: ${operation.writeCount} writes, ${FAULT_MODES.length} fault modes`);
  for (const mode of FAULT_MODES) {
    for (let writeIndex = 0; writeIndex <= operation.writeCount; writeIndex += 1) {
      await checkFault(operation, { mode, writeIndex });
    }
  }
}

async function checkSequence(seed) {
  faker.seed(seed);
  const steps = [];
  try {
    await withPopulatedApp(async (app, environment) => {
      let operation;
      while (steps.length < SEQUENCE_LENGTH) {
        const [name, scenario] = faker.helpers.objectEntry(SCENARIOS);
        operation = await prepareOperation(app, environment, scenario);
        const mode = faker.helpers.arrayElement(FAULT_MODES);
        const writeIndex = faker.number.int(operation.writeCount);
        steps.push(`${name} (mode=${mode}, writeIndex=${writeIndex})`);
        await runWithFault(app, operation, { mode, writeIndex });
      }
      await assertRecovered(app, operation);
    });
  } catch (cause) {
    throw new Error(`Sequence with seed=${seed} failed after:\n${steps.join('\n')}`, { cause });
  }
}

for (const [name, scenario] of Object.entries(SCENARIOS)) await checkEveryWrite(name, scenario);
console.log(`${SEQUENCE_COUNT} sequences of ${SEQUENCE_LENGTH} faults`);
for (let index = 0; index < SEQUENCE_COUNT; index += 1) await checkSequence(FIRST_SEED + index);
