import { StyleSheet, TextInput as NativeTextInput, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { radius, spacing } from '../../core/theme.js';
import ErrorText from './ErrorText.jsx';
import QuietText from './QuietText.jsx';

// Paper clips a floating label that is scaled further. The typed text has its own, higher limit.
const MAX_LABEL_FONT_SCALE = 1.2;
const MAX_INPUT_FONT_SCALE = 1.5;

// Changing `multiline` replaces the host view. `key` remounts the input, so Paper measures the label's width again.
const renderInput = (inputProps) => (
  <NativeTextInput
    key={inputProps.multiline ? 'multiline' : 'singleLine'}
    {...inputProps}
    maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
  />
);

/**
 * `error` and `help` are translated text. `isInvalid` marks the field without a message. `style` applies to the
 * container; other props are passed to Paper's input.
 */
export default function TextField({ label, error, isInvalid = Boolean(error), help, style, inputStyle, ...props }) {
  const { colors, dark } = useTheme();
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={isInvalid}
        accessibilityHint={error || help}
        error={isInvalid}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        render={renderInput}
        outlineStyle={styles.outline}
        style={[{ backgroundColor: colors.surface }, inputStyle]}
        {...props}
      />
      <ErrorText style={styles.note}>{error}</ErrorText>
      {!error && Boolean(help) && <QuietText style={styles.note}>{help}</QuietText>}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  note: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
