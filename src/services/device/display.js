import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls while the app has no activity, and there is then no window to keep on.
const ignoreError = () => {};

export default {
  /** Prevents auto-lock until the returned function is called. */
  keepAwake() {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => {
      deactivateKeepAwake(tag).catch(ignoreError);
    };
  },
};
