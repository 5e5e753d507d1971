"""Records a trip's progress and stop times. Progress never decreases, and a recorded stop time never changes."""

from waybell.fleet.movement import Fix
from waybell.trips.matching.line import RouteLine, measure_meters
from waybell.trips.matching.state import TrackedTrip

# Off the line, a vehicle serves a stop if it passes this near.
STOP_RADIUS_METERS = 75
# Progress smaller than this can be GPS noise, and does not delay the abandonment of a trip.
MIN_ADVANCE_METERS = 50


def set_progress(trip: TrackedTrip, fix: Fix, distance_meters: float) -> None:
    trip.matched_fix = fix
    trip.is_awaiting_vehicle = False
    trip.progress_meters = max(trip.progress_meters, round(distance_meters, 1))
    if trip.progress_meters >= trip.checkpoint_meters + MIN_ADVANCE_METERS:
        trip.checkpoint_meters = trip.progress_meters
        trip.progress_at = fix.timestamp


def get_latest_arrival_time(trip: TrackedTrip) -> int:
    return max((time for time in trip.arrival_times if time is not None), default=0)


def append_arrival(trip: TrackedTrip, timestamp: float | None) -> None:
    """Pass the next stop at timestamp, or skip it if timestamp is None."""
    trip.arrival_times.append(None if timestamp is None else max(get_latest_arrival_time(trip), int(timestamp)))


def confirm_arrivals(trip: TrackedTrip, last_stop_index: int) -> None:
    """Pass the stops up to last_stop_index, skipping those that the vehicle cannot have visited."""
    times = dict(trip.possible_arrivals) | dict(trip.unconfirmed_arrivals)
    for index in range(trip.next_stop_index, last_stop_index + 1):
        append_arrival(trip, times.get(index))
    latest_time = get_latest_arrival_time(trip)
    for arrivals in (trip.unconfirmed_arrivals, trip.possible_arrivals):
        arrivals[:] = [(index, time) for index, time in arrivals if index > last_stop_index and time >= latest_time]


def record_unconfirmed_arrivals(trip: TrackedTrip, line: RouteLine, previous_fix: Fix, fix: Fix) -> None:
    """Record the pending stops that the vehicle came near between the fixes. A later pass replaces an earlier one."""
    times = dict(trip.unconfirmed_arrivals)
    for index, timestamp in line.find_approaches(previous_fix, fix, trip.next_stop_index, STOP_RADIUS_METERS):
        is_same_pass = index in times and measure_meters(previous_fix, line.stops[index]) <= STOP_RADIUS_METERS
        # The stop that the vehicle has just left can occur again later in the route.
        is_revisit = index > trip.next_stop_index and _is_at_previous_stop(trip, line, index)
        if not (is_same_pass or is_revisit) and timestamp >= get_latest_arrival_time(trip):
            times[index] = int(timestamp)
    trip.unconfirmed_arrivals = list(times.items())


def _is_at_previous_stop(trip: TrackedTrip, line: RouteLine, stop_index: int) -> bool:
    """Return whether both the vehicle and the stop at stop_index are near the stop that it passed last."""
    previous_index = trip.next_stop_index - 1
    meters_driven = trip.progress_meters - line.stop_distances[previous_index]
    meters_apart = measure_meters(line.stops[previous_index], line.stops[stop_index])
    return max(meters_driven, meters_apart) <= 2 * STOP_RADIUS_METERS
