import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../components/molecules/ConfirmDialog.jsx';

/** Asks before a form with unsaved changes is left, by any way back. Once `isDone`, it closes the screen itself. */
export default function LeaveGuard({ hasChanges, isDone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(hasChanges && !isDone, ({ data }) => setHeldAction(data.action));
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const discard = () => {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  };

  return (
    <ConfirmDialog
      visible={Boolean(heldAction)}
      title={t('common.unsaved.title')}
      text={t('common.unsaved.text')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.stay')}
      danger
      onConfirm={discard}
      onDismiss={() => setHeldAction(null)}
    />
  );
}
