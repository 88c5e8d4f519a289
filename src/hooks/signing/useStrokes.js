import { useCallback, useState } from 'react';

/** What has been drawn so far. `add` keeps its identity, so a render never interrupts the stroke under way. */
export default function useStrokes(initial = []) {
  const [strokes, setStrokes] = useState(initial);
  const add = useCallback((stroke) => setStrokes((drawn) => [...drawn, stroke]), []);
  return {
    strokes,
    isEmpty: strokes.length === 0,
    // Strokes only come and go at the end.
    isChanged: strokes.at(-1) !== initial.at(-1),
    add,
    undo: () => setStrokes((drawn) => drawn.slice(0, -1)),
    clear: () => setStrokes([]),
  };
}
