const STYLESHEET = `
  main { display: flex; width: max-content; gap: 32px; padding: 8px; }
  img { width: 390px; padding-top: 16px; background: #102c54; border: 8px solid #4d596c; border-radius: 28px; }`;

/** Resolves to one PNG with the `screens` side by side in phone frames, on a transparent background. */
export async function composePhones(browser, screens) {
  const images = screens.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`);
  const page = await browser.newPage();
  await page.setContent(`<style>${STYLESHEET}</style><main>${images.join('')}</main>`);
  return page.getByRole('main').screenshot({ omitBackground: true });
}
