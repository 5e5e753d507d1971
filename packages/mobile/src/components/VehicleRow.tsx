import { useNavigation } from '@react-navigation/native';

import { getPunctuality } from '../helpers/punctuality';
import { getVehicleStatus, VEHICLE_STATUS_STYLES } from '../helpers/vehicleStatus';
import { formatLastSeen, joinDetails } from '../helpers/wording';
import { useActiveTrip } from '../hooks/useActiveTrip';
import { useFormatters } from '../hooks/useFormatters';
import { useRoute } from '../hooks/useRoute';
import { useServerTime } from '../hooks/useServerTime';
import { useVehicle } from '../hooks/useVehicle';
import { Badge } from './Badge';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { VEHICLE_ICONS } from './vehicleIcons';

const STATUS_REFRESH_INTERVAL_MS = 5000;

interface VehicleRowProps {
  vehicleId: string;
}

/** A live row that opens Vehicle Track. It re-renders only for its own vehicle. */
export function VehicleRow({ vehicleId }: VehicleRowProps) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const vehicle = useVehicle(vehicleId);
  const delaySeconds = useActiveTrip(vehicleId)?.delaySeconds ?? null;
  const route = useRoute(vehicle?.routeId ?? null);
  const serverTimeMs = useServerTime(STATUS_REFRESH_INTERVAL_MS);
  if (!vehicle) {
    return null;
  }

  const status = getVehicleStatus(vehicle, serverTimeMs);
  const statusStyle = VEHICLE_STATUS_STYLES[status];
  const isOffline = status === 'offline';
  const badge = isOffline || delaySeconds === null ? statusStyle : getPunctuality(delaySeconds);
  return (
    <ListRow
      title={vehicle.label}
      subtitle={joinDetails(
        vehicle.plate,
        isOffline ? formatLastSeen(vehicle.lastUpdate, formatters) : route?.name,
      )}
      leading={<IconTile icon={VEHICLE_ICONS[vehicle.mode]} tone={statusStyle.tone} />}
      trailing={<Badge label={badge.label} tone={badge.tone} />}
      onPress={() => navigation.navigate('VehicleTrack', { vehicleId })}
    />
  );
}
