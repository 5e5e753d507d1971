import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';

import { VEHICLE_ICONS } from '../../components/vehicleIcons';
import { getVehicleStatus, VEHICLE_STATUS_STYLES } from '../../helpers/vehicleStatus';
import { formatLastSeen } from '../../helpers/wording';
import { type Formatters, useFormatters } from '../../hooks/useFormatters';
import { useMode } from '../../hooks/useMode';
import { useServerTime } from '../../hooks/useServerTime';
import { useVehicle } from '../../hooks/useVehicle';
import type { Vehicle } from '../../services/types';
import { useCallDriver } from '../vehicles/useCallDriver';
import { LinkCard } from './LinkCard';

const STATUS_INTERVAL_MS = 10_000;

interface AlertVehicleProps {
  vehicleId: string;
}

/** The vehicle as it is now, with the ways to reach it. */
export function AlertVehicle({ vehicleId }: AlertVehicleProps) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { setMode } = useMode();
  const vehicle = useVehicle(vehicleId);
  const callDriver = useCallDriver(vehicle);
  const serverTimeMs = useServerTime(STATUS_INTERVAL_MS);
  if (!vehicle) {
    return null;
  }
  const status = getVehicleStatus(vehicle, serverTimeMs);
  const statusText = formatStatus({ ...vehicle, status }, formatters);

  const openVehicle = () => {
    setMode(vehicle.mode);
    navigation.navigate('VehicleTrack', { vehicleId });
  };

  return (
    <>
      <LinkCard
        icon={VEHICLE_ICONS[vehicle.mode]}
        tone={VEHICLE_STATUS_STYLES[status].tone}
        title={vehicle.label}
        subtitle={statusText}
        actionLabel="Go to vehicle"
        onPress={openVehicle}
      />
      {callDriver && (
        <LinkCard
          icon={Phone}
          tone="accent"
          title={vehicle.driverName ?? 'Driver'}
          subtitle={vehicle.driverPhone ?? ''}
          actionLabel="Call driver"
          onPress={callDriver}
        />
      )}
    </>
  );
}

function formatStatus({ status, speedKmh, lastUpdate }: Vehicle, formatters: Formatters): string {
  if (status === 'offline') {
    return formatLastSeen(lastUpdate, formatters);
  }
  return status === 'moving' ? `Now ${formatters.formatSpeed(speedKmh)}` : 'Now idle';
}
