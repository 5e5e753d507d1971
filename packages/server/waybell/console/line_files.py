"""Reads a route's line from an uploaded GPX or GeoJSON file."""

from itertools import pairwise
from pathlib import PurePath
from typing import Any

import gpxpy
import orjson
from gpxpy.gpx import GPXException
from shapely import LineString
from shapely.errors import ShapelyError
from shapely.geometry import shape

from waybell.fleet.lines import Point, drop_redundant_points

MAX_LINE_FILE_BYTES = 5 * 1024 * 1024
MAX_LINE_POINT_COUNT = 5_000
# About 500 m: a longer gap means that the parts are separate lines, not one journey.
MAX_PART_GAP_DEGREES = 0.005


class LineError(Exception):
    """The points do not make a route line. The message is shown to the user."""


def read_line_file(*, file_name: str, content: bytes) -> list[Point]:
    if len(content) > MAX_LINE_FILE_BYTES:
        raise LineError(f"This file is larger than {MAX_LINE_FILE_BYTES // 1024**2} MB.")
    extension = PurePath(file_name).suffix.lower()
    if extension not in {".gpx", ".geojson", ".json"}:
        raise LineError("Choose a GPX (.gpx) or GeoJSON (.geojson) file.")
    try:
        text = content.decode("utf-8-sig").strip()
    except UnicodeDecodeError as error:
        raise LineError("This file is not saved as UTF-8. Export it again with that encoding.") from error
    parts = _read_gpx_parts(text) if extension == ".gpx" else _read_geojson_parts(text)
    return simplify_line(_join_parts([part for part in parts if part]))


def simplify_line(points: list[Point]) -> list[Point]:
    """Validate points and drop those that do not change the line's shape."""
    if len(set(points)) < 2:
        raise LineError("No line was found. It needs a track or line of at least two points, not separate markers.")
    if not all(abs(lat) <= 90 and abs(lng) <= 180 for lat, lng in points):
        raise LineError("Some points are not in degrees of latitude and longitude. Export the line as WGS 84.")
    kept_points = drop_redundant_points(points)
    if len(kept_points) > MAX_LINE_POINT_COUNT:
        raise LineError(f"This line has more than {MAX_LINE_POINT_COUNT:,} turns. Export only one journey.")
    return kept_points


def _read_gpx_parts(text: str) -> list[list[Point]]:
    try:
        gpx = gpxpy.parse(text)
    except (GPXException, ValueError) as error:
        raise LineError(f"This is not a readable GPX file. {error}") from error
    # A file with both describes one journey twice, and the track is the more detailed.
    tracks = [[point for segment in track.segments for point in segment.points] for track in gpx.tracks]
    if any(tracks):
        return [[(point.latitude, point.longitude) for point in track] for track in tracks]
    return [[(point.latitude, point.longitude) for point in route.points] for route in gpx.routes]


def _read_geojson_parts(text: str) -> list[list[Point]]:
    try:
        return _collect_geojson_lines(orjson.loads(text))
    except orjson.JSONDecodeError as error:
        raise LineError(f"This is not a readable GeoJSON file. Check line {error.lineno}.") from error
    except (AttributeError, LookupError, TypeError, ValueError, ShapelyError) as error:
        raise LineError("This is not a GeoJSON line: its type or coordinates are missing or malformed.") from error


def _collect_geojson_lines(node: Any) -> list[list[Point]]:
    match node["type"]:
        case "FeatureCollection":
            return [line for feature in node["features"] for line in _collect_geojson_lines(feature)]
        case "GeometryCollection":
            return [line for geometry in node["geometries"] for line in _collect_geojson_lines(geometry)]
        case "Feature" if node["geometry"]:
            return _collect_geojson_lines(node["geometry"])
        case "LineString" | "MultiLineString":
            geometry = shape(node)
            lines = getattr(geometry, "geoms", [geometry])
            return [[(position[1], position[0]) for position in line.coords] for line in lines]
        case "Feature" | "Point" | "MultiPoint" | "Polygon" | "MultiPolygon":
            return []
    raise LineError(f"“{node['type']}” is not a GeoJSON type. A line's type is LineString.")


def _join_parts(parts: list[list[Point]]) -> list[Point]:
    for previous_part, part in pairwise(parts):
        if LineString([previous_part[-1], part[0]]).length > MAX_PART_GAP_DEGREES:
            raise LineError(f"This file holds {len(parts)} lines that do not join up. Export only this route's line.")
    return [point for part in parts for point in part]
