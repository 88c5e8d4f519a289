import { FlatList } from 'react-native';
import layout from '../../styles/layout.js';
import LoadState from './LoadState.jsx';

const ROWS_PER_SCREEN = 5;

/** A virtualized list over a paged query. A new result remounts it, so it starts at the top and renders one screen first. */
export default function PagedList({ query, renderRow, header, empty }) {
  return (
    <LoadState query={query}>
      <FlatList
        key={query.resultKey}
        data={query.rows}
        renderItem={({ item, index }) => renderRow(item, index)}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={layout.stack}
        ListEmptyComponent={empty}
        onEndReached={query.loadMore}
        initialNumToRender={ROWS_PER_SCREEN}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.page}
      />
    </LoadState>
  );
}
