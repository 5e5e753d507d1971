"""What the matcher keeps between a vehicle's fixes. Times are Unix seconds.

The state is stored as JSON, so a new field needs a default value.
"""

from dataclasses import dataclass, field
from datetime import date
from typing import Any
from uuid import UUID, uuid4

import orjson

from waybell.fleet.movement import Fix


@dataclass(slots=True)
class TrackedTrip:
    started_at: float
    # The latest fix that matched the route. Without a route, the fix at which the vehicle last stood or moved.
    matched_fix: Fix
    # When the vehicle last moved forward.
    progress_at: float
    id: UUID = field(default_factory=uuid4)
    version: int = 0

    route_id: UUID | None = None
    run_id: UUID | None = None
    service_date: date | None = None
    # The checksums of the RouteLine and the TripPlan that the fields below refer to.
    line_checksum: int = 0
    plan_checksum: int = 0

    has_departed: bool = True
    progress_meters: float = 0
    # The value of progress_meters at progress_at.
    checkpoint_meters: float = 0
    # One entry for each stop that is behind the vehicle: the arrival time, or None if it was skipped.
    arrival_times: list[int | None] = field(default_factory=list)
    # The index and the time of each pending stop that the vehicle has come near without a match to the route.
    unconfirmed_arrivals: list[tuple[int, int]] = field(default_factory=list)
    # True from a transfer until the new vehicle reaches the route.
    is_awaiting_vehicle: bool = False
    # True if the trip was ended because no fix arrived. Buffered fixes can still continue it.
    is_expired: bool = False

    next_stop_id: UUID | None = None
    # The expected travel time from the previous stop to the next one.
    segment_seconds: float | None = None
    eta_next_stop: int | None = None
    delay_seconds: int | None = None

    @property
    def next_stop_index(self) -> int:
        return len(self.arrival_times)


@dataclass(slots=True)
class MatcherState:
    last_fix: Fix | None = None
    # The time of the first fix after the latest gap in reporting.
    reporting_since: float = 0
    # The latest fixes that no route explains, thinned by distance. A trip's start is searched for in them.
    recent_fixes: list[Fix] = field(default_factory=list)
    trip: TrackedTrip | None = None
    # The time of the earliest late fix that the vehicle's trips do not yet reflect.
    unmatched_since: float | None = None


def encode_state(state: MatcherState) -> str:
    return orjson.dumps(state, default=tuple).decode()


def decode_state(data: str) -> MatcherState:
    state = MatcherState(**orjson.loads(data))
    state.last_fix = state.last_fix and Fix(*state.last_fix)
    state.recent_fixes = [Fix(*values) for values in state.recent_fixes]
    trip_values: Any = state.trip
    state.trip = trip_values and _decode_trip(trip_values)
    return state


def _decode_trip(values: dict[str, Any]) -> TrackedTrip:
    for name in ("id", "route_id", "run_id", "next_stop_id"):
        values[name] = values[name] and UUID(values[name])
    values["service_date"] = values["service_date"] and date.fromisoformat(values["service_date"])
    values["matched_fix"] = Fix(*values["matched_fix"])
    return TrackedTrip(**values)
