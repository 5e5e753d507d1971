import { getRecords } from '../../helpers/collections';
import { compareNames } from '../../helpers/sorting';
import { useMode } from '../../hooks/useMode';
import { useRoutesById } from '../../hooks/useRoutesById';
import type { Route, Stop } from '../../services/types';

/** The current mode's routes that serve the stop. */
export function useStopRoutes(stop: Stop): Route[] {
  const { mode } = useMode();
  return getRecords(stop.routeIds, useRoutesById())
    .filter(route => route.mode === mode)
    .sort((first, second) => compareNames(first.shortName, second.shortName));
}
