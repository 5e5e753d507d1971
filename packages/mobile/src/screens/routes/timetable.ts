import { groupItems } from '../../helpers/collections';
import { compareSortKeys } from '../../helpers/sorting';
import type { Schedule } from '../../services/types';

export interface TimetableRun {
  runId: string;
  runName: string;
  vehicleId: string | null;
  days: number[];
  /** HH:mm */
  startTime: string;
  endTime: string;
  /** In stop order. */
  stopTimes: Schedule[];
}

/** Groups the API's flat stop times into runs, ordered by departure time. */
export function groupSchedulesByRun(schedules: readonly Schedule[]): TimetableRun[] {
  const inStopOrder = [...schedules].sort((first, second) => first.stopIndex - second.stopIndex);
  const runs = [...groupItems(inStopOrder, schedule => schedule.runId).values()].map(stopTimes => {
    const [{ runId, runName, vehicleId, days, plannedTime: startTime }] = stopTimes;
    return {
      runId,
      runName,
      vehicleId,
      days,
      startTime,
      endTime: stopTimes.at(-1)?.plannedTime ?? startTime,
      stopTimes,
    };
  });
  return runs.sort((first, second) => compareSortKeys(first.startTime, second.startTime));
}

/** Moves the runs that ended before clockTime (HH:mm) to the end, so the list starts at the present. */
export function rotateRunsToTime(runs: readonly TimetableRun[], clockTime: string): TimetableRun[] {
  const firstIndex = Math.max(
    0,
    runs.findIndex(run => run.endTime >= clockTime || run.startTime >= clockTime),
  );
  return [...runs.slice(firstIndex), ...runs.slice(0, firstIndex)];
}
