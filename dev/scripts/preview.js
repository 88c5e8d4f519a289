import { runExpo } from '../host/expo.js';
import { DEV_DIR } from '../host/places.js';
import { PREVIEW_PORT } from '../host/ports.js';

await runExpo(['start', '--web', '--localhost', '--port', PREVIEW_PORT], {
  cwd: DEV_DIR,
  env: { EXPO_PUBLIC_API_URL: process.env.API_URL },
});
