"""Great-circle calculations on coordinates in degrees."""

from math import asin, atan2, cos, degrees, radians, sin, sqrt

EARTH_RADIUS_METERS = 6_371_008.8


def compute_distance_meters(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> float:
    haversine = (
        sin(radians(to_lat - from_lat) / 2) ** 2
        + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * asin(min(1.0, sqrt(haversine)))


def compute_bearing_degrees(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> float:
    """Return the initial bearing, clockwise from north, from 0 to 360."""
    from_lat_radians, to_lat_radians, lng_delta = radians(from_lat), radians(to_lat), radians(to_lng - from_lng)
    east = sin(lng_delta) * cos(to_lat_radians)
    north = cos(from_lat_radians) * sin(to_lat_radians) - sin(from_lat_radians) * cos(to_lat_radians) * cos(lng_delta)
    return degrees(atan2(east, north)) % 360
