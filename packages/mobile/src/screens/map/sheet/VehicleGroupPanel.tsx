import MapPin from 'lucide-react-native/icons/map-pin';
import { useCallback } from 'react';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { formatVehicleCount } from '../../../helpers/wording';
import { useMode } from '../../../hooks/useMode';
import type { FleetSampler } from '../fleet/FleetSampler';
import type { VehicleSnapshot } from '../fleet/snapshots';
import { buildListItems } from './buildListItems';
import { PanelHeader } from './PanelHeader';
import { VehicleList } from './VehicleList';

interface VehicleGroupPanelProps {
  sampler: FleetSampler;
  vehicleIds: readonly string[];
  onVehiclePress: (vehicleId: string) => void;
  onClose: () => void;
}

/** Lists vehicles that stand too close together to be told apart on the map. */
export function VehicleGroupPanel({
  sampler,
  vehicleIds,
  onVehiclePress,
  onClose,
}: VehicleGroupPanelProps) {
  const { mode } = useMode();
  const selectItems = useCallback(
    (snapshots: readonly VehicleSnapshot[]) => {
      const memberIds = new Set(vehicleIds);
      return buildListItems(snapshots.filter(({ vehicle }) => memberIds.has(vehicle.id)));
    },
    [vehicleIds],
  );

  return (
    <>
      <PanelHeader leading={<IconTile icon={MapPin} tone="accent" size={48} />} onClose={onClose}>
        <AppText role="heading" variant="title">
          {formatVehicleCount(vehicleIds.length, mode)} here
        </AppText>
      </PanelHeader>
      <VehicleList sampler={sampler} selectItems={selectItems} onVehiclePress={onVehiclePress} />
    </>
  );
}
