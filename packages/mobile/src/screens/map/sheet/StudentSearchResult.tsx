import ScanLine from 'lucide-react-native/icons/scan-line';
import UserRound from 'lucide-react-native/icons/user-round';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { SectionHeader } from '../../../components/SectionHeader';
import { joinDetails } from '../../../helpers/wording';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLastStudentScan } from './useLastStudentScan';

const SCAN_STYLES = {
  boarded: { verb: 'Boarded', tone: 'positive' },
  alighted: { verb: 'Alighted from', tone: 'accent' },
} as const;

interface StudentSearchResultProps {
  studentRef: string;
  /** If the text names a bus, only a scan is worth showing, and not its absence. */
  hasVehicleMatches: boolean;
  onVehiclePress: (vehicleId: string) => void;
}

export function StudentSearchResult({
  studentRef,
  hasVehicleMatches,
  onVehiclePress,
}: StudentSearchResultProps) {
  const formatters = useFormatters();
  const query = useLastStudentScan(studentRef);
  if (hasVehicleMatches && !query.data) {
    return null;
  }

  return (
    <QueryBoundary
      isCompact
      query={query}
      subject="today’s scans"
      skeleton={<ListSkeleton rowCount={1} />}
    >
      {scan => {
        if (scan === null) {
          return (
            <EmptyState
              isCompact
              icon={ScanLine}
              title="No scan recorded today"
              message={`“${studentRef}” matches no bus and no card scan. A student can be on board without one.`}
            />
          );
        }
        const { verb, tone } = SCAN_STYLES[scan.event];
        const { vehicleId } = scan;
        return (
          <>
            <SectionHeader title="Last scan today" />
            <ListRow
              title={scan.studentRef}
              subtitle={joinDetails(`${verb} ${scan.vehicleLabel}`, scan.stopName)}
              leading={<IconTile icon={UserRound} tone={tone} />}
              trailing={
                <AppText variant="label" isTabular>
                  {formatters.formatTime(scan.at)}
                </AppText>
              }
              onPress={vehicleId === null ? undefined : () => onVehiclePress(vehicleId)}
            />
          </>
        );
      }}
    </QueryBoundary>
  );
}
