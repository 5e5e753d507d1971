import { Inset } from '../../../components/Inset';
import { Notice } from '../../../components/Notice';
import { SummaryCard } from '../../../components/SummaryCard';
import { getPunctuality } from '../../../helpers/punctuality';
import { VEHICLE_STATUS_STYLES } from '../../../helpers/vehicleStatus';
import { formatCount, formatLastSeen, joinDetails } from '../../../helpers/wording';
import { useTrip } from '../../../hooks/tripQueries';
import { useFormatters } from '../../../hooks/useFormatters';
import { useVehicleProgress } from '../../../hooks/useVehicleProgress';
import type { TripSummary, Vehicle } from '../../../services/types';
import { ActiveStopLine } from '../ActiveStopLine';
import { getTripName } from '../runs';

interface ActiveTripScheduleProps {
  vehicle: Vehicle;
  trip: TripSummary;
}

export function ActiveTripSchedule({ vehicle, trip }: ActiveTripScheduleProps) {
  const formatters = useFormatters();
  const progress = useVehicleProgress(vehicle);
  const stopEvents = useTrip(trip.id).data?.stopEvents ?? [];
  const plannedStartAt = stopEvents[0]?.plannedAt;
  const plannedEndAt = stopEvents.at(-1)?.plannedAt;
  const isOffline = progress.status === 'offline';

  return (
    <>
      <Inset>
        <SummaryCard
          title={getTripName(trip)}
          subtitle={joinDetails(
            plannedStartAt && plannedEndAt
              ? formatters.formatTimeRange(plannedStartAt, plannedEndAt)
              : `Started ${formatters.formatTime(trip.startedAt)}`,
            `${trip.nextStopIndex ?? trip.stopCount}\u00A0of\u00A0${formatCount(trip.stopCount, 'stop')} done`,
          )}
          status={
            isOffline || trip.delaySeconds === null
              ? VEHICLE_STATUS_STYLES[progress.status]
              : getPunctuality(trip.delaySeconds)
          }
        />
        {isOffline && (
          <Notice
            message={`${formatLastSeen(vehicle.lastUpdate, formatters)}. Expected times return with the signal.`}
          />
        )}
      </Inset>
      <ActiveStopLine progress={progress} mode={vehicle.mode} />
    </>
  );
}
