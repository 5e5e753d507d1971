import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatCountdown } from '../../helpers/eta';
import { NO_MEASUREMENT } from '../../helpers/units';
import { formatLastSeen } from '../../helpers/wording';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing, toneColors } from '../../theme';
import { MAX_TABLE_FONT_SCALE, useTableStyles } from './tableStyles';
import type { TableRow } from './vehicleTable';

const NUMERIC_CELL_PROPS = {
  align: 'right',
  isTabular: true,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_TABLE_FONT_SCALE,
} as const;

interface VehicleTableRowProps {
  row: TableRow;
}

export function VehicleTableRow({ row }: VehicleTableRowProps) {
  const tableStyles = useTableStyles();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const cellProps = {
    ...NUMERIC_CELL_PROPS,
    variant: isNarrowWindow || isLargeText ? 'footnote' : 'body',
  } as const;
  const distance =
    row.distanceMeters === null ? null : formatters.formatDistance(row.distanceMeters);
  const eta = row.etaSeconds === null ? null : formatCountdown(row.etaSeconds);
  const speed = row.speedKmh === null ? null : formatters.formatSpeed(row.speedKmh);
  const lastSeen = formatLastSeen(row.lastUpdate, formatters);
  const spokenValues = row.isOffline
    ? [lastSeen]
    : [distance && `${distance} to next stop`, eta && `ETA ${eta}`, speed];

  return (
    <Pressable
      testID="vehicle-table-row"
      role="button"
      aria-label={[row.label, row.status.label, ...spokenValues].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('VehicleTrack', { vehicleId: row.vehicleId })}
      style={({ pressed }) => [tableStyles.row, pressed && tableStyles.pressed]}
    >
      <View style={[tableStyles.cells, styles.cells]}>
        <View style={tableStyles.label}>
          <AppText
            variant="headline"
            numberOfLines={4}
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          >
            {row.label}
          </AppText>
          <AppText
            variant="footnote"
            color={toneColors[row.status.tone].foreground}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          >
            {row.status.label}
          </AppText>
        </View>
        {row.isOffline ? (
          <AppText {...cellProps} color="textSecondary" style={styles.lastSeen}>
            {lastSeen}
          </AppText>
        ) : (
          <>
            <AppText {...cellProps} style={tableStyles.distanceMeters}>
              {distance ?? NO_MEASUREMENT.value}
            </AppText>
            <AppText {...cellProps} style={[tableStyles.etaSeconds, eta !== null && styles.eta]}>
              {eta ?? NO_MEASUREMENT.value}
            </AppText>
            <AppText {...cellProps} style={tableStyles.speedKmh}>
              {speed}
            </AppText>
          </>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cells: { paddingVertical: spacing.md },
  eta: { fontWeight: '600' },
  lastSeen: { maxWidth: '65%', paddingLeft: spacing.sm },
});
