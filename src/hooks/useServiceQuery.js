import { keepPreviousData, useQuery } from '@tanstack/react-query';
import useLiveQueryOptions from './useLiveQueryOptions.js';
import useServices from './useServices.js';

/**
 * Reads from the services, and again after each database write unless `live` is false. `key` is an array that holds
 * everything `read` depends on. With `keepPrevious`, the last answer stays in view while a new key loads.
 */
export default function useServiceQuery(key, read, { enabled = true, live, keepPrevious = false } = {}) {
  const services = useServices();
  const { data, isPending, error, refetch } = useQuery({
    ...useLiveQueryOptions(key, { enabled, live }),
    queryFn: async () => (await read(services)) ?? null,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  return { data, loading: enabled && isPending, error, reload: refetch };
}
