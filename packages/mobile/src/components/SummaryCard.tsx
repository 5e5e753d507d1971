import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Card } from './Card';
import type { Status } from './TimeStatus';

interface SummaryCardProps {
  title: string;
  subtitle: string;
  status?: Status | null;
}

/** The card above a stop line that names its run. */
export function SummaryCard({ title, subtitle, status }: SummaryCardProps) {
  const isLargeText = useIsLargeText();
  const badge = status && <Badge label={status.label} tone={status.tone} />;
  return (
    <Card>
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="footnote" color="textSecondary" isTabular>
          {subtitle}
        </AppText>
        {isLargeText && badge}
      </View>
      {!isLargeText && badge}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
