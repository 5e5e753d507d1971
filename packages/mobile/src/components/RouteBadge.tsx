import { StyleSheet, View } from 'react-native';

import type { Route } from '../services/types';
import { getReadableTextColor, radii } from '../theme';
import { AppText } from './AppText';

interface RouteBadgeProps {
  route: Pick<Route, 'name' | 'shortName' | 'color'>;
  /** Matches the size of an IconTile, for the start of a list row. */
  isLarge?: boolean;
}

export function RouteBadge({ route, isLarge = false }: RouteBadgeProps) {
  const label = route.shortName || route.name.slice(0, 2).toUpperCase();
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor: route.color }]}>
      <AppText
        variant={isLarge && label.length <= 3 ? 'headline' : 'caption'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={{ color: getReadableTextColor(route.color) }}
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
