import { once } from 'node:events';
import { createServer } from 'node:net';
import { concurrently } from 'concurrently';
import { findChromium } from '../host/chromium.js';
import { ROOT_DIR } from '../host/places.js';
import { PREVIEW_PORT, SERVER_PORT } from '../host/ports.js';
import { devServerEnv } from './serverEnv.js';

async function checkPortAvailable(port, variableName) {
  const server = createServer();
  try {
    await once(server.listen(Number(port), 'localhost'), 'listening');
  } catch (cause) {
    const reason = cause.code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened (${cause.code})`;
    throw new Error(`Port ${port} ${reason}. Set ${variableName} to a free port.`, { cause });
  }
  await once(server.close(), 'close');
}

/** Resolves to one error message for each prerequisite that is not met. */
async function checkPrerequisites() {
  const checks = [
    async () => findChromium(),
    // This connects to PostgreSQL, to create the development database.
    () => devServerEnv(),
    () => checkPortAvailable(PREVIEW_PORT, 'PREVIEW_PORT'),
    () => checkPortAvailable(SERVER_PORT, 'PORT'),
  ];
  const results = await Promise.allSettled(checks.map((runCheck) => runCheck()));
  return results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.message);
}

const errorMessages = await checkPrerequisites();
if (errorMessages.length > 0) {
  console.error(`Fieldslip cannot start.\n\n${errorMessages.join('\n\n')}\n`);
  process.exit(1);
}

const serverUrl = `http://localhost:${SERVER_PORT}`;

console.log(`
  App      http://localhost:${PREVIEW_PORT}
  Office   ${serverUrl}

  The first start loads the demo data and builds the app, which can take a minute.
  The office is ready when its demo keys appear below. Ctrl-C stops both servers.
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'node dev/scripts/server.js', env: { PORT: SERVER_PORT } },
    { name: 'app', command: 'node dev/scripts/preview.js', env: { API_URL: serverUrl } },
  ],
  { cwd: ROOT_DIR, killOthersOn: ['failure', 'success'], prefixColors: ['yellow', 'blue'] },
);
try {
  await result;
} catch {
  // concurrently has already printed the output and exit code of the failed command.
  process.exitCode = 1;
}
