import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SectionHeader } from '../../components/SectionHeader';
import { joinDetails } from '../../helpers/wording';
import { useFormatters } from '../../hooks/useFormatters';
import { getAlertDate } from '../../services/alerts/alertCache';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { HistoryEntry } from './alertHistory';

const DOT_SIZE = 14;
// Centres a dot on the first line of its title.
const DOT_OFFSET = 4;

interface HistoryListProps {
  entries: HistoryEntry[];
  /** The alert's date. Entries on it show only their time. */
  date: string;
}

export function HistoryList({ entries, date }: HistoryListProps) {
  const styles = useStyles();
  const { formatDay, formatTime } = useFormatters();
  return (
    <>
      <SectionHeader title="History" />
      <View role="list" style={styles.list}>
        {entries.map(({ title, detail, time }, index) => {
          const nextEntry = entries[index + 1];
          const otherDay = time !== null && getAlertDate(time) !== date && formatDay(time);
          const subtitle = joinDetails(detail, otherDay);
          return (
            <View key={title} role="listitem" accessible style={styles.entry}>
              <View style={styles.track}>
                <View style={[styles.dot, time === null && styles.pendingDot]} />
                {nextEntry && (
                  <View style={[styles.line, nextEntry.time === null && styles.pendingLine]} />
                )}
              </View>
              <View style={styles.text}>
                <View style={styles.titleRow}>
                  <AppText variant="headline">{title}</AppText>
                  {time !== null && (
                    <AppText variant="headline" isTabular>
                      {formatTime(time)}
                    </AppText>
                  )}
                </View>
                {subtitle !== '' && (
                  <AppText variant="footnote" color="textSecondary">
                    {subtitle}
                  </AppText>
                )}
              </View>
            </View>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  entry: { flexDirection: 'row', gap: 14 },
  track: { top: DOT_OFFSET, width: spacing.xl, alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  pendingDot: { borderWidth: 3, borderColor: colors.outline, backgroundColor: colors.canvas },
  line: { flex: 1, width: 3, backgroundColor: colors.accent },
  pendingLine: { backgroundColor: colors.outline },
  text: { flex: 1, gap: 1, paddingBottom: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
