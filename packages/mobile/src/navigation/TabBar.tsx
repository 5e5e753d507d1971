import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Menu from 'lucide-react-native/icons/menu';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { useOpenAlertCount } from '../screens/alerts/useOpenAlertCount';
import { createThemedStyles, PRESSED_OPACITY, radii, spacing } from '../theme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Map: MapIcon,
  Stops: MapPin,
  Alerts: Bell,
  Menu,
};
const MAX_BADGE_COUNT = 99;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const openAlertCount = useOpenAlertCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        const badgeCount = name === 'Alerts' ? openAlertCount : 0;
        const selectTab = () => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={badgeCount > 0 ? `${name}, ${badgeCount} open` : name}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={selectTab}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <Icon icon={TAB_ICONS[name]} size={24} color={color} />
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
              {name}
            </AppText>
            {badgeCount > 0 && (
              <View style={styles.badge}>
                <AppText variant="caption" color="canvas" isTabular allowFontScaling={false}>
                  {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                </AppText>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.canvas,
    borderTopColor: colors.separator,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    marginLeft: spacing.xs,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.critical,
  },
}));
