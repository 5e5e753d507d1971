"""Flags coordinates that are valid, but probably not what the user meant."""

import re
from collections.abc import Sequence
from importlib.resources import files
from statistics import median

from waybell.core.geo import compute_distance_meters
from waybell.fleet.lines import Point

SERVICE_AREA_RADIUS_METERS = 300_000
TIME_ZONE_RADIUS_METERS = 1_000_000
# A swap is suggested only if it brings the point at least this many times nearer.
SWAP_DISTANCE_RATIO = 2
ZONE_TABLE_PATTERN = r"^\w\w\t([+-]\d\d)\d+([+-]\d{{3}})\d+\t{zone_name}(?:\t|$)"


class LocationChecker:
    """Compares a point with the organization's other points, and with the main city of its time zone.

    The time zone reveals a file in which every row is swapped.
    """

    def __init__(self, points: Sequence[Point], zone_name: str) -> None:
        self._center = (median(lat for lat, _ in points), median(lng for _, lng in points))
        self._zone_center = _find_zone_center(zone_name)

    def describe_problem(self, point: Point) -> str | None:
        is_swapped_in_area = _is_swapped(point, self._center, SERVICE_AREA_RADIUS_METERS)
        if is_swapped_in_area or (self._zone_center and _is_swapped(point, self._zone_center, TIME_ZONE_RADIUS_METERS)):
            return f"Latitude and longitude look swapped. Should this be {point[1]}, {point[0]}?"
        distance_meters = compute_distance_meters(*point, *self._center)
        if distance_meters > SERVICE_AREA_RADIUS_METERS:
            return f"This is {distance_meters / 1000:,.0f} km from the others. Check the minus sign and decimal point."
        return None


def _is_swapped(point: Point, center: Point, radius_meters: int) -> bool:
    lat, lng = point
    distance_meters = compute_distance_meters(lat, lng, *center)
    if distance_meters <= radius_meters or abs(lng) > 90:
        return False
    return compute_distance_meters(lng, lat, *center) * SWAP_DISTANCE_RATIO < distance_meters


def _find_zone_center(zone_name: str) -> Point | None:
    """Return the zone's main city to a whole degree, from the time zone database. UTC has none."""
    zone_table = files("tzdata").joinpath("zoneinfo/zone.tab").read_text(encoding="utf-8")
    match = re.search(ZONE_TABLE_PATTERN.format(zone_name=re.escape(zone_name)), zone_table, re.MULTILINE)
    return (float(match[1]), float(match[2])) if match else None
