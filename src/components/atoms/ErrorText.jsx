import { Text, useTheme } from 'react-native-paper';

/** What is wrong with the control above it. Draws nothing without children. */
export default function ErrorText({ style, children }) {
  const { colors } = useTheme();
  if (!children) return null;
  return (
    <Text role="alert" aria-live="polite" variant="bodyMedium" style={[{ color: colors.danger }, style]}>
      {children}
    </Text>
  );
}
