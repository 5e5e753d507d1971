import { StyleSheet, View } from 'react-native';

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
  return (
    <Card>
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="footnote" color="textSecondary" isTabular>
          {subtitle}
        </AppText>
      </View>
      {status && <Badge label={status.label} tone={status.tone} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
