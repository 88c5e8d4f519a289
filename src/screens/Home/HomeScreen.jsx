import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import useAction from '../../hooks/useAction.js';
import useActiveCompany from '../../hooks/useActiveCompany.js';
import Screen from '../Screen.jsx';

export default function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useActiveCompany();
  const start = useAction(async ({ drafts }) =>
    navigation.navigate('Editor', { draftId: await drafts.start({ companyId: company.id }) }),
  );
  const footer = company && (
    <Button kind="main" icon="plus" onPress={start.run}>
      {t('home.newReport')}
    </Button>
  );
  return <Screen title={t('common.appName')} footer={footer} />;
}
