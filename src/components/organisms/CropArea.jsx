import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { sizes, spacing } from '../../core/theme.js';
import { moveFrame, resizeFrame } from '../../helpers/cropFrame.js';
import DragArea from '../molecules/DragArea.jsx';

const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
];
const KNOB = 22;

/** A picture under a frame of any shape, which moves by its middle and resizes by its corners. */
export default function CropArea({ picture, label, frame, onChange }) {
  const { colors } = useTheme();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [grabbed, setGrabbed] = useState(frame);

  const scale = Math.min(room.width / picture.width, room.height / picture.height);
  const width = picture.width * scale;
  const height = picture.height * scale;
  const edges = {
    left: frame.left * width,
    top: frame.top * height,
    right: frame.right * width,
    bottom: frame.bottom * height,
  };
  const margins = { left: edges.left, top: edges.top, right: width - edges.right, bottom: height - edges.bottom };
  const shade = {
    borderColor: colors.backdrop,
    borderLeftWidth: margins.left,
    borderTopWidth: margins.top,
    borderRightWidth: margins.right,
    borderBottomWidth: margins.bottom,
  };
  const grab = () => setGrabbed(frame);
  const shareOf = ({ x, y }) => ({ x: x / width, y: y / height });

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setRoom({ width: layout.width - sizes.target, height: layout.height - sizes.target })
      }
    >
      {scale > 0 && (
        // Larger than the picture by half a handle all round, so that every handle lies inside its parent.
        <View style={{ width: width + sizes.target, height: height + sizes.target }}>
          <View style={[styles.picture, { backgroundColor: colors.paper }]}>
            <Image accessibilityLabel={label} source={{ uri: picture.uri }} style={{ width, height }} />
            <View style={[StyleSheet.absoluteFill, shade]} />
            <DragArea
              onStart={grab}
              onDrag={(distance) => onChange(moveFrame(grabbed, shareOf(distance)))}
              style={[styles.frame, margins, { borderColor: colors.accent }]}
            />
          </View>
          {CORNERS.map(([side, end]) => (
            <DragArea
              key={side + end}
              testID={`crop-${end}-${side}`}
              onStart={grab}
              onDrag={(distance) => onChange(resizeFrame(grabbed, [side, end], shareOf(distance)))}
              style={[styles.handle, { left: edges[side], top: edges[end] }]}
            >
              <View style={[styles.knob, { backgroundColor: colors.accent, borderColor: colors.onAccent }]} />
            </DragArea>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the handles out of Android's back gesture.
  area: { flex: 1, margin: spacing.lg, alignItems: 'center', justifyContent: 'center' },
  picture: { margin: sizes.target / 2 },
  frame: { position: 'absolute', borderWidth: 2 },
  handle: {
    position: 'absolute',
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: KNOB, height: KNOB, borderRadius: KNOB / 2, borderWidth: 2 },
});
