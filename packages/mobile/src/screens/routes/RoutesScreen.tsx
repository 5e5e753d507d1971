import RouteIcon from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { Inset } from '../../components/Inset';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RefreshableList } from '../../components/RefreshableList';
import { RouteRow } from '../../components/RouteRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SetupState } from '../../components/SetupState';
import { getPunctuality } from '../../helpers/punctuality';
import { useActiveTrips } from '../../hooks/useActiveTrips';
import { useRefresh } from '../../hooks/useRefresh';
import { useRoutes } from '../../hooks/useRoutes';
import { useSearchResults } from '../../hooks/useSearchResults';
import type { Route, TripSummary } from '../../services/types';

type ActivityByRouteId = Record<string, { runningCount: number; lateCount: number }>;

function countTripsByRoute(trips: TripSummary[]): ActivityByRouteId {
  const activityByRouteId: ActivityByRouteId = {};
  for (const { routeId, delaySeconds } of trips) {
    if (routeId !== null) {
      const activity = (activityByRouteId[routeId] ??= { runningCount: 0, lateCount: 0 });
      activity.runningCount += 1;
      activity.lateCount += getPunctuality(delaySeconds ?? 0).kind === 'late' ? 1 : 0;
    }
  }
  return activityByRouteId;
}

const getSearchableText = (route: Route): string => `${route.shortName} ${route.name}`;

export function RoutesScreen() {
  const routesQuery = useRoutes();
  const activityByRouteId = useActiveTrips(countTripsByRoute).data;
  const refresh = useRefresh();
  const [searchText, setSearchText] = useState('');
  const routes = useSearchResults(routesQuery.data, searchText, getSearchableText);
  const hasRoutes = routesQuery.data?.length !== 0;

  const renderActivity = (route: Route) => {
    const activity = activityByRouteId?.[route.id];
    if (!activity) {
      return null;
    }
    return activity.lateCount > 0 ? (
      <Badge tone="critical" label={`${activity.lateCount} late`} />
    ) : (
      <Badge tone="positive" label={`${activity.runningCount} running`} />
    );
  };

  return (
    <Screen>
      <ScreenHeader title="Routes" />
      {hasRoutes && (
        <Inset>
          <SearchField
            placeholder="Search routes"
            value={searchText}
            onChangeText={setSearchText}
          />
        </Inset>
      )}
      <QueryBoundary query={routesQuery} subject="routes">
        {() => (
          <RefreshableList
            scrollResetKey={searchText}
            data={routes}
            keyExtractor={route => route.id}
            renderItem={({ item: route }) => (
              <RouteRow route={route} trailing={renderActivity(route)} />
            )}
            onRefresh={refresh}
            emptyState={
              hasRoutes ? (
                <EmptyState
                  icon={SearchX}
                  title="No routes match"
                  message="Check the spelling, or search by route number."
                  action={{ label: 'Show all routes', onPress: () => setSearchText('') }}
                />
              ) : (
                <SetupState
                  icon={RouteIcon}
                  title="No routes yet"
                  adminMessage="Add routes or import a timetable in the web console."
                />
              )
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
