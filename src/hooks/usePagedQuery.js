import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import useLiveQueryOptions from './useLiveQueryOptions.js';
import useServices from './useServices.js';

/**
 * A live list, read one page at a time. The previous rows stay visible while a new `key` loads, and `resultKey`
 * changes when its rows arrive.
 */
export default function usePagedQuery(key, readPage, { enabled = true } = {}) {
  const services = useServices();
  const { data, isPending, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...useLiveQueryOptions(key, { enabled }),
    queryFn: async ({ pageParam }) => ({
      ...(await readPage(services, pageParam ?? undefined)),
      resultKey: JSON.stringify(key),
    }),
    initialPageParam: null,
    getNextPageParam: (page) => page.cursor,
    placeholderData: enabled ? keepPreviousData : undefined,
  });
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows) ?? [], [data]);
  const loadMore = () => {
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  };
  return { rows, resultKey: data?.pages[0].resultKey, loading: enabled && isPending, error, reload: refetch, loadMore };
}
