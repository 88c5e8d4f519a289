import { photoFile } from '../support/images.js';
import { expect, test } from './support/editorFixtures.js';

const CORRUPT_PHOTO = { name: 'corrupt.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a JPEG') };

const createPhotos = (photoCount) =>
  Promise.all(Array.from({ length: photoCount }, (_, seed) => photoFile({ width: 160, height: 120, seed })));

const getTiles = (editor) => editor.section('photos').getByRole('button', { name: 'Open photo' });

test('photos: a report takes at most ten', async ({ editor }) => {
  await editor.choosePhotos(await createPhotos(11));

  await expect(getTiles(editor)).toHaveCount(10);
  await expect(editor.section('photos')).toContainText('10 of 10');
  await expect(editor.button('photos.gallery')).toBeDisabled();
  await expect(editor.button('photos.camera')).toBeDisabled();
});

test('photos: an unreadable image shows an error, and the other images are added', async ({ editor }) => {
  const [first, second] = await createPhotos(2);

  await editor.choosePhotos([first, CORRUPT_PHOTO, second]);

  await expect(editor.section('photos').getByRole('alert')).toContainText('This picture can’t be read.');
  await expect(getTiles(editor)).toHaveCount(2);
});

test('photos: Undo restores a removed photo at its index', async ({ editor }) => {
  await editor.choosePhotos(await createPhotos(2));
  const { photos } = await editor.storedForm();
  await editor.button('photos.remove', { position: 1 }).click();
  await expect.poll(editor.storedForm).toMatchObject({ photos: [photos[1]] });

  await editor.undoButton.click();

  await expect(getTiles(editor).locator('img')).toHaveCount(2);
  await expect.poll(editor.storedForm).toMatchObject({ photos });
});
