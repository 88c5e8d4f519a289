import useServiceQuery from '../useServiceQuery.js';

/** The number of open tasks by company id. A company with none is left out. */
export default function useOpenTaskCounts() {
  return useServiceQuery(['openTaskCounts'], ({ sync }) => sync.openTaskCounts()).data ?? {};
}
