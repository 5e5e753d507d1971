"""Coordinates on Salt Lake City's street grid. The preview's map draws the same streets.json."""

import json
from collections.abc import Sequence
from itertools import pairwise
from pathlib import Path
from typing import NamedTuple

from waybell.core.geo import compute_distance_meters

_GRID = json.loads((Path(__file__).parent.parent / "streets.json").read_bytes())

# Residential streets that have a stop, but that no vehicle drives along.
_AVENUE_LATITUDES = {
    "Herbert Ave": 40.7468,
    "Yale Ave": 40.7458,
    "Harvard Ave": 40.7447,
    "Browning Ave": 40.7386,
    "Emerson Ave": 40.7370,
    "Kensington Ave": 40.7361,
    "Wilson Ave": 40.7316,
    "Garfield Ave": 40.7300,
    "Ramona Ave": 40.7281,
}
_LATITUDES = {street["name"]: street["lat"] for street in _GRID["eastWest"]} | _AVENUE_LATITUDES
_LONGITUDES = {street["name"]: street["lng"] for street in _GRID["northSouth"]}


class Point(NamedTuple):
    lat: float
    lng: float


def locate_intersection(intersection: str) -> Point:
    """Return the coordinates of an intersection such as "700 East & 900 South", north-south street first."""
    north_south_street, east_west_street = intersection.split(" & ")
    return Point(_LATITUDES[east_west_street], _LONGITUDES[north_south_street])


def connect_points(start: Point, end: Point) -> list[Point]:
    """Return a path that goes east or west from start, then north or south to end."""
    return [start, Point(start.lat, end.lng), end]


def measure_path_meters(path: Sequence[Point]) -> float:
    return sum(compute_distance_meters(*start, *end) for start, end in pairwise(path))
