"""Writes Trip rows from the matcher's trips."""

from collections.abc import Sequence
from datetime import UTC, datetime

from waybell.trips.eta import compute_delay_seconds
from waybell.trips.matching.matcher import EndedTrip
from waybell.trips.matching.plans import TripPlan
from waybell.trips.matching.state import TrackedTrip
from waybell.trips.models import Trip, TripState

UPDATE_FIELDS = [field.name for field in Trip._meta.concrete_fields if not field.primary_key]


def apply_active_trip(row: Trip, trip: TrackedTrip, plan: TripPlan | None) -> None:
    """Copy trip to row. Without a plan, the row keeps the names and stops of a route that has been deleted."""
    row.version, row.has_departed = trip.version, trip.has_departed
    row.started_at = datetime.fromtimestamp(int(trip.started_at), UTC)
    row.state, row.ended_at = TripState.ACTIVE, None
    row.route_id, row.run_id = trip.route_id, trip.run_id
    if plan is None:
        return
    row.route_name = plan.route.name
    row.run_name, row.service_date = plan.occurrence.run.name if plan.occurrence else "", trip.service_date
    row.stop_count = len(plan.route.stops)
    planned_times: Sequence[int | None] = plan.planned_times or [None for _ in plan.route.stops]
    row.stops = [
        [str(stop.id), stop.name, stop.lat, stop.lng, planned_time]
        for stop, planned_time in zip(plan.route.stops, planned_times, strict=True)
    ]


def apply_ended_trip(row: Trip, ended_trip: EndedTrip) -> None:
    trip, plan, is_completed, ended_at = ended_trip
    apply_active_trip(row, trip, plan)
    row.state = TripState.COMPLETED if is_completed else TripState.CANCELLED
    row.ended_at = datetime.fromtimestamp(ended_at, UTC)
    row.arrival_times = trip.arrival_times
    row.delay_seconds = compute_delay_seconds(trip, plan, trip.progress_at) if plan else None


def save_rows(rows: Sequence[Trip]) -> None:
    Trip.objects.bulk_create(rows, update_conflicts=True, unique_fields=["id"], update_fields=UPDATE_FIELDS)
