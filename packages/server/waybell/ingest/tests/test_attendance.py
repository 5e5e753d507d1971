import pytest

from waybell.fleet.tests.factories import VehicleFactory
from waybell.ingest.services import create_ingest_key
from waybell.ingest.tests.trackers import DEVICE_ID, NOW, Tracker, get_rejection_codes
from waybell.trips.models import Attendance


def build_scan(**fields):
    return {"deviceId": DEVICE_ID, "studentRef": "00417", "event": "boarded", "at": NOW.isoformat()} | fields


def test_stores_scan(tracker, vehicle):
    response = tracker.send_scans(build_scan())

    assert response.json() == {"acceptedCount": 1, "rejections": []}
    scan = Attendance.objects.get()
    assert (scan.vehicle, scan.student_ref, scan.event, scan.at) == (vehicle, "00417", "boarded", NOW)


def test_resent_scan_is_accepted_and_stored_once(tracker):
    tracker.send_scans(build_scan())

    response = tracker.send_scans(build_scan())

    assert (response.json()["acceptedCount"], Attendance.objects.count()) == (1, 1)


@pytest.mark.parametrize(
    ("scan", "expected_code"),
    [
        (None, "invalid_record"),
        (build_scan(studentRef=" "), "invalid_record"),
        (build_scan(studentRef="a\0b"), "invalid_record"),
        (build_scan(studentRef="x" * 65), "invalid_record"),
        (build_scan(event=["boarded"]), "invalid_record"),
        (build_scan(deviceId="unknown"), "unknown_device"),
        (build_scan(at=None), "invalid_timestamp"),
        (build_scan(at="2027-01-12T02:15:30Z"), "future_timestamp"),
    ],
)
def test_invalid_scan_does_not_affect_the_others(tracker, scan, expected_code):
    response = tracker.send_scans(build_scan(), scan)

    assert response.json()["rejections"] == [{"index": 1, "code": expected_code}]
    assert Attendance.objects.count() == 1


def test_limited_key_cannot_scan_for_another_vehicle(organization, vehicle):
    other_vehicle = VehicleFactory(organization=organization)
    _, secret = create_ingest_key(organization=organization, name="Reader", vehicle=other_vehicle)

    assert get_rejection_codes(Tracker(secret).send_scans(build_scan())) == ["key_not_allowed"]
