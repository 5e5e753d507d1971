import { StyleSheet } from 'react-native';

import { AppMap } from '../../components/map/AppMap';
import { PinMarker } from '../../components/map/PinMarker';
import { RouteLine } from '../../components/map/RouteLine';
import type { Coordinate } from '../../helpers/distance';
import { useRoute } from '../../hooks/useRoute';
import type { Alert } from '../../services/types';
import { radii, useTheme } from '../../theme';

export const ALERT_MAP_HEIGHT = 170;

const PIN_LABELS: Partial<Record<Alert['type'], string>> = {
  signal_lost: 'Last seen here',
  student_not_alighted: 'Trip ended here',
};

const METERS_PER_DEGREE_LATITUDE = 111_320;

/** Widens the view by the distance from the route, so that the route's line is in it. */
function getVisibleCoordinates(center: Coordinate, radiusMeters: number | undefined): Coordinate[] {
  if (radiusMeters === undefined) {
    return [center];
  }
  const radiusDeg = radiusMeters / METERS_PER_DEGREE_LATITUDE;
  return [-radiusDeg, radiusDeg].map(offsetDeg => ({ ...center, lat: center.lat + offsetDeg }));
}

interface AlertMapProps {
  alert: Alert;
}

export function AlertMap({ alert }: AlertMapProps) {
  const { colors } = useTheme();
  const route = useRoute(alert.routeId);
  const { lat, lng } = alert;
  if (lat === null || lng === null) {
    return null;
  }
  const label = PIN_LABELS[alert.type] ?? 'Happened here';
  return (
    <AppMap
      accessibilityLabel="Map of where it happened"
      initialCoordinates={getVisibleCoordinates({ lat, lng }, alert.details.distanceMeters)}
      isInteractive={false}
      style={styles.map}
    >
      {route && <RouteLine points={route.polyline} color={route.color} />}
      <PinMarker
        coordinate={{ lat, lng }}
        color={colors.critical}
        label={label}
        accessibilityLabel={label}
      />
    </AppMap>
  );
}

const styles = StyleSheet.create({
  map: { height: ALERT_MAP_HEIGHT, borderRadius: radii.card },
});
