"""The rows of the CSV exports. Times are in the current time zone, which is the organization's."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import datetime, tzinfo
from typing import Any

from django.db.models import Aggregate, Count, QuerySet, Sum
from django.db.models.functions import Greatest

from waybell.alerts.models import Alert
from waybell.trips.models import Attendance, Trip

MAX_EXPORT_ROW_COUNT = 250_000
CHUNK_SIZE = 2_000
# What a spreadsheet would run as a formula, or turn into a date or into a number that loses zeros or digits.
REINTERPRETED_TEXT_PATTERN = re.compile(r"\s*[=+\-@＝＋－＠]|[\t\r\n]|(?:0\d+|\d{12,}|\d+(?:[-/.,:eE]\d+)+)\Z")

Cell = str | int | float | datetime | None


@dataclass(frozen=True)
class Exporter:
    title: str
    records: QuerySet[Any]
    time_field_name: str
    row_count: Aggregate
    header: list[str]
    build_rows: Callable[[QuerySet[Any]], Iterator[list[Cell]]]


def format_cell(value: Cell, zone: tzinfo) -> str | int | float | None:
    if isinstance(value, datetime):
        return value.astimezone(zone).replace(tzinfo=None).isoformat(" ", "seconds")
    if isinstance(value, str) and REINTERPRETED_TEXT_PATTERN.match(value):
        return f"'{value}"
    return value


def _build_trip_rows(trips: QuerySet[Trip]) -> Iterator[list[Cell]]:
    for trip in trips.defer("trace").iterator(CHUNK_SIZE):
        trip_cells: list[Cell] = [str(trip.id), trip.vehicle_label, trip.route_name, trip.run_name, trip.state]
        trip_cells += [trip.started_at, trip.ended_at, round(trip.distance_meters / 1000, 1) if trip.ended_at else None]
        events = trip.get_stop_events()
        for event in events:
            planned_at, actual_at = event.planned_at, event.actual_at
            delay_minutes = (
                round((actual_at - planned_at).total_seconds() / 60, 1) if planned_at and actual_at else None
            )
            yield [
                *trip_cells,
                event.stop_index + 1,
                event.stop_name,
                event.state,
                planned_at,
                actual_at,
                delay_minutes,
            ]
        if not events:
            yield [*trip_cells, None, None, None, None, None, None]


def _build_attendance_rows(scans: QuerySet[Attendance]) -> Iterator[list[Cell]]:
    field_names = ("at", "student_ref", "event", "vehicle_label", "trip__route_name", "trip__run_name", "stop_name")
    for *cells, trip_id in scans.values_list(*field_names, "trip_id").iterator(CHUNK_SIZE):
        yield [*cells, trip_id and str(trip_id)]


def _build_alert_rows(alerts: QuerySet[Alert]) -> Iterator[list[Cell]]:
    for alert in alerts.iterator(CHUNK_SIZE):
        measurements = "; ".join(
            f"{name.replace('_', ' ')}: {', '.join(value) if isinstance(value, list) else value}"
            for name, value in alert.details.items()
        )
        yield [
            *(alert.created_at, alert.get_type_display(), alert.vehicle_label, alert.route_name, alert.user_ref),
            *(alert.message, measurements, alert.occurred_at, alert.ended_at, alert.lat, alert.lng, alert.status),
            *(alert.acknowledged_by_name, alert.acknowledged_at, alert.resolved_by_name, alert.resolved_at),
        ]


EXPORTERS = {
    "trips": Exporter(
        title="Trips, with planned and actual times at each stop",
        records=Trip.objects.all(),
        time_field_name="started_at",
        row_count=Sum(Greatest("stop_count", 1), default=0),
        header=[
            *("Trip ID", "Vehicle", "Route", "Run", "Trip status", "Started", "Ended", "Distance (km)"),
            *("Stop number", "Stop", "Stop status", "Planned", "Actual", "Minutes late"),
        ],
        build_rows=_build_trip_rows,
    ),
    "attendance": Exporter(
        title="Attendance, with every card scan",
        records=Attendance.objects.all(),
        time_field_name="at",
        row_count=Count("id"),
        header=["Time", "Student", "Event", "Vehicle", "Route", "Run", "Stop", "Trip ID"],
        build_rows=_build_attendance_rows,
    ),
    "alerts": Exporter(
        title="Alerts, with who acted on them and when",
        records=Alert.objects.all(),
        time_field_name="created_at",
        row_count=Count("id"),
        header=[
            *("Raised", "Type", "Vehicle", "Route", "User"),
            *("Message", "Details", "Began", "Ended", "Latitude", "Longitude", "Status"),
            *("Acknowledged by", "Acknowledged", "Resolved by", "Resolved"),
        ],
        build_rows=_build_alert_rows,
    ),
}
