import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { radius, spacing, themes } from '../../core/theme.js';
import scaleToFit from '../../helpers/scaleToFit.js';
import { getBounds } from '../../helpers/strokes.js';
import layout from '../../styles/layout.js';
import MeasuredView from '../atoms/MeasuredView.jsx';
import InkCanvas from '../molecules/InkCanvas.jsx';

const PEN_WIDTH = 3;
// The pad is white in dark mode too.
const DANGER_ON_PAPER = themes.light.colors.danger;

/** Less than 1 only if the pad was rotated or resized after `strokes` were drawn. */
function getDisplayScale(strokes, size) {
  const { right, bottom } = getBounds(strokes);
  return Math.min(1, scaleToFit({ width: right, height: bottom }, size));
}

/** Fills its parent. `error` replaces the hint, so the layout never shifts during a stroke. */
export default function SignaturePad({ strokes, error, onStroke }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pen = useMemo(() => ({ color: colors.ink, width: PEN_WIDTH }), [colors.ink]);

  return (
    <View style={[styles.pad, { backgroundColor: colors.paper, borderColor: error ? colors.danger : colors.outline }]}>
      <View style={[styles.guide, { borderColor: colors.pencil }]}>
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant={error ? 'titleSmall' : 'bodyMedium'}
          style={[styles.hint, { color: error ? DANGER_ON_PAPER : colors.pencil }]}
        >
          {error || t('signing.signature.hint')}
        </Text>
      </View>
      <MeasuredView style={layout.fill} onTouchStart={Keyboard.dismiss}>
        {(size) => (
          <InkCanvas
            size={size}
            scale={getDisplayScale(strokes, size)}
            strokes={strokes}
            pen={pen}
            label={t('signing.signature.pad')}
            onStroke={onStroke}
          />
        )}
      </MeasuredView>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  guide: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: 0,
    minHeight: '28%',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
  hint: { textAlign: 'center' },
});
