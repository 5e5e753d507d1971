import History from 'lucide-react-native/icons/history';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { RefreshableList } from '../../../components/RefreshableList';
import { SectionHeader } from '../../../components/SectionHeader';
import { groupItems } from '../../../helpers/collections';
import { VEHICLE_NOUNS } from '../../../helpers/wording';
import { usePastTrips } from '../../../hooks/tripQueries';
import { useFormatters } from '../../../hooks/useFormatters';
import type { TripSummary, Vehicle } from '../../../services/types';
import { PastTripRow } from './PastTripRow';

interface PastTripsTabProps {
  vehicle: Vehicle;
}

export function PastTripsTab({ vehicle }: PastTripsTabProps) {
  const { formatDay } = useFormatters();
  const tripsQuery = usePastTrips(vehicle.id);

  /** A string is a date heading. */
  const insertDateHeadings = (trips: TripSummary[]): (string | TripSummary)[] =>
    [...groupItems(trips, trip => formatDay(trip.startedAt))].flatMap(([day, dayTrips]) => [
      day,
      ...dayTrips,
    ]);

  const loadNextPage = () => {
    if (tripsQuery.hasNextPage) {
      void tripsQuery.fetchNextPage({ cancelRefetch: false });
    }
  };

  const renderFooter = () => {
    if (tripsQuery.isFetchNextPageError && !tripsQuery.isFetchingNextPage) {
      return <ErrorState subject="earlier trips" isCompact onRetry={loadNextPage} />;
    }
    return tripsQuery.hasNextPage ? <ListSkeleton rowCount={2} /> : null;
  };

  return (
    <QueryBoundary query={tripsQuery} subject="past trips">
      {trips => (
        <RefreshableList
          data={insertDateHeadings(trips)}
          keyExtractor={item => (typeof item === 'string' ? item : item.id)}
          getItemType={item => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? <SectionHeader title={item} /> : <PastTripRow trip={item} />
          }
          onRefresh={tripsQuery.refetch}
          onEndReached={loadNextPage}
          ListFooterComponent={renderFooter()}
          emptyState={
            <EmptyState
              icon={History}
              title="No past trips"
              message={`This ${VEHICLE_NOUNS[vehicle.mode].singular}’s finished trips appear here.`}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
