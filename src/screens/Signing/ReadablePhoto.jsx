import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { radius, spacing } from '../../core/theme.js';
import StoredPhoto from './StoredPhoto.jsx';

export default function ReadablePhoto({ path, label, caption }) {
  const { colors } = useTheme();
  return (
    <View style={styles.figure}>
      <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
        <StoredPhoto path={path} label={label} />
      </View>
      {Boolean(caption) && <Text variant="bodyLarge">{caption}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.xs },
  frame: { aspectRatio: 4 / 3, borderRadius: radius.control, overflow: 'hidden' },
});
