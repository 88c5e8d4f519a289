import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import QuietText from '../../components/atoms/QuietText.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import useDevice from '../../hooks/useDevice.js';
import Screen from '../Screen.jsx';
import DataLinks from './DataLinks.jsx';
import DefaultSignature from './DefaultSignature.jsx';
import ExactReminders from './ExactReminders.jsx';
import SettingChoice from './SettingChoice.jsx';
import TechnicianName from './TechnicianName.jsx';

const LEAD_MINUTES = [15, 30, 60, 120, 180, 1440];

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useDevice();
  return (
    <Screen title={t('settings.title')}>
      <SectionCard title={t('settings.technician')} icon="account-hard-hat-outline">
        <TechnicianName />
      </SectionCard>
      <SectionCard title={t('settings.signature.title')} icon="draw">
        <DefaultSignature />
      </SectionCard>
      <SectionCard title={t('settings.reminders')} icon="bell-outline">
        <SettingChoice name="leadMinutes" options={LEAD_MINUTES} />
        <ExactReminders />
      </SectionCard>
      <SectionCard title={t('settings.languageAndLook')} icon="translate">
        <SettingChoice name="language" options={['el', 'en', 'system']} />
        <SettingChoice name="dictationLanguage" options={['el', 'en']} />
        <SettingChoice name="theme" options={['light', 'dark', 'system']} />
      </SectionCard>
      <DataLinks />
      <QuietText style={styles.version}>{t('settings.version', { version: appVersion })}</QuietText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
