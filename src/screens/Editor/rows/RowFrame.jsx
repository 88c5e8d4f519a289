import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import IconButton from '../../../components/atoms/IconButton.jsx';
import { spacing } from '../../../core/theme.js';
import { useIsLocked } from '../../../hooks/editor/formContext.js';
import useRowCollapse from '../../../hooks/editor/useRowCollapse.js';
import useRows from '../../../hooks/editor/useRows.js';
import layout from '../../../styles/layout.js';
import RowSummary from './RowSummary.jsx';

/** One row of `list`: `firstField` beside the remove button, then `children`. A collapsed row renders neither. */
export default function RowFrame({ list, id, index, getSummary, firstField, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rows = useRows(list);
  const { isCollapsed, expandRow } = useRowCollapse(list, index);
  const isLocked = useIsLocked();
  const getLabel = (key) => t(`editor.${list}.${key}`, { position: index + 1 });

  return (
    <View
      role="group"
      aria-label={getLabel('row')}
      style={[layout.stack, index > 0 && [styles.divider, { borderColor: colors.outlineVariant }]]}
    >
      {isCollapsed ? (
        <RowSummary list={list} index={index} getSummary={getSummary} onPress={expandRow} />
      ) : (
        <>
          <View style={styles.firstLine}>
            <View style={layout.fill}>{firstField}</View>
            {!isLocked && (
              <IconButton
                icon="trash-can-outline"
                label={getLabel('remove')}
                onPress={() => rows.remove(id)}
                style={styles.removeButton}
              />
            )}
          </View>
          {children}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: 1, paddingTop: spacing.lg, marginTop: spacing.xs },
  firstLine: { flexDirection: 'row', alignItems: 'flex-start' },
  removeButton: { marginTop: spacing.sm, marginRight: -spacing.md },
});
