import { memo } from 'react';

import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../helpers/wording';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRoute } from '../../../hooks/useRoute';
import { describeActivity, getVehicleAppearance } from './describeVehicle';
import { useVehicleState } from './useVehicleState';

/** A row shows whole minutes. */
const CLOCK_INTERVAL_MS = 5000;

interface VehicleListRowProps {
  vehicleId: string;
  onPress: (vehicleId: string) => void;
}

export const VehicleListRow = memo(function VehicleListRow({
  vehicleId,
  onPress,
}: VehicleListRowProps) {
  const formatters = useFormatters();
  const state = useVehicleState(vehicleId, CLOCK_INTERVAL_MS);
  const route = useRoute(state?.vehicle.routeId);
  if (!state) {
    return null;
  }
  const { icon, badge } = getVehicleAppearance(state);
  const activity = describeActivity(state, formatters);

  return (
    <ListRow
      title={state.vehicle.label}
      subtitle={joinDetails(route?.name ?? state.vehicle.plate, activity)}
      leading={<IconTile icon={icon} tone={badge.tone} />}
      trailing={<Badge label={badge.label} tone={badge.tone} />}
      hasChevron={false}
      onPress={() => onPress(vehicleId)}
    />
  );
});
