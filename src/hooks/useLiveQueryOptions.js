import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but also usable in a dialog, which Paper renders outside every screen. */
function useIsInView() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const unsubscribers = ['focus', 'blur'].map((event) => navigation?.addListener(event, listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** A live query rests while its screen is covered, so that an autosave does not reload the screens beneath. */
export default function useLiveQueryOptions(key, { enabled = true, live = true } = {}) {
  const isInView = useIsInView();
  return {
    queryKey: [key, { live }].flat(),
    enabled: enabled && (isInView || !live),
    staleTime: live ? 0 : Infinity,
    meta: { live },
  };
}
