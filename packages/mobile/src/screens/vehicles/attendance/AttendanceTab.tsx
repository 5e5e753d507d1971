import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { OptionSheet } from '../../../components/OptionSheet';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { joinDetails } from '../../../helpers/wording';
import { usePastTrips } from '../../../hooks/tripQueries';
import { useActiveTrip } from '../../../hooks/useActiveTrip';
import { useFormatters } from '../../../hooks/useFormatters';
import type { TripSummary, Vehicle } from '../../../services/types';
import { spacing } from '../../../theme';
import { getTripName } from '../runs';
import { AttendanceList } from './AttendanceList';

interface AttendanceTabProps {
  vehicle: Vehicle;
}

/** The scans of the current trip, or of the latest trip between trips, with a picker for others. */
export function AttendanceTab({ vehicle }: AttendanceTabProps) {
  const { formatDay, formatTime } = useFormatters();
  const activeTrip = useActiveTrip(vehicle.id);
  const pastTripsQuery = usePastTrips(vehicle.id);
  const [selectedTripId, setSelectedTripId] = useState<string>();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const trips = [...(activeTrip ? [activeTrip] : []), ...(pastTripsQuery.data ?? [])];
  const trip = trips.find(({ id }) => id === selectedTripId) ?? trips[0];
  const formatTripDay = ({ state, startedAt }: TripSummary) =>
    state === 'active' ? 'Current trip' : formatDay(startedAt);

  if (!trip) {
    return (
      <QueryBoundary query={pastTripsQuery} subject="attendance">
        {() => (
          <EmptyState
            icon={ScanLine}
            title="No trips yet"
            message="Card scans appear here once this bus starts a trip."
          />
        )}
      </QueryBoundary>
    );
  }
  return (
    <>
      <View style={styles.picker}>
        <Chip
          label={joinDetails(formatTripDay(trip), getTripName(trip))}
          hasMenu
          onPress={() => setIsPickerVisible(true)}
        />
      </View>
      <AttendanceList trip={trip} />
      <OptionSheet
        isVisible={isPickerVisible}
        title="Choose a trip"
        options={trips.map(option => ({
          value: option.id,
          label: getTripName(option),
          description: joinDetails(formatTripDay(option), formatTime(option.startedAt)),
        }))}
        selectedValue={trip.id}
        onSelect={setSelectedTripId}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
