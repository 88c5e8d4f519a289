import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const LOCAL_ONLY = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

/** Runs an Expo command that contacts nobody, and ends it if this process is told to end. */
export async function runExpo(args, { cwd, env }) {
  const expo = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env: { ...process.env, ...LOCAL_ONLY, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const stop = () => expo.kill();
  process.once('SIGTERM', stop);
  const [code, signal] = await once(expo, 'exit');
  process.off('SIGTERM', stop);
  if (code !== 0) throw new Error(`expo ${args[0]} ended with ${signal ?? code}`);
}
