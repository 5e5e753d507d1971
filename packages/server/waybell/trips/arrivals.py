"""Today's arrivals at one stop."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from waybell.fleet.models import Stop
from waybell.fleet.plans import RunOccurrence
from waybell.fleet.timetable import get_timetable
from waybell.trips.matching.plans import get_day_range
from waybell.trips.models import MAX_TRIP_DURATION, StopEvent, StopState, Trip, TripState, convert_to_datetime
from waybell.trips.records import load_stop_events
from waybell.trips.serializers import ArrivalState

MAX_ENDED_TRIP_COUNT = 20
# A run that has not started is no longer expected this long after its planned time.
MAX_OVERDUE = timedelta(minutes=45)


@dataclass(slots=True)
class StopArrival:
    route_id: UUID | None
    run_id: UUID | None
    run_name: str | None
    vehicle_id: UUID | None
    stop_index: int
    state: ArrivalState
    planned_at: datetime | None
    trip_id: UUID | None = None
    estimated_at: datetime | None = None
    actual_at: datetime | None = None
    delay_seconds: int | None = None


def find_arrivals(stop: Stop, now: datetime) -> list[StopArrival]:
    """Return the active trips, the latest ended trips and the remaining runs of today, in time order."""
    timetable = get_timetable(stop.organization_id)
    day_start, day_end = get_day_range(timetable, timetable.get_service_date(now))
    route_ids = set(stop.route_stops.values_list("route_id", flat=True)) & timetable.routes.keys()
    route_trips = Trip.objects.filter(route_id__in=route_ids, started_at__gte=day_start - MAX_TRIP_DURATION)
    trips = [
        *route_trips.filter(state=TripState.ACTIVE).select_related("vehicle__matcher_record").defer("trace"),
        *route_trips.filter(ended_at__gte=day_start).defer("trace").order_by("-ended_at")[:MAX_ENDED_TRIP_COUNT],
    ]
    events = load_stop_events(stop.organization_id, trips)
    arrivals = [
        _build_trip_arrival(trip, event) for trip in trips for event in events[trip.id] if event.stop_id == stop.id
    ]

    started_runs = set(route_trips.filter(run__isnull=False).values_list("run_id", "service_date"))
    for route_id in route_ids:
        stop_indexes = [index for index, item in enumerate(timetable.routes[route_id].stops) if item.id == stop.id]
        for occurrence in timetable.find_occurrences(now - MAX_OVERDUE, day_end, route_id=route_id):
            if (occurrence.run.id, occurrence.service_date) not in started_runs:
                run_arrivals = (_build_run_arrival(occurrence, index) for index in stop_indexes)
                arrivals += [item for item in run_arrivals if item.planned_at and item.planned_at >= now - MAX_OVERDUE]
    return sorted(arrivals, key=lambda item: item.actual_at or item.estimated_at or item.planned_at or now)


def _build_trip_arrival(trip: Trip, event: StopEvent) -> StopArrival:
    if event.state == StopState.PENDING:
        state = ArrivalState.ARRIVING
    elif event.state == StopState.VISITED:
        state = ArrivalState.PASSED
    elif trip.state == TripState.CANCELLED and event.stop_index >= len(trip.arrival_times):
        state = ArrivalState.CANCELLED
    else:
        state = ArrivalState.SKIPPED
    delay_seconds = None
    if event.actual_at and event.planned_at:
        delay_seconds = round((event.actual_at - event.planned_at).total_seconds())
    elif state == ArrivalState.ARRIVING and (tracked_trip := trip.get_tracked_trip()):
        delay_seconds = tracked_trip.delay_seconds
    return StopArrival(
        route_id=trip.route_id,
        run_id=trip.run_id,
        run_name=trip.run_name or None,
        vehicle_id=trip.vehicle_id,
        stop_index=event.stop_index,
        state=state,
        planned_at=event.planned_at,
        trip_id=trip.id,
        estimated_at=event.estimated_at,
        actual_at=event.actual_at,
        delay_seconds=delay_seconds,
    )


def _build_run_arrival(occurrence: RunOccurrence, stop_index: int) -> StopArrival:
    return StopArrival(
        route_id=occurrence.run.route_id,
        run_id=occurrence.run.id,
        run_name=occurrence.run.name,
        vehicle_id=occurrence.vehicle_id,
        stop_index=stop_index,
        state=ArrivalState.CANCELLED if occurrence.is_cancelled else ArrivalState.SCHEDULED,
        planned_at=convert_to_datetime(occurrence.origin_timestamp + occurrence.run.stop_times[stop_index]),
    )
