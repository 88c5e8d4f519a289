import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/molecules/Notice.jsx';

export default function RescanNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('sync.rescan.action'), onPress: () => navigation.navigate('Scan') };
  return (
    <Notice tone="warning" icon="qrcode-scan" title={t('sync.problem.unauthorized')} action={action}>
      {t('sync.rescan.text')}
    </Notice>
  );
}
