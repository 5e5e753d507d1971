import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

const STALE_TIME_MS = 10_000;
const GARBAGE_COLLECTION_TIME_MS = 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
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
