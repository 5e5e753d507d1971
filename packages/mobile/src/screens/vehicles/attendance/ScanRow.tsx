import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { Attendance } from '../../../services/types';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../../theme';

const EVENT_BADGES = {
  boarded: { label: 'Boarded', tone: 'positive' },
  alighted: { label: 'Alighted', tone: 'accent' },
} as const;

interface ScanRowProps {
  scan: Attendance;
  isExitMissing: boolean;
}

export function ScanRow({ scan, isExitMissing }: ScanRowProps) {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={styles.row}>
      <View style={isLargeText ? styles.stackedStudent : styles.student}>
        <AppText>{scan.studentRef}</AppText>
        {isExitMissing && scan.event === 'boarded' && (
          <AppText variant="footnote" color="caution">
            No exit scan
          </AppText>
        )}
      </View>
      <Badge {...EVENT_BADGES[scan.event]} />
      <AppText variant="footnote" color="textSecondary" isTabular maxFontSizeMultiplier={1.5}>
        {formatTime(scan.at)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.md,
    marginHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  stackedStudent: { width: '100%' },
  student: { flex: 1 },
}));
