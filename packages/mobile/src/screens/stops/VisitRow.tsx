import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';
import { RouteBadge } from '../../components/RouteBadge';
import { TimeStatus } from '../../components/TimeStatus';
import { joinDetails } from '../../helpers/wording';
import { useActiveTrip } from '../../hooks/useActiveTrip';
import { useFormatters } from '../../hooks/useFormatters';
import { useRoute } from '../../hooks/useRoute';
import { useVehicle } from '../../hooks/useVehicle';
import type { StopArrival } from '../../services/types';
import { getVisitStatus } from './arrivals';

interface VisitRowProps {
  visit: StopArrival;
  serverTimeMs: number;
}

/** An earlier or later visit. It opens the live trip, the past trip or the run's timetable. */
export function VisitRow({ visit, serverTimeMs }: VisitRowProps) {
  const { tripId, routeId, runId } = visit;
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const route = useRoute(routeId);
  const vehicle = useVehicle(visit.vehicleId);
  const activeTrip = useActiveTrip(visit.vehicleId);
  const timestamp = visit.actualAt ?? visit.plannedAt;

  const openVisit = () => {
    if (vehicle && activeTrip?.id === tripId) {
      navigation.navigate('VehicleTrack', { vehicleId: vehicle.id });
    } else if (tripId !== null) {
      navigation.navigate('PastTrip', { tripId });
    } else if (runId !== null) {
      navigation.navigate('RunDetail', { routeId, runId });
    }
  };

  return (
    <ListRow
      title={visit.runName || 'Unscheduled trip'}
      subtitle={joinDetails(route?.name, vehicle?.label)}
      leading={route && <RouteBadge route={route} isLarge isMuted />}
      trailing={
        <TimeStatus
          time={timestamp && formatTime(timestamp)}
          status={getVisitStatus(visit, serverTimeMs)}
        />
      }
      onPress={openVisit}
    />
  );
}
