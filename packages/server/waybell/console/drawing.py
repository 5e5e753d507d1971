"""Projects a line and stops onto an SVG canvas, for previews without map tiles."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import cos, floor, log10, radians

from waybell.core.geo import EARTH_RADIUS_METERS

CANVAS_WIDTH = 640
CANVAS_HEIGHT = 360
CANVAS_PADDING = 44
MIN_SPAN_METERS = 300
MAX_SCALE_BAR_WIDTH = 120
METERS_PER_DEGREE = radians(EARTH_RADIUS_METERS)


@dataclass(frozen=True)
class Marker:
    x: int
    y: int
    name: str


@dataclass(frozen=True)
class Drawing:
    line_points: str
    markers: list[Marker]
    scale_bar_width: int
    scale_bar_label: str
    width: int = CANVAS_WIDTH
    height: int = CANVAS_HEIGHT


def build_drawing(*, line: Sequence[Sequence[float]], stops: Sequence[tuple[str, float, float]]) -> Drawing | None:
    """line holds [lat, lng] pairs and stops holds (name, lat, lng). North is up. Return None if both are empty."""
    points = [*line, *((lat, lng) for _, lat, lng in stops)]
    if not points:
        return None
    lats, lngs = [point[0] for point in points], [point[1] for point in points]
    center_lat, center_lng = (min(lats) + max(lats)) / 2, (min(lngs) + max(lngs)) / 2
    meters_per_lng_degree = METERS_PER_DEGREE * cos(radians(center_lat))
    pixels_per_meter = min(
        (CANVAS_WIDTH - 2 * CANVAS_PADDING) / max((max(lngs) - min(lngs)) * meters_per_lng_degree, MIN_SPAN_METERS),
        (CANVAS_HEIGHT - 2 * CANVAS_PADDING) / max((max(lats) - min(lats)) * METERS_PER_DEGREE, MIN_SPAN_METERS),
    )

    def project_point(lat: float, lng: float) -> tuple[int, int]:
        x = CANVAS_WIDTH / 2 + (lng - center_lng) * meters_per_lng_degree * pixels_per_meter
        return round(x), round(CANVAS_HEIGHT / 2 - (lat - center_lat) * METERS_PER_DEGREE * pixels_per_meter)

    scale_meters = _round_down_scale(MAX_SCALE_BAR_WIDTH / pixels_per_meter)
    return Drawing(
        line_points=" ".join("{},{}".format(*project_point(point[0], point[1])) for point in line),
        markers=[Marker(*project_point(lat, lng), name) for name, lat, lng in stops],
        scale_bar_width=round(scale_meters * pixels_per_meter),
        scale_bar_label=f"{scale_meters // 1000:,} km" if scale_meters >= 1000 else f"{scale_meters} m",
    )


def _round_down_scale(meters: float) -> int:
    magnitude: int = 10 ** floor(log10(meters))
    return max(step * magnitude for step in (1, 2, 5) if step * magnitude <= meters)
