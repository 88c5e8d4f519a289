import { useTranslation } from 'react-i18next';
import SwitchRow from '../../components/molecules/SwitchRow.jsx';

export default function UploadsSwitch(props) {
  const { t } = useTranslation();
  const help = t(props.value ? 'sync.office.uploadsOn' : 'sync.office.uploadsOff');
  return <SwitchRow label={t('sync.office.uploads')} help={help} {...props} />;
}
