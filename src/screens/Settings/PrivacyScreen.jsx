import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import Button from '../../components/atoms/Button.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import Screen from '../Screen.jsx';

const TOPIC_ICONS = {
  phone: 'cellphone',
  office: 'cloud-upload-outline',
  lookup: 'magnify',
  dictation: 'microphone-outline',
  backups: 'archive-outline',
  deletion: 'delete-outline',
};

export default function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      <Notice icon="shield-check-outline">{t('settings.privacy.summary')}</Notice>
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <SectionCard key={topic} icon={icon} title={t(`settings.privacy.${topic}.title`)}>
          <Text variant="bodyLarge">{t(`settings.privacy.${topic}.text`)}</Text>
        </SectionCard>
      ))}
      <Button kind="danger" onPress={() => navigation.navigate('DeleteAll')}>
        {t('settings.deleteAll')}
      </Button>
    </Screen>
  );
}
