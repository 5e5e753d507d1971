"""Combines a trip's row with its live progress into the records of the API and the socket."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from waybell.fleet.models import Stop
from waybell.fleet.movement import Fix
from waybell.fleet.timetable import get_timetable
from waybell.trips.eta import estimate_arrivals, get_segment_key
from waybell.trips.learning import load_histories
from waybell.trips.matching.plans import PlanCatalog, TripPlan, get_catalog
from waybell.trips.matching.state import MatcherState, TrackedTrip, decode_state
from waybell.trips.models import StopEvent, Trip, TripState, convert_to_datetime
from waybell.trips.traces import Trace, load_traces

SUMMARY_COLUMNS = (
    *("id", "version", "state", "vehicle_id", "vehicle_label", "route_id", "route_name", "run_id", "run_name"),
    *("started_at", "ended_at", "delay_seconds", "distance_meters", "stop_count"),
)


@dataclass(slots=True)
class TripRecord:
    """The attributes of TripUpdate, TripSummary and Trip. Each of them uses a longer prefix of the fields."""

    id: UUID
    version: int
    vehicle_id: UUID | None
    state: str
    next_stop_id: UUID | None = None
    next_stop_index: int | None = None
    eta_next_stop: datetime | None = None
    delay_seconds: int | None = None

    vehicle_label: str = ""
    route_id: UUID | None = None
    route_name: str | None = None
    run_id: UUID | None = None
    run_name: str | None = None
    started_at: datetime | None = None
    ended_at: datetime | None = None
    distance_meters: int = 0
    stop_count: int = 0

    stop_events: list[StopEvent] = field(default_factory=list)
    trace: Trace = field(default_factory=list)
    progress_meters: float | None = None


def build_update_record(vehicle_id: UUID | None, trip: TrackedTrip) -> TripRecord:
    return TripRecord(
        id=trip.id,
        version=trip.version,
        vehicle_id=vehicle_id,
        state=TripState.ACTIVE,
        next_stop_id=trip.next_stop_id,
        next_stop_index=trip.next_stop_index if trip.next_stop_id else None,
        eta_next_stop=convert_to_datetime(trip.eta_next_stop),
        delay_seconds=trip.delay_seconds,
    )


def build_summary_record(row: Any, tracked_trip: TrackedTrip | None) -> TripRecord:
    """row is a Trip or has the SUMMARY_COLUMNS as attributes."""
    if tracked_trip is None:
        record = TripRecord(row.id, row.version, row.vehicle_id, row.state, delay_seconds=row.delay_seconds)
    else:
        record = build_update_record(row.vehicle_id, tracked_trip)
    record.vehicle_label = row.vehicle_label
    record.route_id, record.route_name = row.route_id, row.route_name or None
    record.run_id, record.run_name = row.run_id, row.run_name or None
    record.started_at, record.ended_at = row.started_at, row.ended_at
    record.distance_meters, record.stop_count = row.distance_meters, row.stop_count
    return record


def select_summary_rows(trips: QuerySet[Trip]) -> QuerySet[Trip, Any]:
    return trips.values_list(*SUMMARY_COLUMNS, "vehicle__matcher_record__data", named=True)


def convert_summary_row(row: Any) -> TripRecord:
    """row is from select_summary_rows."""
    data = row.vehicle__matcher_record__data
    state = decode_state(data) if data and row.state == TripState.ACTIVE else None
    return build_summary_record(row, state.get_trip(row.id) if state else None)


def load_detail_record(trip: Trip) -> TripRecord:
    if trip.state == TripState.ACTIVE:
        load_traces([trip])
    tracked_trip = trip.get_tracked_trip()
    record = build_summary_record(trip, tracked_trip)
    record.trace = trip.trace
    record.progress_meters = tracked_trip.progress_meters if tracked_trip and tracked_trip.route_id else None
    record.stop_events = load_stop_events(trip.organization_id, [trip])[trip.id]
    stop_ids = set(Stop.objects.filter(id__in=[stop[0] for stop in trip.stops]).values_list("id", flat=True))
    for event in record.stop_events:
        if event.stop_id not in stop_ids:
            event.stop_id = None
    return record


def load_stop_events(organization_id: UUID, trips: Sequence[Trip]) -> dict[UUID, list[StopEvent]]:
    """Return the stop events by trip id, with estimates for the pending stops of active trips."""
    events = {trip.id: trip.get_stop_events() for trip in trips}
    states = [state for trip in trips if (state := trip.get_matcher_state())]
    if states:
        estimates = load_arrival_estimates(get_catalog(get_timetable(organization_id)), states)
        for trip_id, arrival_times in estimates.items():
            for event in events[trip_id]:
                event.estimated_at = convert_to_datetime(arrival_times.get(event.stop_index))
    return events


def load_arrival_estimates(catalog: PlanCatalog, states: Sequence[MatcherState]) -> dict[UUID, dict[int, int]]:
    """Return the estimated arrival times as of each vehicle's last fix, by trip id and stop index."""
    planned_trips: list[tuple[TrackedTrip, TripPlan, Fix]] = [
        (state.trip, plan, state.last_fix)
        for state in states
        if state.trip and not state.trip.is_expired and state.last_fix and (plan := catalog.get_trip_plan(state.trip))
        # After a route edit, the stop indexes are out of date until the trip is replanned.
        if plan.line.checksum == state.trip.line_checksum
    ]
    histories = load_histories(
        {
            get_segment_key(plan, index)
            for trip, plan, _ in planned_trips
            for index in range(trip.next_stop_index + 1, len(plan.route.stops))
        }
    )
    return {trip.id: estimate_arrivals(trip, plan, last_fix, histories) for trip, plan, last_fix in planned_trips}
