import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import IconButton from '../../../components/atoms/IconButton.jsx';
import { spacing } from '../../../core/theme.js';
import { useIsLocked } from '../../../hooks/editor/formContext.js';
import useRows from '../../../hooks/editor/useRows.js';
import layout from '../../../styles/layout.js';

/** One row of a list: its `lead` field beside the button that removes it, and its children beneath. */
export default function RowFrame({ list, id, index, lead, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { remove } = useRows(list);
  const isLocked = useIsLocked();
  const words = (key) => t(`editor.${list}.${key}`, { position: index + 1 });

  return (
    <View
      role="group"
      aria-label={words('row')}
      style={[styles.row, index > 0 && [styles.divided, { borderColor: colors.outlineVariant }]]}
    >
      <View style={styles.lead}>
        <View style={layout.fill}>{lead}</View>
        {!isLocked && (
          <IconButton
            icon="trash-can-outline"
            label={words('remove')}
            onPress={() => remove(id)}
            style={styles.remove}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
  divided: { borderTopWidth: 1, paddingTop: spacing.lg, marginTop: spacing.xs },
  lead: { flexDirection: 'row', alignItems: 'flex-start' },
  remove: { marginRight: -spacing.md },
});
