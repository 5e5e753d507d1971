"""Builds trips from recorded fixes without the position pipeline, for loading history in bulk."""

from collections.abc import Sequence

from waybell.fleet.calendar import Timetable
from waybell.fleet.models import Vehicle
from waybell.fleet.movement import Fix
from waybell.trips.matching.matcher import Matcher
from waybell.trips.matching.plans import get_catalog
from waybell.trips.matching.starting import VehicleContext
from waybell.trips.matching.state import MatcherState
from waybell.trips.models import Trip
from waybell.trips.rows import apply_ended_trip
from waybell.trips.traces import extend_trace


def build_past_trips(timetable: Timetable, vehicle: Vehicle, fixes: Sequence[Fix]) -> list[Trip]:
    """Return the unsaved trips that the matcher finds in fixes, which are in time order. The last one is ended."""
    context = VehicleContext(vehicle.id, get_catalog(timetable), find_claims=lambda run_key: [])
    matcher = Matcher(MatcherState(), context)
    for fix in fixes:
        matcher.process_fix(fix)
    matcher.abandon_trip()
    rows = []
    for ended_trip in matcher.ended_trips:
        if ended_trip.trip.has_departed:
            row = Trip(organization_id=vehicle.organization_id, vehicle=vehicle, vehicle_label=vehicle.label)
            apply_ended_trip(row, ended_trip)
            extend_trace(row, fixes)
            rows.append(row)
    return rows
