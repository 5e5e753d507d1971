import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { TimeStatus } from '../TimeStatus';
import type { StopLineItem } from './stopLineItems';
import { StopLineRail } from './StopLineRail';

interface StopLineProps {
  items: readonly StopLineItem[];
  /** Drawn on the line before the next stop. */
  vehicleIcon?: LucideIcon;
}

/** The stops of a trip or run as a vertical line. Each opens its Stop Detail. */
export const StopLine = memo(function StopLine({ items, vehicleIcon }: StopLineProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  return (
    <View style={styles.line}>
      {items.map(({ stopId, ...item }, index) => (
        <Pressable
          key={item.stopIndex}
          role="button"
          aria-label={[
            item.name,
            item.progress === 'next' && 'next stop',
            item.time,
            item.status?.label,
            item.detail,
          ]
            .filter(Boolean)
            .join(', ')}
          disabled={stopId === null}
          onPress={() => stopId && navigation.navigate('StopDetail', { stopId })}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <StopLineRail
            progress={item.progress}
            isFirst={index === 0}
            followingProgress={items[index + 1]?.progress}
            vehicleIcon={vehicleIcon}
          />
          <View style={[styles.content, isLargeText && styles.stackedContent]}>
            <View style={[styles.text, !isLargeText && styles.textColumn]}>
              <AppText
                variant="headline"
                color={item.progress === 'next' ? 'accent' : 'textPrimary'}
              >
                {item.name}
              </AppText>
              <AppText variant="footnote" color="textSecondary" isTabular>
                {item.detail}
              </AppText>
            </View>
            <TimeStatus
              time={item.time}
              timeColor={item.progress === 'pending' ? 'textSecondary' : 'textPrimary'}
              status={item.status}
            />
          </View>
        </Pressable>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  line: { paddingTop: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.screen },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 14,
  },
  stackedContent: { flexDirection: 'column', gap: 1 },
  text: { gap: 1 },
  textColumn: { flex: 1 },
  pressed: { backgroundColor: colors.surfacePressed },
}));
