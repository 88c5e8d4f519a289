import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import TextField from '../../components/atoms/TextField.jsx';
import { sizes } from '../../core/theme.js';
import { useAnchor } from '../../hooks/editor/formContext.js';
import useFormField from '../../hooks/editor/useFormField.js';
import useReturnKey from '../../hooks/editor/useReturnKey.js';

/**
 * The text field for the form value at `path`. `action` is a trailing button: `{ icon, label, onPress }`. A narrow
 * field sets `hideErrorText`, and its parent renders the message at full width.
 */
export default function FormField({
  path,
  next,
  action,
  help,
  multiline,
  hideErrorText,
  onChange,
  onBlur,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const anchor = useAnchor(path);
  const { error, ...fieldProps } = useFormField(path, { onChange, onBlur });
  const returnKeyProps = useReturnKey(next);
  const { readOnly, value } = fieldProps;
  if (readOnly && !value) return null;

  const actionButton = action && !readOnly && (
    <TextInput.Icon
      icon={action.icon}
      accessibilityLabel={action.label}
      color={action.color ?? colors.primary}
      forceTextInputFocus={false}
      onPress={() => action.onPress()}
      style={styles.action}
    />
  );

  return (
    <View ref={anchor} collapsable={false} style={style}>
      <TextField
        {...fieldProps}
        {...(!multiline && returnKeyProps)}
        // A read-only input cannot be scrolled horizontally, so long text wraps.
        multiline={multiline || readOnly}
        error={hideErrorText ? undefined : error}
        isInvalid={Boolean(error)}
        help={readOnly ? undefined : help}
        outlineColor={readOnly ? colors.outlineVariant : undefined}
        right={actionButton || undefined}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  action: { width: sizes.target, height: sizes.target, borderRadius: sizes.target / 2 },
});
