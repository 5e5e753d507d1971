"""Moves a trip forward along its route's line."""

from bisect import bisect_right

from waybell.fleet.movement import Fix
from waybell.trips.matching.line import Projection, RouteLine, is_moving, measure_meters
from waybell.trips.matching.state import TrackedTrip
from waybell.trips.matching.stop_following import follow_stops
from waybell.trips.matching.stop_times import append_arrival, record_unconfirmed_arrivals, set_progress

# Covers GPS error in a street canyon and the width of a divided road.
MATCH_RADIUS_METERS = 75
# A vehicle has arrived when it is this far before a stop along the line.
ARRIVAL_MARGIN_METERS = 25
# The line can be longer than the straight distance between two fixes by this much for each second between them.
MAX_EXCESS_METERS_PER_SECOND = 12
# A vehicle that has left the line needs no heading check to rejoin it within this distance.
MAX_UNCHECKED_REJOIN_METERS = 200
MAX_HEADING_ERROR_DEG = 50
# With fixes this far apart, a fix at the moment of crossing the line is improbable.
SPARSE_INTERVAL_SECONDS = 45


def follow_route(trip: TrackedTrip, line: RouteLine, previous_fix: Fix, fix: Fix) -> Projection | None:
    """Advance trip to fix. Return the projection of fix, or None if it is off the line or the line is not real."""
    if not line.is_real:
        follow_stops(trip, line, previous_fix, fix)
        return None
    projection = _choose_projection(trip, line, previous_fix, fix)
    is_detour = projection is None or trip.matched_fix != previous_fix
    if is_detour and not trip.is_awaiting_vehicle:
        record_unconfirmed_arrivals(trip, line, previous_fix, fix)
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
    set_progress(trip, fix, distance_meters)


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
