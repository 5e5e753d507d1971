import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Vehicle } from '../services/types';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useMode } from './useMode';
import { useOrganizationScope } from './useOrganizationScope';

/**
 * Returns the vehicles of the current mode, and re-renders on every position. With a stable
 * `select`, it re-renders only when the selected value changes.
 */
export function useVehicles<TSelected = Vehicle[]>(
  select?: (vehicles: Vehicle[]) => TSelected,
): UseQueryResult<TSelected> {
  const { mode } = useMode();
  const selectForMode = useCallback(
    (vehicles: Vehicle[]) => {
      const vehiclesOfMode = vehicles.filter(vehicle => vehicle.mode === mode);
      return select ? select(vehiclesOfMode) : (vehiclesOfMode as TSelected);
    },
    [mode, select],
  );
  return useQuery({
    ...useOrganizationScope().vehicles.query,
    select: selectForMode,
    subscribed: useIsScreenFocused(),
  });
}
