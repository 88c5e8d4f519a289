import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import PicturePicker from '../../components/molecules/PicturePicker.jsx';
import useAction from '../../hooks/useAction.js';
import useFileUri from '../../hooks/useFileUri.js';
import useSettings from '../../hooks/useSettings.js';

export default function DefaultSignature() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uri = useFileUri(useSettings().signaturePath);
  const [isAsking, setIsAsking] = useState(false);
  const remove = useAction(async ({ settings }) => {
    await settings.setSignature(null);
    setIsAsking(false);
  });
  return (
    <>
      <PicturePicker
        uri={uri}
        label={t('settings.signature.title')}
        help={t('settings.signature.help')}
        addLabel={t('settings.signature.add')}
        icon="draw-pen"
        onPick={() => navigation.navigate('Signature', { role: 'default' })}
        onRemove={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t('settings.signature.removeTitle')}
        text={t('settings.signature.removeText')}
        confirmLabel={t('common.remove')}
        danger
        busy={remove.busy}
        onConfirm={remove.run}
        onDismiss={() => setIsAsking(false)}
      />
    </>
  );
}
