import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { showToast } from '../../core/toasts.js';
import { useForm } from './formContext.js';

/** Says what was taken out of the form, with Undo. The offer ends when the form is left or shown to the customer. */
export default function useUndoOffer() {
  const { t } = useTranslation();
  const { onSettle } = useForm();
  return (text, undo) => {
    showToast({ text, action: { label: t('common.undo'), onPress: undo } });
    const release = onSettle(() => {
      Toast.hide();
      release();
    });
  };
}
