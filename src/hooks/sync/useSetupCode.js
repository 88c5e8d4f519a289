import { useState } from 'react';
import useAction from '../useAction.js';
import useServices from '../useServices.js';

/** Reads a setup code from the camera or the gallery. Returns a `preview` to confirm or an `error` to display. */
export default function useSetupCode() {
  const { sync } = useServices();
  const [preview, setPreview] = useState(null);
  const [error, setError] = useState(null);

  // Not a useAction, which ignores calls while busy: one camera frame can report several barcodes at once.
  const readScannedText = (text) => sync.previewCode(text).then(setPreview, setError);
  const { run: readGalleryImage } = useAction(() => sync.previewGalleryCode().then(setPreview, setError));

  function closePreview() {
    setPreview(null);
    setError(null);
  }

  return { preview, error, readScannedText, readGalleryImage, closePreview };
}
