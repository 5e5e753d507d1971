import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailSkeleton } from '../../components/DetailSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RemovedState } from '../../components/RemovedState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TabStrip } from '../../components/TabStrip';
import { joinDetails } from '../../helpers/wording';
import { useTrip } from '../../hooks/tripQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { useMode } from '../../hooks/useMode';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { AttendanceList } from './attendance/AttendanceList';
import { TripReplay } from './past/TripReplay';
import { getTripName } from './runs';

const TABS = [
  { value: 'replay', label: 'Replay' },
  { value: 'attendance', label: 'Attendance' },
] as const;

export function PastTripScreen({ route: { params } }: RootScreenProps<'PastTrip'>) {
  const { formatDay } = useFormatters();
  const { mode } = useMode();
  const tripQuery = useTrip(params.tripId);
  const summary = tripQuery.data;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('replay');

  return (
    <Screen>
      <ScreenHeader
        title={summary ? formatDay(summary.startedAt) : 'Past trip'}
        subtitle={summary && joinDetails(summary.vehicleLabel, getTripName(summary))}
      />
      <QueryBoundary
        query={tripQuery}
        subject="this trip"
        skeleton={<DetailSkeleton />}
        notFound={<RemovedState noun="trip" />}
      >
        {trip => (
          <>
            {mode === 'school' && <TabStrip tabs={TABS} value={tab} onChange={setTab} />}
            {tab === 'replay' ? (
              <TripReplay key={trip.id} trip={trip} />
            ) : (
              <View style={styles.attendance}>
                <AttendanceList trip={trip} />
              </View>
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  attendance: { flex: 1, paddingTop: spacing.sm },
});
