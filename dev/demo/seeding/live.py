"""Brings the vehicles to their present positions, through the production pipeline."""

from datetime import UTC, datetime, timedelta

from dev.demo.scenario.feed import build_feed
from dev.demo.seeding.organizations import SeededOrganization
from waybell.ingest.pipeline import process_positions
from waybell.ingest.reports import PositionReport, Reading
from waybell.trips.attendance import AttendanceScan, record_attendance

OFFLINE_DURATION = timedelta(minutes=47)


def start_current_trips(seeded: SeededOrganization, now: datetime) -> None:
    organization_id = seeded.organization.id
    feed = build_feed(seeded.definition, after=None, until=int(now.timestamp()))
    reports = [PositionReport(organization_id, device_id, Reading(*sample)) for device_id, sample in feed.positions]
    last_seen_timestamp = int((now - OFFLINE_DURATION).timestamp())
    reports += [
        PositionReport(organization_id, vehicle.device_id, Reading(last_seen_timestamp, *vehicle.parking_point, 0, 0))
        for vehicle in seeded.definition.vehicles
        if vehicle.is_offline and vehicle.parking_point is not None
    ]
    process_positions(reports, now)

    vehicle_ids = {vehicle.device_id: vehicle.id for vehicle in seeded.vehicles.values()}
    scans = [
        AttendanceScan(
            vehicle_ids[device_id], scan.student_ref, scan.event, datetime.fromtimestamp(scan.timestamp, UTC)
        )
        for device_id, scan in feed.scans
    ]
    record_attendance(organization_id=organization_id, scans=scans)
