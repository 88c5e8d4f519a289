import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';
import Button from '../../components/atoms/Button.jsx';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import EmptyState from '../../components/molecules/EmptyState.jsx';
import { radius, spacing } from '../../core/theme.js';
import useDevice from '../../hooks/useDevice.js';
import layout from '../../styles/layout.js';
import Screen from '../Screen.jsx';

const ICONS = { saving: 'archive-arrow-up-outline', checking: 'archive-search-outline', restoring: 'backup-restore' };

export default function JobProgress({ job: { step, progress, stop } }) {
  const { t } = useTranslation();
  const { display } = useDevice();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const title = t(`backup.steps.${step}.title`);

  // Auto-lock would suspend the job.
  useEffect(() => display.keepAwake(), [display]);
  usePreventRemove(true, () => setIsDialogVisible(true));

  return (
    <Screen
      title={t('settings.backup.title')}
      footer={
        <Button kind="outlined" onPress={stop}>
          {t('backup.steps.stop')}
        </Button>
      }
    >
      <EmptyState icon={ICONS[step]} title={title} text={t('backup.steps.keepOpen')}>
        <View style={styles.bar}>
          <ProgressBar aria-label={title} animatedValue={progress} style={styles.bar} />
        </View>
        <Text variant="titleMedium" style={[layout.figure, styles.percent]}>
          {Math.floor(progress * 100)}%
        </Text>
      </EmptyState>
      <ConfirmDialog
        visible={isDialogVisible}
        title={t('backup.steps.stopTitle')}
        text={t(`backup.steps.${step}.aftermath`)}
        confirmLabel={t('backup.steps.stop')}
        cancelLabel={t('backup.steps.goOn')}
        onConfirm={stop}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radius.badge },
  percent: { textAlign: 'center' },
});
