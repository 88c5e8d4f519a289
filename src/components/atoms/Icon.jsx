import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from 'react-native-paper';

/** Always decoration: the word beside an icon, or its button's label, speaks for it. */
export default function Icon({ name, size = 24, color, style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
      style={[{ width: size, height: size, lineHeight: size }, style]}
    />
  );
}
