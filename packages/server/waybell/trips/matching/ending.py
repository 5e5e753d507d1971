"""Decides when a trip is complete or abandoned."""

from waybell.fleet.movement import Fix
from waybell.trips.matching.line import RouteLine, interpolate_visit_time, is_moving, measure_meters
from waybell.trips.matching.plans import TripPlan
from waybell.trips.matching.state import MatcherState, TrackedTrip
from waybell.trips.matching.stop_following import LAST_STOP_EXIT_METERS, SETBACK_METERS, compute_unobserved_meters
from waybell.trips.matching.stop_times import STOP_RADIUS_METERS, append_arrival, confirm_arrivals

# A vehicle has parked if it stays within this radius for this long. Traffic lights and stops take less.
PARKING_RADIUS_METERS = 100
PARKING_SECONDS = 5 * 60
# A trip that makes no progress for this long, and is overdue at its next stop by as much, is abandoned.
ABANDON_SECONDS = 30 * 60
# A trip that makes no progress for this long ends when the vehicle departs on another run.
STALL_SECONDS = 3 * 60
# Vehicles unload and turn off up to this far before the last stop.
TERMINAL_METERS = 250
TERMINAL_DWELL_SECONDS = 120
NEARLY_COMPLETE_FRACTION = 0.9
# Trackers are often switched off on arrival, up to this far after their last fix.
FINAL_APPROACH_METERS = 1000
# A departure is on time up to this early.
MAX_ON_TIME_LEAD_SECONDS = 60
# A vehicle that returns to the first stop later than this after the planned departure has given up the run.
MAX_RETURN_DELAY_SECONDS = 10 * 60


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
    last_fix = state.last_fix or trip.matched_fix
    is_arriving = plan and trip.next_stop_index >= len(plan.line.stops) - 1 and is_on_final_approach(trip, plan.line)
    # The check for students who are still on board runs only after the trip has ended.
    if is_arriving and timestamp > last_fix.timestamp + PARKING_SECONDS:
        return True
    return timestamp > compute_deadline(trip, plan, last_fix)


def is_stalled(trip: TrackedTrip, fix: Fix) -> bool:
    return fix.timestamp - trip.progress_at >= STALL_SECONDS


def is_nearly_complete(trip: TrackedTrip, line: RouteLine) -> bool:
    start_meters, end_meters = line.stop_distances[0], line.stop_distances[-1]
    return trip.has_departed and (
        trip.progress_meters >= start_meters + NEARLY_COMPLETE_FRACTION * (end_meters - start_meters)
    )


def is_on_final_approach(trip: TrackedTrip, line: RouteLine) -> bool:
    is_near_end = _get_remaining_meters(trip, line) <= FINAL_APPROACH_METERS and not trip.is_awaiting_vehicle
    return is_near_end and is_nearly_complete(trip, line)


def is_deadhead(trip: TrackedTrip, plan: TripPlan, return_time: float) -> bool:
    """Return whether a trip whose vehicle is back at the first stop was only its empty drive to that stop."""
    if not plan.planned_times:
        return False
    departure_time, planned_time = trip.arrival_times[0], plan.planned_times[0]
    if departure_time is None:
        return True
    return (
        departure_time < planned_time - MAX_ON_TIME_LEAD_SECONDS
        and return_time <= planned_time + MAX_RETURN_DELAY_SECONDS
    )


def has_reached_end(trip: TrackedTrip, line: RouteLine, previous_fix: Fix, fix: Fix) -> bool:
    """Return whether the vehicle has arrived at the last stop. Record the arrival if the line did not show it."""
    if trip.next_stop_index == len(line.stops):
        return True
    if trip.is_awaiting_vehicle or not _is_past_middle(trip, line):
        return False
    arrival_time = _find_terminal_arrival(trip, line, fix)
    if arrival_time is None and _has_passed_end_unobserved(trip, line, previous_fix, fix):
        for stop in line.stops[trip.next_stop_index :]:
            append_arrival(trip, interpolate_visit_time(previous_fix, stop, fix))
    elif arrival_time is not None:
        _record_terminal_arrival(trip, line, arrival_time)
    return trip.next_stop_index == len(line.stops)


def finish_final_approach(trip: TrackedTrip, line: RouteLine) -> None:
    """Record the arrival at the last stop of a vehicle that was last seen in the terminal."""
    if trip.next_stop_index < len(line.stops) and _get_remaining_meters(trip, line) <= TERMINAL_METERS:
        _record_terminal_arrival(trip, line, trip.progress_at)


def _get_remaining_meters(trip: TrackedTrip, line: RouteLine) -> float:
    return line.stop_distances[-1] - trip.progress_meters


def _is_past_middle(trip: TrackedTrip, line: RouteLine) -> bool:
    meters_driven = trip.progress_meters - line.stop_distances[0]
    return _get_remaining_meters(trip, line) <= meters_driven or 2 * trip.next_stop_index > len(line.stops)


def _find_terminal_arrival(trip: TrackedTrip, line: RouteLine, fix: Fix) -> float | None:
    """Return when the vehicle arrived, if it stands near the last stop or has turned around there."""
    meters_to_stop, last_index = measure_meters(fix, line.stops[-1]), len(line.stops) - 1
    is_off_line = trip.matched_fix != fix or not line.is_real
    is_standing_near = meters_to_stop <= TERMINAL_METERS and not is_moving(fix)
    has_left = meters_to_stop > LAST_STOP_EXIT_METERS and trip.next_stop_index == last_index
    if _get_remaining_meters(trip, line) <= TERMINAL_METERS:
        if has_left or (is_standing_near and fix.timestamp - trip.progress_at >= TERMINAL_DWELL_SECONDS):
            return trip.progress_at
        return fix.timestamp if line.is_real and is_off_line and meters_to_stop <= STOP_RADIUS_METERS else None
    if line.is_real:
        return fix.timestamp if is_off_line and is_standing_near and meters_to_stop <= STOP_RADIUS_METERS else None
    # The road to an earlier stop can lead past the last one, and have a traffic light there.
    possible_time = dict(trip.possible_arrivals).get(last_index)
    if possible_time is None:
        return None
    is_parked = not is_moving(fix) and meters_to_stop <= SETBACK_METERS
    return possible_time if is_parked and fix.timestamp - possible_time >= TERMINAL_DWELL_SECONDS else None


def _record_terminal_arrival(trip: TrackedTrip, line: RouteLine, arrival_time: float) -> None:
    confirm_arrivals(trip, len(line.stops) - 2)
    append_arrival(trip, arrival_time)


def _has_passed_end_unobserved(trip: TrackedTrip, line: RouteLine, previous_fix: Fix, fix: Fix) -> bool:
    if not line.is_real or trip.matched_fix != previous_fix:
        return False
    path_meters = _get_remaining_meters(trip, line) + measure_meters(line.stops[-1], fix)
    return path_meters <= compute_unobserved_meters(previous_fix, fix)
