"""The geometry of a route, in meters on a plane that touches the Earth at its first stop."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from itertools import accumulate, pairwise
from math import atan2, cos, degrees, dist, radians
from typing import NamedTuple, Protocol
from zlib import crc32

import numpy as np
import shapely

from waybell.core.geo import EARTH_RADIUS_METERS, compute_distance_meters
from waybell.fleet.models.live import MIN_MOVING_SPEED_KMH
from waybell.fleet.movement import Fix
from waybell.fleet.plans import StopPlan

METERS_PER_DEGREE = radians(EARTH_RADIUS_METERS)
# Shorter segments add only work, and in a line from a recorded trip their bearings are noise.
MIN_SEGMENT_METERS = 15
# A stop can belong to any pass of the line that is at most this much farther from it than the nearest pass.
STOP_SEARCH_MARGIN_METERS = 100


class Location(Protocol):
    @property
    def lat(self) -> float: ...
    @property
    def lng(self) -> float: ...


class Projection(NamedTuple):
    distance_meters: float  # Along the line.
    offset_meters: float  # From the line.
    bearing_deg: float


class Approach(NamedTuple):
    stop_index: int
    timestamp: float


def measure_meters(first: Location, second: Location) -> float:
    return compute_distance_meters(first.lat, first.lng, second.lat, second.lng)


def is_moving(fix: Fix) -> bool:
    return fix.speed_kmh >= MIN_MOVING_SPEED_KMH


class RouteLine:
    """A route's line, and the distance of each stop along it. Threads share it: do not modify it."""

    def __init__(self, polyline: Sequence[Sequence[float]], stops: Sequence[StopPlan], *, is_real: bool) -> None:
        self.stops = stops
        # False if the line only joins the stops, and so says little about the roads between them.
        self.is_real = is_real
        self.checksum = crc32(repr((polyline, [(stop.id, stop.lat, stop.lng) for stop in stops])).encode())
        self._origin = stops[0]
        self._meters_per_lng_degree = METERS_PER_DEGREE * cos(radians(stops[0].lat))

        stop_coordinates = [self._convert_coordinates(stop.lat, stop.lng) for stop in stops]
        self._stop_points = np.array([shapely.Point(point) for point in stop_coordinates], dtype=object)
        self._line = shapely.LineString([self._convert_coordinates(lat, lng) for lat, lng in polyline])
        if is_real:
            # shapely.simplify would remove a stretch that is driven out and back on a straight road.
            self._line = shapely.remove_repeated_points(self._line, MIN_SEGMENT_METERS)
        vertex_pairs = [(start, end) for start, end in pairwise(self._line.coords) if start != end]
        self._segments = np.array([shapely.LineString(pair) for pair in vertex_pairs], dtype=object)
        self._tree = shapely.STRtree(self._segments)
        self._lengths = [dist(start, end) for start, end in vertex_pairs]
        self._starts = [0.0, *accumulate(self._lengths)]
        self._bearings = [degrees(atan2(end[0] - start[0], end[1] - start[1])) for start, end in vertex_pairs]

        if is_real and vertex_pairs:
            self.stop_distances = self._locate_stops()
        else:
            self.stop_distances = [0.0, *accumulate(dist(start, end) for start, end in pairwise(stop_coordinates))]

    def find_projections(self, location: Location, radius_meters: float) -> list[Projection]:
        """Return the nearest point of each pass of the line within radius_meters of location, in line order."""
        indexes = self._tree.query(self._create_point(location), predicate="dwithin", distance=radius_meters)
        return self._project(location, radius_meters, sorted(indexes.tolist()))

    def find_projections_between(
        self, location: Location, radius_meters: float, start_meters: float, end_meters: float
    ) -> list[Projection]:
        """Like find_projections, but faster, for the part of the line from start_meters to end_meters."""
        first_index = max(0, bisect_left(self._starts, start_meters) - 1)
        end_index = min(len(self._lengths), bisect_right(self._starts, end_meters))
        projections = self._project(location, radius_meters, range(first_index, end_index))
        return [item for item in projections if start_meters <= item.distance_meters <= end_meters]

    def measure_offset_meters(self, location: Location) -> float:
        return float(self._line.distance(self._create_point(location)))

    def find_approaches(self, start: Fix, end: Fix, first_stop_index: int, radius_meters: float) -> list[Approach]:
        """Return the stops from first_stop_index on that are within radius_meters of the path from start to end."""
        path = shapely.linestrings(
            np.array([self._convert_coordinates(start.lat, start.lng), self._convert_coordinates(end.lat, end.lng)])
        )
        offsets = shapely.distance(path, self._stop_points[first_stop_index:])
        indexes = (np.flatnonzero(offsets <= radius_meters) + first_stop_index).tolist()
        return [Approach(index, interpolate_visit_time(start, self.stops[index], end)) for index in indexes]

    def _project(self, location: Location, radius_meters: float, indexes: Sequence[int]) -> list[Projection]:
        if not indexes:
            return []
        segments, point = self._segments.take(indexes), self._create_point(location)
        offsets = shapely.distance(segments, point).tolist()
        distances = shapely.line_locate_point(segments, point).tolist()

        projections = []
        index_ending_at_vertex = -1
        for index, distance, offset in zip(indexes, distances, offsets, strict=True):
            # A vertex is a nearest point only if it is the nearest point of both segments that meet there.
            if distance >= self._lengths[index] - 1e-6 and index < len(self._lengths) - 1:
                index_ending_at_vertex = index
            elif offset <= radius_meters and (distance > 0 or index_ending_at_vertex == index - 1):
                projections.append(Projection(self._starts[index] + distance, offset, self._bearings[index]))
        return projections

    def _locate_stops(self) -> list[float]:
        """Choose one pass of the line for each stop, so that the stops are in order and as near as possible."""
        paths: list[tuple[float, list[float]]] = [(0.0, [0.0])]  # The cost and the distances of each best path.
        for stop in self.stops:
            radius_meters = self.measure_offset_meters(stop) + STOP_SEARCH_MARGIN_METERS
            paths = [
                min(
                    (cost + offset + max(0.0, distances[-1] - distance), [*distances, max(distances[-1], distance)])
                    for cost, distances in paths
                )
                for distance, offset, _ in self.find_projections(stop, radius_meters)
            ]
        return min(paths)[1][1:]

    def _create_point(self, location: Location) -> shapely.Point:
        return shapely.points(self._convert_coordinates(location.lat, location.lng))

    def _convert_coordinates(self, lat: float, lng: float) -> tuple[float, float]:
        lng_delta = (lng - self._origin.lng + 180) % 360 - 180
        return lng_delta * self._meters_per_lng_degree, (lat - self._origin.lat) * METERS_PER_DEGREE


def interpolate_visit_time(start: Fix, stop: Location, end: Fix) -> float:
    """Return when a vehicle that goes from start to end at constant speed by way of stop is at stop."""
    meters_before, meters_after = measure_meters(start, stop), measure_meters(stop, end)
    fraction = meters_before / (meters_before + meters_after) if meters_before else 0
    return start.timestamp + fraction * (end.timestamp - start.timestamp)
