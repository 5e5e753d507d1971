import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { usePlatform } from '../../hooks/usePlatform';
import { useSettings } from '../../hooks/useSettings';
import type { AlertCategory } from '../../services/types';
import { spacing } from '../../theme';

const CATEGORIES: { category: AlertCategory; title: string; subtitle: string }[] = [
  { category: 'vehicle', title: 'Vehicles', subtitle: 'SOS, speeding, delays, lost signal' },
  { category: 'user', title: 'Users', subtitle: 'Locked sign-ins' },
  { category: 'expiry', title: 'Expiry', subtitle: 'Insurance, permits, inspections' },
];

export function NotificationSettings() {
  const { settings, updateSettings } = useSettings();
  const { location } = usePlatform();
  const hasPermission = useHasNotificationPermission();

  const setCategoryEnabled = (category: AlertCategory, isEnabled: boolean) => {
    const otherCategories = settings.pushCategories.filter(other => other !== category);
    updateSettings({
      pushCategories: isEnabled ? [...otherCategories, category] : otherCategories,
    });
  };

  return (
    <>
      <SectionHeader title="Notify me about" />
      {CATEGORIES.map(({ category, title, subtitle }) => (
        <SwitchRow
          key={category}
          title={title}
          subtitle={subtitle}
          value={settings.pushCategories.includes(category)}
          onValueChange={isEnabled => setCategoryEnabled(category, isEnabled)}
        />
      ))}
      <View style={styles.notes}>
        {!hasPermission && (
          <Notice
            tone="caution"
            icon={BellOff}
            message="Notifications are turned off for Waybell on this phone."
            action={{ label: 'Open settings', onPress: () => void location.openSettings() }}
          />
        )}
        <AppText variant="footnote" color="textSecondary">
          Notifications arrive only while Waybell is running. Urgent alerts, such as an SOS, are
          also sent by e-mail.
        </AppText>
      </View>
    </>
  );
}

/** Rechecks when the user returns from the system settings. */
function useHasNotificationPermission(): boolean {
  const { notifications } = usePlatform();
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    const checkPermission = () => void notifications.hasPermission().then(setHasPermission);
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [notifications]);

  return hasPermission;
}

const styles = StyleSheet.create({
  notes: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
});
