import { StyleSheet, View } from 'react-native';
import { Text, TextInput, useTheme } from 'react-native-paper';
import { radius, spacing } from '../../core/theme.js';
import QuietText from './QuietText.jsx';

/** `error` and `help` are finished text. `style` places the whole field; other props go to Paper's input. */
export default function TextField({ label, error, help, style, inputStyle, ...props }) {
  const { colors, dark } = useTheme();
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error || help}
        error={Boolean(error)}
        keyboardAppearance={dark ? 'dark' : 'light'}
        outlineStyle={styles.outline}
        style={[{ backgroundColor: colors.surface }, inputStyle]}
        {...props}
      />
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="bodyMedium" style={[styles.note, { color: colors.danger }]}>
          {error}
        </Text>
      )}
      {!error && Boolean(help) && <QuietText style={styles.note}>{help}</QuietText>}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  note: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
