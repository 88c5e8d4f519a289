import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../core/theme.js';
import EmptyState from '../molecules/EmptyState.jsx';
import PagedList from '../molecules/PagedList.jsx';
import SearchField from '../molecules/SearchField.jsx';

/** A search box over its paged results. `search` comes from `useCompanySearch`, and `hint` says what can be searched. */
export default function SearchableList({ search, label, hint, renderRow, empty }) {
  const { t } = useTranslation();
  const { typed, setTyped } = search;
  const nothingFound = <EmptyState icon="magnify" tone="neutral" title={t('history.nothingFound')} text={hint} />;
  return (
    <>
      <SearchField label={label} value={typed} onChangeText={setTyped} style={styles.field} />
      <PagedList query={search} renderRow={renderRow} empty={typed ? nothingFound : empty} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginTop: spacing.lg, marginBottom: spacing.xs },
});
