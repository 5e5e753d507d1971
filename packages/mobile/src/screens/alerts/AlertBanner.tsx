import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { useFormatters } from '../../hooks/useFormatters';
import type { Alert } from '../../services/types';
import { createThemedStyles, PRESSED_OPACITY, radii, shadows, spacing } from '../../theme';
import { ALERT_TYPE_STYLES } from './alertStyles';
import { getAlertSummary, getAlertTitle } from './alertWording';
import { useReceivedAlerts } from './useAlertList';
import { useToday } from './useToday';

export const BANNER_DURATION_MS = 6000;

interface AlertBannerProps {
  /** The alerts that arrived since the banner was last dismissed, oldest first. */
  alerts: Alert[];
  onPress: (alertId: string) => void;
  onDismiss: () => void;
}

/** Shows the newest alert, or the newest urgent one. An urgent alert stays until it is handled. */
export function AlertBanner({ alerts, onPress, onDismiss }: AlertBannerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const formatters = useFormatters();
  const today = useToday();
  const handledAlerts = useReceivedAlerts().filter(entry => entry.alert.status !== 'open');
  const openAlerts = alerts
    .filter(({ id }) => !handledAlerts.some(entry => entry.alert.id === id))
    .reverse();
  const alert = openAlerts.find(({ isUrgent }) => isUrgent) ?? openAlerts[0];
  const dismissBanner = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!alert) {
      dismissBanner();
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(`New alert: ${getAlertTitle(alert)}`);
    const timer = alert.isUrgent
      ? undefined
      : setTimeout(() => dismissBanner(), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [alert]);

  if (!alert) {
    return null;
  }
  const title = getAlertTitle(alert);
  const summary = getAlertSummary(alert, formatters, today);
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.banner, alert.isUrgent && styles.urgent, { top: insets.top + spacing.sm }]}
    >
      <Pressable
        role="button"
        aria-label={`New alert: ${title}, ${summary}`}
        onPress={() => onPress(alert.id)}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <IconTile {...ALERT_TYPE_STYLES[alert.type]} />
        <View style={styles.text}>
          <AppText variant="headline" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
            {summary}
          </AppText>
        </View>
        {openAlerts.length > 1 && <Badge label={`+${openAlerts.length - 1} more`} tone="accent" />}
      </Pressable>
      <IconButton icon={X} color="textSecondary" label="Dismiss new alert" onPress={onDismiss} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surfaceFloating,
    ...shadows.overlay,
  },
  urgent: { borderColor: colors.critical },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  text: { flex: 1, gap: 1 },
  pressed: { opacity: PRESSED_OPACITY },
}));
