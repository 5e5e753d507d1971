import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

export interface Action {
  label: string;
  onPress: () => void;
}

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
  /** Uses less space, for a sheet or a section of a screen. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  isCompact = false,
}: EmptyStateProps) {
  return (
    <View style={[styles.container, isCompact ? styles.compact : styles.full]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 52 : 80} isRound />
      <View style={styles.text}>
        <AppText role="heading" variant={isCompact ? 'headline' : 'title'} align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {action && (
        <Button variant="secondary" isCompact label={action.label} onPress={action.onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  full: { flexGrow: 1, gap: spacing.screen, paddingTop: spacing.xxl, paddingBottom: 80 },
  compact: { gap: spacing.md, paddingVertical: spacing.xl },
  text: { maxWidth: 320, gap: 6 },
});
