import { useState } from 'react';
import { useForm } from './formContext.js';
import useFormStep from './useFormStep.js';

/** Turns a continuation into a correction, or back. Either starts the form over, so typed work is asked about first. */
export default function useCorrection() {
  const form = useForm();
  const [isAsking, setIsAsking] = useState(false);

  async function resetDraft({ drafts }) {
    await drafts.setCorrection(form.draftId, !form.getState().draft.isCorrection);
    await form.reload();
    setIsAsking(false);
  }

  const confirm = useFormStep(resetDraft);
  const toggle = useFormStep(async (services) => {
    await form.reload();
    if (form.getState().draft.editCount > 0) setIsAsking(true);
    else await resetDraft(services);
  });

  return { toggle, confirm, isAsking, cancel: () => setIsAsking(false) };
}
