import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { RouteBadge } from '../../../components/RouteBadge';
import { StatRow } from '../../../components/StatRow';
import { StatTile } from '../../../components/StatTile';
import { estimateNextStop, measureCountdown } from '../../../helpers/eta';
import { measureAge, NO_MEASUREMENT } from '../../../helpers/units';
import { VEHICLE_NOUNS } from '../../../helpers/wording';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme';
import { describeProgress, getVehicleAppearance } from './describeVehicle';
import { PanelHeader } from './PanelHeader';
import { useVehicleState } from './useVehicleState';

const CLOCK_INTERVAL_MS = 1000;

interface VehicleCardProps {
  vehicleId: string;
  onTrack: (vehicleId: string) => void;
  onClose: () => void;
}

export function VehicleCard({ vehicleId, onTrack, onClose }: VehicleCardProps) {
  const state = useVehicleState(vehicleId, CLOCK_INTERVAL_MS);
  const isLargeText = useIsLargeText();
  if (!state) {
    return null;
  }
  const { vehicle, route, serverTimeMs, formatters } = state;
  const { icon, badge, isOffline } = getVehicleAppearance(state);
  const arrival = estimateNextStop(state)?.arrival;
  const ageMs = vehicle.lastUpdate === null ? null : serverTimeMs - Date.parse(vehicle.lastUpdate);
  const trackButton = (
    <Button
      label={`Track ${VEHICLE_NOUNS[vehicle.mode].singular}`}
      trailingIcon={ChevronRight}
      onPress={() => onTrack(vehicleId)}
    />
  );

  return (
    <BottomSheetScrollView testID="vehicle-card" contentContainerStyle={styles.card}>
      <PanelHeader leading={<IconTile icon={icon} tone={badge.tone} size={48} />} onClose={onClose}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {vehicle.label}
        </AppText>
        <View style={styles.identity}>
          <AppText
            variant="footnote"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.plate}
          >
            {route ? `${vehicle.plate} ·` : vehicle.plate}
          </AppText>
          {route && <RouteBadge route={route} />}
          <AppText
            variant="footnote"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.fill}
          >
            {route?.name}
          </AppText>
        </View>
      </PanelHeader>
      <View style={styles.body}>
        <View style={styles.status}>
          <Badge label={badge.label} tone={badge.tone} />
          <AppText variant="footnote" color="textSecondary" numberOfLines={2} style={styles.fill}>
            {describeProgress(state)}
          </AppText>
        </View>
        {/* Large tiles would push the button out of the resting sheet. */}
        {isLargeText && trackButton}
        <StatRow>
          {arrival && (
            <StatTile label="Next stop" {...measureCountdown(arrival.remainingSeconds)} />
          )}
          <StatTile
            label="Speed"
            {...(isOffline ? NO_MEASUREMENT : formatters.measureSpeed(vehicle.speedKmh))}
          />
          <StatTile label="Updated" {...(ageMs === null ? NO_MEASUREMENT : measureAge(ageMs))} />
        </StatRow>
        {!isLargeText && trackButton}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.md },
  body: { gap: spacing.md, paddingHorizontal: spacing.screen },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  plate: { maxWidth: '60%' },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
