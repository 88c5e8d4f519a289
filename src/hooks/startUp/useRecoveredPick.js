import useAction from '../useAction.js';

/** Android may end the app behind its camera. The returned function reopens the draft that was waiting for a photo. */
export default function useRecoveredPick(navigationRef) {
  return useAction(async ({ photos }) => {
    const draftId = await photos.recoverPick();
    if (draftId) navigationRef.navigate('Editor', { draftId }, { pop: true });
  }).run;
}
