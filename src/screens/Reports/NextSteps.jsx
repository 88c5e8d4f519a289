import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/atoms/Button.jsx';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import useOpenDraft from '../../hooks/useOpenDraft.js';
import layout from '../../styles/layout.js';

/** The two drafts that a signed report can lead to: the case's next visit, and a correction. */
export default function NextSteps({ report: { id, number, isReplaced } }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const start = useOpenDraft((drafts, options) => drafts.continueFrom(id, options));

  function startCorrection() {
    setIsConfirming(false);
    start.run({ correction: true });
  }

  return (
    <View style={layout.wrap}>
      <Button kind="outlined" onPress={() => start.run()} style={styles.button}>
        {t('report.continue', { number })}
      </Button>
      {!isReplaced && (
        <Button kind="outlined" onPress={() => setIsConfirming(true)} style={styles.button}>
          {t('report.correct')}
        </Button>
      )}
      <ConfirmDialog
        visible={isConfirming}
        title={t('report.correctTitle', { number })}
        text={t('report.correctText', { number })}
        confirmLabel={t('report.correctConfirm')}
        onConfirm={startCorrection}
        onDismiss={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
