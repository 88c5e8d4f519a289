import { backUp } from '../support/backup.js';
import { startBusyPhone } from '../support/busyPhone.js';
import { photoFile } from '../support/images.js';
import { restoreArchives } from './support/backup.js';
import { addCompany } from './support/companies.js';
import { editorOn } from './support/editor.js';
import { expect, test } from './support/fixtures.js';
import { signAndFinalize } from './support/signing.js';

test('the next start rewrites the images of a signed report that a power cut emptied', async ({ phone }) => {
  await addCompany(phone);
  const editor = editorOn(phone);
  await editor.startNew();
  await editor.fillIn({ photos: [await photoFile()] });
  await signAndFinalize(phone);
  const paths = (await phone.storedFiles('reports')).filter((path) => !path.endsWith('.pdf'));
  const readImages = () => Promise.all(paths.map(async (path) => (await phone.readFile(path)).toString('base64')));
  const expected = await readImages();
  expect(expected).toHaveLength(4);
  for (const path of paths) await phone.writeFile(path, []);

  await phone.restart();
  await phone.getByRole('tab', { name: 'Home' }).waitFor();

  expect(await readImages()).toEqual(expected);
});

test('after a power cut empties a restored image, Home asks for the backup until it is restored again', async ({
  phone,
}) => {
  const archives = await backUp((await startBusyPhone()).phone);
  await restoreArchives(phone, archives);
  const [{ pngPath }] = await phone.sql('SELECT pngPath FROM signatures JOIN report_summaries USING (reportId)');
  await phone.writeFile(pngPath, []);
  const notice = phone.getByRole('alert').filter({ hasText: 'Restore your backup again' });

  await phone.restart();
  await expect(notice).toBeVisible();

  await restoreArchives(phone, archives);
  await phone.getByRole('button', { name: 'New report' }).waitFor();
  await expect(notice).toBeHidden();
});
