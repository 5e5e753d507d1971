"""Decides when a trip is complete or abandoned."""

from waybell.fleet.movement import Fix
from waybell.trips.matching.following import STOP_RADIUS_METERS, append_arrival, confirm_arrivals, is_moving
from waybell.trips.matching.line import RouteLine, interpolate_visit_time, measure_meters
from waybell.trips.matching.plans import TripPlan
from waybell.trips.matching.state import MatcherState, TrackedTrip

# A vehicle has parked if it stays within this radius for this long. Traffic lights and stops take less.
PARKING_RADIUS_METERS = 100
PARKING_SECONDS = 5 * 60
# A trip that makes no progress for this long, and is overdue at its next stop by as much, is abandoned.
ABANDON_SECONDS = 30 * 60
# Vehicles unload and turn off up to this far before the last stop.
TERMINAL_METERS = 250
TERMINAL_DWELL_SECONDS = 120
NEARLY_COMPLETE_FRACTION = 0.9
# A departure is on time up to this early.
MAX_EARLY_SECONDS = 60
# A vehicle that returns to the first stop later than this after the planned departure has given up the run.
MAX_RETURN_DELAY_SECONDS = 10 * 60
# Between two fixes, a vehicle can have averaged this speed or that of either fix.
UNOBSERVED_SPEED_KMH = 30


def compute_deadline(trip: TrackedTrip, plan: TripPlan | None, last_fix: Fix) -> float:
    """Return the time after which the trip is abandoned, unless a fix shows progress."""
    if plan is None:
        # Phone trackers stop reporting when they are parked.
        return last_fix.timestamp + (ABANDON_SECONDS if is_moving(last_fix) else PARKING_SECONDS)
    planned_times = plan.planned_times[trip.next_stop_index :]
    return max([trip.progress_at, *planned_times[:1]]) + ABANDON_SECONDS


def is_overdue(state: MatcherState, plan: TripPlan | None, timestamp: float) -> bool:
    trip = state.trip
    if trip is None or trip.is_expired:
        return False
    return timestamp > compute_deadline(trip, plan, state.last_fix or trip.matched_fix)


def is_nearly_complete(trip: TrackedTrip, line: RouteLine) -> bool:
    start_meters, end_meters = line.stop_distances[0], line.stop_distances[-1]
    return trip.has_departed and (
        trip.progress_meters >= start_meters + NEARLY_COMPLETE_FRACTION * (end_meters - start_meters)
    )


def is_false_start(trip: TrackedTrip, plan: TripPlan, return_time: float) -> bool:
    """Return whether a trip whose vehicle is back at the first stop was only its empty drive to that stop."""
    if not plan.planned_times:
        return False
    departure_time, planned_time = trip.arrival_times[0], plan.planned_times[0]
    if departure_time is None:
        return True
    return departure_time < planned_time - MAX_EARLY_SECONDS and return_time <= planned_time + MAX_RETURN_DELAY_SECONDS


def has_reached_end(trip: TrackedTrip, line: RouteLine, previous_fix: Fix, fix: Fix) -> bool:
    """Return whether the vehicle has arrived at the last stop. Record the arrival if the line did not show it."""
    last_index, last_stop = len(line.stops) - 1, line.stops[-1]
    if trip.next_stop_index > last_index:
        return True
    remaining_meters = line.stop_distances[-1] - trip.progress_meters
    if trip.is_awaiting_vehicle or remaining_meters > trip.progress_meters - line.stop_distances[0]:
        return False

    meters_to_stop = measure_meters(fix, last_stop)
    is_matched = trip.matched_fix == fix and line.is_real
    is_in_terminal = max(remaining_meters, meters_to_stop) <= TERMINAL_METERS
    if is_in_terminal and fix.timestamp - trip.progress_at >= TERMINAL_DWELL_SECONDS and not is_moving(fix):
        arrival_time = trip.progress_at
    elif is_matched:
        return False
    elif meters_to_stop <= STOP_RADIUS_METERS and (remaining_meters <= TERMINAL_METERS or not is_moving(fix)):
        arrival_time = fix.timestamp
    elif _has_passed_end_unobserved(trip, line, previous_fix, fix):
        while trip.next_stop_index < last_index:
            append_arrival(trip, interpolate_visit_time(previous_fix, line.stops[trip.next_stop_index], fix))
        arrival_time = interpolate_visit_time(previous_fix, last_stop, fix)
    else:
        return False
    confirm_arrivals(trip, last_index - 1)
    append_arrival(trip, arrival_time)
    return True


def _has_passed_end_unobserved(trip: TrackedTrip, line: RouteLine, previous_fix: Fix, fix: Fix) -> bool:
    path_meters = line.stop_distances[-1] - trip.progress_meters + measure_meters(line.stops[-1], fix)
    speed_kmh = max(UNOBSERVED_SPEED_KMH, previous_fix.speed_kmh, fix.speed_kmh)
    max_path_meters = (fix.timestamp - previous_fix.timestamp) * speed_kmh / 3.6 + STOP_RADIUS_METERS
    return trip.matched_fix == previous_fix and path_meters <= max_path_meters
