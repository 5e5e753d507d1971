import { createSearchMatcher, normalizeSearchText } from '../../../helpers/search';
import type { Route } from '../../../services/types';
import { ATTENTION_REASONS } from '../fleet/attention';
import type { VehicleSnapshot } from '../fleet/snapshots';

/** A vehicle id or a section header. */
export type ListItem = string | { title: string; count: number };

/** Search labels, plates, drivers and route names. Label matches come first. */
export function searchSnapshots(
  snapshots: readonly VehicleSnapshot[],
  searchText: string,
  routesById: ReadonlyMap<string, Route>,
): readonly VehicleSnapshot[] {
  if (searchText.trim() === '') {
    return snapshots;
  }
  const isMatch = createSearchMatcher(searchText);
  const labelMatches: VehicleSnapshot[] = [];
  const otherMatches: VehicleSnapshot[] = [];
  for (const snapshot of snapshots) {
    const { label, plate, driverName, routeId } = snapshot.vehicle;
    const routeName = routeId && routesById.get(routeId)?.name;
    const fields = [plate, plate.replace(/[\s-]/g, ''), driverName, routeName];
    if (isMatch(normalizeSearchText(label))) {
      labelMatches.push(snapshot);
    } else if (fields.some(field => field && isMatch(normalizeSearchText(field)))) {
      otherMatches.push(snapshot);
    }
  }
  return [...labelMatches, ...otherMatches];
}

function compareUrgency(first: VehicleSnapshot, second: VehicleSnapshot): number {
  const getReasonRank = ({ attentionReason }: VehicleSnapshot) =>
    ATTENTION_REASONS.findIndex(reason => reason === attentionReason);
  const getLateMinutes = ({ attentionReason, delaySeconds }: VehicleSnapshot) =>
    attentionReason === 'late' ? Math.round(delaySeconds / 60) : 0;
  return (
    getReasonRank(first) - getReasonRank(second) || getLateMinutes(second) - getLateMinutes(first)
  );
}

export function buildSection(title: string, snapshots: readonly VehicleSnapshot[]): ListItem[] {
  return snapshots.length === 0
    ? []
    : [{ title, count: snapshots.length }, ...snapshots.map(({ vehicle }) => vehicle.id)];
}

/** Return section headers and vehicle ids, with the vehicles that need attention first. */
export function buildListItems(snapshots: readonly VehicleSnapshot[]): ListItem[] {
  const needingAttention: VehicleSnapshot[] = [];
  const onTheRoad: VehicleSnapshot[] = [];
  const parked: VehicleSnapshot[] = [];
  for (const snapshot of snapshots) {
    const { attentionReason, status, vehicle } = snapshot;
    if (attentionReason !== null) {
      needingAttention.push(snapshot);
    } else if (status === 'moving' || (status === 'idle' && vehicle.currentTripId !== null)) {
      onTheRoad.push(snapshot);
    } else {
      parked.push(snapshot);
    }
  }
  return [
    ...buildSection('Needs attention', needingAttention.sort(compareUrgency)),
    ...buildSection('On the road', onTheRoad),
    ...buildSection('Parked or offline', parked),
  ];
}
