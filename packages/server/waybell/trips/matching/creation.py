"""Creates a trip from the start that was chosen for it."""

from bisect import bisect_right

from waybell.trips.matching.following import ARRIVAL_MARGIN_METERS, advance_to_distance, follow_route
from waybell.trips.matching.line import measure_meters
from waybell.trips.matching.plans import TripPlan
from waybell.trips.matching.starting import Start
from waybell.trips.matching.state import TrackedTrip

# Estimates the departure time between a fix at the first stop and the following fix.
DEPARTURE_METERS_PER_SECOND = 6
# A trip's trace begins with the last fix before its departure, unless that fix is older than this.
MAX_DEPARTURE_FIX_AGE_SECONDS = 120
# A vehicle that joins the route later than this after waiting at the first stop has an unknown departure time.
MAX_EXIT_DETOUR_SECONDS = 300


def create_trip(start: Start) -> TrackedTrip:
    """Return the trip as it is after the last fix of the path."""
    line, path = start.plan.line, start.path
    first_fix = path.fixes[0]
    if path.is_from_first_stop and not path.is_waiting:
        travel_seconds = measure_meters(line.stops[0], path.fixes[1]) / DEPARTURE_METERS_PER_SECOND
        first_fix = first_fix._replace(timestamp=max(first_fix.timestamp, path.fixes[1].timestamp - travel_seconds))
    trip = TrackedTrip(
        started_at=max(path.fixes[0].timestamp, first_fix.timestamp - MAX_DEPARTURE_FIX_AGE_SECONDS),
        matched_fix=first_fix,
        progress_at=first_fix.timestamp,
        has_departed=not path.is_waiting,
        progress_meters=path.start_meters,
        checkpoint_meters=path.start_meters,
    )
    assign_plan(trip, start.plan)
    if path.is_waiting:
        return trip

    if path.is_from_first_stop:
        trip.arrival_times = [int(first_fix.timestamp)]
    else:
        passed_count = bisect_right(line.stop_distances, path.start_meters - ARRIVAL_MARGIN_METERS)
        trip.arrival_times = [None] * max(1, passed_count)
    previous_fix = first_fix
    for fix in path.fixes[1:]:
        if trip.next_stop_index < len(line.stops):
            follow_route(trip, line, previous_fix, fix)
        previous_fix = fix
    if line.is_real and trip.matched_fix != previous_fix:
        advance_to_distance(trip, line, previous_fix, path.end_meters, is_detour=True)
    return trip


def replace_waiting_trip(waiting_trip: TrackedTrip, trip: TrackedTrip) -> None:
    """Give trip the identity of waiting_trip, and its departure if the vehicle left the first stop off the route."""
    trip.id, trip.version = waiting_trip.id, waiting_trip.version
    has_joined = trip.has_departed and trip.route_id == waiting_trip.route_id and trip.arrival_times[0] is None
    if has_joined and trip.started_at - waiting_trip.matched_fix.timestamp <= MAX_EXIT_DETOUR_SECONDS:
        trip.started_at = min(trip.started_at, waiting_trip.matched_fix.timestamp)
        trip.arrival_times[0] = int(trip.started_at)


def assign_plan(trip: TrackedTrip, plan: TripPlan) -> None:
    trip.route_id = plan.route.id
    trip.run_id, trip.service_date = plan.run_key or (None, None)
    trip.line_checksum, trip.plan_checksum = plan.line.checksum, plan.checksum
