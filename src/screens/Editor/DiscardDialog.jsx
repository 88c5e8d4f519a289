import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import { useForm } from '../../hooks/editor/formContext.js';
import useAction from '../../hooks/useAction.js';

export default function DiscardDialog({ onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draftId, abandon } = useForm();
  const discard = useAction(async ({ drafts }) => {
    await drafts.discard(draftId);
    abandon();
    navigation.goBack();
  });

  return (
    <ConfirmDialog
      title={t('editor.discard.title')}
      text={t('editor.discard.text')}
      confirmLabel={t('editor.discard.confirm')}
      cancelLabel={t('editor.discard.keep')}
      danger
      busy={discard.busy}
      onConfirm={discard.run}
      onDismiss={onDismiss}
    />
  );
}
