import useAction from '../useAction.js';

/** Asks every office for its tasks and roster, and tries what is still owed. */
export default function useRefresh() {
  const { run, busy } = useAction(({ sync }) => sync.refresh());
  return { refresh: run, refreshing: busy };
}
