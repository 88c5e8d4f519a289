import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/atoms/Card.jsx';
import LinkRow from '../../components/molecules/LinkRow.jsx';
import useServiceQuery from '../../hooks/useServiceQuery.js';

/** Home's quiet word about reports over 30 days old that exist nowhere else. */
export default function BackupHint() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: count } = useServiceQuery(['overdueForBackup'], ({ backup }) => backup.countOverdue());
  if (!count) return null;
  return (
    <Card>
      <LinkRow
        icon="archive-clock-outline"
        title={t('backup.hint.title')}
        detail={t('backup.hint.text', { count })}
        onPress={() => navigation.navigate('Backup')}
      />
    </Card>
  );
}
