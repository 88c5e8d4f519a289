import { LIMITS } from '@fieldslip/rules';
import { useState } from 'react';
import useServices from '../useServices.js';
import { useForm } from './formContext.js';

/** Adds photos from the 'camera' or the 'gallery'. `source` is the one at work, and `error` the last failure. */
export default function usePhotoPicker() {
  const { photos } = useServices();
  const form = useForm();
  const [{ source, error }, setProgress] = useState({});

  async function addFrom(chosenSource) {
    // Android may end the app behind the camera.
    if (!(await form.save())) return null;
    const limit = LIMITS.photos - form.getState().values.photos.length;
    const picked = await photos.pick(form.draftId, { source: chosenSource, limit });
    // The service stores them too, so the form holds some already if it was read again meanwhile.
    const others = form.getState().values.photos.filter(({ id }) => !picked.photos.some((photo) => photo.id === id));
    form.set('photos', [...others, ...picked.photos]);
    return picked.error;
  }

  async function pick(chosenSource) {
    if (form.getState().isAddingPhotos) return;
    form.setState({ isAddingPhotos: true });
    setProgress({ source: chosenSource });
    await form.settle();
    const adding = addFrom(chosenSource).catch((failure) => failure);
    const release = form.onSettle(() => adding);
    setProgress({ error: await adding });
    release();
    form.setState({ isAddingPhotos: false });
  }

  return { pick, source, error };
}
