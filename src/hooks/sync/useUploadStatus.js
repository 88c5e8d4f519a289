import { useSyncExternalStore } from 'react';
import useServiceQuery from '../useServiceQuery.js';
import useServices from '../useServices.js';

/** Where a signed report stands with its office: what SQLite holds, and how its latest try went. Null until known. */
export default function useUploadStatus(reportId) {
  const { backend, sync } = useServices();
  const { data } = useServiceQuery(['uploadStatus', reportId], () => sync.reportStatus(reportId));
  const progress = useSyncExternalStore(sync.subscribeToProgress, () => sync.progressOf(reportId));
  return data ? { ...data, ...progress, hasAddress: backend.hasAddress } : null;
}
