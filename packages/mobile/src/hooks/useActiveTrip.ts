import type { TripSummary } from '../services/types';
import { useLiveRecord } from './useLiveRecord';
import { useOrganizationScope } from './useOrganizationScope';

/** Returns the trip that the vehicle is on. Other vehicles' updates cause no render. */
export function useActiveTrip(vehicleId: string | null | undefined): TripSummary | undefined {
  return useLiveRecord(useOrganizationScope().activeTrips, vehicleId);
}
