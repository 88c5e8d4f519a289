import { useState } from 'react';
import { View } from 'react-native';

/** A view whose children are a function of its `{ width, height }`. They wait until it has any room. */
export default function MeasuredView({ children, ...props }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      {...props}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size.width >= 1 && size.height >= 1 && children(size)}
    </View>
  );
}
