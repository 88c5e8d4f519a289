import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Reports a drag's start, and then the finger's whole distance from where it began. */
export default function DragArea({ onStart, onDrag, ...props }) {
  const report = ({ translationX, translationY }) => onDrag({ x: translationX, y: translationY });
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(onStart).onUpdate(report).onEnd(report);
  return (
    <GestureDetector gesture={drag}>
      <View {...props} />
    </GestureDetector>
  );
}
