"""Loads the matchers of locked vehicles and saves their changes, with a number of queries that is bounded."""

import logging
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from django.utils import timezone

from waybell.core.changes import publish_changes
from waybell.fleet.models import Vehicle, VehicleState
from waybell.fleet.movement import Fix
from waybell.fleet.timetable import get_timetables
from waybell.trips.attendance import STOP_REVIEW_SECONDS, reattach_scans
from waybell.trips.claims import RunClaims
from waybell.trips.eta import estimate_segment_seconds, get_segment_key, update_estimates
from waybell.trips.learning import SegmentSample, extract_samples, load_histories, save_samples
from waybell.trips.matching.matcher import Matcher
from waybell.trips.matching.plans import PERIOD_SECONDS, PlanCatalog, RunKey, get_catalog
from waybell.trips.matching.replanning import is_plan_outdated, replan_trip
from waybell.trips.matching.starting import VehicleContext
from waybell.trips.matching.state import MatcherState, TrackedTrip, decode_state, encode_state
from waybell.trips.models import MatcherRecord, Trip
from waybell.trips.progress import TripBatchResult
from waybell.trips.records import TripRecord, build_summary_record, build_update_record
from waybell.trips.rows import apply_active_trip, apply_ended_trip, save_rows
from waybell.trips.scan_matching import BOARDING_LEAD_SECONDS
from waybell.trips.serializers import TripSummarySerializer, TripUpdateSerializer
from waybell.trips.traces import load_traces

logger = logging.getLogger(__name__)


@dataclass(slots=True)
class BatchVehicle:
    vehicle_state: VehicleState
    matcher: Matcher
    # The fixes that the caller will give to the matcher.
    fixes: Sequence[Fix] = ()
    # What was stored before the batch.
    stored_row_key: tuple[object, ...] | None = None
    # The next stop index, by trip id.
    stored_stop_indexes: dict[UUID, int] = field(default_factory=dict)
    stored_fix_time: float = 0
    # The rows of the trips that started, changed plan or ended in the batch, in time order.
    rows: list[Trip] = field(default_factory=list)

    def get_row_key(self) -> tuple[object, ...] | None:
        """Return a value that changes whenever the active trip's row must be rewritten."""
        trip = self.matcher.active_trip
        return (trip.id, trip.run_id, trip.plan_checksum, trip.has_departed) if trip else None

    def has_row_changes(self) -> bool:
        return bool(self.matcher.ended_trips) or self.stored_row_key != self.get_row_key()

    def get_first_new_stop_index(self, trip_id: UUID) -> int:
        return self.stored_stop_indexes.get(trip_id, 0)

    def mark_trip_stored(self, trip: TrackedTrip) -> None:
        """Declare that trip has a row, and that the travel times of its passed stops have been learned."""
        self.stored_stop_indexes[trip.id] = trip.next_stop_index


class TripBatch:
    """Change the matchers in vehicles, then call save. The caller holds the locks of vehicle_states and saves them."""

    def __init__(self, vehicle_states: Sequence[VehicleState]) -> None:
        self.claims = RunClaims(self._find_candidate_run_keys)
        self._timetables = get_timetables({state.organization_id for state in vehicle_states})
        records = MatcherRecord.objects.filter(vehicle_id__any=[state.vehicle_id for state in vehicle_states])
        data_by_vehicle = dict(records.values_list("vehicle_id", "data"))
        self.vehicles = [self._create_vehicle(state, data_by_vehicle.get(state.vehicle_id)) for state in vehicle_states]
        self._replan_outdated_trips()

    def save(self, now: datetime) -> TripBatchResult:
        self._update_estimates()
        self._save_rows()
        self._reattach_scans()
        self._delete_unstarted_trips()
        MatcherRecord.objects.bulk_create(
            [
                MatcherRecord(vehicle_id=item.vehicle_state.vehicle_id, data=encode_state(item.matcher.state))
                for item in self.vehicles
            ],
            update_conflicts=True,
            unique_fields=["vehicle"],
            update_fields=["data"],
        )
        result = self._build_result()
        for item in self.vehicles:
            state, trip = item.vehicle_state, item.matcher.active_trip
            state.current_trip_id = trip.id if trip else None
            timetable = item.matcher.context.catalog.timetable
            state.route_id = (trip and trip.route_id) or timetable.get_default_route_id(state.vehicle_id, now)
        return result

    def _create_vehicle(self, vehicle_state: VehicleState, data: str | None) -> BatchVehicle:
        catalog = get_catalog(self._timetables[vehicle_state.organization_id])
        state = decode_state(data) if data else MatcherState()
        if state is None:
            logger.warning("Cannot decode the matcher state of vehicle %s.", vehicle_state.vehicle_id)
            state = MatcherState(unmatched_since=(vehicle_state.last_update or timezone.now()).timestamp())
        context = VehicleContext(vehicle_state.vehicle_id, catalog, self.claims.find_claims)
        item = BatchVehicle(vehicle_state, Matcher(state, context))
        item.stored_row_key = item.get_row_key()
        item.stored_fix_time = state.last_fix.timestamp if state.last_fix else 0
        if state.trip:
            item.mark_trip_stored(state.trip)
        return item

    def _find_candidate_run_keys(self) -> set[RunKey]:
        route_periods: set[tuple[PlanCatalog, UUID, int]] = set()
        for item in self.vehicles:
            catalog = item.matcher.context.catalog
            for period in {int(fix.timestamp // PERIOD_SECONDS) for fix in item.fixes}:
                route_ids = catalog.get_route_ids(item.vehicle_state.vehicle_id, period * PERIOD_SECONDS)
                route_periods.update((catalog, route_id, period) for route_id in route_ids)
        plans = (
            plan
            for catalog, route_id, period in route_periods
            for plan in catalog.find_scheduled_plans(route_id, period)
        )
        return {plan.run_key for plan in plans if plan.run_key}

    def _replan_outdated_trips(self) -> None:
        outdated = [
            (item, trip)
            for item in self.vehicles
            if (trip := item.matcher.state.trip) and is_plan_outdated(trip, item.matcher.plan)
        ]
        rows = Trip.objects.only("stops").in_bulk([trip.id for _, trip in outdated])
        for item, trip in outdated:
            replan_trip(trip, rows[trip.id].get_stops() if trip.id in rows else [], item.matcher.plan)
            item.mark_trip_stored(trip)

    def _update_estimates(self) -> None:
        """Learn from the stops that were passed, and estimate the arrival of each active trip at its next stop."""
        samples: list[SegmentSample] = []
        new_segments = []
        for item in self.vehicles:
            organization_id, matcher = item.vehicle_state.organization_id, item.matcher
            for ended_trip, plan, _, _ in matcher.ended_trips:
                if plan:
                    first_index = item.get_first_new_stop_index(ended_trip.id)
                    samples += extract_samples(organization_id, plan, ended_trip.arrival_times, first_index)
            trip, plan = matcher.active_trip, matcher.plan
            if trip and plan and trip.has_departed and trip.next_stop_index < len(plan.route.stops):
                first_index = item.get_first_new_stop_index(trip.id)
                if first_index != trip.next_stop_index or item.stored_row_key != item.get_row_key():
                    samples += extract_samples(organization_id, plan, trip.arrival_times, first_index)
                    new_segments.append((trip, plan, get_segment_key(plan, trip.next_stop_index)))

        histories = load_histories({sample.key for sample in samples} | {key for _, _, key in new_segments})
        save_samples(samples, histories)
        for trip, plan, key in new_segments:
            history, timestamp = histories.get(key, ()), trip.matched_fix.timestamp
            trip.segment_seconds = estimate_segment_seconds(plan, trip.next_stop_index, history, timestamp)
        for item in self.vehicles:
            if trip := item.matcher.active_trip:
                update_estimates(trip, item.matcher.plan, item.matcher.state.last_fix or trip.matched_fix)
                trip.version += 1

    def _save_rows(self) -> None:
        items = [item for item in self.vehicles if item.has_row_changes()]
        if not items:
            return
        vehicle_ids = [item.vehicle_state.vehicle_id for item in items]
        labels = dict(Vehicle.objects.filter(id__in=vehicle_ids).values_list("id", "label"))
        stored_rows = Trip.objects.in_bulk([trip_id for item in items for trip_id in item.stored_stop_indexes])

        def add_row(item: BatchVehicle, trip_id: UUID) -> Trip:
            state = item.vehicle_state
            row = stored_rows.get(trip_id) or Trip(id=trip_id, organization_id=state.organization_id)
            row.vehicle_id, row.vehicle_label = state.vehicle_id, labels[state.vehicle_id]
            item.rows.append(row)
            return row

        for item in items:
            for ended_trip in item.matcher.ended_trips:
                ended_trip.trip.version += 1
                apply_ended_trip(add_row(item, ended_trip.trip.id), ended_trip)
            if trip := item.matcher.active_trip:
                apply_active_trip(add_row(item, trip.id), trip, item.matcher.plan)
        rows = [row for item in items for row in item.rows]
        load_traces([row for row in rows if row.ended_at])
        save_rows(rows)

    def _delete_unstarted_trips(self) -> None:
        """A vehicle that waited and never set off made no trip, unless students boarded it."""
        unstarted_ids = [row.id for item in self.vehicles for row in item.rows if row.ended_at and not row.has_departed]
        if unstarted_ids:
            Trip.objects.filter(id__in=unstarted_ids, attendance=None).delete()

    def _reattach_scans(self) -> None:
        start_times = {}
        for item in self.vehicles:
            trip = item.matcher.active_trip
            if item.rows:
                start_times[item.vehicle_state.vehicle_id] = item.rows[0].started_at.timestamp() - BOARDING_LEAD_SECONDS
            elif trip and trip.next_stop_index != item.get_first_new_stop_index(trip.id):
                start_times[item.vehicle_state.vehicle_id] = item.stored_fix_time - STOP_REVIEW_SECONDS
        states = {item.vehicle_state.vehicle_id: item.matcher.state for item in self.vehicles}
        for organization_id in reattach_scans(start_times, states):
            publish_changes(organization_id, refetch=["attendance"])

    def _build_result(self) -> TripBatchResult:
        result = TripBatchResult()
        summaries: dict[UUID, list[TripRecord]] = defaultdict(list)
        updates: dict[UUID, list[TripRecord]] = defaultdict(list)
        for item in self.vehicles:
            state, trip = item.vehicle_state, item.matcher.active_trip
            if item.rows:
                summaries[state.organization_id] += [
                    build_summary_record(row, None if row.ended_at else trip) for row in item.rows
                ]
            elif trip and trip.route_id:
                updates[state.organization_id].append(build_update_record(state.vehicle_id, trip))
        for organization_id in summaries.keys() | updates.keys():
            with timezone.override(self._timetables[organization_id].zone):
                result.records[organization_id] = [
                    *map(TripSummarySerializer().to_representation, summaries[organization_id]),
                    *map(TripUpdateSerializer().to_representation, updates[organization_id]),
                ]
        return result
