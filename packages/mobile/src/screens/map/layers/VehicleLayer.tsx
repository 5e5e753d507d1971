import { memo, useCallback } from 'react';

import type { Viewport } from '../../../components/map/projection';
import type { FleetSampler } from '../fleet/FleetSampler';
import { type FleetFilter, matchesFilter, type VehicleSnapshot } from '../fleet/snapshots';
import { useFleetSelector } from '../fleet/useFleetSelector';
import { buildMarkers } from './buildMarkers';
import { ClusterMarker } from './ClusterMarker';
import { LiveVehicleMarker } from './LiveVehicleMarker';

interface VehicleLayerProps {
  sampler: FleetSampler;
  filter: FleetFilter;
  viewport: Viewport;
  selectedVehicleId: string | null;
  onVehiclePress: (vehicleId: string) => void;
  onClusterPress: (vehicleIds: string[]) => void;
}

export const VehicleLayer = memo(function VehicleLayer({
  sampler,
  filter,
  viewport,
  selectedVehicleId,
  onVehiclePress,
  onClusterPress,
}: VehicleLayerProps) {
  const selectMarkers = useCallback(
    (snapshots: readonly VehicleSnapshot[]) => {
      // A selected vehicle stays on the map when its status leaves the filter.
      const shownSnapshots = snapshots.filter(
        snapshot => snapshot.vehicle.id === selectedVehicleId || matchesFilter(snapshot, filter),
      );
      return buildMarkers(shownSnapshots, viewport, selectedVehicleId);
    },
    [filter, selectedVehicleId, viewport],
  );

  return useFleetSelector(sampler, selectMarkers).map(marker =>
    marker.type === 'cluster' ? (
      <ClusterMarker
        key={marker.key}
        cluster={marker}
        mode={filter.mode}
        onPress={onClusterPress}
      />
    ) : (
      <LiveVehicleMarker
        key={marker.key}
        vehicleId={marker.vehicleId}
        status={marker.status}
        label={marker.label}
        isCritical={marker.isCritical}
        labelPlacement={marker.labelPlacement}
        isSelected={marker.vehicleId === selectedVehicleId}
        onPress={onVehiclePress}
      />
    ),
  );
});
