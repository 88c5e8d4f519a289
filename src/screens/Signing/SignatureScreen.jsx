import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';
import Button from '../../components/atoms/Button.jsx';
import IconButton from '../../components/atoms/IconButton.jsx';
import SignaturePad from '../../components/organisms/SignaturePad.jsx';
import TopBar from '../../components/organisms/TopBar.jsx';
import { spacing } from '../../core/theme.js';
import useLandscape from '../../hooks/signing/useLandscape.js';
import useSignatureForm from '../../hooks/signing/useSignatureForm.js';
import layout from '../../styles/layout.js';
import LeaveGuard from '../LeaveGuard.jsx';
import SignerField from './SignerField.jsx';

/** Has a frame of its own, because the pad takes the whole screen and must not give way to the keyboard. */
export default function SignatureScreen({ navigation, route }) {
  const { role } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { companyName, lastSigner, ink, isInkRefused, signer, save, busy, isSaved } = useSignatureForm(route.params);
  const { width, height } = useSafeAreaFrame();
  const isWide = width > height;

  useLandscape();
  // On iOS a stroke to the right would otherwise swipe the screen away.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  useEffect(() => {
    // The customer came through the review, which is done with too.
    if (isSaved) navigation.pop(role === 'customer' ? 2 : 1);
  }, [isSaved, navigation, role]);

  const inkError = isInkRefused && t(ink.isEmpty ? 'signing.signature.blank' : 'signing.signature.tooSmall');
  // The name stays at the top in either shape, where no keyboard covers it.
  const name = role === 'customer' && <SignerField signer={signer} lastSigner={lastSigner} />;

  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      <TopBar title={t(`signing.signature.title.${role}`)} subtitle={companyName} onBack={navigation.goBack} />
      <SafeAreaView edges={['left', 'right', 'bottom']} style={[styles.desk, isWide && styles.wideDesk]}>
        {!isWide && name}
        <SignaturePad strokes={ink.strokes} error={inkError} onStroke={ink.add} />
        <View style={[styles.controls, isWide && styles.sideControls]}>
          {isWide && (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
              {name}
            </ScrollView>
          )}
          <View style={layout.row}>
            <IconButton icon="undo" label={t('common.undo')} disabled={ink.isEmpty} onPress={ink.undo} />
            <Button kind="outlined" disabled={ink.isEmpty} onPress={ink.clear} style={layout.fill}>
              {t('signing.signature.clear')}
            </Button>
          </View>
          <Button kind="main" icon="check" loading={busy || isSaved} onPress={save}>
            {t('common.save')}
          </Button>
        </View>
      </SafeAreaView>
      <LeaveGuard hasChanges={!isSaved && (!ink.isEmpty || signer.dirty)} />
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, padding: spacing.md, gap: spacing.md },
  wideDesk: { flexDirection: 'row' },
  controls: { gap: spacing.sm },
  sideControls: { width: 216 },
});
