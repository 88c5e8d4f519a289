import useIsInView from '../core/useIsInView.js';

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
