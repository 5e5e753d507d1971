"""The trip step of the position pipeline."""

from collections.abc import Sequence
from datetime import UTC, datetime

from waybell.core.changes import publish_changes
from waybell.fleet.movement import VehicleMovement
from waybell.trips.batch import TripBatch
from waybell.trips.matching.matcher import Matcher
from waybell.trips.matching.state import MatcherState, TrackedTrip
from waybell.trips.models import Trip
from waybell.trips.progress import TripBatchResult, TripProgress
from waybell.trips.rows import save_rows
from waybell.trips.traces import extend_trace

# A fix that is late by less was overtaken in transit, and would not change the stop times noticeably.
MAX_REORDERING_SECONDS = 60


def advance_trips(movements: Sequence[VehicleMovement], now: datetime) -> TripBatchResult:
    """Start, advance and end the trips of the vehicles, and set current_trip_id and route_id of their states.

    The caller holds the locks of the states, has stored the fixes, and saves the states and publishes the records.
    """
    batch = TripBatch([movement.state for movement in movements])
    for item, movement in zip(batch.vehicles, movements, strict=True):
        item.fixes = movement.live_fixes
    for item, movement in zip(batch.vehicles, movements, strict=True):
        for fix in movement.live_fixes:
            item.matcher.process_fix(fix)
        if item.has_row_changes():
            batch.claims.add_trips(item.matcher)
        if movement.late_fixes:
            _request_rematch(item.matcher.state, movement.late_fixes[0].timestamp)
    _extend_ended_traces([movement for movement in movements if movement.late_fixes])
    result = batch.save(now)
    for item in batch.vehicles:
        if item.fixes and (trip := item.matcher.active_trip):
            result.progress[item.vehicle_state.vehicle_id] = _build_progress(item.matcher, trip)
    return result


def _request_rematch(state: MatcherState, late_time: float) -> None:
    """Leave it to the periodic review, so that a buffer that is uploaded fix by fix is not matched once per fix."""
    if state.last_fix and state.last_fix.timestamp - late_time > MAX_REORDERING_SECONDS:
        state.unmatched_since = min(late_time, state.unmatched_since or late_time)


def _build_progress(matcher: Matcher, trip: TrackedTrip) -> TripProgress:
    plan = matcher.plan
    if plan is None:
        return TripProgress(trip.id)
    return TripProgress(
        trip_id=trip.id,
        route_id=trip.route_id,
        route_name=plan.route.name,
        has_real_line=plan.line.is_real,
        has_departed=trip.has_departed,
        delay_seconds=trip.delay_seconds,
        offsets_meters=matcher.offsets_meters,
    )


def _extend_ended_traces(movements: Sequence[VehicleMovement]) -> None:
    """Add late fixes to the traces of ended trips. An active trip's trace is read from the stored positions."""
    if not movements:
        return
    late_fixes = {movement.state.vehicle_id: movement.late_fixes for movement in movements}
    trips = Trip.objects.filter(
        vehicle_id__in=late_fixes,
        started_at__lte=datetime.fromtimestamp(max(fixes[-1].timestamp for fixes in late_fixes.values()), UTC),
        ended_at__gte=datetime.fromtimestamp(min(fixes[0].timestamp for fixes in late_fixes.values()), UTC),
    )
    changed_trips = []
    for trip in trips:
        point_count = len(trip.trace)
        extend_trace(trip, late_fixes[trip.vehicle_id] if trip.vehicle_id else [])
        if len(trip.trace) > point_count:
            changed_trips.append(trip)
    save_rows(changed_trips)
    for organization_id in {trip.organization_id for trip in changed_trips}:
        publish_changes(organization_id, refetch=["trips"])
