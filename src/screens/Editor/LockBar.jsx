import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/atoms/Button.jsx';
import Icon from '../../components/atoms/Icon.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import { useForm } from '../../hooks/editor/formContext.js';
import useAction from '../../hooks/useAction.js';
import layout from '../../styles/layout.js';

export default function LockBar() {
  const { t } = useTranslation();
  const { draftId, reload } = useForm();
  const [isAsking, setIsAsking] = useState(false);
  const unlock = useAction(async ({ signing }) => {
    await signing.unlock(draftId);
    await reload();
  });

  return (
    <View style={layout.row}>
      <Icon name="lock-outline" size={22} />
      <QuietText role="status" style={layout.fill}>
        {t('editor.lock.note')}
      </QuietText>
      <Button kind="text" onPress={() => setIsAsking(true)}>
        {t('common.edit')}
      </Button>
      <ConfirmDialog
        visible={isAsking}
        title={t('editor.lock.title')}
        text={t('editor.lock.text')}
        confirmLabel={t('editor.lock.confirm')}
        danger
        busy={unlock.busy}
        onConfirm={unlock.run}
        onDismiss={() => setIsAsking(false)}
      />
    </View>
  );
}
