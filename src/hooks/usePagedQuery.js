import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import useLiveQueryOptions from './useLiveQueryOptions.js';
import useServices from './useServices.js';

/** A live list read a page at a time. The old rows stay in view while a new search loads. */
export default function usePagedQuery(key, readPage, { enabled = true } = {}) {
  const services = useServices();
  const { data, isPending, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...useLiveQueryOptions(key, { enabled }),
    queryFn: ({ pageParam }) => readPage(services, pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.cursor,
    placeholderData: enabled ? keepPreviousData : undefined,
  });
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows) ?? [], [data]);
  const loadMore = () => {
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  };
  return { rows, loading: enabled && isPending, error, reload: refetch, loadMore };
}
