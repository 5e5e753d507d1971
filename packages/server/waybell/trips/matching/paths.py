"""Finds the ways in which a vehicle's recent fixes can lie on a route, regardless of time."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from waybell.fleet.movement import Fix
from waybell.trips.matching.following import (
    MATCH_RADIUS_METERS,
    compute_heading_error_deg,
    compute_reach_meters,
)
from waybell.trips.matching.line import Projection, RouteLine, is_moving, measure_meters
from waybell.trips.matching.stop_times import STOP_RADIUS_METERS

# Terminals and school yards have waiting areas about this far from the stop.
WAITING_RADIUS_METERS = 150
AT_STOP_RADIUS_METERS = 50
# A vehicle has set off when it is this far from the first stop.
MIN_DEPARTURE_METERS = 100
# Joining a route nearer to its end than this is not worth a trip.
MIN_REMAINING_METERS = 300
# Roads are up to this far from a line that only joins the stops.
STRAIGHT_LINE_RADIUS_METERS = 300
OPPOSITE_HEADING_DEG = 120
# A line that is longer than this multiple of the displacement is another pass of the same road.
MAX_WINDING_RATIO = 3


class Path(NamedTuple):
    """Consecutive fixes that move forward along a line, or a single fix that waits at its first stop."""

    fixes: Sequence[Fix]
    start_meters: float
    end_meters: float
    offset_meters: float
    is_from_first_stop: bool
    # False if the vehicle has left the first stop, but the line does not show that it is going to the second.
    is_confirmed: bool = True

    @property
    def is_waiting(self) -> bool:
        return len(self.fixes) == 1

    @property
    def is_departure_after_wait(self) -> bool:
        return self.is_from_first_stop and self.is_confirmed and not self.is_waiting and not is_moving(self.fixes[0])


def find_paths(line: RouteLine, fixes: Sequence[Fix], min_join_meters: float) -> Iterator[Path]:
    """Yield the paths that end at the last of fixes. One that begins in mid-route is at least min_join_meters long."""
    fix, first_stop_meters = fixes[-1], line.stop_distances[0]
    meters_from_first_stop = measure_meters(fix, line.stops[0])
    if not is_moving(fix) and meters_from_first_stop <= WAITING_RADIUS_METERS:
        yield Path([fix], first_stop_meters, first_stop_meters, 0, is_from_first_stop=True)
        return
    if len(fixes) < 2 or meters_from_first_stop < MIN_DEPARTURE_METERS:
        return
    departure_fixes = _find_departure_fixes(line, fixes)
    if departure_fixes and not line.is_real and (path := _build_straight_departure(line, departure_fixes)):
        yield path
    for projection in line.find_projections(fix, _get_radius_meters(line)):
        if not first_stop_meters + AT_STOP_RADIUS_METERS <= projection.distance_meters <= line.stop_distances[-1]:
            continue
        if departure_fixes and line.is_real and _is_departure(line, departure_fixes, projection):
            end_meters, offset_meters, _ = projection
            yield Path(departure_fixes, first_stop_meters, end_meters, offset_meters, is_from_first_stop=True)
            continue
        path = _trace_path_back(line, fixes, projection)
        is_long_enough = path.end_meters - path.start_meters >= min_join_meters
        if not is_long_enough or path.start_meters >= line.stop_distances[-1] - MIN_REMAINING_METERS:
            continue
        if departure_fixes and not line.is_real:
            # The road to the second stop can run along any later part of a line that only joins the stops.
            path = Path(departure_fixes, 0, 0, path.offset_meters, is_from_first_stop=True)
        yield path


def _find_departure_fixes(line: RouteLine, fixes: Sequence[Fix]) -> Sequence[Fix]:
    """Return the fixes since the vehicle was last at the first stop, or else in its waiting area."""
    distances = [measure_meters(fix, line.stops[0]) for fix in fixes[:-1]]
    for radius_meters in (AT_STOP_RADIUS_METERS, WAITING_RADIUS_METERS):
        if indexes := [index for index, distance in enumerate(distances) if distance <= radius_meters]:
            return fixes[indexes[-1] :]
    # The vehicle can also have passed the stop between the last two fixes.
    can_be_near = distances[-1] <= measure_meters(fixes[-2], fixes[-1]) + STOP_RADIUS_METERS
    return fixes[-2:] if can_be_near and _has_passed_stop(line, 0, fixes) else []


def _is_departure(line: RouteLine, fixes: Sequence[Fix], projection: Projection) -> bool:
    max_winding_meters = MAX_WINDING_RATIO * (measure_meters(fixes[0], fixes[-1]) + MIN_DEPARTURE_METERS)
    max_advance_meters = min(compute_reach_meters(fixes[0], fixes[-1]), max_winding_meters)
    return (
        projection.distance_meters - line.stop_distances[0] <= max_advance_meters
        and compute_heading_error_deg(fixes[-1], projection) <= OPPOSITE_HEADING_DEG
    )


def _build_straight_departure(line: RouteLine, fixes: Sequence[Fix]) -> Path | None:
    segment_meters = line.stop_distances[1]
    meters_driven = measure_meters(line.stops[0], fixes[-1])
    meters_gained = segment_meters - measure_meters(fixes[-1], line.stops[1])
    if meters_gained >= min(MIN_DEPARTURE_METERS, segment_meters) / 2 or _has_passed_stop(line, 1, fixes):
        return Path(fixes, 0, min(meters_driven, segment_meters), 0, is_from_first_stop=True)
    if meters_driven >= STRAIGHT_LINE_RADIUS_METERS and not is_moving(fixes[0]):
        return Path(fixes, 0, 0, MATCH_RADIUS_METERS, is_from_first_stop=True, is_confirmed=False)
    return None


def _has_passed_stop(line: RouteLine, stop_index: int, fixes: Sequence[Fix]) -> bool:
    approaches = line.find_approaches(fixes[-2], fixes[-1], stop_index, STOP_RADIUS_METERS)
    return any(approach.stop_index == stop_index for approach in approaches)


def _trace_path_back(line: RouteLine, fixes: Sequence[Fix], projection: Projection) -> Path:
    """Return the longest path that ends at projection."""
    index, start_meters = len(fixes) - 1, projection.distance_meters
    while index > 0:
        earlier_fix, later_fix = fixes[index - 1], fixes[index]
        displacement_meters = measure_meters(earlier_fix, later_fix)
        max_advance_meters = min(compute_reach_meters(earlier_fix, later_fix), MAX_WINDING_RATIO * displacement_meters)
        advances = [
            (abs(advance - displacement_meters) + earlier.offset_meters, advance)
            for earlier in line.find_projections(earlier_fix, _get_radius_meters(line))
            if displacement_meters / 2 <= (advance := start_meters - earlier.distance_meters) <= max_advance_meters
        ]
        if not advances:
            break
        index, start_meters = index - 1, start_meters - min(advances)[1]
    offset_meters = min(projection.offset_meters, MATCH_RADIUS_METERS)
    return Path(fixes[index:], start_meters, projection.distance_meters, offset_meters, is_from_first_stop=False)


def _get_radius_meters(line: RouteLine) -> float:
    return MATCH_RADIUS_METERS if line.is_real else STRAIGHT_LINE_RADIUS_METERS
