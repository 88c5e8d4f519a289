import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

export default {
  lockLandscape: () => lockAsync(OrientationLock.LANDSCAPE),
  release: () => unlockAsync(),
};
