/* eslint no-empty-pattern: ["error", { "allowObjectPatternsAsParameters": true }] -- Playwright requires the pattern */
import { test as base, expect } from '@playwright/test';
import { chromiumOptions } from '../../../dev/host/chromium.js';
import { startServer } from '../../support/server.js';
import { createFakeCamera } from './fakeCamera.js';
import { openPhoneIn, PHONE_CONTEXT } from './phone.js';
import { createWatchdog, LOCAL_ONLY_ARGS } from './watchdog.js';

export { expect };

export const test = base.extend({
  cameraFile: [
    async ({}, use) => {
      const camera = await createFakeCamera();
      await use(camera);
      await camera.remove();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ cameraFile }, use) => use(chromiumOptions([...LOCAL_ONLY_ARGS, ...cameraFile.args])),
    { scope: 'worker' },
  ],

  /** `camera.show(png)` holds a picture in front of every phone's camera. */
  async camera({ cameraFile }, use) {
    await use(cameraFile);
    await cameraFile.cover();
  },

  async watchdog({}, use) {
    const watchdog = createWatchdog();
    await use(watchdog);
    expect(watchdog.unexpected(), 'console errors, and requests that failed or left the machine').toEqual([]);
  },

  /** Playwright's own `page` is the office's desktop browser. */
  async context({ context, watchdog }, use) {
    watchdog.watch(context);
    await use(context);
  },

  /** `openPhone({ apiUrl, before, ...contextOptions })`: a newly installed app on a phone of its own. */
  async openPhone({ browser, baseURL, watchdog }, use) {
    const contexts = [];
    await use(async ({ apiUrl, before, ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE_CONTEXT, ...options });
      contexts.push(context);
      watchdog.watch(context);
      return openPhoneIn(context, { previewUrl: baseURL, apiUrl, before });
    });
    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
  },

  /** The real server, with one database and files directory per worker. Connect a phone with `apiUrl: server.url`. */
  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** A phone whose build has no backend address. */
  phone: async ({ openPhone }, use) => use(await openPhone()),
});
