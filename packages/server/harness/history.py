"""Bulk data and probes for the benchmark. They run in a Django process, through Cluster.call_function."""

import time
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from django.db import connection, models, transaction
from django.test import Client
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from harness.fleet import ROUTE_LENGTH_METERS, SPEED_METERS_PER_SECOND, STOP_SPACING_METERS, get_route_point
from harness.processes import HOST
from waybell.alerts.models import Alert, AlertStatus, AlertType
from waybell.fleet.models import Position, Vehicle
from waybell.fleet.plans import RoutePlan
from waybell.fleet.timetable import get_timetable
from waybell.trips.models import Attendance, AttendanceEvent, Trip, TripState

HISTORY_DURATION = timedelta(days=60)
TRIP_SECONDS = ROUTE_LENGTH_METERS // SPEED_METERS_PER_SECOND
SEGMENT_SECONDS = STOP_SPACING_METERS // SPEED_METERS_PER_SECOND
TRACE_INTERVAL_SECONDS = 5
SCANS_PER_TRIP = 50


def create_history(organization_id: str, record_count: int) -> dict[str, object]:
    """Create record_count ended trips, as many alerts, and scans on each vehicle's newest trip.

    record_count must be a multiple of the vehicle count. Returns what identifies the newest records.
    """
    vehicles = list(Vehicle.objects.filter(organization_id=organization_id).prefetch_related("routes"))
    timetable = get_timetable(UUID(organization_id))
    records_per_vehicle = record_count // len(vehicles)
    interval = HISTORY_DURATION / records_per_vehicle
    newest_time = timezone.now() - timedelta(hours=1)
    trips = Trip.objects.bulk_create(
        build_trip(
            vehicle, timetable.routes[vehicle.routes.all()[0].id], newest_time - interval * index / len(vehicles)
        )
        for index, vehicle in enumerate(vehicles)
    )
    alerts = Alert.objects.bulk_create(build_alert(trip, is_open=index % 10 == 0) for index, trip in enumerate(trips))
    scans = Attendance.objects.bulk_create(build_scan(trip) for trip in trips)

    copy_rows_into_past(Trip, organization_id, records_per_vehicle - 1, interval)
    copy_rows_into_past(Alert, organization_id, records_per_vehicle - 1, interval, numbered_column="episode_key")
    copy_rows_into_past(Attendance, organization_id, SCANS_PER_TRIP - 1, timedelta(seconds=1), "student_ref")
    return {
        "trip_id": trips[0].id,
        "alert_id": alerts[0].id,
        "scan_date": scans[0].at.date(),
        "student_ref": scans[0].student_ref,
    }


def build_trip(vehicle: Vehicle, route: RoutePlan, start_time: datetime) -> Trip:
    start_timestamp = int(start_time.timestamp())
    arrival_times = [start_timestamp + index * SEGMENT_SECONDS for index in range(len(route.stops))]
    return Trip(
        organization_id=vehicle.organization_id,
        vehicle=vehicle,
        vehicle_label=vehicle.label,
        route_id=route.id,
        route_name=route.name,
        state=TripState.COMPLETED,
        started_at=start_time,
        ended_at=start_time + timedelta(seconds=TRIP_SECONDS),
        arrival_times=arrival_times,
        stop_count=len(route.stops),
        stops=[
            [str(stop.id), stop.name, stop.lat, stop.lng, arrival_time]
            for stop, arrival_time in zip(route.stops, arrival_times, strict=True)
        ],
        trace=[
            [*get_route_point(0, seconds * SPEED_METERS_PER_SECOND), start_timestamp + seconds]
            for seconds in range(0, TRIP_SECONDS, TRACE_INTERVAL_SECONDS)
        ],
    )


def build_alert(trip: Trip, *, is_open: bool) -> Alert:
    return Alert(
        organization_id=trip.organization_id,
        vehicle_id=trip.vehicle_id,
        vehicle_label=trip.vehicle_label,
        type=AlertType.OVERSPEED,
        episode_key=str(trip.id),
        message=f"{trip.vehicle_label} went over the speed limit.",
        details={"speed_kmh": 110, "limit_kmh": 100},
        created_at=trip.started_at,
        occurred_at=trip.started_at,
        ended_at=trip.ended_at,
        status=AlertStatus.OPEN if is_open else AlertStatus.RESOLVED,
        resolved_at=None if is_open else trip.ended_at,
    )


def build_scan(trip: Trip) -> Attendance:
    return Attendance(
        organization_id=trip.organization_id,
        vehicle_id=trip.vehicle_id,
        vehicle_label=trip.vehicle_label,
        trip=trip,
        student_ref=str(trip.id),
        event=AttendanceEvent.BOARDED,
        at=trip.started_at + timedelta(seconds=SCANS_PER_TRIP),
    )


def copy_rows_into_past(
    model: type[models.Model], organization_id: str, copy_count: int, interval: timedelta, numbered_column: str = ""
) -> None:
    """Copy the organization's rows in SQL, which takes seconds where the ORM would take minutes."""
    expressions = {}
    for field in model._meta.concrete_fields:
        column = f'"{field.column}"'
        if field.primary_key:
            expressions[column] = "gen_random_uuid()"
        elif isinstance(field, models.DateTimeField):
            expressions[column] = f"{column} - copy_number * %(interval)s"
        else:
            expressions[column] = f"{column} || copy_number" if field.column == numbered_column else column
    table = model._meta.db_table
    parameters: dict[str, Any] = {"interval": interval, "organization_id": organization_id}
    with connection.cursor() as cursor:
        cursor.execute(
            f"INSERT INTO {table} ({', '.join(expressions)}) SELECT {', '.join(expressions.values())} "
            f"FROM {table}, generate_series(1, {copy_count}) copy_number WHERE organization_id = %(organization_id)s",
            parameters,
        )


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
