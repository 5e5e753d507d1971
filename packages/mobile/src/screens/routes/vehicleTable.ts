// The rows of the Route Monitor's live table, and their order.
import type { Status } from '../../components/TimeStatus';
import { estimateNextStop } from '../../helpers/eta';
import { getPunctuality } from '../../helpers/punctuality';
import { compareNames } from '../../helpers/sorting';
import { getVehicleStatus, VEHICLE_STATUS_STYLES } from '../../helpers/vehicleStatus';
import type { Stop, TripSummary, Vehicle } from '../../services/types';

export interface TableRow {
  vehicleId: string;
  label: string;
  status: Status;
  isOffline: boolean;
  lastUpdate: string | null;
  distanceMeters: number | null;
  etaSeconds: number | null;
  speedKmh: number | null;
}

export interface TableSort {
  column: 'label' | 'distanceMeters' | 'etaSeconds' | 'speedKmh';
  isDescending: boolean;
}

interface RowInputs {
  routeId: string;
  vehicle: Vehicle;
  trip: TripSummary | undefined;
  stopsById: ReadonlyMap<string, Stop>;
  serverTimeMs: number;
}

function getTripStatus({ routeId, trip }: RowInputs): Status {
  if (!trip || trip.routeId === null) {
    return { label: 'Not on a run', tone: 'neutral' };
  }
  if (trip.routeId !== routeId) {
    return { label: `On ${trip.routeName ?? 'another route'}`, tone: 'neutral' };
  }
  return trip.delaySeconds === null
    ? { label: 'Running', tone: 'positive' }
    : getPunctuality(trip.delaySeconds);
}

export function buildTableRow(inputs: RowInputs): TableRow {
  const { routeId, vehicle, trip, stopsById, serverTimeMs } = inputs;
  const isOffline = getVehicleStatus(vehicle, serverTimeMs) === 'offline';
  // A stop of the vehicle's other route says nothing about this one.
  const nextStop =
    trip?.routeId === routeId && trip.nextStopId ? stopsById.get(trip.nextStopId) : undefined;
  const estimate = estimateNextStop({ vehicle, trip, nextStop, serverTimeMs });
  return {
    vehicleId: vehicle.id,
    label: vehicle.label,
    status: isOffline ? VEHICLE_STATUS_STYLES.offline : getTripStatus(inputs),
    isOffline,
    lastUpdate: vehicle.lastUpdate,
    distanceMeters: estimate?.distanceMeters ?? null,
    etaSeconds: estimate?.arrival?.remainingSeconds ?? null,
    speedKmh: isOffline ? null : vehicle.speedKmh,
  };
}

/** Rows without a value in the column come last in both directions. Ties are ordered by label. */
export function sortRows(
  rows: readonly TableRow[],
  { column, isDescending }: TableSort,
): TableRow[] {
  const direction = isDescending ? -1 : 1;
  return [...rows].sort((first, second) => {
    const labelOrder = compareNames(first.label, second.label);
    if (column === 'label') {
      return direction * labelOrder;
    }
    const [firstValue, secondValue] = [first[column], second[column]];
    if (firstValue === null || secondValue === null) {
      return Number(firstValue === null) - Number(secondValue === null) || labelOrder;
    }
    return direction * (firstValue - secondValue) || labelOrder;
  });
}

/** Orders rows as in vehicleIds. Rows that vehicleIds lacks come last. */
export function orderRowsByIds(
  rows: readonly TableRow[],
  vehicleIds: readonly string[],
): TableRow[] {
  const indexById = new Map(vehicleIds.map((id, index) => [id, index]));
  const getIndex = (row: TableRow): number => indexById.get(row.vehicleId) ?? vehicleIds.length;
  return [...rows].sort((first, second) => getIndex(first) - getIndex(second));
}
