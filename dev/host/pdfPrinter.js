import { chromium } from 'playwright-core';
import { chromiumOptions } from './chromium.js';

/** Prints HTML on A4 with headless Chromium, which launches on first use and runs until `close()`. */
export function createPdfPrinter() {
  let browserPromise;

  /** Resolves to one PDF buffer per HTML document. They share a page, which is faster than opening one for each. */
  async function printAll(htmlDocuments) {
    // Playwright's handlers for these signals close the browser but keep this process alive.
    browserPromise ??= chromium.launch({ ...chromiumOptions(), handleSIGTERM: false, handleSIGHUP: false });
    const browser = await browserPromise;
    // This matches expo-print on an offline Android phone.
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    try {
      const pdfs = [];
      for (const html of htmlDocuments) {
        await page.setContent(html);
        pdfs.push(await page.pdf({ format: 'A4' }));
      }
      return pdfs;
    } finally {
      await page.close();
    }
  }

  return {
    printAll,

    async print(html) {
      const [pdf] = await printAll([html]);
      return pdf;
    },

    async close() {
      const browser = await browserPromise;
      await browser?.close();
    },
  };
}
