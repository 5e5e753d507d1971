import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Phone from 'lucide-react-native/icons/phone';

import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { Inset } from '../../../components/Inset';
import { ListRow } from '../../../components/ListRow';
import { RouteRow } from '../../../components/RouteRow';
import { getCoordinate } from '../../../helpers/distance';
import { joinDetails, VEHICLE_NOUNS } from '../../../helpers/wording';
import { useVehicleRuns } from '../../../hooks/tripQueries';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRoute } from '../../../hooks/useRoute';
import { useVehicleProgress } from '../../../hooks/useVehicleProgress';
import type { Vehicle } from '../../../services/types';
import { ActiveStopLine } from '../ActiveStopLine';
import { MapSheetLayout } from '../MapSheetLayout';
import { findNextRun } from '../runs';
import { RunStopLine } from '../RunStopLine';
import { useCallDriver } from '../useCallDriver';
import { FollowingMap } from './FollowingMap';
import { getHeadline } from './headline';
import { TripHeadline } from './TripHeadline';
import { TripStats } from './TripStats';

const SHEET_HEIGHT = 356;
const SHEET_HEIGHT_WITHOUT_STOPS = 200;

interface CurrentTripTabProps {
  vehicle: Vehicle;
}

export function CurrentTripTab({ vehicle }: CurrentTripTabProps) {
  const formatters = useFormatters();
  const progress = useVehicleProgress(vehicle);
  const { trip } = progress;
  const nextRun = findNextRun(useVehicleRuns(vehicle.id).data ?? [], progress.serverTimeMs);
  const route = useRoute(trip ? trip.routeId : (nextRun?.routeId ?? vehicle.routeId));
  const callDriver = useCallDriver(vehicle);
  const position = getCoordinate(vehicle);
  // Otherwise the tiles would only repeat the headline's "Last seen".
  const hasStats = progress.status !== 'offline' || trip !== undefined || nextRun !== undefined;

  if (!position) {
    return (
      <EmptyState
        icon={MapPinOff}
        tone="neutral"
        title="No position yet"
        message={`This ${VEHICLE_NOUNS[vehicle.mode].singular} appears on the map when its tracker first reports. Set up the tracker in the web console.`}
      />
    );
  }
  return (
    <MapSheetLayout
      preferredSheetHeight={route ? SHEET_HEIGHT : SHEET_HEIGHT_WITHOUT_STOPS}
      renderMap={padding => (
        <FollowingMap
          vehicle={vehicle}
          position={position}
          progress={progress}
          route={route}
          padding={padding}
        />
      )}
    >
      <TripHeadline headline={getHeadline({ vehicle, progress, nextRun, formatters })} />
      {hasStats && (
        <Inset>
          <TripStats vehicle={vehicle} progress={progress} route={route} />
        </Inset>
      )}
      {trip && trip.stopCount > 0 && (
        <ActiveStopLine progress={progress} mode={vehicle.mode} hidesEarlierStops />
      )}
      {!trip && nextRun && <RunStopLine run={nextRun} />}
      {route && <RouteRow route={route} />}
      {callDriver && (
        <ListRow
          title="Call driver"
          titleColor="accent"
          subtitle={joinDetails(vehicle.driverName, vehicle.driverPhone)}
          leading={<IconTile icon={Phone} tone="accent" />}
          hasChevron={false}
          hasSeparator={false}
          onPress={callDriver}
        />
      )}
    </MapSheetLayout>
  );
}
