import { groupItems } from '../../../helpers/collections';
import { joinDetails } from '../../../helpers/wording';
import type { Attendance } from '../../../services/types';

interface AttendanceSummary {
  boardedCount: number;
  alightedCount: number;
  /** Students whose latest scan is a boarding. This does not prove that they are on the bus. */
  refsWithoutExit: Set<string>;
}

interface StopScans {
  key: string;
  stopName: string;
  /** "4 on · 1 off" */
  countText: string;
  scans: Attendance[];
}

function sortByTime(scans: readonly Attendance[]): Attendance[] {
  return [...scans].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

/** Counts students, so a card that was scanned twice counts once. */
function countStudents(scans: readonly Attendance[], event: Attendance['event']): number {
  return new Set(scans.filter(scan => scan.event === event).map(scan => scan.studentRef)).size;
}

export function summarizeAttendance(scans: readonly Attendance[]): AttendanceSummary {
  const refsWithoutExit = new Set<string>();
  for (const { studentRef, event } of sortByTime(scans)) {
    if (event === 'boarded') {
      refsWithoutExit.add(studentRef);
    } else {
      refsWithoutExit.delete(studentRef);
    }
  }
  return {
    boardedCount: countStudents(scans, 'boarded'),
    alightedCount: countStudents(scans, 'alighted'),
    refsWithoutExit,
  };
}

/** Groups by stop visit, the latest visit first. A loop's two visits to a stop stay separate. */
export function groupScansByStop(scans: readonly Attendance[]): StopScans[] {
  const groups = [...groupItems(sortByTime(scans), scan => scan.stopIndex)].reverse();
  return groups.map(([stopIndex, stopScans]) => {
    const boardedCount = countStudents(stopScans, 'boarded');
    const alightedCount = countStudents(stopScans, 'alighted');
    return {
      key: `stop:${String(stopIndex)}`,
      stopName: stopScans[0].stopName || 'Between stops',
      countText: joinDetails(
        boardedCount > 0 && `${boardedCount} on`,
        alightedCount > 0 && `${alightedCount} off`,
      ),
      scans: stopScans,
    };
  });
}
