"""Follows a route whose roads are unknown, by the vehicle's distances from the stops.

The road to the next stop can lead past later ones, and a skipped stop stays skipped. So a later stop counts only
when the vehicle has continued from it, away from the next stop.
"""

from waybell.fleet.movement import Fix
from waybell.trips.matching.line import Location, RouteLine, interpolate_visit_time, is_moving, measure_meters
from waybell.trips.matching.state import TrackedTrip
from waybell.trips.matching.stop_times import (
    STOP_RADIUS_METERS,
    confirm_arrivals,
    get_latest_arrival_time,
    record_unconfirmed_arrivals,
    set_progress,
)

# A stop that was located by its address can be this far from where the vehicle stands.
SETBACK_METERS = 150
# Between two fixes, a vehicle can have averaged this speed or that of either fix.
UNOBSERVED_SPEED_KMH = 30
# A street grid makes a path at most this much longer than the straight line.
GRID_DETOUR_RATIO = 1.42
# A vehicle whose path from one stop to the next is longer than this multiple of their distance is going elsewhere.
MAX_DETOUR_RATIO = 2
# A vehicle has continued from a stop when at most this fraction of the way to the following stop remains.
CONTINUED_FRACTION = 0.5
# A vehicle has continued from the last stop when it is this far from it.
LAST_STOP_EXIT_METERS = 500
# The number of pending stops that the vehicle can visit unobserved between two fixes.
MAX_UNOBSERVED_STOP_COUNT = 4


def follow_stops(trip: TrackedTrip, line: RouteLine, previous_fix: Fix, fix: Fix) -> None:
    while trip.next_stop_index < len(line.stops):
        record_unconfirmed_arrivals(trip, line, previous_fix, fix)
        _record_possible_arrivals(trip, line, previous_fix, fix)
        stop_index = _find_reached_stop(trip, line, previous_fix, fix)
        if stop_index is None:
            _advance_between_stops(trip, line, fix)
            return
        confirm_arrivals(trip, stop_index)
        trip.progress_at = fix.timestamp
    set_progress(trip, fix, line.stop_distances[-1])


def compute_unobserved_meters(start: Fix, end: Fix) -> float:
    """Return the length of the longest probable path between two fixes."""
    speed_kmh = max(UNOBSERVED_SPEED_KMH, start.speed_kmh, end.speed_kmh)
    return (end.timestamp - start.timestamp) * speed_kmh / 3.6 + STOP_RADIUS_METERS


def _advance_between_stops(trip: TrackedTrip, line: RouteLine, fix: Fix) -> None:
    index = trip.next_stop_index
    if _is_between(line.stops[index - 1], fix, line.stops[index]):
        meters_from, meters_to = measure_meters(line.stops[index - 1], fix), measure_meters(fix, line.stops[index])
        fraction = meters_from / (meters_from + meters_to) if meters_from else 0
        start_meters, end_meters = line.stop_distances[index - 1 : index + 1]
        set_progress(trip, fix, start_meters + fraction * (end_meters - start_meters))


def _record_possible_arrivals(trip: TrackedTrip, line: RouteLine, previous_fix: Fix, fix: Fix) -> None:
    """Record the pending stops that the vehicle stands close to, or has had the time to visit between the fixes."""
    times, max_path_meters = dict(trip.possible_arrivals), compute_unobserved_meters(previous_fix, fix)
    pending_indexes = range(trip.next_stop_index, len(line.stops))
    for index in {*pending_indexes[:MAX_UNOBSERVED_STOP_COUNT], pending_indexes[-1]}:
        stop = line.stops[index]
        meters_before, meters_after = measure_meters(previous_fix, stop), measure_meters(stop, fix)
        if not is_moving(fix) and meters_after <= SETBACK_METERS:
            if index not in times or is_moving(previous_fix) or meters_before > SETBACK_METERS:
                times[index] = int(fix.timestamp)
        elif meters_before + meters_after <= max_path_meters:
            timestamp = interpolate_visit_time(previous_fix, stop, fix)
            if timestamp >= get_latest_arrival_time(trip):
                times[index] = int(timestamp)
    trip.possible_arrivals = list(times.items())


def _find_reached_stop(trip: TrackedTrip, line: RouteLine, previous_fix: Fix, fix: Fix) -> int | None:
    """Return the index of the first pending stop that the vehicle has visited."""
    next_index = trip.next_stop_index
    near_times, possible_times = dict(trip.unconfirmed_arrivals), dict(trip.possible_arrivals)
    if next_index in near_times or (next_index in possible_times and _has_passed(line, next_index, previous_fix, fix)):
        return next_index

    previous_stop, next_stop = line.stops[next_index - 1 : next_index + 1]
    for index, time in sorted((possible_times | near_times).items()):
        if index == next_index:
            continue
        stop = line.stops[index]
        is_standing_at_stop = not is_moving(fix) and measure_meters(fix, stop) <= STOP_RADIUS_METERS
        if is_standing_at_stop and index == next_index + 1 and not _is_between(previous_stop, fix, next_stop):
            return index
        has_continued = near_times.get(index + 1, 0) > time or (
            index in near_times and _has_continued_from(line, index, fix, CONTINUED_FRACTION)
        )
        is_receding = measure_meters(fix, next_stop) > measure_meters(stop, next_stop)
        # Morning routes end at a school, which their earlier roads often pass.
        is_early_pass = index == len(line.stops) - 1 and index > next_index + 1
        if has_continued and is_receding and not is_early_pass:
            return index
    return None


def _has_passed(line: RouteLine, stop_index: int, previous_fix: Fix, fix: Fix) -> bool:
    """Return whether the vehicle is leaving the stop, or has turned a corner there, toward the following stop."""
    meters_before, meters_after = (measure_meters(item, line.stops[stop_index]) for item in (previous_fix, fix))
    max_path_meters = GRID_DETOUR_RATIO * measure_meters(previous_fix, fix) + STOP_RADIUS_METERS
    is_leaving = meters_after > meters_before or meters_before + meters_after <= max_path_meters
    return is_leaving and _has_continued_from(line, stop_index, fix, fraction=1)


def _has_continued_from(line: RouteLine, stop_index: int, fix: Fix, fraction: float) -> bool:
    """Return whether fix is within fraction of the length of the following segment from that segment's end."""
    if stop_index == len(line.stops) - 1:
        return measure_meters(fix, line.stops[stop_index]) > LAST_STOP_EXIT_METERS
    segment_meters = line.stop_distances[stop_index + 1] - line.stop_distances[stop_index]
    return measure_meters(fix, line.stops[stop_index + 1]) < fraction * segment_meters


def _is_between(start: Location, location: Location, end: Location) -> bool:
    """Return whether location can be on the road from start to end."""
    path_meters = measure_meters(start, location) + measure_meters(location, end)
    return path_meters <= MAX_DETOUR_RATIO * measure_meters(start, end) + 4 * STOP_RADIUS_METERS
