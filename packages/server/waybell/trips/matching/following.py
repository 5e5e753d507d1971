"""Moves a trip forward along its route and records its stop times. Progress never decreases."""

from bisect import bisect_right

from waybell.fleet.models.live import MIN_MOVING_SPEED_KMH
from waybell.fleet.movement import Fix
from waybell.trips.matching.line import Projection, RouteLine, interpolate_visit_time, measure_meters
from waybell.trips.matching.state import TrackedTrip

# Covers GPS error in a street canyon and the width of a divided road.
MATCH_RADIUS_METERS = 75
# A vehicle has arrived when it is this far before a stop along the line.
ARRIVAL_MARGIN_METERS = 25
# Off the line, a vehicle serves a stop if it passes this near.
STOP_RADIUS_METERS = 75
# Progress smaller than this can be GPS noise, and does not delay the abandonment of a trip.
MIN_ADVANCE_METERS = 50
# The line can be longer than the straight distance between two fixes by this much for each second between them.
MAX_EXCESS_METERS_PER_SECOND = 12
# A vehicle that has left the line needs no heading check to rejoin it within this distance.
MAX_UNCHECKED_REJOIN_METERS = 200
MAX_HEADING_ERROR_DEG = 50
# With fixes this far apart, a fix at the moment of crossing the line is improbable.
SPARSE_INTERVAL_SECONDS = 45
# A street grid makes a path at most this much longer than the straight line.
GRID_DETOUR_RATIO = 1.42


def is_moving(fix: Fix) -> bool:
    return fix.speed_kmh >= MIN_MOVING_SPEED_KMH


def follow_route(trip: TrackedTrip, line: RouteLine, previous_fix: Fix, fix: Fix) -> Projection | None:
    """Advance trip to fix. Return the projection of fix, or None if it is off the line or the line is not real."""
    if not line.is_real:
        _follow_stops(trip, line, previous_fix, fix)
        return None
    projection = _choose_projection(trip, line, previous_fix, fix)
    is_detour = projection is None or trip.matched_fix != previous_fix
    if is_detour:
        _record_unconfirmed_arrivals(trip, line, previous_fix, fix)
    if projection is not None:
        advance_to_distance(trip, line, fix, projection.distance_meters, is_detour=is_detour)
    return projection


def advance_to_distance(
    trip: TrackedTrip, line: RouteLine, fix: Fix, distance_meters: float, *, is_detour: bool
) -> None:
    """Pass the stops up to distance_meters. After a detour, those that the vehicle did not come near are skipped."""
    unconfirmed_times = dict(trip.unconfirmed_arrivals)
    advance_meters = distance_meters - trip.progress_meters
    elapsed_seconds = fix.timestamp - trip.matched_fix.timestamp
    for index in range(
        trip.next_stop_index, bisect_right(line.stop_distances, distance_meters + ARRIVAL_MARGIN_METERS)
    ):
        meters_to_stop = line.stop_distances[index] - ARRIVAL_MARGIN_METERS - trip.progress_meters
        if is_detour and advance_meters > MAX_UNCHECKED_REJOIN_METERS:
            append_arrival(trip, unconfirmed_times.get(index))
        else:
            fraction = meters_to_stop / advance_meters if 0 < meters_to_stop <= advance_meters else 0
            append_arrival(trip, trip.matched_fix.timestamp + fraction * elapsed_seconds)
    trip.unconfirmed_arrivals.clear()
    _set_progress(trip, fix, distance_meters)


def append_arrival(trip: TrackedTrip, timestamp: float | None) -> None:
    """Pass the next stop at timestamp, or skip it if timestamp is None."""
    latest_time = max((time for time in trip.arrival_times if time is not None), default=0)
    trip.arrival_times.append(None if timestamp is None else max(latest_time, int(timestamp)))


def confirm_arrivals(trip: TrackedTrip, last_stop_index: int) -> None:
    """Pass the stops up to last_stop_index, skipping those that the vehicle did not come near."""
    unconfirmed_times = dict(trip.unconfirmed_arrivals)
    for index in range(trip.next_stop_index, last_stop_index + 1):
        append_arrival(trip, unconfirmed_times.get(index))
    trip.unconfirmed_arrivals.clear()


def compute_reach_meters(start: Fix, end: Fix) -> float:
    """Return the longest distance along a line that a vehicle can have covered between two fixes."""
    excess_speed = max(MAX_EXCESS_METERS_PER_SECOND, min(start.speed_kmh, end.speed_kmh) / 3.6)
    return measure_meters(start, end) + (end.timestamp - start.timestamp) * excess_speed + 2 * MATCH_RADIUS_METERS


def compute_heading_error_deg(fix: Fix, projection: Projection) -> float:
    """Return 0 for a stationary fix, whose heading says nothing."""
    return abs((fix.heading_deg - projection.bearing_deg + 180) % 360 - 180) if is_moving(fix) else 0


def _choose_projection(trip: TrackedTrip, line: RouteLine, previous_fix: Fix, fix: Fix) -> Projection | None:
    """Choose the pass of the line that best agrees with the fix's position, heading and displacement."""
    reach_meters = compute_reach_meters(trip.matched_fix, fix)
    displacement_meters = measure_meters(trip.matched_fix, fix)
    is_rejoining = trip.matched_fix != previous_fix
    is_sparse = fix.timestamp - previous_fix.timestamp >= SPARSE_INTERVAL_SECONDS
    choices = []
    start_meters, end_meters = trip.progress_meters - MATCH_RADIUS_METERS, trip.progress_meters + reach_meters
    for projection in line.find_projections_between(fix, MATCH_RADIUS_METERS, start_meters, end_meters):
        advance_meters = projection.distance_meters - trip.progress_meters
        heading_error_deg = compute_heading_error_deg(fix, projection)
        if (is_rejoining or trip.is_awaiting_vehicle) and advance_meters > MAX_UNCHECKED_REJOIN_METERS:
            can_be_stationary = is_sparse and not trip.is_awaiting_vehicle
            if heading_error_deg > MAX_HEADING_ERROR_DEG or not (is_moving(fix) or can_be_stationary):
                continue
        # In meters of offset: an opposite heading costs 60, and 100 m of unexplained distance cost 10.
        cost = projection.offset_meters + heading_error_deg / 3 + abs(advance_meters - displacement_meters) / 10
        choices.append((cost, projection))
    return min(choices)[1] if choices else None


def _follow_stops(trip: TrackedTrip, line: RouteLine, previous_fix: Fix, fix: Fix) -> None:
    """Follow a route whose roads are unknown, by the vehicle's distances from the stops."""
    _record_unconfirmed_arrivals(trip, line, previous_fix, fix)
    while (stop_index := _find_reached_stop(trip, line, previous_fix, fix)) is not None:
        confirm_arrivals(trip, stop_index)
        if trip.next_stop_index == len(line.stops):
            _set_progress(trip, fix, line.stop_distances[-1])
            return
        _record_unconfirmed_arrivals(trip, line, previous_fix, fix)

    index = trip.next_stop_index
    meters_from, meters_to = measure_meters(line.stops[index - 1], fix), measure_meters(fix, line.stops[index])
    start_meters, end_meters = line.stop_distances[index - 1 : index + 1]
    if meters_from + meters_to <= 2 * (end_meters - start_meters) + 4 * STOP_RADIUS_METERS:
        fraction = meters_from / (meters_from + meters_to) if meters_from else 0
        _set_progress(trip, fix, start_meters + fraction * (end_meters - start_meters))


def _find_reached_stop(trip: TrackedTrip, line: RouteLine, previous_fix: Fix, fix: Fix) -> int | None:
    next_index, stops = trip.next_stop_index, line.stops
    near_indexes = [index for index, _ in trip.unconfirmed_arrivals]
    if next_index in near_indexes:
        return next_index

    # Between sparse fixes, the vehicle can have turned a corner at the stop.
    path_meters = measure_meters(previous_fix, stops[next_index]) + measure_meters(stops[next_index], fix)
    is_on_path = path_meters <= GRID_DETOUR_RATIO * measure_meters(previous_fix, fix) + STOP_RADIUS_METERS
    if is_on_path and (next_index + 1 in near_indexes or _has_continued_from(line, next_index, fix, fraction=1)):
        timestamp = interpolate_visit_time(previous_fix, stops[next_index], fix)
        trip.unconfirmed_arrivals.append((next_index, int(timestamp)))
        return next_index

    # The road to the next stop can lead past a later one, so being near a later stop is not enough.
    for index in near_indexes:
        is_standing_at_stop = not is_moving(fix) and measure_meters(fix, stops[index]) <= STOP_RADIUS_METERS
        if (is_standing_at_stop and index <= next_index + 2) or _has_continued_from(line, index, fix, fraction=0.3):
            return index
    return None


def _has_continued_from(line: RouteLine, stop_index: int, fix: Fix, *, fraction: float) -> bool:
    """Return whether fix is within fraction of the length of the following segment from that segment's end."""
    if stop_index + 1 == len(line.stops):
        return False
    segment_meters = line.stop_distances[stop_index + 1] - line.stop_distances[stop_index]
    return measure_meters(fix, line.stops[stop_index + 1]) < fraction * segment_meters


def _record_unconfirmed_arrivals(trip: TrackedTrip, line: RouteLine, previous_fix: Fix, fix: Fix) -> None:
    if trip.is_awaiting_vehicle and line.is_real:
        return
    recorded_indexes = {index for index, _ in trip.unconfirmed_arrivals}
    for index, timestamp in line.find_approaches(previous_fix, fix, trip.next_stop_index, STOP_RADIUS_METERS):
        # The stop that the vehicle has just left can occur again later in the route.
        is_revisit = index > trip.next_stop_index and _is_at_previous_stop(trip, line, index)
        if index not in recorded_indexes and not is_revisit:
            trip.unconfirmed_arrivals.append((index, int(timestamp)))


def _is_at_previous_stop(trip: TrackedTrip, line: RouteLine, stop_index: int) -> bool:
    """Return whether both the vehicle and the stop at stop_index are near the stop that it passed last."""
    previous_index = trip.next_stop_index - 1
    meters_driven = trip.progress_meters - line.stop_distances[previous_index]
    meters_apart = measure_meters(line.stops[previous_index], line.stops[stop_index])
    return max(meters_driven, meters_apart) <= 2 * STOP_RADIUS_METERS


def _set_progress(trip: TrackedTrip, fix: Fix, distance_meters: float) -> None:
    trip.matched_fix = fix
    trip.is_awaiting_vehicle = False
    trip.progress_meters = max(trip.progress_meters, round(distance_meters, 1))
    if trip.progress_meters >= trip.checkpoint_meters + MIN_ADVANCE_METERS:
        trip.checkpoint_meters = trip.progress_meters
        trip.progress_at = fix.timestamp
