"""Simplifies the line of a route."""

from collections.abc import Sequence

from shapely import LineString, remove_repeated_points
from shapely.geometry.base import BaseGeometry

# Latitude and longitude, in degrees.
Point = tuple[float, float]

# About 3 m: removes the points along straight roads and keeps every turn.
SIMPLIFY_TOLERANCE_DEGREES = 0.00003
# About 10 m: how far the position of a standing vehicle wanders.
JITTER_DEGREES = 0.0001
# About 10 cm.
COORDINATE_DECIMALS = 6


def drop_redundant_points(points: Sequence[Point]) -> list[Point]:
    """Return the points that determine the line's shape. points must contain two different values."""
    kept_points = [points[0]]
    for leg in _split_at_reversals(points):
        kept_points += _list_points(LineString(leg).simplify(SIMPLIFY_TOLERANCE_DEGREES))[1:]
    return [(round(lat, COORDINATE_DECIMALS), round(lng, COORDINATE_DECIMALS)) for lat, lng in kept_points]


def _split_at_reversals(points: Sequence[Point]) -> list[list[Point]]:
    """Simplifying the whole line at once would drop a stretch that is driven out and back on the same road."""
    spaced_points = _list_points(remove_repeated_points(LineString(points), JITTER_DEGREES))
    legs = [spaced_points[:2]]
    for previous, current, following in zip(spaced_points, spaced_points[1:], spaced_points[2:], strict=False):
        if sum((current[axis] - previous[axis]) * (following[axis] - current[axis]) for axis in (0, 1)) < 0:
            legs.append([current])
        legs[-1].append(following)
    return legs


def _list_points(line: BaseGeometry) -> list[Point]:
    return [(point[0], point[1]) for point in line.coords]
