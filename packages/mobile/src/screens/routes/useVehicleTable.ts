import { useCallback, useEffect, useRef, useState } from 'react';

import { servesRoute } from '../../helpers/routeVehicles';
import { useActiveTrips } from '../../hooks/useActiveTrips';
import { useServerTime } from '../../hooks/useServerTime';
import { useStopsById } from '../../hooks/useStopsById';
import { useVehicles } from '../../hooks/useVehicles';
import type { TripSummary, Vehicle } from '../../services/types';
import { buildTableRow, orderRowsByIds, sortRows, type TableSort } from './vehicleTable';

const COUNTDOWN_INTERVAL_MS = 5000;
const ORDER_RELEASE_DELAY_MS = 3000;

/** The route's live rows. Their values always update; their order is held around a touch. */
export function useVehicleTable(routeId: string) {
  const stopsById = useStopsById();
  const serverTimeMs = useServerTime(COUNTDOWN_INTERVAL_MS);
  const [sort, setSort] = useState<TableSort>({ column: 'etaSeconds', isDescending: false });
  const [heldVehicleIds, setHeldVehicleIds] = useState<string[] | null>(null);
  const releaseTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const vehiclesQuery = useVehicles(
    useCallback(
      (vehicles: Vehicle[]) => vehicles.filter(vehicle => servesRoute(vehicle, routeId)),
      [routeId],
    ),
  );
  const vehicles = vehiclesQuery.data ?? [];
  const vehicleIdsKey = vehicles.map(vehicle => vehicle.id).join();
  const trips = useActiveTrips(
    useCallback(
      (activeTrips: TripSummary[]) => {
        const vehicleIds = new Set<string | null>(vehicleIdsKey.split(','));
        return activeTrips.filter(trip => vehicleIds.has(trip.vehicleId));
      },
      [vehicleIdsKey],
    ),
  ).data;

  const tripsByVehicleId = new Map(trips?.map(trip => [trip.vehicleId, trip]));
  const sortedRows = sortRows(
    vehicles.map(vehicle =>
      buildTableRow({
        routeId,
        vehicle,
        trip: tripsByVehicleId.get(vehicle.id),
        stopsById,
        serverTimeMs,
      }),
    ),
    sort,
  );
  const rows = heldVehicleIds ? orderRowsByIds(sortedRows, heldVehicleIds) : sortedRows;

  useEffect(() => () => clearTimeout(releaseTimerRef.current), []);

  const holdOrder = () => {
    clearTimeout(releaseTimerRef.current);
    setHeldVehicleIds(rows.map(row => row.vehicleId));
  };

  /** Releases the order after a delay. Another call restarts the delay, as scrolling does. */
  const releaseOrder = () => {
    clearTimeout(releaseTimerRef.current);
    releaseTimerRef.current = setTimeout(() => setHeldVehicleIds(null), ORDER_RELEASE_DELAY_MS);
  };

  const sortByColumn = (column: TableSort['column']) => {
    setSort({ column, isDescending: column === sort.column && !sort.isDescending });
    setHeldVehicleIds(null);
  };

  return { vehiclesQuery, rows, sort, sortByColumn, holdOrder, releaseOrder };
}
