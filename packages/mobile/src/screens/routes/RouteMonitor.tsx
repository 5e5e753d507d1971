import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Inset } from '../../components/Inset';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowList } from '../../components/RowList';
import { SectionHeader } from '../../components/SectionHeader';
import { StatRow } from '../../components/StatRow';
import { StatTile } from '../../components/StatTile';
import { StopLine } from '../../components/stopLine/StopLine';
import { buildPlannedStopItems } from '../../components/stopLine/stopLineItems';
import { VEHICLE_ICONS } from '../../components/vehicleIcons';
import { formatTime } from '../../helpers/time';
import { NO_MEASUREMENT } from '../../helpers/units';
import { VEHICLE_NOUNS } from '../../helpers/wording';
import { useSchedules } from '../../hooks/tripQueries';
import { useExpandableRows } from '../../hooks/useExpandableRows';
import { useOrganization } from '../../hooks/useOrganization';
import { useRefresh } from '../../hooks/useRefresh';
import { useStopsById } from '../../hooks/useStopsById';
import { getServerTime } from '../../services/serverClock';
import type { Route } from '../../services/types';
import { RouteMap } from './RouteMap';
import { RunRow } from './RunRow';
import { groupSchedulesByRun, rotateRunsToTime } from './timetable';
import { useVehicleTable } from './useVehicleTable';
import { VehicleTableHeader } from './VehicleTableHeader';
import { VehicleTableRow } from './VehicleTableRow';

interface RouteMonitorProps {
  route: Route;
}

export function RouteMonitor({ route }: RouteMonitorProps) {
  const nouns = VEHICLE_NOUNS[route.mode];
  const refresh = useRefresh();
  const stopsById = useStopsById();
  const { vehiclesQuery, rows, sort, sortByColumn, holdOrder, releaseOrder } = useVehicleTable(
    route.id,
  );
  const schedulesQuery = useSchedules(route.id);
  const { utcOffsetMinutes } = useOrganization();
  const runs = useMemo(() => {
    const clockTime = formatTime(getServerTime(), { uses24HourClock: true, utcOffsetMinutes });
    return rotateRunsToTime(groupSchedulesByRun(schedulesQuery.data ?? []), clockTime);
  }, [schedulesQuery.data, utcOffsetMinutes]);
  const runRows = useExpandableRows(runs, run => (
    <RunRow key={run.runId} routeId={route.id} run={run} />
  ));
  const stopItems = useMemo(
    () =>
      buildPlannedStopItems(
        route.stopIds.map(stopId => ({ stopId, time: null })),
        stopsById,
      ),
    [route.stopIds, stopsById],
  );

  const header = (
    <Inset>
      <RouteMap route={route} vehicles={vehiclesQuery.data ?? []} />
      <StatRow>
        <StatTile
          label={nouns.pluralTitle}
          value={vehiclesQuery.data?.length ?? NO_MEASUREMENT.value}
        />
        <StatTile label="Stops" value={new Set(route.stopIds).size} />
        <StatTile label="Schedules" value={route.runCount} />
      </StatRow>
    </Inset>
  );

  return (
    <View
      testID="route-monitor"
      style={styles.monitor}
      onTouchStart={holdOrder}
      onTouchEnd={releaseOrder}
      onTouchCancel={releaseOrder}
    >
      <RowList header={header} onRefresh={refresh} onScroll={releaseOrder}>
        <QueryBoundary query={vehiclesQuery} subject={nouns.plural} isCompact>
          {() =>
            rows.length > 0 ? (
              <VehicleTableHeader vehicleTitle={nouns.title} sort={sort} onSort={sortByColumn} />
            ) : (
              <EmptyState
                isCompact
                icon={VEHICLE_ICONS[route.mode]}
                title={`No ${nouns.plural} on this route`}
                message={`Assign ${nouns.plural} to it in the web console.`}
              />
            )
          }
        </QueryBoundary>
        {rows.map(row => (
          <VehicleTableRow key={row.vehicleId} row={row} />
        ))}

        <SectionHeader title="Schedules" />
        <QueryBoundary query={schedulesQuery} subject="schedules" isCompact>
          {() =>
            runs.length === 0 && (
              <Inset>
                <Notice message="This route has no timetable. Add its runs in the web console." />
              </Inset>
            )
          }
        </QueryBoundary>
        {runRows}

        {stopItems.length > 0 && <SectionHeader title="Stops" />}
        <StopLine items={stopItems} />
      </RowList>
    </View>
  );
}

const styles = StyleSheet.create({
  monitor: { flex: 1 },
});
