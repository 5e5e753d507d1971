"""What the matcher keeps between a vehicle's fixes. Times are Unix seconds.

Each position rewrites the state, so it is stored compactly, as JSON arrays of the field values in order.
Add a new field after the others, with a default value. For any other change, increment FORMAT_VERSION.
"""

from dataclasses import dataclass, field, fields
from datetime import date
from functools import lru_cache
from operator import attrgetter
from typing import Any, cast
from uuid import UUID, uuid4

import orjson

from waybell.fleet.movement import Fix

FORMAT_VERSION = 1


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

    # Without a real line: like unconfirmed_arrivals, for stops that the vehicle can have visited unobserved.
    possible_arrivals: list[tuple[int, int]] = field(default_factory=list)

    @property
    def next_stop_index(self) -> int:
        return len(self.arrival_times)


@dataclass(slots=True)
class MatcherState:
    last_fix: Fix | None = None
    # The time of the first fix after the latest gap in reporting.
    reporting_since: float = 0
    # The latest fixes that match no trip, thinned by distance. A trip's start is searched for in them.
    recent_fixes: list[Fix] = field(default_factory=list)
    trip: TrackedTrip | None = None
    # The time of the earliest late fix that the vehicle's trips do not yet reflect.
    unmatched_since: float | None = None

    def get_trip(self, trip_id: UUID) -> TrackedTrip | None:
        return self.trip if self.trip and self.trip.id == trip_id else None


_get_state_values = attrgetter(*(item.name for item in fields(MatcherState)))
_get_trip_values = attrgetter(*(item.name for item in fields(TrackedTrip)))
_parse_uuid = lru_cache(maxsize=100_000)(UUID)


def encode_state(state: MatcherState) -> str:
    values = (FORMAT_VERSION, *_get_state_values(state))
    return orjson.dumps(values, default=_convert_to_tuple, option=orjson.OPT_PASSTHROUGH_DATACLASS).decode()


def decode_state(data: str) -> MatcherState | None:
    """Return None if data is corrupt or has another format. The state is then rebuilt from the stored positions."""
    try:
        version, last_fix, reporting_since, recent_fixes, trip, *other_values = orjson.loads(data)
        if version != FORMAT_VERSION:
            return None
        return MatcherState(
            last_fix and Fix(*last_fix),
            reporting_since,
            [Fix(*values) for values in recent_fixes],
            trip and _decode_trip(trip),
            *other_values,
        )
    except (ValueError, TypeError, AttributeError):
        return None


def _convert_to_tuple(value: TrackedTrip | Fix) -> tuple[object, ...]:
    return _get_trip_values(value) if isinstance(value, TrackedTrip) else tuple(value)


def _decode_trip(values: list[Any]) -> TrackedTrip:
    trip: Any = TrackedTrip(*values)
    trip.matched_fix = Fix(*trip.matched_fix)
    trip.id = _parse_uuid(trip.id)
    trip.route_id = trip.route_id and _parse_uuid(trip.route_id)
    trip.run_id = trip.run_id and _parse_uuid(trip.run_id)
    trip.next_stop_id = trip.next_stop_id and _parse_uuid(trip.next_stop_id)
    trip.service_date = trip.service_date and date.fromisoformat(trip.service_date)
    return cast(TrackedTrip, trip)
