import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import layout from '../../styles/layout.js';

export default function Card({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <View
      style={[layout.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]}
      {...props}
    />
  );
}
