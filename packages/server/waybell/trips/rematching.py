"""Matches a vehicle's stored positions again after late ones have filled a gap in them."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from django.db.models import Max

from waybell.core.changes import publish_changes
from waybell.trips.batch import BatchVehicle
from waybell.trips.matching.ending import ABANDON_SECONDS, PARKING_SECONDS, is_overdue
from waybell.trips.matching.matcher import EndedTrip, Matcher
from waybell.trips.matching.state import MatcherState
from waybell.trips.models import MAX_TRIP_DURATION, Trip, TripState
from waybell.trips.rows import save_rows
from waybell.trips.services import edit_trips
from waybell.trips.traces import TimeRange, load_fixes, load_traces

# Older late positions only join the traces of existing trips.
MAX_REMATCH_AGE = timedelta(hours=24)


def rematch_trips(*, organization_id: UUID, vehicle_id: UUID, now: datetime) -> None:
    """Correct the trips since the vehicle's earliest late position, and add those that the gap had hidden.

    Nothing changes if the result contradicts a stored trip, as after a route edit or a transfer.
    """
    with edit_trips(organization_id, [vehicle_id], now) as batch:
        for item in batch.vehicles:
            live_state = item.matcher.state
            if live_state.unmatched_since is None:
                continue
            late_time = max(datetime.fromtimestamp(live_state.unmatched_since, UTC), now - MAX_REMATCH_AGE)
            live_state.unmatched_since = None

            # A trip that the gap has cut short ends at most ABANDON_SECONDS before the first late position.
            trips = Trip.objects.filter(vehicle_id=vehicle_id, started_at__gte=late_time - MAX_TRIP_DURATION)
            first_end = late_time - timedelta(seconds=ABANDON_SECONDS)
            rows = list(trips.exclude(ended_at__lt=first_end).defer("trace").order_by("started_at"))
            start = min([late_time, *(row.started_at for row in rows)]) - timedelta(seconds=PARKING_SECONDS)
            start = trips.filter(ended_at__range=(start, first_end)).aggregate(end=Max("ended_at"))["end"] or start
            item.fixes = load_fixes([TimeRange(vehicle_id, start, None)])[vehicle_id]

            batch.claims.ignore_trips(row.id for row in rows)
            matcher = Matcher(MatcherState(), item.matcher.context)
            for fix in item.fixes:
                matcher.process_fix(fix)
            if is_overdue(matcher.state, matcher.plan, now.timestamp()):
                matcher.expire_trip()
            if _replace_trips(item, matcher, rows) or _cancel_untracked_trips(item, now):
                publish_changes(organization_id, refetch=["trips"])


def _replace_trips(item: BatchVehicle, matcher: Matcher, rows: Sequence[Trip]) -> bool:
    """Make matcher the vehicle's matcher if its trips account for every one of rows. Return whether they do."""
    results = list(matcher.ended_trips)
    if matcher.active_trip:
        results.append(EndedTrip(matcher.active_trip, matcher.plan, is_completed=False, ended_at=float("inf")))
    rows_by_result: list[list[Trip]] = [[] for _ in results]
    for row in rows:
        overlaps = [(_measure_overlap_seconds(row, result), index) for index, result in enumerate(results)]
        overlap_seconds, index = max(overlaps, default=(-1, 0))
        if overlap_seconds < 0 or row.transferred_at:
            return False
        rows_by_result[index].append(row)

    live_trip = item.matcher.state.trip
    for result, result_rows in zip(results, rows_by_result, strict=True):
        if result_rows:
            # The gap can have split one trip in two. The later one is the one that apps show.
            *merged_rows, row = result_rows
            Trip.objects.filter(id__in=[merged_row.id for merged_row in merged_rows]).delete()
            result.trip.id = row.id
            result.trip.version = live_trip.version if live_trip and live_trip.id == row.id else row.version
            item.mark_trip_stored(result.trip)
    item.matcher, item.stored_row_key = matcher, None
    return True


def _cancel_untracked_trips(item: BatchVehicle, now: datetime) -> bool:
    """Cancel the vehicle's active trips whose matcher state could not be decoded. Return whether there were any."""
    active_rows = Trip.objects.filter(vehicle_id=item.vehicle_state.vehicle_id, state=TripState.ACTIVE)
    rows = [row for row in active_rows if item.matcher.state.get_trip(row.id) is None]
    for row in rows:
        row.state, row.ended_at = TripState.CANCELLED, max(row.started_at, item.vehicle_state.last_update or now)
    load_traces(rows)
    save_rows(rows)
    return bool(rows)


def _measure_overlap_seconds(row: Trip, result: EndedTrip) -> float:
    """Return a negative value if the trips do not overlap or have different stops."""
    if [stop.id for stop in row.get_stops()] != [stop.id for stop in (result.plan.route.stops if result.plan else ())]:
        return -1
    end_time = min(row.ended_at.timestamp() if row.ended_at else float("inf"), result.ended_at)
    return end_time - max(row.started_at.timestamp(), result.trip.started_at)
