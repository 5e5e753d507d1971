import { useState } from 'react';
import { type LayoutChangeEvent, type StyleProp, View, type ViewStyle } from 'react-native';

import { usePlatform } from '../../hooks/usePlatform';
import { createThemedStyles } from '../../theme';
import { MapUnavailableNotice } from './MapUnavailableNotice';
import type { Size } from './projection';
import { SizedMap } from './SizedMap';
import type { MapContentProps } from './types';

export type { AppMapHandle } from './types';

interface AppMapProps extends MapContentProps {
  accessibilityLabel: string;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
}

/** The themed map. It is mounted after layout, because its first camera depends on its size. */
export function AppMap({ style, accessibilityLabel, ...mapProps }: AppMapProps) {
  const styles = useStyles();
  const { isAvailable } = usePlatform().map;
  const [size, setSize] = useState<Size>();

  function storeSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.container, style ?? styles.fill]}
      onLayout={storeSize}
    >
      {!isAvailable && <MapUnavailableNotice padding={mapProps.padding} />}
      {isAvailable && size && <SizedMap {...mapProps} size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  container: { overflow: 'hidden', backgroundColor: theme.colors.surfaceMuted },
  fill: { flex: 1 },
}));
