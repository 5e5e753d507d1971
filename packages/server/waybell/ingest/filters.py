"""Turns a vehicle's readings into fixes: drops duplicates and jumps, derives speed and heading. No I/O."""

from bisect import bisect_left
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime
from operator import attrgetter

from waybell.core.geo import compute_bearing_degrees, compute_distance_meters
from waybell.fleet.models.live import MIN_MOVING_SPEED_KMH, OFFLINE_THRESHOLD, VehicleState
from waybell.fleet.movement import Fix
from waybell.ingest.reports import Reading

KMH_PER_METER_PER_SECOND = 3.6
MAX_PLAUSIBLE_SPEED_KMH = 250
# Allows for the error of both positions, which among tall buildings reaches a few hundred meters.
JUMP_TOLERANCE_METERS = 500
# This many consecutive jumps that agree with each other move the vehicle.
RELOCATION_READING_COUNT = 3
# A vehicle that is stationary in two fixes farther apart than this has driven between them.
STOP_RADIUS_METERS = 100

get_timestamp = attrgetter("timestamp")


@dataclass(slots=True)
class FilterResult:
    live_fixes: list[Fix] = field(default_factory=list)
    late_fixes: list[Fix] = field(default_factory=list)
    jumps: set[Reading] = field(default_factory=set)


def filter_readings(state: VehicleState, readings: Iterable[Reading], stored_fixes: Sequence[Fix]) -> FilterResult:
    """Classify readings, and advance state to the newest accepted one.

    stored_fixes are the vehicle's earlier fixes around the time of each late reading, in time order.
    """
    result = FilterResult()
    latest_fix = get_latest_fix(state)
    known_fixes = [*stored_fixes, latest_fix] if latest_fix else []
    for reading in sorted(readings, key=get_timestamp):
        if latest_fix is None or reading.timestamp > latest_fix.timestamp:
            if fix := _accept_live_reading(state, latest_fix, reading):
                result.live_fixes.append(fix)
                latest_fix = fix
            else:
                result.jumps.add(reading)
        elif reading.timestamp < latest_fix.timestamp:
            _accept_late_reading(known_fixes, reading, result)
    return result


def get_latest_fix(state: VehicleState) -> Fix | None:
    if state.last_update is None or state.lat is None or state.lng is None:
        return None
    return Fix(state.last_update.timestamp(), state.lat, state.lng, state.speed_kmh, state.heading_deg)


def _accept_live_reading(state: VehicleState, latest_fix: Fix | None, reading: Reading) -> Fix | None:
    previous_fix = latest_fix
    if latest_fix is not None and not _is_reachable(latest_fix, reading):
        jumps = _record_jump(state, reading)
        if len(jumps) < RELOCATION_READING_COUNT:
            return None
        previous_fix = Fix(jumps[-2].timestamp, jumps[-2].lat, jumps[-2].lng, 0, state.heading_deg)

    fix = _build_fix(previous_fix, reading)
    time = datetime.fromtimestamp(fix.timestamp, UTC)
    if fix.speed_kmh >= MIN_MOVING_SPEED_KMH:
        state.stopped_since = None
    elif state.stopped_since is None or (latest_fix and _compute_distance(latest_fix, fix) > STOP_RADIUS_METERS):
        state.stopped_since = time
    state.last_update = time
    state.lat, state.lng = fix.lat, fix.lng
    state.speed_kmh, state.heading_deg = fix.speed_kmh, fix.heading_deg
    state.jump_points = None
    return fix


def _record_jump(state: VehicleState, reading: Reading) -> list[Reading]:
    """Return the consecutive jumps that agree with each other. A resent reading does not count again."""
    jumps = [Reading(*point) for point in state.jump_points or []]
    if jumps and reading.timestamp <= jumps[-1].timestamp:
        return jumps
    jumps = [*jumps, reading] if jumps and _is_reachable(jumps[-1], reading) else [reading]
    state.jump_points = [[jump.timestamp, jump.lat, jump.lng] for jump in jumps]
    return jumps


def _accept_late_reading(known_fixes: list[Fix], reading: Reading, result: FilterResult) -> None:
    """The last of known_fixes is newer than reading. An accepted reading is inserted into known_fixes."""
    index = bisect_left(known_fixes, reading.timestamp, key=get_timestamp)
    previous_fix, next_fix = known_fixes[index - 1] if index else None, known_fixes[index]
    if next_fix.timestamp == reading.timestamp:
        return
    if _is_reachable(next_fix, reading) and (previous_fix is None or _is_reachable(previous_fix, reading)):
        fix = _build_fix(previous_fix, reading)
        known_fixes.insert(index, fix)
        result.late_fixes.append(fix)
    else:
        result.jumps.add(reading)


def _build_fix(previous_fix: Fix | None, reading: Reading) -> Fix:
    speed_kmh, heading_deg = reading.speed_kmh, reading.heading_deg
    if previous_fix is not None:
        elapsed_seconds = reading.timestamp - previous_fix.timestamp
        if speed_kmh is None and elapsed_seconds <= OFFLINE_THRESHOLD.total_seconds():
            mean_speed_kmh = _compute_distance(previous_fix, reading) / elapsed_seconds * KMH_PER_METER_PER_SECOND
            # An impossible mean speed comes from position error over a short interval.
            speed_kmh = mean_speed_kmh if mean_speed_kmh <= MAX_PLAUSIBLE_SPEED_KMH else previous_fix.speed_kmh
        if speed_kmh is not None and speed_kmh < MIN_MOVING_SPEED_KMH:
            heading_deg = previous_fix.heading_deg
        elif heading_deg is None:
            heading_deg = _derive_heading_deg(previous_fix, reading)
    return Fix(reading.timestamp, reading.lat, reading.lng, round(speed_kmh or 0.0, 1), round(heading_deg or 0) % 360)


def _derive_heading_deg(previous_fix: Fix, reading: Reading) -> float:
    if (previous_fix.lat, previous_fix.lng) == (reading.lat, reading.lng):
        return previous_fix.heading_deg
    return compute_bearing_degrees(previous_fix.lat, previous_fix.lng, reading.lat, reading.lng)


def _is_reachable(origin: Fix | Reading, reading: Reading) -> bool:
    elapsed_seconds = abs(reading.timestamp - origin.timestamp)
    max_distance_meters = JUMP_TOLERANCE_METERS + elapsed_seconds * MAX_PLAUSIBLE_SPEED_KMH / KMH_PER_METER_PER_SECOND
    return _compute_distance(origin, reading) <= max_distance_meters


def _compute_distance(origin: Fix | Reading, destination: Fix | Reading) -> float:
    return compute_distance_meters(origin.lat, origin.lng, destination.lat, destination.lng)
