import { Image, StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { radius, spacing } from '../../core/theme.js';
import ErrorText from '../atoms/ErrorText.jsx';
import Icon from '../atoms/Icon.jsx';
import IconButton from '../atoms/IconButton.jsx';
import QuietText from '../atoms/QuietText.jsx';

/** A photo in a grid, with its caption. Without `onRemove` it can only be opened. */
export default function PhotoTile({ uri, label, caption, error, removeLabel, onOpen, onRemove }) {
  const { colors } = useTheme();
  const cross = () => (
    <View style={[styles.cross, { backgroundColor: colors.backdrop }]}>
      <Icon name="close" size={18} color={colors.onStage} />
    </View>
  );
  return (
    <View style={styles.tile}>
      <TouchableRipple
        role="button"
        aria-label={label}
        borderless
        onPress={() => onOpen()}
        style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}
      >
        <Image aria-hidden source={uri ? { uri } : undefined} resizeMethod="resize" style={styles.picture} />
      </TouchableRipple>
      {Boolean(caption) && <QuietText numberOfLines={2}>{caption}</QuietText>}
      <ErrorText>{error}</ErrorText>
      {onRemove && (
        <View style={styles.corner}>
          <IconButton icon={cross} label={removeLabel} onPress={() => onRemove()} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  frame: { borderRadius: radius.control },
  picture: { width: '100%', aspectRatio: 4 / 3 },
  corner: { position: 'absolute', top: 0, right: 0 },
  cross: { padding: 6, borderRadius: 15 },
});
