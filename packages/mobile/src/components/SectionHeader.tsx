import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

/** The heading of a group of rows. It includes the screen margin. */
export function SectionHeader({ title, detail }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="label" color="textSecondary" isTabular>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.screen,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.3 },
});
