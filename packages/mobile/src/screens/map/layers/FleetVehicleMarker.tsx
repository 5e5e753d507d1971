import { memo } from 'react';

import { VehicleMarker } from '../../../components/map/VehicleMarker';
import { getCoordinate } from '../../../helpers/distance';
import { useVehicle } from '../../../hooks/useVehicle';
import type { VehicleStatus } from '../../../services/types';
import type { LabelPlacement } from './placeLabels';

interface FleetVehicleMarkerProps {
  vehicleId: string;
  status: VehicleStatus;
  label: string;
  isCritical: boolean;
  labelPlacement: LabelPlacement | null;
  isSelected: boolean;
  onPress: (vehicleId: string) => void;
}

/** Subscribes to its own vehicle, so that a position re-renders no other marker. */
export const FleetVehicleMarker = memo(function FleetVehicleMarker({
  vehicleId,
  status,
  label,
  isCritical,
  labelPlacement,
  isSelected,
  onPress,
}: FleetVehicleMarkerProps) {
  const vehicle = useVehicle(vehicleId);
  const coordinate = vehicle && getCoordinate(vehicle);
  if (!coordinate) {
    return null;
  }

  return (
    <VehicleMarker
      coordinate={coordinate}
      headingDeg={vehicle.headingDeg}
      status={status}
      label={label}
      isCritical={isCritical}
      labelPlacement={labelPlacement}
      accessibilityLabel={`${vehicle.label}, ${status}`}
      isSelected={isSelected}
      onPress={() => onPress(vehicleId)}
    />
  );
});
