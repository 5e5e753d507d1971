import { StatRow } from '../../../components/StatRow';
import { StatTile } from '../../../components/StatTile';
import { measureAge, NO_MEASUREMENT } from '../../../helpers/units';
import { useAttendance } from '../../../hooks/tripQueries';
import { useFormatters } from '../../../hooks/useFormatters';
import type { VehicleProgress } from '../../../hooks/useVehicleProgress';
import type { Route, Vehicle } from '../../../services/types';
import { summarizeAttendance } from '../attendance/attendanceSummary';

interface TripStatsProps {
  vehicle: Vehicle;
  progress: VehicleProgress;
  route: Route | undefined;
}

export function TripStats({ vehicle, progress, route }: TripStatsProps) {
  const { trip, estimate, status, serverTimeMs } = progress;
  const formatters = useFormatters();
  const scans = useAttendance(vehicle.mode === 'school' ? trip?.id : undefined).data ?? [];
  const age =
    vehicle.lastUpdate === null
      ? NO_MEASUREMENT
      : measureAge(serverTimeMs - Date.parse(vehicle.lastUpdate));

  return (
    <StatRow>
      {estimate && (
        <StatTile label="Distance" {...formatters.measureDistance(estimate.distanceMeters)} />
      )}
      <StatTile
        label="Speed"
        {...(status === 'offline' ? NO_MEASUREMENT : formatters.measureSpeed(vehicle.speedKmh))}
      />
      {/* Without a scan the count is unknown, not zero: the bus may have no card reader. */}
      {scans.length > 0 ? (
        <StatTile
          label={route?.scansBoardingOnly ? 'Boarded' : 'On board'}
          value={summarizeAttendance(scans).refsWithoutExit.size}
        />
      ) : (
        <StatTile label="Updated" {...age} />
      )}
    </StatRow>
  );
}
