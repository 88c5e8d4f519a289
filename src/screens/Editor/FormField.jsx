import { View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import TextField from '../../components/atoms/TextField.jsx';
import { sizes } from '../../core/theme.js';
import { useAnchor } from '../../hooks/editor/formContext.js';
import useFormField from '../../hooks/editor/useFormField.js';

const ACTION_SIZE = { width: sizes.target, height: sizes.target, borderRadius: sizes.target / 2 };

/** A text field of the draft. `action` is a button at its end: `{ icon, label, onPress }`. */
export default function FormField({ path, next, action, help, onTyped, onLeave, style, ...props }) {
  const { colors } = useTheme();
  const anchor = useAnchor(path);
  const field = useFormField(path, { next, onTyped, onLeave });
  const { readOnly, value } = field;
  if (readOnly && !value) return null;

  const button = action && !readOnly && (
    <TextInput.Icon
      icon={action.icon}
      accessibilityLabel={action.label}
      color={action.color ?? colors.primary}
      forceTextInputFocus={false}
      onPress={() => action.onPress()}
      style={ACTION_SIZE}
    />
  );

  return (
    <View ref={anchor} collapsable={false} style={style}>
      <TextField
        {...field}
        help={readOnly ? undefined : help}
        outlineColor={readOnly ? colors.outlineVariant : undefined}
        right={button || undefined}
        {...props}
      />
    </View>
  );
}
