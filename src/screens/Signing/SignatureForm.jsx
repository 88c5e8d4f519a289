import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/atoms/Button.jsx';
import IconButton from '../../components/atoms/IconButton.jsx';
import SidePanel from '../../components/molecules/SidePanel.jsx';
import SignaturePad from '../../components/organisms/SignaturePad.jsx';
import { spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';

/** The pad and its controls. `fields` are at the top in both orientations, so the keyboard never covers them. */
export default function SignatureForm({ isLandscape, fields, ink, isInkRejected, busy, onSave }) {
  const { t } = useTranslation();
  const inkError = isInkRejected && t(ink.isEmpty ? 'signing.signature.blank' : 'signing.signature.tooSmall');

  const pad = <SignaturePad strokes={ink.strokes} error={inkError} onStroke={ink.add} />;
  const buttons = (
    <>
      <View style={layout.row}>
        <IconButton icon="undo" label={t('common.undo')} disabled={ink.isEmpty} onPress={ink.undo} />
        <Button kind="outlined" disabled={ink.isEmpty} onPress={ink.clear} style={layout.fill}>
          {t('signing.signature.clear')}
        </Button>
      </View>
      <Button kind="main" icon="check" loading={busy} onPress={onSave}>
        {t('common.save')}
      </Button>
    </>
  );

  if (isLandscape) {
    return (
      <View style={styles.landscape}>
        <View style={styles.landscapePad}>{pad}</View>
        <SidePanel footer={buttons}>{fields}</SidePanel>
      </View>
    );
  }
  return (
    <View style={[layout.page, layout.fill]}>
      {fields}
      <View style={styles.portraitPad}>{pad}</View>
      <View style={styles.portraitButtons}>{buttons}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { flex: 1, flexDirection: 'row' },
  // Android treats a stroke that starts within about 30 dp of a side edge as the Back gesture.
  landscapePad: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.xxl },
  portraitPad: { flex: 1, maxHeight: 400 },
  portraitButtons: { marginTop: 'auto', gap: spacing.sm },
});
