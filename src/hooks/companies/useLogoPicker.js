import { useState } from 'react';
import useAction from '../useAction.js';

// PNG throughout, so that a transparent logo stays transparent.
const WORKING_COPY = { longEdge: 2000, format: 'png' };
const LOGO = { longEdge: 600, format: 'png' };

/** From the gallery to a cropped logo. `picture` is an upright copy that waits to be cropped, or null. */
export default function useLogoPicker(onLogo) {
  const [picture, setPicture] = useState(null);

  const pick = useAction(async ({ device }) => {
    const [uri] = await device.images.pick({ source: 'gallery', limit: 1 });
    if (!uri) return;
    try {
      setPicture(await device.images.render(uri, WORKING_COPY));
    } finally {
      await device.files.discard(uri);
    }
  });

  const close = useAction(({ device }) => {
    setPicture(null);
    return device.files.discard(picture.uri);
  });

  const crop = useAction(async ({ device }, area) => {
    const { uri } = await device.images.render(picture.uri, { ...LOGO, crop: area });
    onLogo(uri);
    await close.run();
  });

  return { picture, pick: pick.run, crop: crop.run, close: close.run, busy: pick.busy || crop.busy };
}
