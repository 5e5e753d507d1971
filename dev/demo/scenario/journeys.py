"""Plans the motion of one departure. The same departure always gives the same journey."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from itertools import pairwise
from math import ceil
from random import Random
from typing import NamedTuple

from dev.demo.scenario.definitions import ZONE, DemoRoute, DemoVehicle, Disruption, Duty
from dev.demo.scenario.streets import Point, connect_points, locate_intersection, measure_path_meters
from waybell.core.geo import compute_bearing_degrees, compute_distance_meters
from waybell.fleet.calendar import get_service_origin

BLOCK_LENGTH_METERS = 245
DWELL_SECONDS_RANGE = (20, 30)
UNLOADING_SECONDS = 70
RETURN_SPEED_METERS_PER_SECOND = 9
OVERSPEED_METERS_PER_SECOND = 22
DETOUR_EXTRA_SECONDS = 100
SIGNAL_LOSS_SECONDS = 7 * 60
# A long delay grows up to this stop.
LONG_DELAY_PEAK_INDEX = 3
LONG_DELAY_SECONDS_PER_STOP = 110


class Departure(NamedTuple):
    vehicle: DemoVehicle
    duty: Duty
    service_date: date
    departure_index: int

    @property
    def route(self) -> DemoRoute:
        return self.duty.get_route(self.departure_index)

    @property
    def planned_timestamp(self) -> int:
        return get_service_origin(self.service_date, ZONE) + self.duty.get_departure_seconds(self.departure_index)

    def create_random(self, purpose: str) -> Random:
        return Random(f"{purpose}:{self.vehicle.device_id}:{self.service_date}:{self.departure_index}")


class Keyframe(NamedTuple):
    timestamp: float
    point: Point


class Sample(NamedTuple):
    timestamp: int
    lat: float
    lng: float
    speed_kmh: float
    heading_deg: int


@dataclass
class Journey:
    """A departure's route, and then the return to the first stop of the next departure."""

    departure: Departure
    disruption: Disruption | None
    # The vehicle moves at a constant speed between two keyframes.
    keyframes: list[Keyframe]
    # The time at each stop: the departure from the first, and the arrival at the others.
    stop_timestamps: list[float] = field(default_factory=list)
    # When the disruption, if any, is at its peak.
    disruption_timestamp: int = 0

    @property
    def start_timestamp(self) -> float:
        return self.keyframes[0].timestamp

    @property
    def end_timestamp(self) -> float:
        return self.keyframes[-1].timestamp

    def has_signal(self, timestamp: int) -> bool:
        silence_seconds = timestamp - self.disruption_timestamp
        return not (self.disruption == Disruption.SIGNAL_LOSS and 0 < silence_seconds < SIGNAL_LOSS_SECONDS)

    def get_sample(self, timestamp: int) -> Sample:
        """Return the position at timestamp. Outside the journey, the vehicle stands at its nearer end."""
        index = bisect_right(self.keyframes, float(timestamp), key=lambda keyframe: keyframe.timestamp)
        if index in (0, len(self.keyframes)):
            return Sample(timestamp, *self.keyframes[max(0, index - 1)].point, speed_kmh=0, heading_deg=0)
        start, end = self.keyframes[index - 1], self.keyframes[index]
        duration_seconds = end.timestamp - start.timestamp
        point = _interpolate_point(start.point, end.point, (timestamp - start.timestamp) / duration_seconds)
        return Sample(
            timestamp,
            round(point.lat, 6),
            round(point.lng, 6),
            speed_kmh=round(compute_distance_meters(*start.point, *end.point) / duration_seconds * 3.6, 1),
            heading_deg=round(compute_bearing_degrees(*start.point, *end.point)) % 360,
        )


def plan_journey(departure: Departure, disruption: Disruption | None) -> Journey:
    random = departure.create_random("motion")
    route = departure.route
    delays = _choose_delays(len(route.stops), disruption, random)
    keyframes = [Keyframe(departure.planned_timestamp + delays[0], route.line[0])]
    journey = Journey(departure, disruption, keyframes, stop_timestamps=[keyframes[0].timestamp])
    longest_leg = max(route.legs, key=measure_path_meters)
    detour_seconds = 0

    for stop_index, leg in enumerate(route.legs, start=1):
        path = leg
        if leg is longest_leg and disruption == Disruption.DETOUR:
            path = [leg[0], *map(locate_intersection, route.detour), leg[-1]]
            detour_seconds = DETOUR_EXTRA_SECONDS
        planned_arrival = departure.planned_timestamp + route.stop_offsets_seconds[stop_index]
        arrival = planned_arrival + delays[stop_index] + detour_seconds
        if leg is longest_leg and disruption == Disruption.OVERSPEED:
            _wait_until(keyframes, arrival - measure_path_meters(path) / OVERSPEED_METERS_PER_SECOND)
            _drive(keyframes, path, arrival, random, speed_variation=0.06)
        else:
            if stop_index > 1:
                _wait_until(keyframes, keyframes[-1].timestamp + random.uniform(*DWELL_SECONDS_RANGE))
            _drive(keyframes, path, arrival, random)
        if leg is longest_leg:
            middle = (journey.stop_timestamps[-1] + arrival) / 2
            journey.disruption_timestamp = int(arrival - 25 if disruption == Disruption.OVERSPEED else middle)
        journey.stop_timestamps.append(arrival)

    _wait_until(keyframes, keyframes[-1].timestamp + UNLOADING_SECONDS)
    next_route = departure.duty.get_route(departure.departure_index + 1)
    return_path = connect_points(route.line[-1], next_route.line[0])
    return_seconds = measure_path_meters(return_path) / RETURN_SPEED_METERS_PER_SECOND
    _drive(keyframes, return_path, keyframes[-1].timestamp + return_seconds, random)
    return journey


def _choose_delays(stop_count: int, disruption: Disruption | None, random: Random) -> list[float]:
    """Return the delay at each stop in seconds, as a random walk."""
    is_late = disruption in (Disruption.DELAY, Disruption.LONG_DELAY)
    minimum, maximum = (320, 450) if is_late else (0, 150)
    delays = [minimum + random.uniform(5, 50)]
    while len(delays) < stop_count:
        delays.append(min(maximum, max(minimum, delays[-1] + random.uniform(-20, 30))))
    if disruption == Disruption.LONG_DELAY:
        delays = [
            delay + min(index, LONG_DELAY_PEAK_INDEX) * LONG_DELAY_SECONDS_PER_STOP
            for index, delay in enumerate(delays)
        ]
    return delays


def _wait_until(keyframes: list[Keyframe], timestamp: float) -> None:
    keyframes.append(Keyframe(timestamp, keyframes[-1].point))


def _drive(
    keyframes: list[Keyframe], path: Sequence[Point], arrival: float, random: Random, speed_variation: float = 0.3
) -> None:
    """Append the keyframes that follow path until arrival, at a different speed on each block."""
    points = _split_into_blocks(path)
    weights = [
        compute_distance_meters(*start, *end) * random.uniform(1 - speed_variation, 1 + speed_variation)
        for start, end in pairwise(points)
    ]
    available_seconds, total_weight = arrival - keyframes[-1].timestamp, sum(weights)
    for point, weight in zip(points[1:], weights, strict=True):
        keyframes.append(Keyframe(keyframes[-1].timestamp + available_seconds * weight / total_weight, point))


def _split_into_blocks(path: Sequence[Point]) -> list[Point]:
    points = [path[0]]
    for start, end in pairwise(path):
        block_count = ceil(compute_distance_meters(*start, *end) / BLOCK_LENGTH_METERS)
        points += [_interpolate_point(start, end, (index + 1) / block_count) for index in range(block_count)]
    return points


def _interpolate_point(start: Point, end: Point, fraction: float) -> Point:
    return Point(start.lat + (end.lat - start.lat) * fraction, start.lng + (end.lng - start.lng) * fraction)
