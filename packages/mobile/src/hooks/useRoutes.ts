import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getRoutesQuery } from '../services/directoryQueries';
import type { Route } from '../services/types';
import { useApi } from './useApi';
import { useMode } from './useMode';

/** Returns the routes of the current mode. */
export function useRoutes(): UseQueryResult<Route[]> {
  const { mode } = useMode();
  const select = useCallback(
    (routes: Route[]) => routes.filter(route => route.mode === mode),
    [mode],
  );
  return useQuery({ ...getRoutesQuery(useApi()), select });
}
