import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/atoms/IconButton.jsx';
import { spacing } from '../../../core/theme.js';
import { useIsLocked } from '../../../hooks/editor/formContext.js';
import useRows from '../../../hooks/editor/useRows.js';
import layout from '../../../styles/layout.js';

/** An expanded row of `list`: `firstField` beside the remove button, then `children`. */
export default function RowFrame({ list, id, index, firstField, children }) {
  const { t } = useTranslation();
  const rows = useRows(list);
  const isLocked = useIsLocked();

  return (
    <>
      <View style={styles.firstLine}>
        <View style={layout.fill}>{firstField}</View>
        {!isLocked && (
          <IconButton
            icon="trash-can-outline"
            label={t(`editor.${list}.remove`, { position: index + 1 })}
            onPress={() => rows.remove(id)}
            style={styles.removeButton}
          />
        )}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  firstLine: { flexDirection: 'row', alignItems: 'flex-start' },
  removeButton: { marginTop: spacing.sm, marginRight: -spacing.md },
});
