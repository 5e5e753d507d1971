import { joinDetails } from '../../../helpers/wording';
import type { VehicleSnapshot } from '../fleet/snapshots';

/** Leaves room for the state after a long name. */
const MAX_NAME_LENGTH = 16;
/** Long names in one fleet tend to differ only at the end. */
const SUFFIX_LENGTH = 6;

function shortenName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_NAME_LENGTH) {
    return name;
  }
  const prefix = characters.slice(0, MAX_NAME_LENGTH - SUFFIX_LENGTH - 1).join('');
  const suffix = characters.slice(-SUFFIX_LENGTH).join('');
  return `${prefix.trimEnd()}…${suffix.trimStart()}`;
}

export function isCritical({ attentionReason }: VehicleSnapshot): boolean {
  return attentionReason === 'sos' || attentionReason === 'late';
}

/** Returns "Bus 9", "Bus 9 · late", "Bus 9 · SOS" or "Bus 9 · offline". */
export function getMarkerLabel({ vehicle, status, attentionReason }: VehicleSnapshot): string {
  return joinDetails(
    shortenName(vehicle.label),
    attentionReason === 'sos' && 'SOS',
    attentionReason === 'late' && 'late',
    status === 'offline' && 'offline',
  );
}
