import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { FleetSampler } from '../fleet/FleetSampler';
import type { MapState } from '../useMapState';
import { NoVehiclesPanel } from './NoVehiclesPanel';
import { VehicleCard } from './VehicleCard';
import { VehicleGroupPanel } from './VehicleGroupPanel';
import { VehicleSearchPanel } from './VehicleSearchPanel';

interface SheetContentProps {
  sampler: FleetSampler;
  state: MapState;
  vehicleCount: number;
  onSearchFocus: () => void;
  onVehiclePress: (vehicleId: string) => void;
}

export function SheetContent({
  sampler,
  state,
  vehicleCount,
  onSearchFocus,
  onVehiclePress,
}: SheetContentProps) {
  const navigation = useNavigation();
  // Kept here, so that closing a card returns to the search that led to it.
  const [searchText, setSearchText] = useState('');

  if (vehicleCount === 0) {
    return <NoVehiclesPanel />;
  }
  if (state.selectedVehicleId !== null) {
    return (
      <VehicleCard
        vehicleId={state.selectedVehicleId}
        onTrack={vehicleId => navigation.navigate('VehicleTrack', { vehicleId })}
        onClose={state.closePanel}
      />
    );
  }
  if (state.groupVehicleIds !== null) {
    return (
      <VehicleGroupPanel
        sampler={sampler}
        vehicleIds={state.groupVehicleIds}
        onVehiclePress={onVehiclePress}
        onClose={state.closePanel}
      />
    );
  }
  return (
    <VehicleSearchPanel
      sampler={sampler}
      filter={state.filter}
      vehicleCount={vehicleCount}
      typedText={searchText}
      onTypedTextChange={setSearchText}
      onSearchFocus={onSearchFocus}
      onClearFilter={state.clearFilter}
      onVehiclePress={onVehiclePress}
    />
  );
}
