import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';

export default function AddCompanyButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button kind="main" icon="qrcode-scan" onPress={() => navigation.navigate('Scan')}>
        {t('companies.scan')}
      </Button>
      <Button kind="outlined" icon="pencil-outline" onPress={() => navigation.navigate('Company')}>
        {t('companies.addManually')}
      </Button>
    </>
  );
}
