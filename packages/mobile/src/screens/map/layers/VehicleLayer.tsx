import { memo, useCallback, useDeferredValue } from 'react';
import { useStore } from 'zustand';

import type { Viewport } from '../../../components/map/projection';
import type { FilterStore } from '../fleet/filterStore';
import type { FleetSampler } from '../fleet/FleetSampler';
import { matchesFilter, type VehicleSnapshot } from '../fleet/snapshots';
import { useFleetSelector } from '../fleet/useFleetSelector';
import { buildMarkers } from './buildMarkers';
import { ClusterMarker } from './ClusterMarker';
import { FleetVehicleMarker } from './FleetVehicleMarker';

interface VehicleLayerProps {
  sampler: FleetSampler;
  filterStore: FilterStore;
  viewport: Viewport;
  selectedVehicleId: string | null;
  onVehiclePress: (vehicleId: string) => void;
  onClusterPress: (vehicleIds: string[]) => void;
}

export const VehicleLayer = memo(function VehicleLayer({
  sampler,
  filterStore,
  viewport,
  selectedVehicleId,
  onVehiclePress,
  onClusterPress,
}: VehicleLayerProps) {
  // The chip and the list answer a tap first, and the markers follow in the next render.
  const filter = useDeferredValue(useStore(filterStore));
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
      <FleetVehicleMarker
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
