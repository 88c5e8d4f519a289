import { FormContext } from '../../hooks/editor/formContext.js';
import useDraftForm from '../../hooks/editor/useDraftForm.js';

export default function FormProvider({ storedDraft, children }) {
  return <FormContext value={useDraftForm(storedDraft)}>{children}</FormContext>;
}
