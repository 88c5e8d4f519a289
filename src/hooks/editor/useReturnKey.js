import { useTranslation } from 'react-i18next';
import { useForm } from './formContext.js';

/**
 * Returns the return key props of a single-line input: the key focuses the field at `nextPath`, or closes the keyboard
 * without one. iOS number pads have no return key, so React Native adds a button with `inputAccessoryViewButtonLabel`.
 */
export default function useReturnKey(nextPath) {
  const { t } = useTranslation();
  const { anchors } = useForm();
  if (!nextPath) return { enterKeyHint: 'done', inputAccessoryViewButtonLabel: t('common.done') };
  return {
    enterKeyHint: 'next',
    inputAccessoryViewButtonLabel: t('editor.nextField'),
    submitBehavior: 'submit',
    onSubmitEditing: () => anchors.focus(nextPath),
  };
}
