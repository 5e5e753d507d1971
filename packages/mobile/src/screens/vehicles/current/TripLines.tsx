import { memo, useMemo } from 'react';

import { RouteLine } from '../../../components/map/RouteLine';
import { StopMarker } from '../../../components/map/StopMarker';
import { getRecords } from '../../../helpers/collections';
import { useStopsById } from '../../../hooks/useStopsById';
import type { Route, Trip } from '../../../services/types';
import { useTheme } from '../../../theme';
import { splitLine } from './mapGeometry';

interface TripLinesProps {
  route: Route | undefined;
  trip: Trip | undefined;
  nextStopIndex: number | null;
}

/** The route with its travelled part in grey, or the trace of a trip that has no route. */
export const TripLines = memo(function TripLines({ route, trip, nextStopIndex }: TripLinesProps) {
  const { colors } = useTheme();
  const stopsById = useStopsById();
  const progressMeters = trip?.progressMeters ?? 0;
  const { travelled, remaining } = useMemo(
    () => splitLine(route?.polyline ?? [], progressMeters),
    [route, progressMeters],
  );

  if (!route) {
    return trip ? <RouteLine points={trip.trace} color={colors.brand} emphasis="strong" /> : null;
  }
  const remainingStopIds = new Set(route.stopIds.slice(nextStopIndex ?? 0));
  return (
    <>
      <RouteLine points={travelled} color={colors.markerOffline} />
      <RouteLine points={remaining} color={route.color} emphasis="strong" />
      {getRecords(new Set(route.stopIds), stopsById).map(stop => (
        <StopMarker
          key={stop.id}
          coordinate={stop}
          color={remainingStopIds.has(stop.id) ? route.color : colors.markerOffline}
        />
      ))}
    </>
  );
});
