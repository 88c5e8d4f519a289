import { Mutex } from 'async-mutex';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

// Covers a screen transition followed by the rotation animation.
const ROTATION_DURATION_MS = 1000;

// Prevents a delayed unlock from removing a newer lock.
const mutex = new Mutex();

async function releaseLock(restorePortrait) {
  if (restorePortrait) {
    await lockAsync(OrientationLock.PORTRAIT_UP);
    // On iOS, `lockAsync` resolves before the rotation, and `unlockAsync` reapplies the orientation that it finds.
    await new Promise((resolve) => setTimeout(resolve, ROTATION_DURATION_MS));
  }
  await unlockAsync();
}

export default {
  lockLandscape: () => mutex.runExclusive(() => lockAsync(OrientationLock.LANDSCAPE)),
  release: ({ restorePortrait = false } = {}) => mutex.runExclusive(() => releaseLock(restorePortrait)),
};
