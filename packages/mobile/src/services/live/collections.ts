import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/apiClient';
import { readData } from '../api/readData';
import { queryKeys } from '../queryKeys';
import type { TripSummary, TripUpdate, Vehicle, VehicleUpdate } from '../types';
import { LiveCollection } from './LiveCollection';

const MAX_TRIP_PAGE_SIZE = 2000;

export type VehicleCollection = LiveCollection<Vehicle, VehicleUpdate>;
export type ActiveTripCollection = LiveCollection<TripSummary, TripUpdate>;

export function createVehicleCollection(
  queryClient: QueryClient,
  api: ApiClient,
): VehicleCollection {
  return new LiveCollection<Vehicle, VehicleUpdate>(queryClient, {
    queryKey: queryKeys.vehicles,
    fetchRecords: signal => readData(api.GET('/vehicles', { signal })),
    getVehicleId: vehicle => vehicle.id,
    isCompleteRecord: change => 'label' in change,
    isListed: () => true,
  });
}

export function createActiveTripCollection(
  queryClient: QueryClient,
  api: ApiClient,
): ActiveTripCollection {
  return new LiveCollection<TripSummary, TripUpdate>(queryClient, {
    queryKey: queryKeys.activeTrips,
    fetchRecords: signal => fetchActiveTrips(api, signal),
    // A trip outlives a deleted vehicle until the server cancels it.
    getVehicleId: trip => trip.vehicleId ?? trip.id,
    isCompleteRecord: isTripSummary,
    isListed: trip => trip.state === 'active',
  });
}

/** The server sends a whole summary when a trip starts, ends or changes vehicle. */
export function isTripSummary(change: TripSummary | TripUpdate): change is TripSummary {
  return 'startedAt' in change;
}

async function fetchActiveTrips(api: ApiClient, signal: AbortSignal): Promise<TripSummary[]> {
  const trips: TripSummary[] = [];
  let cursor: string | undefined;
  do {
    const page = await readData(
      api.GET('/trips', {
        params: { query: { state: ['active'], pageSize: MAX_TRIP_PAGE_SIZE, cursor } },
        signal,
      }),
    );
    trips.push(...page.results);
    cursor = page.next ?? undefined;
  } while (cursor !== undefined);
  return trips;
}
