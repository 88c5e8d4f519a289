import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createSkiaPath } from '../../core/inkImages.js';
import { buildPathEnd, buildPathSegment } from '../../helpers/strokes.js';

const STROKE_PROPS = { style: 'stroke', strokeCap: 'round', strokeJoin: 'round' };
const EMPTY_PATH = 'M0 0';

/** Clamps `dp` to the canvas and converts it to stroke units, with one decimal. */
function toStrokeUnits(dp, maxDp, scale) {
  'worklet';
  return Math.round((Math.min(Math.max(dp, 0), maxDp) / scale) * 10) / 10;
}

function FinishedStroke({ stroke: { points, color, width } }) {
  const path = useMemo(() => createSkiaPath(points), [points]);
  return <Path {...STROKE_PROPS} path={path} color={color} strokeWidth={width} />;
}

/**
 * A transparent drawing canvas for signatures and photo marks. `size` is in dp, and `scale` is dp per stroke unit.
 * The active stroke is extended on the UI thread, one segment per touch event, without a React render.
 */
export default function InkCanvas({ size, scale, strokes, pen, label, onStroke }) {
  const { width, height } = size;
  const activePoints = useSharedValue([]);
  const activeSegments = useSharedValue('');
  const activePath = useSharedValue(EMPTY_PATH);
  // Shows a finished stroke until it arrives in `strokes`, which prevents flicker.
  const pendingPath = useSharedValue(EMPTY_PATH);
  useEffect(() => pendingPath.set(EMPTY_PATH), [strokes, pendingPath]);

  const gesture = useMemo(() => {
    const addPoint = ({ x, y }) => {
      'worklet';
      const points = [...activePoints.get(), [toStrokeUnits(x, width, scale), toStrokeUnits(y, height, scale)]];
      const segments = activeSegments.get() + buildPathSegment(points, points.length - 1);
      activePoints.set(points);
      activeSegments.set(segments);
      activePath.set(segments + buildPathEnd(points));
    };
    const finishStroke = () => {
      'worklet';
      const points = activePoints.get();
      if (points.length === 0) return;
      pendingPath.set(pendingPath.get() + activePath.get());
      activePoints.set([]);
      activeSegments.set('');
      activePath.set(EMPTY_PATH);
      scheduleOnRN(onStroke, { ...pen, points });
    };
    return Gesture.Pan().minDistance(0).maxPointers(1).onBegin(addPoint).onUpdate(addPoint).onFinalize(finishStroke);
  }, [width, height, scale, pen, onStroke, activePoints, activeSegments, activePath, pendingPath]);

  // Skia records the whole scene again whenever the canvas gets new children.
  const scene = useMemo(
    () => (
      <Group transform={[{ scale }]}>
        {strokes.map((stroke, index) => (
          <FinishedStroke key={index} stroke={stroke} />
        ))}
        <Path {...STROKE_PROPS} path={pendingPath} color={pen.color} strokeWidth={pen.width} />
        <Path {...STROKE_PROPS} path={activePath} color={pen.color} strokeWidth={pen.width} />
      </Group>
    ),
    [strokes, scale, pen, pendingPath, activePath],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={[styles.overlay, { width, height }]}>
        <Canvas style={styles.canvas}>{scene}</Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute' },
  canvas: { flex: 1 },
});
