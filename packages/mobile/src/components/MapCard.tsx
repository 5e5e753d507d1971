import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Coordinate } from '../helpers/distance';
import { radii } from '../theme';
import { AppMap } from './map/AppMap';

interface MapCardProps {
  label: string;
  coordinates: readonly Coordinate[];
  children: ReactNode;
}

/** A fixed map inside a scrolling screen. It takes no drags, so the screen scrolls over it. */
export function MapCard({ label, coordinates, children }: MapCardProps) {
  return (
    <AppMap
      accessibilityLabel={label}
      initialCoordinates={coordinates}
      isInteractive={false}
      style={styles.map}
    >
      {children}
    </AppMap>
  );
}

const styles = StyleSheet.create({
  map: { height: 210, borderRadius: radii.card },
});
