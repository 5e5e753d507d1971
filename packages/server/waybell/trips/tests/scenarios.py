"""Builds routes on a grid in meters, and drives vehicles along them through the position pipeline."""

from datetime import UTC, datetime
from itertools import pairwise
from math import atan2, cos, degrees, dist, radians
from zoneinfo import ZoneInfo

from waybell.fleet.models import VehicleState
from waybell.fleet.tests.factories import RouteFactory, ScheduledRunFactory, StopFactory, VehicleFactory
from waybell.ingest.pipeline import process_positions
from waybell.ingest.reports import PositionReport, Reading
from waybell.trips.matching.line import METERS_PER_DEGREE
from waybell.trips.models import StopState, Trip

ZONE = ZoneInfo("America/Denver")
ORIGIN_LAT, ORIGIN_LNG = 40.7, -111.9
# Five stops, 1 km apart from west to east. At the default speed, they are 100 s apart.
STRAIGHT_STOPS = [(0, 0), (1000, 0), (2000, 0), (3000, 0), (4000, 0)]
LOOP = [(0, 0), (1000, 0), (1000, 1000), (0, 1000), (0, 0)]
OUT_AND_BACK = [(0, 0), (1000, 0), (2000, 0), (1000, 0), (0, 0)]
VISITED, SKIPPED, PENDING = StopState.VISITED, StopState.SKIPPED, StopState.PENDING


def get_time(clock, day="2027-01-11"):
    """Return the local time clock, such as 08:00 or 08:00:30, on day. The default is a Monday."""
    return datetime.fromisoformat(f"{day}T{clock}").replace(tzinfo=ZONE)


def convert_point(point):
    east_meters, north_meters = point
    lng_delta = east_meters / METERS_PER_DEGREE / cos(radians(ORIGIN_LAT))
    return [ORIGIN_LAT + north_meters / METERS_PER_DEGREE, ORIGIN_LNG + lng_delta]


def create_stop(organization, point):
    lat, lng = convert_point(point)
    return StopFactory(organization=organization, lat=lat, lng=lng)


def create_route(organization, stop_points=STRAIGHT_STOPS, line=None, first_stops=()):
    """The line passes through stop_points unless it is given. With line=[], the route has no real line.

    first_stops are existing stops for the first of stop_points.
    """
    stops = dict(zip(stop_points, first_stops, strict=False))
    stops |= {point: create_stop(organization, point) for point in dict.fromkeys(stop_points) if point not in stops}
    return RouteFactory(
        organization=organization,
        stops=[stops[point] for point in stop_points],
        polyline=[convert_point(point) for point in (stop_points if line is None else line)],
    )


def create_run(route, departure="08:00", segment_seconds=100, **fields):
    hours, minutes = map(int, departure.split(":"))
    stop_count = route.route_stops.count()
    stop_times = [hours * 3600 + minutes * 60 + index * segment_seconds for index in range(stop_count)]
    return ScheduledRunFactory(route=route, stop_times=stop_times, **fields)


def post_readings(vehicle, readings, now=None):
    reports = [PositionReport(vehicle.organization_id, vehicle.device_id, reading) for reading in readings]
    return process_positions(reports, now or datetime.fromtimestamp(readings[-1].timestamp, UTC))


def get_trips(vehicle):
    return list(Trip.objects.filter(vehicle=vehicle).order_by("started_at"))


def get_stop_states(trip):
    return [event.state for event in trip.get_stop_events()]


class Driver:
    """Moves a vehicle and reports its position every interval_seconds."""

    def __init__(self, vehicle, start_time, point=(0, 0), interval_seconds=10):
        self.vehicle, self.point, self.interval_seconds = vehicle, point, interval_seconds
        self.timestamp = self.next_report_time = start_time.timestamp()
        # While this is False, readings are appended to buffer instead of being posted.
        self.is_online = True
        self.buffer = []

    @property
    def now(self):
        return datetime.fromtimestamp(self.timestamp, UTC)

    def drive(self, *points, meters_per_second=10):
        for start, end in pairwise([self.point, *points]):
            if start != end:
                self._move(end, dist(start, end) / meters_per_second)
        return self

    def wait(self, seconds):
        self._move(self.point, seconds)
        return self

    def send_reading(self, reading):
        post_readings(self.vehicle, [reading])

    def _move(self, end, seconds):
        start, east_meters, north_meters = self.point, end[0] - self.point[0], end[1] - self.point[1]
        speed_kmh, heading_deg = dist(start, end) / seconds * 3.6, degrees(atan2(east_meters, north_meters)) % 360
        while self.next_report_time <= self.timestamp + seconds:
            fraction = (self.next_report_time - self.timestamp) / seconds
            lat, lng = convert_point((start[0] + fraction * east_meters, start[1] + fraction * north_meters))
            reading = Reading(self.next_report_time, lat, lng, speed_kmh, heading_deg)
            if self.is_online:
                self.send_reading(reading)
            else:
                self.buffer.append(reading)
            self.next_report_time += self.interval_seconds
        self.point, self.timestamp = end, self.timestamp + seconds


def create_driver(organization, stop_points, *, line=None, interval_seconds=10, segment_seconds=100):
    """Return a driver who has waited at the first stop until the departure of the vehicle's run at 08:00."""
    route = create_route(organization, stop_points, line)
    vehicle = VehicleFactory(organization=organization, routes=[route])
    create_run(route, vehicle=vehicle, segment_seconds=segment_seconds)
    return Driver(vehicle, get_time("07:58"), stop_points[0], interval_seconds).wait(120)


def get_seconds_since_departure(trip):
    return [(event.actual_at - get_time("08:00")).total_seconds() for event in trip.get_stop_events()]


def get_current_trip_id(vehicle):
    return VehicleState.objects.get(vehicle=vehicle).current_trip_id
