import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { filterSitesByMode } from '../helpers/modeFilters';
import { getSitesQuery } from '../services/directoryQueries';
import type { Site, Vehicle } from '../services/types';
import { useApi } from './useApi';
import { useVehicles } from './useVehicles';

/** Returns the sites of the current mode, each with only that mode's vehicles. */
export function useSites(): UseQueryResult<Site[]> {
  const { data: vehicleIds } = useVehicles(selectVehicleIds);
  const select = useCallback(
    (sites: Site[]) => (vehicleIds ? filterSitesByMode(sites, vehicleIds) : sites),
    [vehicleIds],
  );
  return useQuery({ ...getSitesQuery(useApi()), select });
}

function selectVehicleIds(vehicles: Vehicle[]): string[] {
  return vehicles.map(vehicle => vehicle.id);
}
