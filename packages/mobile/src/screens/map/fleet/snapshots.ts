import { servesRoute } from '../../../helpers/routeVehicles';
import { getVehicleStatus } from '../../../helpers/vehicleStatus';
import type { Mode, Vehicle, VehicleStatus } from '../../../services/types';
import { type AttentionInputs, type AttentionReason, getAttentionReason } from './attention';

/** A vehicle with the values that depend on the time. */
export interface VehicleSnapshot {
  vehicle: Vehicle;
  status: VehicleStatus;
  attentionReason: AttentionReason | null;
  delaySeconds: number;
}

export interface FleetFilter {
  mode: Mode;
  routeId: string | null;
  /** Empty for every status. */
  statuses: readonly VehicleStatus[];
}

export function buildSnapshot(inputs: AttentionInputs): VehicleSnapshot {
  return {
    vehicle: inputs.vehicle,
    status: getVehicleStatus(inputs.vehicle, inputs.serverTimeMs),
    attentionReason: getAttentionReason(inputs),
    delaySeconds: inputs.trip?.delaySeconds ?? 0,
  };
}

export function matchesFilter(
  { vehicle, status }: VehicleSnapshot,
  { mode, routeId, statuses }: FleetFilter,
): boolean {
  return (
    vehicle.mode === mode &&
    (routeId === null || servesRoute(vehicle, routeId)) &&
    (statuses.length === 0 || statuses.includes(status))
  );
}

/** Counts the vehicles of each status, as if `filter` selected every status. */
export function countByStatus(
  snapshots: readonly VehicleSnapshot[],
  filter: FleetFilter,
): Record<VehicleStatus, number> {
  const counts = { moving: 0, idle: 0, offline: 0 };
  const filterWithoutStatuses = { ...filter, statuses: [] };
  for (const snapshot of snapshots) {
    if (matchesFilter(snapshot, filterWithoutStatuses)) {
      counts[snapshot.status] += 1;
    }
  }
  return counts;
}
