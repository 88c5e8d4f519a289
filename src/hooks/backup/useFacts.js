import useServiceQuery from '../useServiceQuery.js';

/** What the phone holds, and how much of it exists nowhere else. */
export default function useFacts() {
  return useServiceQuery(['backupFacts'], ({ backup }) => backup.facts());
}
