import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/atoms/Button.jsx';
import IconButton from '../../components/atoms/IconButton.jsx';
import SignaturePad from '../../components/organisms/SignaturePad.jsx';
import { spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';

/** The pad with its buttons beside or beneath it. `fields` stay at the top either way, where no keyboard covers them. */
export default function SignatureDesk({ isWide, fields, ink, isInkRefused, busy, onSave }) {
  const { t } = useTranslation();
  const inkError = isInkRefused && t(ink.isEmpty ? 'signing.signature.blank' : 'signing.signature.tooSmall');

  return (
    <View style={[styles.desk, isWide && styles.wideDesk]}>
      {!isWide && fields}
      <SignaturePad strokes={ink.strokes} error={inkError} onStroke={ink.add} />
      <View style={[styles.controls, isWide && styles.sideControls]}>
        {isWide && (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
            {fields}
          </ScrollView>
        )}
        <View style={layout.row}>
          <IconButton icon="undo" label={t('common.undo')} disabled={ink.isEmpty} onPress={ink.undo} />
          <Button kind="outlined" disabled={ink.isEmpty} onPress={ink.clear} style={layout.fill}>
            {t('signing.signature.clear')}
          </Button>
        </View>
        <Button kind="main" icon="check" loading={busy} onPress={onSave}>
          {t('common.save')}
        </Button>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, padding: spacing.md, gap: spacing.md },
  wideDesk: { flexDirection: 'row' },
  controls: { gap: spacing.sm },
  sideControls: { width: 216 },
});
