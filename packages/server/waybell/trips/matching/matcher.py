"""The state machine that turns one vehicle's fixes into trips. It does no I/O and reads no clock."""

from dataclasses import dataclass, field, replace
from typing import NamedTuple

from waybell.fleet.movement import Fix
from waybell.trips.matching.creation import create_trip, replace_waiting_trip
from waybell.trips.matching.ending import (
    PARKING_SECONDS,
    compute_deadline,
    finish_final_approach,
    has_reached_end,
    is_deadhead,
    is_nearly_complete,
    is_stalled,
)
from waybell.trips.matching.following import follow_route
from waybell.trips.matching.line import is_moving, measure_meters
from waybell.trips.matching.paths import WAITING_RADIUS_METERS
from waybell.trips.matching.plans import RunKey, TripPlan
from waybell.trips.matching.replanning import continue_on_path, is_continuation
from waybell.trips.matching.routeless import advance_routeless_trip, create_routeless_trip
from waybell.trips.matching.starting import (
    RunClaim,
    Start,
    VehicleContext,
    create_completed_claim,
    find_start,
)
from waybell.trips.matching.state import MatcherState, TrackedTrip
from waybell.trips.matching.stop_times import get_latest_arrival_time

RECENT_FIX_SPACING_METERS = 75
MAX_RECENT_FIX_COUNT = 12
# A stationary vehicle's choice of run is reviewed at this interval.
REVIEW_INTERVAL_SECONDS = 30
# How far a vehicle must follow a route to join it after the first stop.
MIN_JOIN_METERS = 400
# The same if its tracker has only just begun to report, so that its departure cannot have been observed.
MIN_FIRST_JOIN_METERS = 50
FIRST_JOIN_SECONDS = 180
# The same if that ends a trip on another route.
MIN_ROUTE_CHANGE_METERS = 800
# A vehicle that leaves the waiting area has this long to appear on the route.
WAITING_AREA_TIMEOUT_SECONDS = 180


class EndedTrip(NamedTuple):
    trip: TrackedTrip
    plan: TripPlan | None
    is_completed: bool
    ended_at: float


@dataclass(slots=True)
class Matcher:
    """Applies fixes to state. If state has a trip, its checksums must be those of its plan in the catalog."""

    state: MatcherState
    context: VehicleContext
    ended_trips: list[EndedTrip] = field(default_factory=list)
    # The distance from the current trip's real line, by fix timestamp.
    offsets_meters: dict[float, float] = field(default_factory=dict)

    @property
    def plan(self) -> TripPlan | None:
        return self.context.catalog.get_trip_plan(self.state.trip) if self.state.trip else None

    @property
    def active_trip(self) -> TrackedTrip | None:
        return self.state.trip if self.state.trip and not self.state.trip.is_expired else None

    def process_fix(self, fix: Fix) -> None:
        state, previous_fix = self.state, self.state.last_fix
        if previous_fix is not None and fix.timestamp <= previous_fix.timestamp:
            return
        if previous_fix is None or fix.timestamp - previous_fix.timestamp >= PARKING_SECONDS:
            state.reporting_since = fix.timestamp
        ended_trip_count = len(self.ended_trips)
        is_matched = previous_fix is not None and self._continue_trip(previous_fix, fix)
        state.last_fix = fix
        if is_matched:
            state.recent_fixes = [fix]
            return
        has_moved = self._record_recent_fix(fix)
        is_review_due = previous_fix is None or (
            fix.timestamp // REVIEW_INTERVAL_SECONDS != previous_fix.timestamp // REVIEW_INTERVAL_SECONDS
        )
        if has_moved or is_review_due or len(self.ended_trips) > ended_trip_count:
            self._search_for_trip(fix)

    def abandon_trip(self, latest_end: float = float("inf")) -> None:
        """End the current trip where the vehicle was last seen. A trip without a route ends where it parked."""
        trip, plan, last_fix = self.state.trip, self.plan, self.state.last_fix
        if trip is None:
            return
        if plan is None:
            is_completed, ended_at = True, trip.progress_at
        elif is_nearly_complete(trip, plan.line):
            finish_final_approach(trip, plan.line)
            is_completed, ended_at = True, trip.matched_fix.timestamp
        else:
            is_completed, ended_at = False, (last_fix or trip.matched_fix).timestamp
        self._end_trip(trip, is_completed=is_completed, ended_at=min(ended_at, latest_end))

    def expire_trip(self) -> None:
        """Abandon the current trip because no fix arrived, but let buffered fixes continue it later."""
        trip, plan = self.state.trip, self.plan
        self.abandon_trip()
        if trip and trip.has_departed and (plan is None or trip.next_stop_index < len(plan.line.stops)):
            trip.is_expired = True
            self.state.trip = trip

    def _continue_trip(self, previous_fix: Fix, fix: Fix) -> bool:
        """Advance or end the current trip. Return whether it continues and fix is on its route."""
        trip, plan = self.state.trip, self.plan
        if trip is None:
            return False
        if trip.is_expired and fix.timestamp > compute_deadline(trip, plan, previous_fix):
            self.state.trip = None
            return False
        trip.is_expired = False
        if plan is None:
            if not advance_routeless_trip(trip, previous_fix, fix):
                self.abandon_trip()
                self.state.recent_fixes = []
            return False
        if fix.timestamp > compute_deadline(trip, plan, previous_fix):
            self.abandon_trip()
            # The next trip must not overlap this one.
            del self.state.recent_fixes[:-1]
            return False
        if not trip.has_departed:
            if measure_meters(fix, plan.line.stops[0]) <= WAITING_RADIUS_METERS:
                trip.matched_fix = fix
            elif previous_fix.timestamp - trip.matched_fix.timestamp > WAITING_AREA_TIMEOUT_SECONDS:
                self.abandon_trip()
            return False

        if trip.next_stop_index < len(plan.line.stops):
            projection = follow_route(trip, plan.line, previous_fix, fix)
            if plan.line.is_real and not trip.is_awaiting_vehicle:
                offset_meters = projection.offset_meters if projection else plan.line.measure_offset_meters(fix)
                self.offsets_meters[fix.timestamp] = offset_meters
        if has_reached_end(trip, plan.line, previous_fix, fix):
            self._end_trip(trip, is_completed=True, ended_at=fix.timestamp)
            # The next trip can begin at the last stop, but not with the fixes that led to it.
            last_stop, arrival_time = plan.line.stops[-1], trip.arrival_times[-1] or fix.timestamp
            self.state.recent_fixes = [fix._replace(timestamp=arrival_time, lat=last_stop.lat, lng=last_stop.lng)]
            return False
        return trip.matched_fix == fix and (plan.line.is_real or not is_stalled(trip, fix))

    def _record_recent_fix(self, fix: Fix) -> bool:
        """Return whether fix is far enough from the last recent fix to be appended."""
        fixes = self.state.recent_fixes
        if fixes and measure_meters(fixes[-1], fix) < RECENT_FIX_SPACING_METERS:
            # A trip starts when the vehicle leaves this location, not when it arrived.
            if not is_moving(fix):
                fixes[-1] = fixes[-1]._replace(timestamp=fix.timestamp, speed_kmh=0)
            return False
        current_fixes = [item for item in fixes[:-1] if fixes[-1].timestamp - item.timestamp < PARKING_SECONDS]
        self.state.recent_fixes = [*current_fixes, *fixes[-1:], fix][-MAX_RECENT_FIX_COUNT:]
        return True

    def _search_for_trip(self, fix: Fix) -> None:
        trip, plan = self.state.trip, self.plan
        has_routes = bool(self.context.catalog.get_route_ids(self.context.vehicle_id, fix.timestamp))
        start = self._find_start(fix) if has_routes else None
        if start is None:
            if trip is None:
                self.state.trip = create_routeless_trip(self.context, self.state.recent_fixes, fix)
            elif not has_routes:
                self.state.recent_fixes = [fix]
        elif trip is None or plan is None or not trip.has_departed:
            self._start_trip(start)
        elif not trip.is_awaiting_vehicle:
            self._switch_route(trip, plan, start)

    def _find_start(self, fix: Fix) -> Start | None:
        trip = self.state.trip
        is_under_way = trip is not None and trip.route_id is not None and trip.has_departed
        is_first_join = not is_under_way and fix.timestamp - self.state.reporting_since <= FIRST_JOIN_SECONDS
        return find_start(
            replace(self.context, find_claims=self._find_claims),
            self.state,
            fixes=[*self.state.recent_fixes[:-1], fix],
            min_join_meters=MIN_FIRST_JOIN_METERS if is_first_join else MIN_JOIN_METERS,
        )

    def _find_claims(self, run_key: RunKey) -> list[RunClaim]:
        """Return the claims of trips other than the current one, including those that ended since the last save."""
        own_ids = {item.trip.id for item in self.ended_trips} | ({self.state.trip.id} if self.state.trip else set())
        claims = [claim for claim in self.context.find_claims(run_key) if claim.trip_id not in own_ids]
        return claims + [
            create_completed_claim(self.context.vehicle_id, item.trip)
            for item in self.ended_trips
            if item.is_completed and item.plan and item.plan.run_key == run_key
        ]

    def _switch_route(self, trip: TrackedTrip, plan: TripPlan, start: Start) -> None:
        """Handle a vehicle that has left its trip's route, and whose recent fixes match start."""
        path = start.path
        is_same_run = start.plan.route.id == plan.route.id and start.plan.run_key == plan.run_key
        if is_same_run and path.is_from_first_stop and is_deadhead(trip, plan, path.fixes[0].timestamp):
            trip.has_departed = False
            self._end_trip(trip, is_completed=False, ended_at=path.fixes[0].timestamp)
            self._start_trip(start)
        elif is_continuation(trip, plan, start):
            continue_on_path(trip, plan, start)
        elif is_same_run and not path.is_from_first_stop:
            # The vehicle has gone back for a stop, and its riders are still on this trip.
            return
        elif not is_same_run and path.is_departure_after_wait and is_stalled(trip, path.fixes[-1]):
            # The driver left out the last stops. Riders who have boarded since then belong to the new trip.
            self.abandon_trip(latest_end=max(trip.progress_at, get_latest_arrival_time(trip)))
            self._start_trip(start)
        elif is_nearly_complete(trip, plan.line) or path.end_meters - path.start_meters >= MIN_ROUTE_CHANGE_METERS:
            self._start_trip(start)

    def _start_trip(self, start: Start) -> None:
        current_trip, trip = self.state.trip, create_trip(start)
        if current_trip is not None and not current_trip.has_departed:
            if not trip.has_departed and trip.run_id == current_trip.run_id:
                return
            replace_waiting_trip(current_trip, trip)
        else:
            self.abandon_trip(latest_end=trip.started_at)
        self.state.trip = trip

    def _end_trip(self, trip: TrackedTrip, *, is_completed: bool, ended_at: float) -> None:
        self.ended_trips.append(EndedTrip(trip, self.plan, is_completed, max(ended_at, trip.started_at)))
        self.state.trip = None
        self.offsets_meters.clear()
