import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Notice from '../../../components/molecules/Notice.jsx';
import { useIsLocked } from '../../../hooks/editor/formContext.js';
import FormField from '../FormField.jsx';

/** A text area with a microphone. */
export default function WorkText({ path, dictation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLocked = useIsLocked();
  const { isListening, partial, problem } = dictation.path === path && !isLocked ? dictation : {};
  // The user can grant the permission in the system settings and return to this screen.
  const isProblemResolved = problem === 'denied' && dictation.isAvailable;
  const onPress = () => dictation.toggle(path);
  const microphone = isListening
    ? { icon: 'stop-circle', label: t('editor.dictation.stop'), color: colors.danger, onPress }
    : dictation.isAvailable && { icon: 'microphone-outline', label: t(`editor.dictation.${path}`), onPress };

  return (
    <>
      <FormField
        path={path}
        label={t(`editor.work.${path}`)}
        multiline
        scrollEnabled={false}
        hideErrorText={isListening}
        action={microphone}
        contentStyle={!isLocked && styles.editableContent}
      />
      {isListening && (
        <Notice icon="waveform" title={t(`editor.dictation.listening.${dictation.language}`)}>
          {partial || t('editor.dictation.speak')}
        </Notice>
      )}
      {Boolean(problem) && !isProblemResolved && (
        <Notice tone="warning">{t(`editor.dictation.problem.${problem}`)}</Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editableContent: { minHeight: 104 },
});
