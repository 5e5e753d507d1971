import { useFormatters } from '../../hooks/useFormatters';
import { useServerTime } from '../../hooks/useServerTime';

const UPDATE_INTERVAL_MS = 60_000;

/** The date in the organization's time zone, as YYYY-MM-DD. */
export function useToday(): string {
  return useFormatters().getDateKey(useServerTime(UPDATE_INTERVAL_MS));
}
