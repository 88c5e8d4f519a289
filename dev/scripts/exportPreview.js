import { parseArgs } from 'node:util';
import { exportPreview, serveExportedPreview } from '../host/exportedPreview.js';

const { values } = parseArgs({ options: { port: { type: 'string' } } });

await exportPreview();
if (values.port) {
  const { url } = await serveExportedPreview(Number(values.port));
  console.log(`The exported preview is at ${url}`);
}
