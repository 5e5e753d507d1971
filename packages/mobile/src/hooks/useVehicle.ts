import type { Vehicle } from '../services/types';
import { useLiveRecord } from './useLiveRecord';
import { useOrganizationScope } from './useOrganizationScope';

/** Returns one vehicle of either mode. Other vehicles' updates cause no render. */
export function useVehicle(vehicleId: string | null | undefined): Vehicle | undefined {
  return useLiveRecord(useOrganizationScope().vehicles, vehicleId);
}
