import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { ROOT_DIR } from '../../dev/host/places.js';

const optionsFor = (env) => ({ cwd: ROOT_DIR, env: { ...process.env, ...env } });

/** Runs one of the project's scripts to its end. Answers `{ exitCode, output }`. */
export const runScript = (script, words, env) =>
  new Promise((resolve) => {
    execFile(process.execPath, [script, ...words], optionsFor(env), (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, output: stdout + stderr }),
    );
  });

/** A server in a process of its own, on a free port. `stop(signal)` resolves to its exit code. */
export async function spawnServer(env, { script = 'server/start.js', onLog } = {}) {
  const child = spawn(process.execPath, [script], {
    ...optionsFor({ PORT: '0', HOST: '127.0.0.1', ...env }),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      onLog?.(line);
      const [, address] = /listening at ([^"]+)/.exec(line) ?? [];
      if (address) resolve(address);
    });
    exited.then((exitCode) => reject(new Error(`${script} ended with ${exitCode} before it listened`)));
  });

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { url, exited, stop };
}

/** Environment variables that make a script print its peak resident memory when it exits. */
export const PEAK_MEMORY_ENV = { NODE_OPTIONS: `--import=${new URL('printPeakMemory.js', import.meta.url)}` };

/** Returns the megabytes that a script printed under `PEAK_MEMORY_ENV`. */
export const parsePeakMemory = (output) => Number(/Peak RSS: ([\d.]+) MB/.exec(output)[1]);
