import useIsScreenFocused from '../core/useIsScreenFocused.js';

/** A live query rests while its screen is covered, so that an autosave does not reload the screens beneath. */
export default function useLiveQueryOptions(key, { enabled = true, live = true } = {}) {
  const isScreenFocused = useIsScreenFocused();
  return {
    queryKey: [key, { live }].flat(),
    enabled: enabled && (isScreenFocused || !live),
    staleTime: live ? 0 : Infinity,
    meta: { live },
  };
}
