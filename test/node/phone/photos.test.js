import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sharp from 'sharp';
import { imagePaths } from '../../../src/services/reports/reportFiles.js';
import { PHOTO_JPEG, startPhone } from '../../support/phone.js';

let phone, draftId;

beforeEach(async () => {
  phone = await startPhone();
  draftId = await phone.drafts.start({ companyId: await phone.addCompany() });
});

const storedPhotos = async () => (await phone.drafts.get(draftId)).form.photos;

test('a photo is cut to a long edge of 1600 px and never enlarged', async () => {
  const photos = await phone.addPhotos(draftId, [await sharp(PHOTO_JPEG).resize(1800, 2400).toBuffer(), PHOTO_JPEG]);
  assert.deepEqual(
    photos.map(({ width, height }) => [width, height]),
    [
      [1200, 1600],
      [32, 24],
    ],
  );
});

test('an unreadable picture is reported and loses none of the others', async () => {
  await assert.rejects(phone.addPhotos(draftId, [PHOTO_JPEG, Buffer.from('no picture'), PHOTO_JPEG]), {
    code: 'errors.unreadableImage',
  });
  assert.equal((await storedPhotos()).length, 2);
});

test('an eleventh photo is refused', async () => {
  await assert.rejects(phone.addPhotos(draftId, Array(11).fill(PHOTO_JPEG)), { code: 'validation.tooManyPhotos' });
  assert.equal((await storedPhotos()).length, 10);
});

/** Starts a pick that never returns, as when the process is killed while the camera is open. */
const openCameraWithoutResult = () =>
  new Promise((resolve) => {
    phone.device.images.pick = () => new Promise(() => resolve());
    phone.photos.pick(draftId, { source: 'camera', limit: 1 });
  });

test('a start keeps temporary files while a camera result is pending', async () => {
  await openCameraWithoutResult();
  const cameraUri = phone.device.files.addTemporary(PHOTO_JPEG);
  phone = await phone.restart();
  assert.deepEqual(phone.device.files.bytesOfUri(cameraUri), PHOTO_JPEG);
});

test('a photo taken while Android ended the app joins its draft at the next start', async () => {
  await openCameraWithoutResult();
  phone.device.images.behindCamera.push(PHOTO_JPEG);
  phone = await phone.restart();
  assert.equal(await phone.photos.recoverPick(), draftId);
  assert.equal((await storedPhotos()).length, 1);
  assert.equal(await phone.photos.recoverPick(), null);
});

test('a removed photo can come back until Finalize, which keeps only the files of the report', async () => {
  const [kept, removed] = await phone.addPhotos(draftId, [PHOTO_JPEG, PHOTO_JPEG]);
  const marked = await phone.photos.withMarks(draftId, kept, { marks: [{}], jpeg: PHOTO_JPEG });
  await phone.fillIn(draftId, { photos: [marked] });
  assert.ok(await phone.device.files.exists(removed.path));

  await phone.finish(draftId);
  const { images } = await phone.reports.get(draftId);
  assert.equal(images.photos[0].path, marked.path);
  assert.deepEqual([...phone.device.files.stored.keys()].sort(), imagePaths(images).sort());
});
