import { useState } from 'react';
import AppError from '../../helpers/AppError.js';
import useAction from '../useAction.js';

/** Reads a setup code from the camera or the gallery, into a `preview` to confirm or a `problem` to show. */
export default function useSetupCode() {
  const [reading, setReading] = useState({});

  async function show(previewing) {
    try {
      setReading({ preview: await previewing });
    } catch (problem) {
      if (!(problem instanceof AppError)) throw problem;
      setReading({ problem });
    }
  }

  const scan = useAction(({ sync }, text) => show(sync.previewCode(text)));
  const gallery = useAction(({ sync }) => show(sync.previewGalleryCode()));
  return { ...reading, readText: scan.run, gallery, startOver: () => setReading({}) };
}
