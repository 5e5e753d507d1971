import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Inset } from '../../../components/Inset';
import { Notice } from '../../../components/Notice';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { RefreshableList } from '../../../components/RefreshableList';
import { RowList } from '../../../components/RowList';
import { SearchField } from '../../../components/SearchField';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatRow } from '../../../components/StatRow';
import { StatTile } from '../../../components/StatTile';
import { matchesSearch } from '../../../helpers/search';
import { formatCount } from '../../../helpers/wording';
import { useAttendance } from '../../../hooks/tripQueries';
import { useRoute } from '../../../hooks/useRoute';
import type { TripSummary } from '../../../services/types';
import { groupScansByStop, summarizeAttendance } from './attendanceSummary';
import { ScanRow } from './ScanRow';

const MISSING_SCAN_CAVEAT =
  'A student can ride without scanning, and scans can arrive late. Check with the driver.';

interface AttendanceListProps {
  trip: TripSummary;
}

export function AttendanceList({ trip }: AttendanceListProps) {
  const scansQuery = useAttendance(trip.id);
  const recordsExits = !useRoute(trip.routeId)?.scansBoardingOnly;
  const [searchText, setSearchText] = useState('');
  const [isExitFilterOn, setIsExitFilterOn] = useState(false);

  const scans = scansQuery.data ?? [];
  const { boardedCount, alightedCount, refsWithoutExit } = summarizeAttendance(scans);
  const isActive = trip.state === 'active';
  const hasMissingExits = recordsExits && refsWithoutExit.size > 0;
  const showsOnlyMissingExits = isExitFilterOn && hasMissingExits;
  const visibleScans = scans.filter(
    ({ studentRef }) =>
      matchesSearch(studentRef, searchText) &&
      (!showsOnlyMissingExits || refsWithoutExit.has(studentRef)),
  );

  const header = (
    <Inset>
      <StatRow>
        <StatTile label="Boarded" value={boardedCount} />
        {recordsExits && <StatTile label="Alighted" value={alightedCount} />}
        {recordsExits && isActive && (
          <StatTile label="On board" value={refsWithoutExit.size} color="accent" />
        )}
      </StatRow>
      {!recordsExits && <Notice message="Students on this route scan only when they board." />}
      {hasMissingExits && (
        <Notice
          tone={isActive ? 'neutral' : 'caution'}
          message={`No exit scan ${isActive ? 'yet ' : ''}for ${formatCount(refsWithoutExit.size, 'student')}`}
          action={{
            label: showsOnlyMissingExits ? 'Show all' : 'Show who',
            onPress: () => setIsExitFilterOn(!showsOnlyMissingExits),
          }}
        />
      )}
      <SearchField placeholder="Find a student" value={searchText} onChangeText={setSearchText} />
    </Inset>
  );

  return (
    <QueryBoundary query={scansQuery} subject="attendance">
      {() =>
        scans.length === 0 ? (
          <RefreshableList
            data={[]}
            renderItem={null}
            onRefresh={scansQuery.refetch}
            emptyState={
              <EmptyState
                icon={ScanLine}
                title={isActive ? 'No scans yet' : 'No scans recorded'}
                message={MISSING_SCAN_CAVEAT}
              />
            }
          />
        ) : (
          <RowList header={header} onRefresh={scansQuery.refetch}>
            {groupScansByStop(visibleScans).map(group => [
              <SectionHeader key={group.key} title={group.stopName} detail={group.countText} />,
              ...group.scans.map(scan => (
                <ScanRow
                  key={scan.id}
                  scan={scan}
                  isExitMissing={
                    hasMissingExits && !isActive && refsWithoutExit.has(scan.studentRef)
                  }
                />
              )),
            ])}
            {visibleScans.length === 0 ? (
              <EmptyState
                isCompact
                icon={SearchX}
                title="No matching scan on this trip"
                message={MISSING_SCAN_CAVEAT}
              />
            ) : (
              <Inset>
                <AppText variant="footnote" color="textSecondary">
                  These are card scans only. A missing scan doesn’t mean that a student is absent.
                </AppText>
              </Inset>
            )}
          </RowList>
        )
      }
    </QueryBoundary>
  );
}
