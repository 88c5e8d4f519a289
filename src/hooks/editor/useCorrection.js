import { useState } from 'react';
import { useForm } from './formContext.js';
import useFormStep from './useFormStep.js';

/** Turns a continuation into a correction, or back. Either starts the form over, so typed work is asked about first. */
export default function useCorrection() {
  const form = useForm();
  const [isAsking, setIsAsking] = useState(false);
  // Copying the corrected report into the draft counts as its first edit.
  const [editsAtStart, setEditsAtStart] = useState(() => (form.getState().draft.isCorrection ? 1 : 0));

  async function startOver({ drafts }) {
    await drafts.setCorrection(form.draftId, !form.getState().draft.isCorrection);
    await form.reload();
    setEditsAtStart(form.getState().draft.editCount);
    setIsAsking(false);
  }

  const confirm = useFormStep(startOver);
  const toggle = useFormStep(async (services) => {
    await form.reload();
    if (form.getState().draft.editCount > editsAtStart) setIsAsking(true);
    else await startOver(services);
  });

  return { toggle, confirm, isAsking, cancel: () => setIsAsking(false) };
}
