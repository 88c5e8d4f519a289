import { useQueryClient, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import useDevice from './useDevice.js';

const queryKey = ['isOnline'];

/** Shared through the query cache, so that a new screen knows the answer on its first frame. */
export default function useOnline() {
  const { network } = useDevice();
  const queryClient = useQueryClient();
  useEffect(
    () => network.subscribe((isOnline) => queryClient.setQueryData(queryKey, isOnline)),
    [network, queryClient],
  );
  return useQuery({ queryKey, queryFn: () => network.isConnected(), staleTime: Infinity }).data ?? true;
}
