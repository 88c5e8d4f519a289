import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { sizes, spacing } from '../../core/theme.js';

const SWATCH = 32;

/** One of a few colours. `options` are `{ color, label }`; a ring shows the chosen one. */
export default function ColorChoice({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <TouchableRipple
          key={option.color}
          role="radio"
          aria-label={option.label}
          aria-checked={option.color === value}
          borderless
          onPress={() => onChange(option.color)}
          style={[styles.option, option.color === value && [styles.chosen, { borderColor: colors.onSurface }]]}
        >
          <View style={[styles.swatch, { backgroundColor: option.color, borderColor: colors.outline }]} />
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  option: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: sizes.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { borderWidth: 3 },
  swatch: { width: SWATCH, height: SWATCH, borderRadius: SWATCH / 2, borderWidth: 1 },
});
