import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { filterStopsByMode } from '../helpers/modeFilters';
import { getStopsQuery } from '../services/directoryQueries';
import type { Stop } from '../services/types';
import { useApi } from './useApi';
import { useMode } from './useMode';
import { useRoutesById } from './useRoutesById';

/** Returns the stops of the current mode. */
export function useStops(): UseQueryResult<Stop[]> {
  const { mode } = useMode();
  const routesById = useRoutesById();
  const select = useCallback(
    (stops: Stop[]) => filterStopsByMode(stops, routesById, mode),
    [routesById, mode],
  );
  return useQuery({ ...getStopsQuery(useApi()), select });
}
