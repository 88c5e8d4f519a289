import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import Card from '../../components/atoms/Card.jsx';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import LinkRow from '../../components/molecules/LinkRow.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import SwitchRow from '../../components/molecules/SwitchRow.jsx';
import { spacing } from '../../core/theme.js';
import useCorrection from '../../hooks/editor/useCorrection.js';

export default function ContinuationCard({ draft: { previous, caseTitle, isCorrection, isLocked } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toggle, confirm, isAsking, cancel } = useCorrection();
  const words = (key) => t(`editor.continuation.${key}`, { number: previous.number });

  return (
    <Card>
      <LinkRow
        icon="subdirectory-arrow-right"
        title={words('of')}
        detail={caseTitle}
        onPress={() => navigation.navigate('Report', { reportId: previous.id }, { pop: true })}
      />
      {(isCorrection || (previous.canBeCorrected && !isLocked)) && (
        <>
          <Divider />
          <View style={styles.correction}>
            <SwitchRow
              label={words('corrects')}
              help={words(isCorrection ? 'correctsOn' : 'correctsOff')}
              value={isCorrection}
              disabled={isLocked || toggle.busy}
              onValueChange={() => toggle.run()}
            />
            {!previous.canBeCorrected && (
              <Notice tone="danger">{t('errors.alreadyCorrected', { number: previous.number })}</Notice>
            )}
          </View>
        </>
      )}
      <ConfirmDialog
        visible={isAsking}
        title={words('replaceTitle')}
        text={words(isCorrection ? 'replaceWithVisit' : 'replaceWithCopy')}
        confirmLabel={words('replace')}
        danger
        busy={confirm.busy}
        onConfirm={confirm.run}
        onDismiss={cancel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  correction: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
