"""Trips that follow no route. They start when the vehicle moves, and end where it parks."""

from collections.abc import Sequence

from waybell.fleet.movement import Fix
from waybell.trips.matching.ending import PARKING_RADIUS_METERS, PARKING_SECONDS, compute_deadline
from waybell.trips.matching.line import is_moving, measure_meters
from waybell.trips.matching.starting import VehicleContext
from waybell.trips.matching.state import TrackedTrip

MIN_ROUTELESS_TRIP_METERS = 200


def create_routeless_trip(context: VehicleContext, recent_fixes: Sequence[Fix], fix: Fix) -> TrackedTrip | None:
    """Return None if the vehicle has not moved far enough, or can be driving to or from a run."""
    first_fix = next((item for item in recent_fixes if fix.timestamp - item.timestamp < PARKING_SECONDS), fix)
    has_moved = measure_meters(first_fix, fix) >= MIN_ROUTELESS_TRIP_METERS
    if has_moved and context.catalog.is_away_from_routes(context.vehicle_id, fix):
        return TrackedTrip(started_at=first_fix.timestamp, matched_fix=fix, progress_at=fix.timestamp)
    return None


def advance_routeless_trip(trip: TrackedTrip, previous_fix: Fix, fix: Fix) -> bool:
    """Return whether the trip continues at fix."""
    has_moved = measure_meters(trip.matched_fix, fix) > PARKING_RADIUS_METERS
    is_parked = not has_moved and fix.timestamp - trip.progress_at >= PARKING_SECONDS
    if is_parked or fix.timestamp > compute_deadline(trip, None, previous_fix):
        return False
    if has_moved or (is_moving(previous_fix) and not is_moving(fix) and is_moving(trip.matched_fix)):
        trip.matched_fix, trip.progress_at = fix, fix.timestamp
    return True
