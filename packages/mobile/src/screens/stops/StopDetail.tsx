import { useCallback } from 'react';

import { Inset } from '../../components/Inset';
import { LiveVehicleMarker } from '../../components/LiveVehicleMarker';
import { PinMarker } from '../../components/map/PinMarker';
import { RouteLine } from '../../components/map/RouteLine';
import { MapCard } from '../../components/MapCard';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RouteRow } from '../../components/RouteRow';
import { RowList } from '../../components/RowList';
import { SectionHeader } from '../../components/SectionHeader';
import { VehicleRow } from '../../components/VehicleRow';
import { servesRoute } from '../../helpers/routeVehicles';
import { VEHICLE_NOUNS } from '../../helpers/wording';
import { useStopArrivals } from '../../hooks/tripQueries';
import { useExpandableRows } from '../../hooks/useExpandableRows';
import { useMode } from '../../hooks/useMode';
import { useRefresh } from '../../hooks/useRefresh';
import { useServerTime } from '../../hooks/useServerTime';
import { useVehicles } from '../../hooks/useVehicles';
import type { Stop, StopArrival, Vehicle } from '../../services/types';
import { useTheme } from '../../theme';
import { ArrivingRow } from './ArrivingRow';
import { groupArrivals } from './arrivals';
import { useStopRoutes } from './useStopRoutes';
import { VisitRow } from './VisitRow';

const REGROUP_INTERVAL_MS = 30_000;

interface StopDetailProps {
  stop: Stop;
}

const getArrivalKey = ({ tripId, runId, stopIndex, plannedAt }: StopArrival): string =>
  [tripId ?? runId, stopIndex, plannedAt].join();

export function StopDetail({ stop }: StopDetailProps) {
  const { colors } = useTheme();
  const nouns = VEHICLE_NOUNS[useMode().mode];
  const refresh = useRefresh();
  const routes = useStopRoutes(stop);
  const serverTimeMs = useServerTime(REGROUP_INTERVAL_MS);
  const arrivalsQuery = useStopArrivals(stop.id);
  const { arriving, later, earlier } = groupArrivals(
    arrivalsQuery.data ?? [],
    routes.map(route => route.id),
    serverTimeMs,
  );
  const selectServingIds = useCallback(
    (vehicles: Vehicle[]) =>
      vehicles
        .filter(vehicle => stop.routeIds.some(routeId => servesRoute(vehicle, routeId)))
        .map(({ id }) => id),
    [stop.routeIds],
  );
  const vehicleIds = useVehicles(selectServingIds).data ?? [];
  const otherVehicleIds = vehicleIds.filter(
    id => !arriving.some(arrival => arrival.vehicleId === id),
  );

  const renderVisit = (visit: StopArrival) => (
    <VisitRow key={getArrivalKey(visit)} visit={visit} serverTimeMs={serverTimeMs} />
  );
  const laterRows = useExpandableRows(later, renderVisit);
  const earlierRows = useExpandableRows(earlier, renderVisit);

  const header = (
    <Inset>
      <MapCard label={`Map of ${stop.name}`} coordinates={[stop]}>
        {routes.map(route => (
          <RouteLine key={route.id} points={route.polyline} color={route.color} />
        ))}
        <PinMarker
          coordinate={stop}
          color={colors.brand}

          accessibilityLabel={stop.name}
        />
        {vehicleIds.map(vehicleId => (
          <LiveVehicleMarker key={vehicleId} vehicleId={vehicleId} />
        ))}
      </MapCard>
      {routes.length === 0 && (
        <Notice message="No route serves this stop yet. Add it to a route in the web console." />
      )}
    </Inset>
  );

  return (
    <RowList header={header} onRefresh={refresh}>
      {routes.length > 0 && [
        <SectionHeader key="header" title="Arriving" />,
        <QueryBoundary key="state" query={arrivalsQuery} subject="arrivals" isCompact>
          {() =>
            arriving.length === 0 && (
              <Inset>
                <Notice message={`No ${nouns.singular} is on its way here right now.`} />
              </Inset>
            )
          }
        </QueryBoundary>,
      ]}
      {arriving.map(arrival => (
        <ArrivingRow key={getArrivalKey(arrival)} arrival={arrival} stop={stop} />
      ))}
      {routes.length > 0 && <SectionHeader title="Routes" />}
      {routes.map(route => (
        <RouteRow key={route.id} route={route} />
      ))}
      {later.length > 0 && <SectionHeader title="Later today" />}
      {laterRows}
      {earlier.length > 0 && <SectionHeader title="Earlier today" />}
      {earlierRows}
      {otherVehicleIds.length > 0 && (
        <SectionHeader
          title={`${arriving.length > 0 ? 'Other ' : ''}${nouns.plural} serving this stop`}
        />
      )}
      {otherVehicleIds.map(vehicleId => (
        <VehicleRow key={vehicleId} vehicleId={vehicleId} />
      ))}
    </RowList>
  );
}
