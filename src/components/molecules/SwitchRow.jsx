import { Pressable, StyleSheet, View } from 'react-native';
import { Switch, Text, useTheme } from 'react-native-paper';
import { sizes, spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import QuietText from '../atoms/QuietText.jsx';

export default function SwitchRow({ label, help, value, onValueChange, disabled = false }) {
  const { colors } = useTheme();
  return (
    <View style={layout.row}>
      {/* Only widens the target for a thumb: a screen reader gets the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onValueChange(!value)}
        style={styles.texts}
      >
        <Text variant="bodyLarge">{label}</Text>
        {Boolean(help) && <QuietText>{help}</QuietText>}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        color={colors.primary}
        hitSlop={spacing.md}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
});
