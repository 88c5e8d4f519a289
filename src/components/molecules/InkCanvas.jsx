import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { smoothPath } from '../../helpers/strokes.js';

const ROUND_PEN = { style: 'stroke', strokeCap: 'round', strokeJoin: 'round' };

/**
 * A clear sheet to draw on with a finger, for signatures and for marks on photos. `size` is in dp, and `scale` is
 * the dp that one unit of a stroke takes. The stroke under the finger is drawn on the UI thread, without a render.
 */
export default function InkCanvas({ size, scale, strokes, pen, label, onStroke }) {
  const { width, height } = size;
  const trail = useSharedValue([]);
  // A finished stroke stays here until React has drawn it, or it would blink.
  const handedOver = useSharedValue([]);
  const wetPath = useDerivedValue(() => smoothPath(handedOver.get()) + smoothPath(trail.get()));
  useEffect(() => handedOver.set([]), [strokes, handedOver]);

  const gesture = useMemo(() => {
    const extend = ({ x, y }) => {
      'worklet';
      const unitsOf = (dp, most) => Math.round((Math.min(Math.max(dp, 0), most) / scale) * 10) / 10;
      trail.set([...trail.get(), [unitsOf(x, width), unitsOf(y, height)]]);
    };
    const finish = () => {
      'worklet';
      const points = trail.get();
      if (points.length === 0) return;
      handedOver.set(points);
      trail.set([]);
      scheduleOnRN(onStroke, { ...pen, points });
    };
    return Gesture.Pan().minDistance(0).maxPointers(1).onBegin(extend).onUpdate(extend).onFinalize(finish);
  }, [width, height, scale, pen, onStroke, trail, handedOver]);

  const drawing = useMemo(
    () => (
      <Group transform={[{ scale }]}>
        {strokes.map((stroke, at) => (
          <Path
            key={at}
            {...ROUND_PEN}
            path={smoothPath(stroke.points)}
            color={stroke.color}
            strokeWidth={stroke.width}
          />
        ))}
        <Path {...ROUND_PEN} path={wetPath} color={pen.color} strokeWidth={pen.width} />
      </Group>
    ),
    [strokes, scale, pen, wetPath],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={[styles.sheet, { width, height }]}>
        <Canvas style={styles.canvas}>{drawing}</Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute' },
  canvas: { flex: 1 },
});
