import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkSyncModel } from '../../support/syncModel/index.js';

test('the invariants hold after random actions, clock changes and network faults on three phones', async () => {
  const sequenceCount = 60;
  const { reportCount } = await checkSyncModel({ seed: 0, sequenceCount });
  assert.ok(reportCount > sequenceCount, `only ${reportCount} reports were finalized`);
});
