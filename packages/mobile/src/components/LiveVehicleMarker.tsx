import { useNavigation } from '@react-navigation/native';

import { getCoordinate } from '../helpers/distance';
import { getVehicleStatus } from '../helpers/vehicleStatus';
import { useServerTime } from '../hooks/useServerTime';
import { useVehicle } from '../hooks/useVehicle';
import { VehicleMarker } from './map/VehicleMarker';

const STATUS_REFRESH_INTERVAL_MS = 5000;

interface LiveVehicleMarkerProps {
  vehicleId: string;
}

/** A marker that follows its own vehicle and opens Vehicle Track. */
export function LiveVehicleMarker({ vehicleId }: LiveVehicleMarkerProps) {
  const navigation = useNavigation();
  const vehicle = useVehicle(vehicleId);
  const serverTimeMs = useServerTime(STATUS_REFRESH_INTERVAL_MS);
  const coordinate = vehicle && getCoordinate(vehicle);
  if (!vehicle || !coordinate) {
    return null;
  }
  const status = getVehicleStatus(vehicle, serverTimeMs);
  return (
    <VehicleMarker
      coordinate={coordinate}
      headingDeg={vehicle.headingDeg}
      status={status}
      label={vehicle.label}
      accessibilityLabel={`${vehicle.label}, ${status}`}
      onPress={() => navigation.navigate('VehicleTrack', { vehicleId })}
    />
  );
}
