import { test } from 'node:test';
import { faker } from '@faker-js/faker/locale/en';
import { FAULT_MODES } from '../../support/faults/faultInjector.js';
import { checkFault, prepareScenario } from '../../support/faults/faultRunner.js';
import { SCENARIOS } from '../../support/faults/scenarios.js';

// test/soak/writeFaults.soak.js covers every write.
const SAMPLED_WRITE_COUNT = 3;
const SEED = 8;

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`${name}: a failed write, a full disk, a kill or a power cut loses no data`, async () => {
    faker.seed(SEED);
    const operation = await prepareScenario(scenario);
    const writeIndexes = Array.from({ length: operation.writeCount }, (_, index) => index);
    for (const mode of FAULT_MODES) {
      for (const writeIndex of faker.helpers.arrayElements(writeIndexes, SAMPLED_WRITE_COUNT)) {
        await checkFault(operation, { mode, writeIndex });
      }
    }
    await checkFault(operation, { mode: 'powerCut', writeIndex: operation.writeCount });
  });
}
