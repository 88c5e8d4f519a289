import { LIMITS, toTimestamp } from '@fieldslip/rules';
import AppError from '../../helpers/AppError.js';
import { printCopyOptions } from '../pdf/printCopy.js';
import { journalFiles } from '../storage/fileJournal.js';
import { newReportPath } from './reportFiles.js';

const PENDING_PICK_KEY = 'pickingFor';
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
    await database.transaction((tx) => journalFiles(tx, device, [photo.path, copy.path]));
    return { ...photo, printPath: copy.path };
  }

  const addOne = (draftId, uri) =>
    draftStore.withOpenDraft(draftId, async (draft) => {
      const { form } = draft;
      if (form.photos.length >= LIMITS.photos) throw new AppError('validation.tooManyPhotos');
      const stored = await withPrintCopy(draftId, await storeRendered(draftId, 'photo.jpg', uri, STORED_PHOTO));
      const takenAt = toTimestamp(device.now());
      const photo = { id: device.newId(), takenAt, caption: '', ...stored, originalPath: stored.path, marks: [] };
      await draftStore.writeForm(database, draft, { ...form, photos: [...form.photos, photo] });
      return photo;
    });

  // Sequential, since each image is decoded at full size. One failure does not affect the other photos.
  async function addPhotos(draftId, uris) {
    const result = { photos: [], error: null };
    for (const uri of uris) {
      try {
        result.photos.push(await addOne(draftId, uri));
      } catch (error) {
        result.error ??= error;
      }
      // The picker's copy may contain GPS data. If it cannot be deleted now, the start-up sweep deletes it.
      await files.discard(uri).catch(() => {});
    }
    return result;
  }

  // A stale key is harmless, so a failure here must not cost the user the photo.
  const clearPendingPick = () => keyValue.removeItem(PENDING_PICK_KEY).catch(() => {});

  return {
    /** Adds the picked photos to the stored form. Returns the new `photos` and the first `error`, if any. */
    async pick(draftId, { source, limit }) {
      if (limit < 1) throw new AppError('validation.tooManyPhotos');
      await keyValue.setItem(PENDING_PICK_KEY, draftId);
      return addPhotos(draftId, await images.pick({ source, limit }).finally(clearPendingPick));
    },

    isPickPending: async () => Boolean(await keyValue.getItem(PENDING_PICK_KEY)),

    /** Android may kill the app while the camera is open. Adds that photo at the next start, and returns its draft's id. */
    async recoverPick() {
      const draftId = await keyValue.getItem(PENDING_PICK_KEY);
      if (!draftId) return null;
      const { photos, error } = await addPhotos(draftId, await images.recoverPick().finally(clearPendingPick));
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
