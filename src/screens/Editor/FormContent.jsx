import { StyleSheet, View } from 'react-native';
import { useAnchor, useFormSlice } from '../../hooks/editor/formContext.js';
import layout from '../../styles/layout.js';

/** The container of the sections. It ignores touches while the form is stale, since a locked draft rejects edits. */
export default function FormContent({ children }) {
  const anchor = useAnchor('content');
  const isStale = useFormSlice((state) => state.isStale);
  return (
    <View ref={anchor} collapsable={false} style={[layout.stack, isStale && styles.stale]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stale: { pointerEvents: 'none' },
});
