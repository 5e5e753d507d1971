import { useMemo } from 'react';

import { Inset } from '../../../components/Inset';
import { AppMap } from '../../../components/map/AppMap';
import { RouteLine } from '../../../components/map/RouteLine';
import { StopMarker } from '../../../components/map/StopMarker';
import { VehicleMarker } from '../../../components/map/VehicleMarker';
import { Notice } from '../../../components/Notice';
import { StopLine } from '../../../components/stopLine/StopLine';
import { buildTripStopItems } from '../../../components/stopLine/stopLineItems';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRoute } from '../../../hooks/useRoute';
import type { Trip } from '../../../services/types';
import { useTheme } from '../../../theme';
import { MapSheetLayout } from '../MapSheetLayout';
import { PastTripStats } from './PastTripStats';
import { getReplayFrame, parseTrace } from './replay';
import { ReplayControls } from './ReplayControls';
import { useReplay } from './useReplay';

const SHEET_HEIGHT = 310;
const SHEET_HEIGHT_WITHOUT_STOPS = 184;

interface TripReplayProps {
  trip: Trip;
}

export function TripReplay({ trip }: TripReplayProps) {
  const { trace, stopEvents } = trip;
  const { colors } = useTheme();
  const formatters = useFormatters();
  const color = useRoute(trip.routeId)?.color ?? colors.brand;
  const replay = useReplay();
  const points = useMemo(() => parseTrace(trace), [trace]);
  const frame = getReplayFrame(points, replay.fraction);
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];

  // Memoized because playback renders ten frames a second.
  const stopItems = useMemo(
    () => buildTripStopItems(stopEvents, null, formatters),
    [stopEvents, formatters],
  );
  const stopMarkers = useMemo(
    () =>
      stopEvents.map(event => (
        <StopMarker key={event.stopIndex} coordinate={event} color={color} />
      )),
    [stopEvents, color],
  );

  return (
    <MapSheetLayout
      preferredSheetHeight={stopEvents.length > 0 ? SHEET_HEIGHT : SHEET_HEIGHT_WITHOUT_STOPS}
      renderMap={padding => (
        <AppMap
          accessibilityLabel="Map of the trip"
          initialCoordinates={points.length > 0 ? points : stopEvents}
          padding={padding}
        >
          <RouteLine points={trace} color={color} emphasis="faded" testID="trip-trace" />
          {frame && (
            <RouteLine
              points={[...trace.slice(0, frame.pointIndex + 1), [frame.lat, frame.lng]]}
              color={color}
              emphasis="strong"
            />
          )}
          {stopMarkers}
          {frame && (
            <VehicleMarker
              coordinate={frame}
              headingDeg={frame.headingDeg}
              status={frame.isMoving ? 'moving' : 'idle'}
              label={formatters.formatTime(frame.timeMs)}
              accessibilityLabel={`${trip.vehicleLabel} at ${formatters.formatTime(frame.timeMs)}`}
              isAnimated={false}
              isSelected
            />
          )}
        </AppMap>
      )}
    >
      {frame && firstPoint && lastPoint && (
        <ReplayControls
          replay={replay}
          startMs={firstPoint.timeMs}
          endMs={lastPoint.timeMs}
          frame={frame}
        />
      )}
      <Inset>
        {!frame && <Notice message="The path of this trip is not available." />}
        <PastTripStats trip={trip} />
        {trip.state === 'cancelled' && (
          <Notice tone="caution" message="This trip ended before its last stop." />
        )}
      </Inset>
      <StopLine items={stopItems} />
    </MapSheetLayout>
  );
}
