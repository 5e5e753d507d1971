// The organization's provisioned lists. The live connection refetches them, so they never go stale.
import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from './api/apiClient';
import { readData } from './api/readData';
import { queryKeys } from './queryKeys';

export function getRoutesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.routes,
    queryFn: ({ signal }) => readData(api.GET('/routes', { signal })),
    staleTime: Infinity,
  });
}

export function getStopsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.stops,
    queryFn: ({ signal }) => readData(api.GET('/stops', { signal })),
    staleTime: Infinity,
  });
}

export function getSitesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.sites,
    queryFn: ({ signal }) => readData(api.GET('/sites', { signal })),
    staleTime: Infinity,
  });
}
