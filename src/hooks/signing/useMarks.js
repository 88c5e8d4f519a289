import { renderMarkedJpeg } from '../../core/inkImages.js';
import useAction from '../useAction.js';
import useStrokes from './useStrokes.js';

/** Holds a photo's marks. `save` draws all of them on a copy of the unmarked original, so each can be undone later. */
export default function useMarks(draftId, photo, onSaved) {
  const ink = useStrokes(photo.marks);

  const { run, busy } = useAction(async ({ device, photos }) => {
    const marks = ink.strokes;
    const jpeg = ink.isEmpty ? null : renderMarkedJpeg(await device.files.readBase64(photo.originalPath), marks);
    onSaved(await photos.withMarks(draftId, photo, { marks, jpeg }));
  });

  return { ink, save: run, busy };
}
