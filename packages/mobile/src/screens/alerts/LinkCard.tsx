import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { spacing, type Tone } from '../../theme';

interface LinkCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
  actionLabel: string;
  onPress: () => void;
}

export function LinkCard({ icon, tone, title, subtitle, actionLabel, onPress }: LinkCardProps) {
  return (
    <Card label={`${actionLabel}: ${title}, ${subtitle}`} onPress={onPress}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="headline" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="footnote" color="textSecondary" isTabular>
            {subtitle}
          </AppText>
        </View>
        <AppText variant="headline" color="accent">
          {actionLabel}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The action moves under the text when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, maxWidth: '100%', gap: 1 },
});
