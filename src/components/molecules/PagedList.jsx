import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import layout from '../../styles/layout.js';
import LoadState from './LoadState.jsx';

/** A virtualized list over a paged query, which reads on as its end comes near. A new `topic` returns it to the top. */
export default function PagedList({ query, topic, renderRow, header, empty }) {
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topic]);

  return (
    <LoadState query={query}>
      <FlatList
        ref={list}
        data={query.rows}
        renderItem={({ item, index }) => renderRow(item, index)}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={layout.stack}
        ListEmptyComponent={empty}
        onEndReached={query.loadMore}
        initialNumToRender={8}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.page}
      />
    </LoadState>
  );
}
