import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TripSummary } from '../services/types';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useOrganizationScope } from './useOrganizationScope';

/**
 * Returns the active trips of both modes, and re-renders on every ETA. With a stable `select`, it
 * re-renders only when the selected value changes.
 */
export function useActiveTrips<TSelected = TripSummary[]>(
  select?: (trips: TripSummary[]) => TSelected,
): UseQueryResult<TSelected> {
  return useQuery({
    ...useOrganizationScope().activeTrips.query,
    select,
    subscribed: useIsScreenFocused(),
  });
}
