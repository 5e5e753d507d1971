import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { FilterStore } from '../fleet/filterStore';
import type { FleetSampler } from '../fleet/FleetSampler';
import type { MapSelection } from '../useMapSelection';
import { NoVehiclesPanel } from './NoVehiclesPanel';
import { VehicleCard } from './VehicleCard';
import { VehicleGroupPanel } from './VehicleGroupPanel';
import { VehicleSearchPanel } from './VehicleSearchPanel';

interface SheetContentProps {
  sampler: FleetSampler;
  filterStore: FilterStore;
  selection: MapSelection;
  vehicleCount: number;
  onSearchFocus: () => void;
  onVehiclePress: (vehicleId: string) => void;
}

export function SheetContent({
  sampler,
  filterStore,
  selection,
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
  if (selection.selectedVehicleId !== null) {
    return (
      <VehicleCard
        vehicleId={selection.selectedVehicleId}
        onTrack={vehicleId => navigation.navigate('VehicleTrack', { vehicleId })}
        onClose={selection.closePanel}
      />
    );
  }
  if (selection.groupVehicleIds !== null) {
    return (
      <VehicleGroupPanel
        sampler={sampler}
        vehicleIds={selection.groupVehicleIds}
        onVehiclePress={onVehiclePress}
        onClose={selection.closePanel}
      />
    );
  }
  return (
    <VehicleSearchPanel
      sampler={sampler}
      filterStore={filterStore}
      vehicleCount={vehicleCount}
      typedText={searchText}
      onTypedTextChange={setSearchText}
      onSearchFocus={onSearchFocus}
      onVehiclePress={onVehiclePress}
    />
  );
}
