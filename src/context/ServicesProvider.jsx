import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import ServicesContext from './ServicesContext.js';

// Queries read the phone's own database: they run offline, and no screen opens on a copy left by an earlier one.
const defaultOptions = {
  queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
};
const liveQueries = { predicate: (query) => query.meta?.live === true };

/** Hands the services down, runs their background work, and keeps queries in step with the database. */
export default function ServicesProvider({ services, children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions }));

  useEffect(() => {
    const unsubscribers = [
      services.database.subscribe(async () => {
        // A read that began before the write would otherwise pass for fresh.
        await queryClient.cancelQueries(liveQueries);
        await queryClient.invalidateQueries(liveQueries);
      }),
      services.onWiped(() => queryClient.resetQueries()),
    ];
    services.start();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      services.stop();
    };
  }, [services, queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
