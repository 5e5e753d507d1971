import { createContext, type ReactNode, useMemo } from 'react';

import { type Formatters, useFormatters } from '../../../hooks/useFormatters';
import { useRoutesById } from '../../../hooks/useRoutesById';
import { useStopsById } from '../../../hooks/useStopsById';
import type { Route, Stop } from '../../../services/types';

interface VehicleDetails {
  routesById: ReadonlyMap<string, Route>;
  stopsById: ReadonlyMap<string, Stop>;
  sosVehicleIds: ReadonlySet<string | null>;
  formatters: Formatters;
}

export const VehicleDetailsContext = createContext<VehicleDetails | null>(null);

interface VehicleDetailsProviderProps {
  sosVehicleIds: VehicleDetails['sosVehicleIds'];
  children: ReactNode;
}

/** Reads once what every row needs. A query observer in each row would slow down searching. */
export function VehicleDetailsProvider({ sosVehicleIds, children }: VehicleDetailsProviderProps) {
  const routesById = useRoutesById();
  const stopsById = useStopsById();
  const formatters = useFormatters();
  const details = useMemo(
    () => ({ routesById, stopsById, sosVehicleIds, formatters }),
    [formatters, routesById, sosVehicleIds, stopsById],
  );
  return <VehicleDetailsContext value={details}>{children}</VehicleDetailsContext>;
}
