"""Stores card scans, and attaches each to a trip and a stop by its time."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from waybell.core.changes import publish_changes
from waybell.fleet.models import Stop, Vehicle, VehicleState
from waybell.trips.matching.state import MatcherState
from waybell.trips.models import MAX_TRIP_DURATION, Attendance, Trip
from waybell.trips.scan_matching import ALIGHTING_LAG_SECONDS, BOARDING_LEAD_SECONDS, ScanTrip, choose_stop, choose_trip
from waybell.trips.traces import TimeRange, load_fixes

# Scans this long before a vehicle's previous fix are attached again when it passes a stop.
STOP_REVIEW_SECONDS = 60
# The fixes this long before and after a scan locate it.
FIX_MARGIN = timedelta(minutes=3)


class AttendanceScan(NamedTuple):
    vehicle_id: UUID
    student_ref: str
    event: str
    at: datetime


@transaction.atomic
def record_attendance(*, organization_id: UUID, scans: Sequence[AttendanceScan]) -> int:
    """Store the scans that are not stored yet, and return their count. Other organizations' vehicles are ignored."""
    # With the locks, a trip that starts concurrently either is seen here or sees these scans.
    locked_states = VehicleState.objects.filter(
        organization_id=organization_id, vehicle_id__in={scan.vehicle_id for scan in scans}
    ).select_for_update()
    vehicle_ids = list(locked_states.order_by("vehicle_id").values_list("vehicle_id", flat=True))
    labels = dict(Vehicle.objects.filter(id__in=vehicle_ids).values_list("id", "label"))
    stored_rows = Attendance.objects.filter(vehicle_id__in=vehicle_ids, at__in={scan.at for scan in scans})
    stored_scans = set(stored_rows.values_list(*AttendanceScan._fields))
    rows = [
        Attendance(organization_id=organization_id, vehicle_label=labels[scan.vehicle_id], **scan._asdict())
        for scan in dict.fromkeys(scans)
        if scan.vehicle_id in labels and scan not in stored_scans
    ]
    if rows:
        _attach_scans(rows, unsaved_states={})
        Attendance.objects.bulk_create(rows)
        publish_changes(organization_id, refetch=["attendance"])
    return len(rows)


def reattach_scans(start_times: Mapping[UUID, float], unsaved_states: Mapping[UUID, MatcherState]) -> set[UUID]:
    """Attach each vehicle's scans since its start time again. Return the ids of the organizations with changes."""
    if not start_times:
        return set()
    earliest_time = datetime.fromtimestamp(min(start_times.values()), UTC)
    scans = [
        scan
        for scan in Attendance.objects.filter(vehicle_id__in=start_times, at__gte=earliest_time)
        if scan.vehicle_id and scan.at.timestamp() >= start_times[scan.vehicle_id]
    ]
    if not scans:
        return set()
    previous_values = [_get_attachment(scan) for scan in scans]
    _attach_scans(scans, unsaved_states)
    changed = [scan for scan, values in zip(scans, previous_values, strict=True) if values != _get_attachment(scan)]
    Attendance.objects.bulk_create(
        changed, update_conflicts=True, unique_fields=["id"], update_fields=["trip", "stop", "stop_index", "stop_name"]
    )
    return {scan.organization_id for scan in changed}


def _get_attachment(scan: Attendance) -> tuple[object, ...]:
    return scan.trip_id, scan.stop_id, scan.stop_index, scan.stop_name


def _attach_scans(scans: Sequence[Attendance], unsaved_states: Mapping[UUID, MatcherState]) -> None:
    """Set the trip and the stop of scans, without saving them."""
    scans_by_vehicle = defaultdict(list)
    for scan in scans:
        if scan.vehicle_id:
            scans_by_vehicle[scan.vehicle_id].append(scan)
    time_ranges = [
        TimeRange(vehicle_id, min(scan.at for scan in items) - FIX_MARGIN, max(scan.at for scan in items) + FIX_MARGIN)
        for vehicle_id, items in scans_by_vehicle.items()
    ]
    fixes = load_fixes(time_ranges)
    trips = _load_scan_trips(time_ranges, unsaved_states)
    for vehicle_id, vehicle_scans in scans_by_vehicle.items():
        for scan in vehicle_scans:
            timestamp = scan.at.timestamp()
            trip = choose_trip(trips[vehicle_id], timestamp, scan.event)
            index = choose_stop(trip, timestamp, fixes[vehicle_id]) if trip else None
            scan.trip_id, scan.stop_index = trip.id if trip else None, index
            stop = trip.stops[index] if trip and index is not None else None
            scan.stop_id, scan.stop_name = (stop.id, stop.name) if stop else (None, "")

    stop_ids = set(
        Stop.objects.filter(id__in={scan.stop_id for scan in scans if scan.stop_id}).values_list("id", flat=True)
    )
    for scan in scans:
        if scan.stop_id not in stop_ids:
            scan.stop_id = None


def _load_scan_trips(
    time_ranges: Sequence[TimeRange], unsaved_states: Mapping[UUID, MatcherState]
) -> dict[UUID, list[ScanTrip]]:
    vehicle_ids = [item.vehicle_id for item in time_ranges]
    start, end = min(item.start for item in time_ranges), max(item.end or item.start for item in time_ranges)
    rows = Trip.objects.filter(
        Q(vehicle_id__in=vehicle_ids) | Q(replaced_vehicle_id__in=vehicle_ids),
        Q(ended_at=None) | Q(ended_at__gte=start - timedelta(seconds=ALIGHTING_LAG_SECONDS)),
        started_at__range=(start - MAX_TRIP_DURATION, end + timedelta(seconds=BOARDING_LEAD_SECONDS)),
    )
    trips: dict[UUID, list[ScanTrip]] = defaultdict(list)
    for row in rows.select_related("vehicle__matcher_record").defer("trace").order_by("started_at"):
        state = unsaved_states.get(row.vehicle_id) if row.vehicle_id else None
        tracked_trip = (state and state.get_trip(row.id)) or row.get_tracked_trip()
        trip = ScanTrip(
            id=row.id,
            stops=row.get_stops(),
            arrival_times=tracked_trip.arrival_times if tracked_trip else row.arrival_times,
            start_time=row.started_at.timestamp(),
            end_time=row.ended_at.timestamp() if row.ended_at else float("inf"),
            has_departed=row.has_departed,
        )
        if row.replaced_vehicle_id and row.transferred_at:
            trips[row.replaced_vehicle_id].append(trip._replace(end_time=row.transferred_at.timestamp()))
            trip = trip._replace(start_time=row.transferred_at.timestamp())
        if row.vehicle_id:
            trips[row.vehicle_id].append(trip)
    return trips
