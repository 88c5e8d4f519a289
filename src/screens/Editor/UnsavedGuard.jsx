import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import { useForm, useFormSlice } from '../../hooks/editor/formContext.js';

/** Holds the way out while photos are being added or a save has failed. It asks only if one more try fails too. */
export default function UnsavedGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settle, abandon } = useForm();
  const isAtRisk = useFormSlice(({ saveError, isAddingPhotos }) => Boolean(saveError) || isAddingPhotos);
  const [wayOut, setWayOut] = useState(null);

  usePreventRemove(isAtRisk, async ({ data: { action } }) => {
    if (!(await settle())) setWayOut(action);
    else if (navigation.isFocused()) navigation.dispatch(action);
  });

  function leave() {
    abandon();
    navigation.dispatch(wayOut);
  }

  return (
    <ConfirmDialog
      visible={Boolean(wayOut)}
      title={t('editor.save.leaveTitle')}
      text={t('editor.save.leaveText')}
      confirmLabel={t('editor.save.leave')}
      cancelLabel={t('common.unsaved.stay')}
      danger
      onConfirm={leave}
      onDismiss={() => setWayOut(null)}
    />
  );
}
