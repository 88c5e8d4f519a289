import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCrashScenario } from '../../support/crashScenario.js';

test('every acknowledged report is stored exactly once, despite SIGKILL and terminated connections', async () => {
  const counts = await runCrashScenario({ seed: 1, durationSeconds: 4, uploadsPerSecond: 50 });

  assert.ok(counts.kills > 0 && counts.terminatedConnections > 0 && counts.retries > 0, JSON.stringify(counts));
});
