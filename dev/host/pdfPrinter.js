import { chromium } from 'playwright-core';
import { chromiumOptions } from './chromium.js';

/** Prints HTML on A4 with headless Chromium, which starts at the first print and stays until `close()`. */
export function createPdfPrinter() {
  let launching;

  return {
    /** Resolves to the PDF's bytes. As on a phone with no signal, the page runs no script and can fetch nothing. */
    async print(html) {
      const browser = await (launching ??= chromium.launch(chromiumOptions()));
      const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.setContent(html);
        return await page.pdf({ format: 'A4' });
      } finally {
        await page.close();
      }
    },

    async close() {
      await (await launching)?.close();
    },
  };
}
