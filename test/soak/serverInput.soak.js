// Runs the server's generated-input tests with a new seed and more runs.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const TEST_FILES = ['../node/server/generatedUploads.test.js', '../node/imports/generatedFiles.test.js'];

const seed = process.env.SEED ?? String(Date.now() % 2 ** 31);
console.log(`SEED=${seed}`);

const testPaths = TEST_FILES.map((path) => fileURLToPath(new URL(path, import.meta.url)));
const { status } = spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...testPaths], {
  env: { FUZZ_SEED: seed, FUZZ_RUN_COUNT: '5000', ...process.env },
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
