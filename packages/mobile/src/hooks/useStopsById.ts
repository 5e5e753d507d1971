import { useQuery } from '@tanstack/react-query';

import { indexById } from '../helpers/indexById';
import { getStopsQuery } from '../services/directoryQueries';
import type { Stop } from '../services/types';
import { useApi } from './useApi';

const NO_STOPS: Stop[] = [];

/** Returns the stops of both modes. The map is empty until they have loaded. */
export function useStopsById(): ReadonlyMap<string, Stop> {
  return indexById(useQuery(getStopsQuery(useApi())).data ?? NO_STOPS);
}
