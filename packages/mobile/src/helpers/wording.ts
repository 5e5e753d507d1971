import type { Formatters } from '../hooks/useFormatters';
import type { Mode } from '../services/types';

export const MODE_NAMES: Record<Mode, string> = { fleet: 'Fleet', school: 'School' };

/** What each mode calls a vehicle. */
export const VEHICLE_NOUNS = {
  fleet: { singular: 'vehicle', plural: 'vehicles', title: 'Vehicle', pluralTitle: 'Vehicles' },
  school: { singular: 'bus', plural: 'buses', title: 'Bus', pluralTitle: 'Buses' },
} as const satisfies Record<Mode, Record<string, string>>;

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count}\u00A0${count === 1 ? singular : plural}`;
}

export function formatVehicleCount(count: number, mode: Mode): string {
  return formatCount(count, VEHICLE_NOUNS[mode].singular, VEHICLE_NOUNS[mode].plural);
}

/** Prevents a line break before the number that ends `text`, as in "Bus 30". */
export function bindTrailingNumber(text: string): string {
  return text.replace(/ (?=\d+$)/, '\u00A0');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatLastSeen(lastUpdate: string | null, formatters: Formatters): string {
  return lastUpdate === null
    ? 'No position yet'
    : `Last seen ${formatters.formatDateTime(lastUpdate)}`;
}
