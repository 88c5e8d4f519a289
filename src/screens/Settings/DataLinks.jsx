import { formatDay } from '@fieldslip/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import Card from '../../components/atoms/Card.jsx';
import LinkRow from '../../components/molecules/LinkRow.jsx';
import useSettings from '../../hooks/useSettings.js';

export default function DataLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastBackupAt } = useSettings();
  return (
    <Card>
      <LinkRow
        icon="archive-outline"
        title={t('settings.backup.title')}
        detail={lastBackupAt ? t('settings.backup.last', { day: formatDay(lastBackupAt) }) : t('settings.backup.never')}
        onPress={() => navigation.navigate('Backup')}
      />
      <Divider />
      <LinkRow
        icon="shield-check-outline"
        title={t('settings.privacy.title')}
        detail={t('settings.privacy.detail')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Divider />
      <LinkRow
        icon="delete-outline"
        title={t('settings.deleteAll')}
        danger
        onPress={() => navigation.navigate('DeleteAll')}
      />
    </Card>
  );
}
