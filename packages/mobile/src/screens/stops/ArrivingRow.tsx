import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';
import { RouteBadge } from '../../components/RouteBadge';
import { TimeStatus } from '../../components/TimeStatus';
import { joinDetails } from '../../helpers/wording';
import { useActiveTrip } from '../../hooks/useActiveTrip';
import { useFormatters } from '../../hooks/useFormatters';
import { useRoute } from '../../hooks/useRoute';
import { useServerTime } from '../../hooks/useServerTime';
import { useVehicle } from '../../hooks/useVehicle';
import type { Stop, StopArrival } from '../../services/types';
import { describeApproach } from './arrivals';

const COUNTDOWN_INTERVAL_MS = 5000;

interface ArrivingRowProps {
  arrival: StopArrival;
  stop: Stop;
}

export function ArrivingRow({ arrival, stop }: ArrivingRowProps) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const vehicle = useVehicle(arrival.vehicleId);
  const activeTrip = useActiveTrip(arrival.vehicleId);
  const route = useRoute(arrival.routeId);
  const serverTimeMs = useServerTime(COUNTDOWN_INTERVAL_MS);
  if (!vehicle) {
    return null;
  }

  const { countdown, status, detail } = describeApproach({
    arrival,
    stop,
    vehicle,
    activeTrip,
    serverTimeMs,
    formatters,
  });
  return (
    <ListRow
      title={vehicle.label}
      subtitle={joinDetails(route?.name, detail)}
      leading={route && <RouteBadge route={route} isLarge />}
      trailing={<TimeStatus time={countdown} timeColor="accent" status={status} />}
      onPress={() => navigation.navigate('VehicleTrack', { vehicleId: vehicle.id })}
    />
  );
}
