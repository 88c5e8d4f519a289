import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import Button from '../atoms/Button.jsx';
import IconButton from '../atoms/IconButton.jsx';
import Viewfinder from '../atoms/Viewfinder.jsx';
import EmptyState from '../molecules/EmptyState.jsx';

const LABEL_CODES = ['datamatrix', 'aztec', 'pdf417', 'code128', 'code39', 'code93', 'codabar', 'itf14'];
const KINDS = {
  qr: { aspectRatio: 1, settings: { barcodeTypes: ['qr'] } },
  any: { aspectRatio: 1.5, settings: { barcodeTypes: ['qr', ...LABEL_CODES, 'ean13', 'ean8', 'upc_a', 'upc_e'] } },
};

/**
 * The live camera, filling its parent. `onScan(text)` hears a code once, however long it stays in view. Without a
 * camera it offers `deniedAction`, `{ label, onPress }`. `hint` lies over the picture.
 */
export default function CodeScanner({ kinds, onScan, deniedAction, onOpenSettings, hint }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [permission, , readPermission] = useCameraPermissions({ request: true });
  const [hasFailed, setHasFailed] = useState(false);
  const [isLit, setIsLit] = useState(false);
  const lastText = useRef(null);

  // While the app was inactive, the permission may have been granted or another app may have released the camera.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      setHasFailed(false);
      readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  // On Android `data` is only a display text.
  function report({ raw, data }) {
    const text = raw ?? data;
    if (!text || text === lastText.current) return;
    lastText.current = text;
    onScan(text);
  }

  if (hasFailed || permission?.granted === false) {
    const cause = hasFailed ? 'failed' : 'denied';
    return (
      <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={layout.page}>
        <EmptyState
          icon="camera-off-outline"
          title={t(`sync.camera.${cause}.title`)}
          text={t(`sync.camera.${cause}.text`)}
        >
          {onOpenSettings && !hasFailed && (
            <Button kind="outlined" icon="cog-outline" onPress={() => onOpenSettings()}>
              {t('sync.openSettings')}
            </Button>
          )}
          <Button kind="text" onPress={() => deniedAction.onPress()}>
            {deniedAction.label}
          </Button>
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <View style={[styles.stage, { backgroundColor: colors.stage }]}>
      {permission && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={KINDS[kinds].settings}
          enableTorch={isLit}
          onBarcodeScanned={report}
          onMountError={() => setHasFailed(true)}
        />
      )}
      <Viewfinder aspectRatio={KINDS[kinds].aspectRatio} />
      <View style={styles.hint}>{hint}</View>
      <IconButton
        icon={isLit ? 'flashlight-off' : 'flashlight'}
        label={t(isLit ? 'sync.camera.torchOff' : 'sync.camera.torchOn')}
        color={colors.onStage}
        containerColor={colors.backdrop}
        onPress={() => setIsLit(!isLit)}
        style={styles.torch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  hint: { position: 'absolute', top: spacing.lg, left: spacing.lg, right: spacing.lg },
  torch: { position: 'absolute', bottom: spacing.lg, right: spacing.lg },
});
