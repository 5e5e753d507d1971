const METERS_PER_MILE = 1609.344;

export type Units = 'km' | 'mi';

/** A formatted number and its unit, kept apart so that a StatTile can style each. */
export interface Measurement {
  value: string;
  unit: string;
}

export const NO_MEASUREMENT: Measurement = { value: '–', unit: '' };

/** Joins with a no-break space, so that a value never wraps away from its unit. */
export function formatMeasurement({ value, unit }: Measurement): string {
  return unit ? `${value}\u00A0${unit}` : value;
}

export function measureDistance(distanceMeters: number, units: Units): Measurement {
  const metersPerUnit = units === 'mi' ? METERS_PER_MILE : 1000;
  return { value: (distanceMeters / metersPerUnit).toFixed(1), unit: units };
}

export function measureSpeed(speedKmh: number, units: Units): Measurement {
  return units === 'mi'
    ? { value: ((speedKmh * 1000) / METERS_PER_MILE).toFixed(0), unit: 'mph' }
    : { value: speedKmh.toFixed(0), unit: 'km/h' };
}

/** Rounds to whole minutes: "44 min", "1 h 5 min", "2 h". */
export function measureDuration(durationSeconds: number): Measurement {
  const totalMinutes = Math.round(durationSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return { value: String(minutes), unit: 'min' };
  }
  return minutes === 0
    ? { value: String(hours), unit: 'h' }
    : { value: `${hours}\u00A0h\u00A0${minutes}`, unit: 'min' };
}

export function formatDuration(durationSeconds: number): string {
  return formatMeasurement(measureDuration(durationSeconds));
}

/** The time since an event, in its largest whole unit: "3 s ago", "6 min ago", "2 d ago". */
export function measureAge(ageMs: number): Measurement {
  const seconds = Math.max(0, Math.floor(ageMs / 1000));
  if (seconds < 60) {
    return { value: String(seconds), unit: 's\u00A0ago' };
  }
  if (seconds < 3600) {
    return { value: String(Math.floor(seconds / 60)), unit: 'min\u00A0ago' };
  }
  if (seconds < 86_400) {
    return { value: String(Math.floor(seconds / 3600)), unit: 'h\u00A0ago' };
  }
  return { value: String(Math.floor(seconds / 86_400)), unit: 'd\u00A0ago' };
}
