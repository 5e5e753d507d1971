import { memo } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useSettings } from '../../../hooks/useSettings';
import { useTheme } from '../../../theme';
import { BASE_MAP_COLORS } from '../../../theme/mapColors';

interface HeaderScrimProps {
  height: number;
}

/** Fades the map under the status bar and the controls, so that both stay legible. */
export const HeaderScrim = memo(function HeaderScrim({ height }: HeaderScrimProps) {
  const { colors, isDark } = useTheme();
  const isSatellite = useSettings().settings.mapType === 'satellite';
  const isFocused = useIsScreenFocused();
  // The inset is zero while the "Last updated" bar lies under the status bar.
  const isUnderStatusBar = useSafeAreaInsets().top > 0;
  const color = isSatellite ? colors.black : BASE_MAP_COLORS[isDark ? 'dark' : 'light'].land;

  return (
    <View style={styles.scrim}>
      {isSatellite && isFocused && isUnderStatusBar && <StatusBar barStyle="light-content" />}
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="header-scrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={isSatellite ? 0.6 : 0.94} />
            <Stop offset="0.7" stopColor={color} stopOpacity={isSatellite ? 0.3 : 0.72} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#header-scrim)" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
