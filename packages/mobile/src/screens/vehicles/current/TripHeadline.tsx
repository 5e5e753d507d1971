import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { spacing } from '../../../theme';
import type { Headline } from './headline';

interface TripHeadlineProps {
  headline: Headline;
}

export function TripHeadline({ headline: { caption, value, badge, note } }: TripHeadlineProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={[caption, value, badge.label, note].filter(Boolean).join(', ')}
      style={styles.headline}
    >
      <View style={styles.captionRow}>
        <AppText variant="footnote" color="textSecondary" numberOfLines={2} style={styles.caption}>
          {caption}
        </AppText>
        <Badge label={badge.label} tone={badge.tone} />
      </View>
      <View style={styles.valueRow}>
        <AppText variant="largeTitle" isTabular>
          {value}
        </AppText>
        <AppText variant="footnote" color="textSecondary" isTabular>
          {note}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { flex: 1 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
