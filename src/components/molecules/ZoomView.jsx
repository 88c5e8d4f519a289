import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import layout from '../../styles/layout.js';

const DOUBLE_TAP_ZOOM = 2.5;
const MOST_ZOOM = 5;
const SWIPE_DISTANCE = 60;

/** Enlarges its children by pinch or double tap. While they are shown whole, a swipe calls `onSwipe(1 | -1)`. */
export default function ZoomView({ size: { width, height }, onSwipe, children }) {
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  const gesture = useMemo(() => {
    const withinEdges = ({ zoom, x, y }) => {
      'worklet';
      const [spareX, spareY] = [(width * (zoom - 1)) / 2, (height * (zoom - 1)) / 2];
      return { zoom, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
    };
    // The spot under the fingers stays under them.
    const zoomedAt = (spotX, spotY, factor) => {
      'worklet';
      const before = view.get();
      const zoom = clamp(before.zoom * factor, 1, MOST_ZOOM);
      const keep = (offset, spot) => spot + ((offset - spot) * zoom) / before.zoom;
      return withinEdges({ zoom, x: keep(before.x, spotX - width / 2), y: keep(before.y, spotY - height / 2) });
    };

    const pinch = Gesture.Pinch().onChange((event) =>
      view.set(zoomedAt(event.focalX, event.focalY, event.scaleChange)),
    );
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(SWIPE_DISTANCE / 2)
      .onStart(({ x, y }) =>
        view.set(withTiming(zoomedAt(x, y, view.get().zoom > 1 ? 1 / MOST_ZOOM : DOUBLE_TAP_ZOOM))),
      );
    const drag = Gesture.Pan()
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => {
        const { zoom, x, y } = view.get();
        view.set(withinEdges({ zoom, x: x + changeX, y: y + changeY }));
      })
      .onEnd(({ translationX }, isComplete) => {
        const isSwipe = isComplete && view.get().zoom === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
        if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
      });
    return Gesture.Simultaneous(pinch, doubleTap, drag);
  }, [width, height, onSwipe, view]);

  const placement = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[layout.fill, placement]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
});
