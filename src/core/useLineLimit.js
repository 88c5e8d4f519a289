import { useWindowDimensions } from 'react-native';

/** Scales a `numberOfLines` value with the system's text size, so that large text is not truncated earlier. */
export default function useLineLimit(lineCount) {
  const { fontScale } = useWindowDimensions();
  return Math.ceil(lineCount * fontScale);
}
