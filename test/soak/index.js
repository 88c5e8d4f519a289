// `npm run soak [-- NAME…]` runs the long fault tests in sequence, and exits non-zero if any of them does.
import { spawnSync } from 'node:child_process';
import { selectFiles } from '../../dev/host/selectFiles.js';

for (const { name, path } of selectFiles(import.meta.dirname, '.soak.js', process.argv.slice(2))) {
  console.log(`\n${name}`);
  const { status } = spawnSync(process.execPath, [path], { stdio: 'inherit' });
  console.log(`${name}: ${status === 0 ? 'passed' : 'FAILED'}`);
  if (status !== 0) process.exitCode = 1;
}
