import { signIn } from '../../test/e2e/support/office.js';
import { startServer } from '../../test/support/server.js';
import { logins, seed } from '../demo/seed.js';

/** Resolves to a PNG of the office overview, with the demo data in a temporary database. */
export async function captureOffice(browser) {
  const server = await startServer();
  try {
    await seed(server);
    const page = await browser.newPage({ viewport: { width: 1280, height: 800 }, locale: 'en-GB' });
    await signIn(page, server.url, logins[0].officeKey);
    await page.mouse.move(0, 0);
    await page.waitForLoadState();
    return await page.screenshot();
  } finally {
    await server.stop();
  }
}
