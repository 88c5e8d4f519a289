import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Notice from '../../components/molecules/Notice.jsx';
import describeError from '../../helpers/describeError.js';
import { useForm, useFormSlice } from '../../hooks/editor/formContext.js';

/** Shows a failed autosave. It belongs at the top of the screen, because the keyboard covers the footer. */
export default function SaveErrorBanner() {
  const { t } = useTranslation();
  const { save } = useForm();
  const saveError = useFormSlice((state) => state.saveError);
  if (!saveError) return null;
  return (
    <Notice
      tone="danger"
      title={t('editor.save.failed')}
      action={{ label: t('common.retry'), onPress: save }}
      style={styles.banner}
    >
      {describeError(saveError, t, t('editor.save.keepOpen'))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
