import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { reportSchema } from '@fieldslip/rules';
import { CSS_PAGE_MARGIN } from '../../src/services/device/paper.js';
import reportHtml from '../../src/services/pdf/reportHtml.js';
import { createPdfPrinter } from '../host/pdfPrinter.js';
import { samplePicturesFor } from '../samples/reportPictures.js';

// npm runs a script from the project's root, wherever it was called.
const [source, target, ...extra] = process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? '', path));
if (!target || extra.length > 0) {
  console.error('Usage: npm run pdf -- REPORT.json OUT.pdf');
  process.exit(2);
}

const printer = createPdfPrinter();
try {
  const report = await reportSchema.validate(JSON.parse(new TextDecoder().decode(await readFile(source))));
  const html = reportHtml(report, await samplePicturesFor(report), { pageMargin: CSS_PAGE_MARGIN });
  await writeFile(target, await printer.print(html));
  console.log(target);
} catch (error) {
  const isBadInput = ['ValidationError', 'SyntaxError'].includes(error.name);
  const reason = [error.path, error.message].filter(Boolean).join(': ');
  console.error(isBadInput ? `${source} is not a report document: ${reason}` : error.message);
  process.exitCode = 1;
} finally {
  await printer.close();
}
