import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal, Text } from 'react-native-paper';
import { spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import Card from '../atoms/Card.jsx';

/** A dialog that stays above the keyboard. `title` and children scroll unless `scroll` is false; `actions` are fixed. */
export default function Dialog({
  visible = true,
  title,
  actions,
  edgeToEdge = false,
  scroll = true,
  maxWidth = 420,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  if (!visible) return null;

  const content = (
    <>
      <Text role="heading" aria-level={2} variant="titleLarge" style={styles.inset}>
        {title}
      </Text>
      <View style={[layout.stack, !edgeToEdge && styles.inset]}>{children}</View>
    </>
  );
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={{ paddingBottom: keyboardHeight }}
        contentContainerStyle={[styles.frame, { maxWidth }]}
      >
        <Card role="dialog" aria-modal aria-label={title} style={[layout.shrink, styles.card]}>
          {scroll ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={layout.stack}
            >
              {content}
            </ScrollView>
          ) : (
            content
          )}
          {actions && <View style={[styles.actions, styles.inset]}>{actions}</View>}
        </Card>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { width: '90%', maxHeight: '92%', alignSelf: 'center' },
  card: { paddingTop: spacing.xl, paddingBottom: spacing.lg, gap: spacing.md },
  inset: { paddingHorizontal: spacing.xl },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
