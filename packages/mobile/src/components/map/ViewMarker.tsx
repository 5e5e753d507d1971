// A marker drawn from child views. Google Maps shows a snapshot of them, not the live views.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MarkerProps } from '../../platform/map/types';
import { usePlatform } from '../../hooks/usePlatform';
import { useTheme } from '../../theme';

/** Long enough for the children to be laid out and drawn before the snapshot is frozen. */
const SNAPSHOT_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface ViewMarkerProps extends Omit<MarkerProps, 'tracksViewChanges' | 'anchor'> {
  width: number;
  height: number;
  anchor?: MarkerProps['anchor'];
  /** Must change whenever the children look different, so that the snapshot is retaken. */
  appearanceKey: string;
}

export function ViewMarker({
  width,
  height,
  anchor = CENTER_ANCHOR,
  appearanceKey,
  children,
  ...markerProps
}: ViewMarkerProps) {
  const { Marker } = usePlatform().map;
  const snapshotKey = `${useTheme().isDark}:${appearanceKey}`;
  const [frozenKey, setFrozenKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => {
      setFrozenKey(snapshotKey);
    }, SNAPSHOT_DURATION_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [snapshotKey]);

  return (
    <Marker {...markerProps} anchor={anchor} tracksViewChanges={frozenKey !== snapshotKey}>
      <View collapsable={false} style={[styles.root, { width, height }]}>
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  root: { alignItems: 'center', justifyContent: 'center' },
});
