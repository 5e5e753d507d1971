import { ATTENTION_REASONS } from '../fleet/attention';
import type { VehicleSnapshot } from '../fleet/snapshots';

/** A vehicle id or a section header. */
export type ListItem = string | { title: string; count: number };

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

/** Returns section headers and vehicle ids, with the vehicles that need attention first. */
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
