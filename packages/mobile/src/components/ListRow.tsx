import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { createThemedStyles, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Moves under the title at large text sizes. */
  trailing?: ReactNode;
  /** Keeps trailing beside the title at every text size, for an icon or a switch. */
  isTrailingCompact?: boolean;
  onPress?: () => void;
  hasChevron?: boolean;
  hasSeparator?: boolean;
  /** The accessible name of a pressable row. Defaults to the row's text. */
  label?: string;
}

/** A full-width row. It includes the screen margin, so that the pressed state reaches the edges. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  isTrailingCompact = false,
  onPress,
  hasChevron = onPress !== undefined,
  hasSeparator = true,
  label,
}: ListRowProps) {
  const styles = useStyles();
  const isStacked = useIsLargeText() && !isTrailingCompact;
  const isCrowded = useIsNarrowWindow() && Boolean(trailing);
  const content = (
    <View style={[styles.content, hasSeparator && styles.separator]}>
      {leading}
      <View style={styles.text}>
        <AppText variant="headline" color={titleColor} numberOfLines={isStacked ? 6 : 3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="footnote" color="textSecondary" numberOfLines={isStacked ? 4 : 2}>
            {subtitle}
          </AppText>
        ) : null}
        {isStacked && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isStacked && trailing}
      {hasChevron && !isCrowded && <Icon icon={ChevronRight} size={18} color="outline" />}
    </View>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.screen },
  content: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  separator: { borderBottomWidth: 1, borderBottomColor: colors.separator },
  text: { flex: 1, gap: 1 },
  stackedTrailing: { alignItems: 'flex-start', marginTop: spacing.xs },
  pressed: { backgroundColor: colors.surfacePressed },
}));
