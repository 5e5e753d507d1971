"""Pure functions on a run's stop times, which are seconds from the start of its service day."""

from collections.abc import Hashable, Sequence
from difflib import SequenceMatcher
from itertools import accumulate, pairwise

from waybell.core.geo import compute_distance_meters

SECONDS_PER_DAY = 24 * 3600
# Occurrences are searched for one day back, so a run must end by the end of the next day.
MAX_STOP_TIME_SECONDS = 2 * SECONDS_PER_DAY - 1
# About 25 km/h. Used only before the first known time and after the last.
ASSUMED_SPEED_METERS_PER_SECOND = 7


def format_stop_time(seconds: int) -> str:
    """Return the time of day as HH:mm, so 25:10:00 becomes 01:10."""
    hours, minutes = divmod(seconds % SECONDS_PER_DAY // 60, 60)
    return f"{hours:02}:{minutes:02}"


def measure_distances(points: Sequence[tuple[float, float]]) -> list[float]:
    """Return the distance in meters from the first (lat, lng) point to each point, through those between."""
    # The extra meter spaces stops evenly when they have the same coordinates.
    lengths = (compute_distance_meters(*start, *end) + 1 for start, end in pairwise(points))
    return list(accumulate(lengths, initial=0.0))


def interpolate_stop_times(times: Sequence[int | None], points: Sequence[tuple[float, float]]) -> list[int]:
    """Replace each None in times with an estimate from the stops' (lat, lng) points. One time must be known."""
    return interpolate_by_distance(times, measure_distances(points))


def interpolate_by_distance(times: Sequence[int | None], distances: Sequence[float]) -> list[int]:
    """Replace each None in times with an estimate from strictly increasing distances in meters."""
    known_times = {index: value for index, value in enumerate(times) if value is not None}
    result = dict(known_times)
    for start, end in pairwise(known_times):
        pace = (known_times[end] - known_times[start]) / (distances[end] - distances[start])
        for index in range(start + 1, end):
            result[index] = known_times[start] + round((distances[index] - distances[start]) * pace)

    first, last = min(known_times), max(known_times)
    for index in [*range(first), *range(last + 1, len(times))]:
        nearest = first if index < first else last
        duration = (distances[index] - distances[nearest]) / ASSUMED_SPEED_METERS_PER_SECOND
        result[index] = max(0, known_times[nearest] + round(duration))
    return [result[index] for index in range(len(times))]


def match_stop_times(
    times: Sequence[int], previous_stop_ids: Sequence[Hashable], stop_ids: Sequence[Hashable]
) -> list[int | None]:
    """Carry times over from previous_stop_ids to stop_ids. New and moved stops get None.

    If no stop remains, the first stop takes the previous departure time.
    """
    result: list[int | None] = [None] * len(stop_ids)
    matcher = SequenceMatcher(a=previous_stop_ids[: len(times)], b=stop_ids, autojunk=False)
    for source, target, size in matcher.get_matching_blocks():
        result[target : target + size] = times[source : source + size]
    if all(value is None for value in result):
        result[0] = times[0]
    return result
