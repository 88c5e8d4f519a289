import { LIMITS, toTimestamp } from '@fieldslip/rules';
import AppError from '../../helpers/AppError.js';
import { printCopyOptions } from '../pdf/printCopy.js';
import { newReportPath } from './reportFiles.js';

const PICKING_FOR = 'pickingFor';
const STORED_PHOTO = { longEdge: 1600, format: 'jpeg', quality: 0.8 };

/** A draft's photos. Each gets its print copy when it is added, so that Finalize has none to make. */
export function createPhotos({ database, device, draftStore }) {
  const { files, images, keyValue } = device;

  async function storeRendered(draftId, name, uri, options) {
    const { uri: renderedUri, width, height } = await images.render(uri, options);
    const path = newReportPath(device, draftId, name);
    await files.adopt(renderedUri, path);
    return { path, width, height };
  }

  async function withPrintCopy(draftId, photo) {
    const copy = await storeRendered(draftId, 'print.jpg', await files.uriOf(photo.path), printCopyOptions(photo));
    return { ...photo, printPath: copy.path };
  }

  const addOne = (draftId, uri) =>
    draftStore.withOpenDraft(draftId, async ({ form }) => {
      if (form.photos.length >= LIMITS.photos) throw new AppError('validation.tooManyPhotos');
      const stored = await withPrintCopy(draftId, await storeRendered(draftId, 'photo.jpg', uri, STORED_PHOTO));
      const takenAt = toTimestamp(device.now());
      const photo = { id: device.newId(), takenAt, caption: '', ...stored, originalPath: stored.path, marks: [] };
      await draftStore.writeForm(database, draftId, { ...form, photos: [...form.photos, photo] });
      return photo;
    });

  // One at a time, since each is decoded at full size. One unreadable picture loses none of the others.
  async function addAll(draftId, uris) {
    const outcome = { photos: [], error: null };
    for (const uri of uris) {
      try {
        outcome.photos.push(await addOne(draftId, uri));
        // The picker's copy may still hold the place where it was taken.
        await files.discard(uri);
      } catch (error) {
        outcome.error ??= error;
      }
    }
    return outcome;
  }

  return {
    /** Adds what the user picks to the stored form, and answers the new entries with the first failure, if any. */
    async pick(draftId, { source, limit }) {
      if (limit < 1) throw new AppError('validation.tooManyPhotos');
      await keyValue.setItem(PICKING_FOR, draftId);
      return addAll(draftId, await images.pick({ source, limit }));
    },

    /** Android may end the app behind the camera. Adds that photo at the next start, and answers its draft's id. */
    async recoverPick() {
      const draftId = await keyValue.getItem(PICKING_FOR);
      if (!draftId) return null;
      const { photos, error } = await addAll(draftId, await images.recoverPick());
      if (error) throw error;
      return photos.length > 0 ? draftId : null;
    },

    /** The entry with `jpeg`, its original with `marks` drawn in, as its picture. The caller saves it in the form. */
    withMarks: (draftId, photo, { marks, jpeg }) =>
      draftStore.withOpenDraft(draftId, async () => {
        if (marks.length === 0) return withPrintCopy(draftId, { ...photo, marks, path: photo.originalPath });
        const path = newReportPath(device, draftId, 'marked.jpg');
        await files.write(path, jpeg);
        return withPrintCopy(draftId, { ...photo, marks, path });
      }),
  };
}
