import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { LargeTitle } from '../../components/LargeTitle';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RefreshableList } from '../../components/RefreshableList';
import { RouteFilterChip } from '../../components/RouteFilterChip';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SetupState } from '../../components/SetupState';
import { useRefresh } from '../../hooks/useRefresh';
import { useRoutes } from '../../hooks/useRoutes';
import { useSearchResults } from '../../hooks/useSearchResults';
import { useStops } from '../../hooks/useStops';
import type { Stop, StopKind } from '../../services/types';
import { spacing } from '../../theme';
import { STOP_KIND_STYLES, STOP_KINDS } from './stopKinds';
import { StopRow } from './StopRow';

const getStopName = (stop: Stop): string => stop.name;
const getStopId = (stop: Stop): string => stop.id;
const renderStop = ({ item }: { item: Stop }) => <StopRow stop={item} />;

export function StopsScreen() {
  const stopsQuery = useStops();
  const allStops = stopsQuery.data;
  const routes = useRoutes().data ?? [];
  const refresh = useRefresh();
  const [searchText, setSearchText] = useState('');
  const [selectedRouteId, setSelectedRouteId] = useState<string | null>(null);
  const [kind, setKind] = useState<StopKind | null>(null);

  // A route of the other mode, or a deleted one, stops filtering.
  const routeId = routes.find(({ id }) => id === selectedRouteId)?.id ?? null;

  const deferredSearchText = useDeferredValue(searchText);
  const stops = useSearchResults(allStops, deferredSearchText, getStopName).filter(
    stop =>
      (kind === null || stop.kind === kind) &&
      (routeId === null || stop.routeIds.includes(routeId)),
  );
  const hasStops = allStops?.length !== 0;

  const clearFilters = () => {
    setSearchText('');
    setSelectedRouteId(null);
    setKind(null);
  };

  return (
    <Screen>
      <LargeTitle title="Stops" />
      {hasStops && (
        <>
          <View style={styles.search}>
            <SearchField
              placeholder="Search stops"
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          <ChipRow>
            <RouteFilterChip routeId={routeId} onChange={setSelectedRouteId} />
            {STOP_KINDS.map(option => (
              <Chip
                key={option}
                role="checkbox"
                label={STOP_KIND_STYLES[option].pluralLabel}
                isSelected={option === kind}
                onPress={() => setKind(option === kind ? null : option)}
              />
            ))}
          </ChipRow>
        </>
      )}
      <QueryBoundary query={stopsQuery} subject="stops">
        {() => (
          <RefreshableList
            scrollResetKey={[deferredSearchText, routeId, kind].join()}
            data={stops}
            keyExtractor={getStopId}
            renderItem={renderStop}
            onRefresh={refresh}
            emptyState={
              hasStops ? (
                <EmptyState
                  icon={SearchX}
                  title="No stops match"
                  message="Check the spelling, or remove a filter."
                  action={{ label: 'Show all stops', onPress: clearFilters }}
                />
              ) : (
                <SetupState
                  icon={MapPin}
                  title="No stops yet"
                  adminMessage="Add stops or import a timetable in the web console."
                />
              )
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
