import { useLayoutEffect, useMemo } from 'react';

import { useActiveTrips } from '../../../hooks/useActiveTrips';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useOrganizationScope } from '../../../hooks/useOrganizationScope';
import { subscribeToTicks } from '../../../services/ticker';
import { FleetSampler } from './FleetSampler';

const SAMPLE_INTERVAL_MS = 1000;

const selectNothing = () => null;

/** Samples the fleet every second while the screen is focused, and at once when records load. */
export function useFleetSampler(
  vehicleCount: number | undefined,
  sosVehicleIds: ReadonlySet<string | null>,
): FleetSampler {
  const scope = useOrganizationScope();
  const isFocused = useIsScreenFocused();
  const areTripsLoaded = useActiveTrips(selectNothing).isSuccess;
  const sampler = useMemo(() => new FleetSampler(scope), [scope]);

  useLayoutEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    sampler.takeSample(sosVehicleIds);
    return subscribeToTicks(SAMPLE_INTERVAL_MS, () => sampler.takeSample(sosVehicleIds));
  }, [areTripsLoaded, isFocused, sampler, sosVehicleIds, vehicleCount]);

  return sampler;
}
