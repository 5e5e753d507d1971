import type { LucideIcon } from 'lucide-react-native';
import { memo, useCallback, useMemo } from 'react';

import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../helpers/wording';
import type { Tone } from '../../../theme';
import { describeActivity, getVehicleAppearance } from './describeVehicle';
import { useVehicleState } from './useVehicleState';

/** A row shows whole minutes. */
const CLOCK_INTERVAL_MS = 5000;

interface RowContentProps {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  badgeLabel: string;
  tone: Tone;
  onPress: () => void;
}

/** Most positions change none of a row's text, and a recycled row often keeps its icon and badge. */
const RowContent = memo(function RowContent({
  icon,
  badgeLabel,
  tone,
  ...rowProps
}: RowContentProps) {
  const leading = useMemo(() => <IconTile icon={icon} tone={tone} />, [icon, tone]);
  const trailing = useMemo(() => <Badge label={badgeLabel} tone={tone} />, [badgeLabel, tone]);
  return <ListRow {...rowProps} leading={leading} trailing={trailing} hasChevron={false} />;
});

interface VehicleListRowProps {
  vehicleId: string;
  onPress: (vehicleId: string) => void;
}

export const VehicleListRow = memo(function VehicleListRow({
  vehicleId,
  onPress,
}: VehicleListRowProps) {
  const state = useVehicleState(vehicleId, CLOCK_INTERVAL_MS);
  const handlePress = useCallback(() => onPress(vehicleId), [onPress, vehicleId]);
  if (!state) {
    return null;
  }
  const { icon, badge } = getVehicleAppearance(state);

  return (
    <RowContent
      title={state.vehicle.label}
      subtitle={joinDetails(state.route?.name ?? state.vehicle.plate, describeActivity(state))}
      icon={icon}
      badgeLabel={badge.label}
      tone={badge.tone}
      onPress={handlePress}
    />
  );
});
