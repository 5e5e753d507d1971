import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

const STALE_TIME_MS = 10_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Data stays available for offline use. Restoring the cache drops the oldest queries.
        gcTime: Infinity,
        // A query without cached data fails when offline, where a paused one would load forever.
        networkMode: 'always',
        // The live connection refetches on resume and on reconnect.
        refetchOnWindowFocus: false,
        retry: (failureCount, error) => failureCount === 0 && isServerError(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function isServerError(error: Error): boolean {
  return error instanceof ApiError && error.status >= 500;
}
