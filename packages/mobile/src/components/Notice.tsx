import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, StyleSheet, View } from 'react-native';

import {
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  radii,
  spacing,
  toneColors,
  useTheme,
  type Tone,
} from '../theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import type { Action } from './EmptyState';
import { Icon } from './Icon';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
}

export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const isLargeText = useIsLargeText();
  const isWarning = tone === 'critical' || tone === 'caution';
  return (
    <View
      style={[
        styles.notice,
        isLargeText && styles.wrapped,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon ?? (isWarning ? TriangleAlert : Info)} size={18} color={foreground} />
      <AppText
        role={isWarning ? 'alert' : undefined}
        variant="footnote"
        color={foreground}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          style={({ pressed }) => [
            styles.action,
            isLargeText && styles.stackedAction,
            pressed && styles.pressed,
          ]}
        >
          <AppText variant="label" color="accent" align="center">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.field,
  },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  stackedAction: { width: '100%', maxWidth: '100%', paddingBottom: spacing.sm },
  pressed: { opacity: PRESSED_OPACITY },
});
