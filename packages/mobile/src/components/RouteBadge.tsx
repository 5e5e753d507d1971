import { StyleSheet, View } from 'react-native';

import type { Route } from '../services/types';
import { applyOpacity, getReadableTextColor, radii, useTheme } from '../theme';
import { AppText } from './AppText';

interface RouteBadgeProps {
  route: Pick<Route, 'name' | 'shortName' | 'color'>;
  /** Matches the size of an IconTile, for the start of a list row. */
  isLarge?: boolean;
  /** Uses a tint of the route's colour, for rows about another time than now. */
  isMuted?: boolean;
}

export function RouteBadge({ route, isLarge = false, isMuted = false }: RouteBadgeProps) {
  const { colors, isDark } = useTheme();
  const backgroundColor = isMuted ? applyOpacity(route.color, isDark ? 0.35 : 0.14) : route.color;
  const label = route.shortName || route.name.slice(0, 2).toUpperCase();
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor }]}>
      <AppText
        variant={isLarge && label.length <= 3 ? 'headline' : 'caption'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={{ color: isMuted ? colors.textPrimary : getReadableTextColor(route.color) }}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    maxWidth: 72,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.tag,
  },
  large: { minWidth: 40, minHeight: 40, borderRadius: radii.field },
});
