import { memo } from 'react';

import { StatRow } from '../../../components/StatRow';
import { StatTile } from '../../../components/StatTile';
import { getStopPunctuality } from '../../../helpers/punctuality';
import { measureDuration } from '../../../helpers/units';
import { useFormatters } from '../../../hooks/useFormatters';
import type { StopEvent, Trip } from '../../../services/types';

interface PastTripStatsProps {
  trip: Trip;
}

function isOnTime({ plannedAt, actualAt }: StopEvent): boolean {
  return (
    plannedAt !== null &&
    actualAt !== null &&
    getStopPunctuality(plannedAt, actualAt).kind === 'onTime'
  );
}

export const PastTripStats = memo(function PastTripStats({ trip }: PastTripStatsProps) {
  const { measureDistance } = useFormatters();
  const { stopEvents } = trip;
  const durationSeconds =
    (Date.parse(trip.endedAt ?? trip.startedAt) - Date.parse(trip.startedAt)) / 1000;
  const hasTimetable = stopEvents.some(event => event.plannedAt !== null);
  return (
    <StatRow>
      <StatTile label="Duration" {...measureDuration(durationSeconds)} />
      <StatTile label="Distance" {...measureDistance(trip.distanceMeters)} />
      {stopEvents.length > 0 && (
        <StatTile
          label={hasTimetable ? 'On time' : 'Stops'}
          value={
            stopEvents.filter(hasTimetable ? isOnTime : event => event.state === 'visited').length
          }
          unit={`of ${stopEvents.length}`}
        />
      )}
    </StatRow>
  );
});
