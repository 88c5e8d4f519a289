import { statSync } from 'node:fs';

export const PHONE_CONTEXT = {
  viewport: { width: 360, height: 740 },
  timezoneId: 'Europe/Athens',
  permissions: ['camera'],
};

const START_TIMEOUT = 200_000;

/**
 * Opens the app in a browser context. Resolves to Playwright's page, with what a phone's owner and system can do added.
 * `before(page)` runs ahead of the first load, for a clock or routes.
 */
export async function openPhoneIn(context, { previewUrl, apiUrl = '', before }) {
  const page = await context.newPage();
  const system = page.getByRole('complementary', { name: 'Phone system' });
  const speech = system.getByLabel('Stand-in for speech');
  const ownFiles = `${previewUrl}/**`;

  async function waitForFirstRender() {
    const hasBundle = await page.evaluate(() => 'expo' in window);
    if (!hasBundle) throw new Error(`The bundle at ${previewUrl} failed to load. See the Metro log.`);
    await page.locator('#root > *').first().waitFor({ state: 'attached', timeout: START_TIMEOUT });
  }

  async function restart() {
    await page.reload({ timeout: START_TIMEOUT });
    await waitForFirstRender();
  }

  await before?.(page);
  await page.goto(`${previewUrl}/?${new URLSearchParams({ phone: '', api: apiUrl })}`, { timeout: START_TIMEOUT });
  await waitForFirstRender();

  return Object.assign(page, {
    restart,

    /** Airplane mode. A phone carries its code and its printer, so those stay within reach. */
    async setOffline(offline) {
      if (offline) await context.route(ownFiles, async (route) => route.fulfill({ response: await route.fetch() }));
      await context.setOffline(offline);
    },

    /** Rows from the app's own database. */
    sql: (sql, params = []) =>
      page.evaluate(async (query) => (await window.preview.connection()).getAllAsync(...query), [sql, params]),

    /** Suspends single-row queries whose SQL contains `sqlFragment`, until the returned function is called. */
    async suspendQueries(sqlFragment) {
      const resumeHandle = await page.evaluateHandle(async (fragment) => {
        const connection = await window.preview.connection();
        const getFirstAsync = connection.getFirstAsync.bind(connection);
        const { promise: resumed, resolve: resume } = Promise.withResolvers();
        connection.getFirstAsync = async (sql, params) => {
          if (sql.includes(fragment)) await resumed;
          return getFirstAsync(sql, params);
        };
        return resume;
      }, sqlFragment);
      return () => resumeHandle.evaluate((resume) => resume());
    },

    /** Replaces the app's database with the closed or checkpointed SQLite file at `filePath`, then restarts the app. */
    async loadDatabase(filePath) {
      if (statSync(`${filePath}-wal`, { throwIfNoEntry: false })?.size > 0) {
        throw new Error(`${filePath} has a non-empty write-ahead log. Close the database first.`);
      }
      // With a file input, Chromium reads the file from disk, so its size is not limited by the DevTools protocol.
      const fileInput = await page.evaluateHandle(() =>
        Object.assign(document.createElement('input'), { type: 'file' }),
      );
      await fileInput.evaluate((input) => document.body.append(input));
      await fileInput.setInputFiles(filePath);
      await fileInput.evaluate((input) => window.preview.loadDatabase(input.files[0]));
      await restart();
    },

    storedFiles: (folder = '') => page.evaluate((path) => window.preview.device.files.list(path), folder),

    readFile: async (path) =>
      Buffer.from(await page.evaluate((file) => window.preview.device.files.readBase64(file), path), 'base64'),

    writeFile: (path, bytes) =>
      page.evaluate(
        ([file, base64]) => window.preview.device.files.write(file, Uint8Array.fromBase64(base64)),
        [path, Buffer.from(bytes).toString('base64')],
      ),

    /** Makes a device call such as 'printer.toPdf' fail, until the returned function is called or the app restarts. */
    async breakDevice(call, message = 'No space left on device') {
      const mend = await page.evaluateHandle(
        ([part, method, text]) => {
          const wrapper = window.preview.device[part];
          const working = wrapper[method];
          wrapper[method] = () => Promise.reject(new Error(text));
          return () => void (wrapper[method] = working);
        },
        [...call.split('.'), message],
      );
      return () => mend.evaluate((run) => run());
    },

    microphone: {
      /** Present while the app listens. Its `lang` attribute is the language asked for. */
      field: speech,
      sayPartly: (text) => speech.fill(text),
      async say(text) {
        await speech.fill(text);
        await speech.press('Enter');
      },
      fail: (problem) => page.evaluate((name) => window.preview.microphone.fail(name), problem),
      setAvailable: (available) => page.evaluate((on) => window.preview.microphone.setAvailable(on), available),
    },

    notifications: {
      notice: (name) => system.getByRole('button', { name }),
      setPermission: (status) => page.evaluate((value) => window.preview.notifications.setPermission(value), status),
      async coldStartFromNewest() {
        await page.evaluate(() => window.preview.notifications.tapWhileClosed());
        await restart();
      },
    },

    /** Sends the app to the 'background', or makes it 'active' again. */
    setAppState: (state) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        state === 'active' ? 'visible' : 'hidden',
      ),
  });
}
