import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';

/** Asks before something drawn is thrown away. */
export default function LeaveDialog(props) {
  const { t } = useTranslation();
  return <ConfirmDialog danger confirmLabel={t('signing.discard')} cancelLabel={t('signing.stay')} {...props} />;
}
