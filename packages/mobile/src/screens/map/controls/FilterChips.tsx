import { useCallback } from 'react';
import { useStore } from 'zustand';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { VEHICLE_STATUS_STYLES } from '../../../helpers/vehicleStatus';
import type { VehicleStatus } from '../../../services/types';
import { useTheme } from '../../../theme';
import type { FilterStore } from '../fleet/filterStore';
import type { FleetSampler } from '../fleet/FleetSampler';
import { countByStatus } from '../fleet/snapshots';
import { useFleetSelector } from '../fleet/useFleetSelector';
import { RouteFilterChip } from '../../../components/RouteFilterChip';

const STATUSES: VehicleStatus[] = ['moving', 'idle', 'offline'];

interface FilterChipsProps {
  sampler: FleetSampler;
  filterStore: FilterStore;
  onChange: () => void;
}

export function FilterChips({ sampler, filterStore, onChange }: FilterChipsProps) {
  const { colors } = useTheme();
  const filter = useStore(filterStore);
  const counts = useFleetSelector(
    sampler,
    useCallback(snapshots => countByStatus(snapshots, filter), [filter]),
  );

  const selectRoute = useCallback(
    (routeId: string | null) => {
      filterStore.setState({ routeId });
      onChange();
    },
    [filterStore, onChange],
  );

  function toggleStatus(status: VehicleStatus) {
    const statuses = filter.statuses.includes(status)
      ? filter.statuses.filter(selectedStatus => selectedStatus !== status)
      : [...filter.statuses, status];
    filterStore.setState({ statuses });
    onChange();
  }

  return (
    <ChipRow>
      <RouteFilterChip isFloating routeId={filter.routeId} onChange={selectRoute} />
      {STATUSES.map(status => (
        <Chip
          key={status}
          isFloating
          role="checkbox"
          label={`${VEHICLE_STATUS_STYLES[status].label} ${counts[status]}`}
          dotColor={colors[VEHICLE_STATUS_STYLES[status].markerColor]}
          isSelected={filter.statuses.includes(status)}
          onPress={() => toggleStatus(status)}
        />
      ))}
    </ChipRow>
  );
}
