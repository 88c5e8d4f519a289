import { getDocument, OPS, Util, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const POINTS_PER_INCH = 72;

async function imagesOf(page) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const transforms = [[1, 0, 0, 1, 0, 0]];
  const images = [];
  for (const [at, operator] of fnArray.entries()) {
    if (operator === OPS.save) transforms.push(transforms.at(-1));
    if (operator === OPS.restore) transforms.pop();
    if (operator === OPS.transform) transforms.push(Util.transform(transforms.pop(), argsArray[at]));
    if (operator !== OPS.paintImageXObject) continue;

    const [name] = argsArray[at];
    const store = name.startsWith('g_') ? page.commonObjs : page.objs;
    const { width, height, data } = await new Promise((resolve) => store.get(name, resolve));
    const [across, , , up, left, bottom] = transforms.at(-1);
    const box = { left, right: left + across, bottom, top: bottom + up };
    images.push({ width, height, data, box, dpi: (width / across) * POINTS_PER_INCH });
  }
  return images;
}

async function readPage(page) {
  const { items } = await page.getTextContent();
  const [, , width, height] = page.view;
  return {
    width,
    height,
    text: items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''),
    runs: items
      .filter(({ str }) => str.trim())
      .map(({ str, width: across, height: up, transform: [, , , , left, bottom] }) => ({
        text: str,
        box: { left, right: left + across, bottom, top: bottom + up },
      })),
    images: await imagesOf(page),
  };
}

/**
 * What a real PDF holds: `{ text, images, pages: [{ width, height, text, runs, images }] }`.
 * An image has its decoded pixels (`width`, `height`, `data`), its `dpi` and its `box` in points from the bottom left.
 */
export async function readPdf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS }).promise;
  try {
    const pages = [];
    for (let number = 1; number <= pdf.numPages; number += 1) pages.push(await readPage(await pdf.getPage(number)));
    return { pages, text: pages.map(({ text }) => text).join('\n'), images: pages.flatMap(({ images }) => images) };
  } finally {
    await pdf.destroy();
  }
}
