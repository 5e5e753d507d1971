"""Bulk data and probes for the benchmark. They run in a Django process, through Cluster.call_function."""

import time
from datetime import timedelta
from uuid import uuid4

from django.db import connection, transaction
from django.test import Client
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from harness.fleet import ROUTE_LENGTH_METERS, SPEED_METERS_PER_SECOND, STOP_SPACING_METERS, get_route_point
from harness.processes import HOST
from waybell.alerts.models import Alert, AlertStatus, AlertType
from waybell.fleet.models import Position, Vehicle
from waybell.fleet.timetable import get_timetable
from waybell.trips.models import Attendance, AttendanceEvent, Trip, TripState

HISTORY_DURATION = timedelta(days=60)
TRIP_SECONDS = ROUTE_LENGTH_METERS // SPEED_METERS_PER_SECOND
SEGMENT_SECONDS = STOP_SPACING_METERS // SPEED_METERS_PER_SECOND
TRACE_INTERVAL_SECONDS = 5
# Only the newest trips get stops, a trace and scans, which lists never read and which take minutes to write.
DETAILED_TRIP_COUNT = 2000
SCANS_PER_TRIP = 50


def create_history(organization_id: str, record_count: int) -> dict[str, object]:
    """Create record_count ended trips and as many alerts, and return the ids of the newest."""
    vehicles = list(Vehicle.objects.filter(organization_id=organization_id).prefetch_related("routes"))
    newest_time = timezone.now() - timedelta(hours=1)
    trips, alerts = [], []
    for index in range(record_count):
        vehicle = vehicles[index % len(vehicles)]
        route = vehicle.routes.all()[0]
        start_time = newest_time - HISTORY_DURATION * index / record_count
        common_fields = {
            "organization_id": organization_id,
            "vehicle": vehicle,
            "vehicle_label": vehicle.label,
            "route": route,
            "route_name": route.name,
            "ended_at": start_time + timedelta(seconds=TRIP_SECONDS),
        }
        trips.append(Trip(**common_fields, state=TripState.COMPLETED, started_at=start_time))
        is_open = index % 10 == 0
        alerts.append(
            Alert(
                **common_fields,
                type=AlertType.OVERSPEED,
                episode_key=f"history-{index}",
                message=f"{vehicle.label} went over the speed limit.",
                details={"speed_kmh": 110, "limit_kmh": 100},
                created_at=start_time,
                occurred_at=start_time,
                status=AlertStatus.OPEN if is_open else AlertStatus.RESOLVED,
                resolved_at=None if is_open else start_time,
            )
        )
    for trip in trips[:DETAILED_TRIP_COUNT]:
        add_stops_and_trace(trip)
    Trip.objects.bulk_create(trips, batch_size=2000)
    Alert.objects.bulk_create(alerts, batch_size=2000)
    scans = [scan for trip in trips[:DETAILED_TRIP_COUNT] for scan in build_scans(trip)]
    Attendance.objects.bulk_create(scans, batch_size=2000)
    return {
        "trip_id": trips[0].id,
        "alert_id": alerts[0].id,
        "scan_date": scans[0].at.date(),
        "student_ref": scans[0].student_ref,
    }


def add_stops_and_trace(trip: Trip) -> None:
    assert trip.route_id is not None
    stops = get_timetable(trip.organization_id).routes[trip.route_id].stops
    start_timestamp = int(trip.started_at.timestamp())
    trip.arrival_times = [start_timestamp + index * SEGMENT_SECONDS for index in range(len(stops))]
    trip.stop_count = len(stops)
    trip.stops = [
        [str(stop.id), stop.name, stop.lat, stop.lng, arrival_time]
        for stop, arrival_time in zip(stops, trip.arrival_times, strict=True)
    ]
    trip.trace = [
        [*get_route_point(0, seconds * SPEED_METERS_PER_SECOND), start_timestamp + seconds]
        for seconds in range(0, TRIP_SECONDS, TRACE_INTERVAL_SECONDS)
    ]


def build_scans(trip: Trip) -> list[Attendance]:
    return [
        Attendance(
            organization_id=trip.organization_id,
            vehicle_id=trip.vehicle_id,
            vehicle_label=trip.vehicle_label,
            trip=trip,
            student_ref=f"{trip.vehicle_label}-{index // 2}",
            event=AttendanceEvent.ALIGHTED if index % 2 else AttendanceEvent.BOARDED,
            at=trip.started_at + timedelta(seconds=index),
        )
        for index in range(SCANS_PER_TRIP)
    ]


def count_queries(paths: list[str], session_token: str) -> list[int]:
    """Return the query count of each GET, once the process has cached the timetable."""
    client = Client(headers={"Host": HOST, "Authorization": f"Bearer {session_token}"})
    query_counts = []
    for path in paths:
        client.get(path, secure=True)
        with CaptureQueriesContext(connection) as queries:
            response = client.get(path, secure=True)
        if response.status_code != 200:
            raise RuntimeError(f"GET {path} got status {response.status_code}.")
        query_counts.append(len(queries))
    return query_counts


def measure_bulk_create_rate(batch_size: int, batch_count: int) -> float:
    """Return the positions per second that one process builds and stores with bulk_create and nothing else."""
    vehicle_ids = [uuid4() for _ in range(batch_size)]
    start_time = time.perf_counter()
    for _ in range(batch_count):
        now = timezone.now()
        with transaction.atomic():
            Position.objects.bulk_create(
                Position(vehicle_id=vehicle_id, time=now, lat=40.712345, lng=-111.912345, speed_kmh=28.8, heading_deg=0)
                for vehicle_id in vehicle_ids
            )
    return batch_size * batch_count / (time.perf_counter() - start_time)
