"""A synthetic fleet in which every vehicle is on a scheduled run. Its positions are a pure function of time."""

import math
from dataclasses import dataclass

VEHICLES_PER_ROUTE = 10
STOPS_PER_ROUTE = 25
STOP_SPACING_METERS = 400
ROUTE_LENGTH_METERS = (STOPS_PER_ROUTE - 1) * STOP_SPACING_METERS
SPEED_METERS_PER_SECOND = 8
# One vehicle in this many reports a speed that raises an overspeed alert.
OVERSPEED_VEHICLE_INTERVAL = 100
METERS_PER_DEGREE = 111_195


@dataclass(frozen=True)
class FleetPlan:
    vehicle_count: int
    # At this Unix time the vehicles are spread evenly along their routes.
    start_timestamp: int

    @property
    def route_count(self) -> int:
        return math.ceil(self.vehicle_count / VEHICLES_PER_ROUTE)

    def get_departure_timestamp(self, vehicle_index: int) -> int:
        route_index, index_on_route = divmod(vehicle_index, VEHICLES_PER_ROUTE)
        route_fraction = (index_on_route + route_index / self.route_count) / VEHICLES_PER_ROUTE
        return self.start_timestamp - round(route_fraction * ROUTE_LENGTH_METERS / SPEED_METERS_PER_SECOND)

    def build_position(self, vehicle_index: int, timestamp: float) -> dict[str, str | float]:
        """Return a record for /ingest/positions. The vehicle stays at the last stop once it has arrived."""
        meters = (timestamp - self.get_departure_timestamp(vehicle_index)) * SPEED_METERS_PER_SECOND
        lat, lng = get_route_point(vehicle_index // VEHICLES_PER_ROUTE, min(meters, ROUTE_LENGTH_METERS))
        speed_kmh = 110 if vehicle_index % OVERSPEED_VEHICLE_INTERVAL == 0 else SPEED_METERS_PER_SECOND * 3.6
        return {
            "deviceId": get_device_id(vehicle_index),
            "timestamp": timestamp,
            "lat": lat,
            "lng": lng,
            "speedKmh": speed_kmh if meters < ROUTE_LENGTH_METERS else 0,
            "headingDeg": 0,
        }


@dataclass(frozen=True)
class Fleet:
    """A FleetPlan that is stored as an organization."""

    plan: FleetPlan
    organization_id: str
    ingest_key: str
    # By vehicle index.
    vehicle_ids: list[str]
    # The first user is the admin.
    session_tokens: list[str]


def get_device_id(vehicle_index: int) -> str:
    return f"bus-{vehicle_index}"


def get_route_point(route_index: int, meters_north: float) -> tuple[float, float]:
    """Routes run north in gentle curves, side by side."""
    meters_east = route_index * 100 + 60 * math.sin(meters_north / 300)
    return round(40.7 + meters_north / METERS_PER_DEGREE, 6), round(-112 + meters_east / METERS_PER_DEGREE, 6)
