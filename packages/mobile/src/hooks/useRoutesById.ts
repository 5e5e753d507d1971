import { useQuery } from '@tanstack/react-query';

import { indexById } from '../helpers/indexById';
import { getRoutesQuery } from '../services/directoryQueries';
import type { Route } from '../services/types';
import { useApi } from './useApi';

const NO_ROUTES: Route[] = [];

/** Returns the routes of both modes. The map is empty until they have loaded. */
export function useRoutesById(): ReadonlyMap<string, Route> {
  return indexById(useQuery(getRoutesQuery(useApi())).data ?? NO_ROUTES);
}
