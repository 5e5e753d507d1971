import { useCallback } from 'react';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { VEHICLE_STATUS_STYLES } from '../../../helpers/vehicleStatus';
import type { VehicleStatus } from '../../../services/types';
import { useTheme } from '../../../theme';
import type { FleetSampler } from '../fleet/FleetSampler';
import { countByStatus, type FleetFilter } from '../fleet/snapshots';
import { useFleetSelector } from '../fleet/useFleetSelector';
import { RouteFilterChip } from '../../../components/RouteFilterChip';

const STATUSES: VehicleStatus[] = ['moving', 'idle', 'offline'];

interface FilterChipsProps {
  sampler: FleetSampler;
  filter: FleetFilter;
  onChange: (change: Partial<FleetFilter>) => void;
}

export function FilterChips({ sampler, filter, onChange }: FilterChipsProps) {
  const { colors } = useTheme();
  const counts = useFleetSelector(
    sampler,
    useCallback(snapshots => countByStatus(snapshots, filter), [filter]),
  );

  const selectRoute = useCallback((routeId: string | null) => onChange({ routeId }), [onChange]);

  function toggleStatus(status: VehicleStatus) {
    const statuses = filter.statuses.includes(status)
      ? filter.statuses.filter(selectedStatus => selectedStatus !== status)
      : [...filter.statuses, status];
    onChange({ statuses });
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
