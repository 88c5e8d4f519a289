import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/atoms/Button.jsx';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import useOpenDraft from '../../hooks/useOpenDraft.js';
import layout from '../../styles/layout.js';

/** The two drafts that a signed report can lead to: the case's next visit, and a correction. */
export default function NextSteps({ report: { id, number, isReplaced } }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const start = useOpenDraft((drafts, options) => drafts.continueFrom(id, options));

  function correct() {
    setIsAsking(false);
    start.run({ correction: true });
  }

  return (
    <View style={layout.row}>
      <Button kind="outlined" onPress={() => start.run()} style={layout.fill}>
        {t('report.continue', { number })}
      </Button>
      {!isReplaced && (
        <Button kind="outlined" onPress={() => setIsAsking(true)}>
          {t('report.correct')}
        </Button>
      )}
      <ConfirmDialog
        visible={isAsking}
        title={t('report.correctTitle', { number })}
        text={t('report.correctText', { number })}
        confirmLabel={t('report.correctConfirm')}
        onConfirm={correct}
        onDismiss={() => setIsAsking(false)}
      />
    </View>
  );
}
