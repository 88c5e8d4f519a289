import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { spacing } from '../../../core/theme.js';
import layout from '../../../styles/layout.js';
import RowSummary from './RowSummary.jsx';

/** One row of `list`. While collapsed, it does not mount `Row`, so it has neither inputs nor their subscriptions. */
function CollapsibleRow({ list, id, index, Row, getSummary, isExpanded, expandRows }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      role="group"
      aria-label={t(`editor.${list}.row`, { position: index + 1 })}
      style={[layout.stack, index > 0 && [styles.divider, { borderColor: colors.outlineVariant }]]}
    >
      {isExpanded ? (
        <Row id={id} index={index} />
      ) : (
        <RowSummary list={list} index={index} getSummary={getSummary} onPress={() => expandRows([id])} />
      )}
    </View>
  );
}

export default memo(CollapsibleRow);

const styles = StyleSheet.create({
  divider: { borderTopWidth: 1, paddingTop: spacing.lg, marginTop: spacing.xs },
});
