"""Validates card readers' scans and passes them to the trips app."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from uuid import UUID

from django.db import transaction

from waybell.fleet.models import Vehicle
from waybell.ingest.models import IngestKey, RejectionCode
from waybell.ingest.services import record_unknown_devices
from waybell.ingest.values import check_timestamp, parse_device_id, parse_identifier, parse_timestamp
from waybell.trips.attendance import AttendanceScan, record_attendance
from waybell.trips.models import MAX_STUDENT_REF_LENGTH, AttendanceEvent


@transaction.atomic
def process_attendance_events(events: Sequence[object], key: IngestKey, now: datetime) -> list[RejectionCode | None]:
    """Store the valid events, and return each event's rejection code or None."""
    records = [event if isinstance(event, dict) else {} for event in events]
    device_ids = {device_id for record in records if (device_id := parse_device_id(record.get("deviceId")))}
    vehicles = Vehicle.objects.filter(organization_id=key.organization_id, device_id__in=device_ids)
    vehicle_ids_by_device = dict(vehicles.values_list("device_id", "id"))

    results = [_parse_scan(record, vehicle_ids_by_device, key, now) for record in records]
    if scans := [result for result in results if isinstance(result, AttendanceScan)]:
        record_attendance(organization_id=key.organization_id, scans=scans)
    if unknown_device_ids := device_ids - vehicle_ids_by_device.keys():
        record_unknown_devices(organization_id=key.organization_id, device_ids=unknown_device_ids, now=now)
    return [result if isinstance(result, RejectionCode) else None for result in results]


def _parse_scan(
    record: Mapping[str, object], vehicle_ids_by_device: Mapping[str, UUID], key: IngestKey, now: datetime
) -> AttendanceScan | RejectionCode:
    device_id = parse_device_id(record.get("deviceId"))
    student_ref = parse_identifier(record.get("studentRef"), MAX_STUDENT_REF_LENGTH)
    event = record.get("event")
    if device_id is None or student_ref is None or event not in AttendanceEvent.values:
        return RejectionCode.INVALID_RECORD
    vehicle_id = vehicle_ids_by_device.get(device_id)
    if vehicle_id is None:
        return RejectionCode.UNKNOWN_DEVICE
    if key.vehicle_id not in (None, vehicle_id):
        return RejectionCode.KEY_NOT_ALLOWED
    timestamp = parse_timestamp(record.get("at"))
    if timestamp is None:
        return RejectionCode.INVALID_TIMESTAMP
    return check_timestamp(timestamp, now) or AttendanceScan(
        vehicle_id, student_ref, AttendanceEvent(event), datetime.fromtimestamp(timestamp, UTC)
    )
