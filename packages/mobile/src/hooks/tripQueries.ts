// Query hooks for trips, runs, timetables, attendance and arrivals.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { readData } from '../services/api/readData';
import { useApi } from './useApi';
import { useIsScreenFocused } from './useIsScreenFocused';

/** The socket carries only the next stop's estimate. The server computes later stops on request. */
const ESTIMATE_REFETCH_INTERVAL_MS = 10_000;
const PAST_TRIP_PAGE_SIZE = 30;

export function useTrip(tripId: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['trips', 'detail', tripId],
    queryFn: ({ signal }) =>
      readData(api.GET('/trips/{id}', { params: { path: { id: tripId ?? '' } }, signal })),
    enabled: tripId !== undefined,
    subscribed: useIsScreenFocused(),
    staleTime: ESTIMATE_REFETCH_INTERVAL_MS,
    refetchInterval: query => query.state.data?.state === 'active' && ESTIMATE_REFETCH_INTERVAL_MS,
  });
}

/** The vehicle's ended trips, newest first. */
export function usePastTrips(vehicleId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['trips', 'past', vehicleId],
    queryFn: ({ pageParam, signal }) =>
      readData(
        api.GET('/trips', {
          params: {
            query: {
              vehicleId,
              state: ['completed', 'cancelled'],
              pageSize: PAST_TRIP_PAGE_SIZE,
              cursor: pageParam ?? undefined,
            },
          },
          signal,
        }),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.next,
    select: data => data.pages.flatMap(page => page.results),
    subscribed: useIsScreenFocused(),
  });
}

/** Today's runs, plus the next run if none remains today. */
export function useVehicleRuns(vehicleId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['trips', 'runs', vehicleId],
    queryFn: ({ signal }) =>
      readData(api.GET('/vehicles/{id}/runs', { params: { path: { id: vehicleId } }, signal })),
    subscribed: useIsScreenFocused(),
    staleTime: ESTIMATE_REFETCH_INTERVAL_MS,
  });
}

export function useSchedules(routeId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['schedules', routeId],
    queryFn: ({ signal }) =>
      readData(api.GET('/schedules', { params: { query: { routeId } }, signal })),
    subscribed: useIsScreenFocused(),
  });
}

export function useAttendance(tripId: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['attendance', 'trip', tripId],
    queryFn: ({ signal }) =>
      readData(api.GET('/attendance', { params: { query: { tripId } }, signal })),
    enabled: tripId !== undefined,
    subscribed: useIsScreenFocused(),
  });
}

export function useStopArrivals(stopId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['stops', stopId, 'arrivals'],
    queryFn: ({ signal }) =>
      readData(api.GET('/stops/{id}/arrivals', { params: { path: { id: stopId } }, signal })),
    subscribed: useIsScreenFocused(),
    staleTime: ESTIMATE_REFETCH_INTERVAL_MS,
    refetchInterval: ESTIMATE_REFETCH_INTERVAL_MS,
  });
}
