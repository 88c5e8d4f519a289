import { useWindowDimensions } from 'react-native';

// Material's compact height class, in dp.
const MAX_HEIGHT = 480;
// Excludes one half of a portrait split screen, which is short but also narrow.
const MIN_WIDTH = 560;

/** Whether the window is too short for a bottom bar and wide enough for a side panel. */
export default function useIsLandscapePhone() {
  const { width, height } = useWindowDimensions();
  return height < MAX_HEIGHT && width >= MIN_WIDTH;
}
