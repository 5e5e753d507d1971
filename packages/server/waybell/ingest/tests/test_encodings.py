import pytest

from waybell.ingest.models import SpeedUnit
from waybell.ingest.services import create_ingest_key
from waybell.ingest.tests.trackers import (
    DEVICE_ID,
    LAT,
    LNG,
    NOW,
    NOW_TIMESTAMP,
    Tracker,
    build_position,
    get_rejection_codes,
    load_position_ages,
    load_state,
)

OSMAND_QUERY = f"id=bus-17&lat={LAT}&lon={LNG}&timestamp={NOW_TIMESTAMP}&speed=19.44&bearing=90&accuracy=8&batt=81"
EXPECTED_READING = (NOW, LAT, LNG, 36.0, 90)


def load_reading(vehicle):
    state = load_state(vehicle)
    return state.last_update, state.lat, state.lng, state.speed_kmh, state.heading_deg


def build_client_json(**coordinates):
    coords = {"latitude": LAT, "longitude": LNG, "accuracy": 8} | coordinates
    return {"device_id": DEVICE_ID, "location": {"timestamp": "2027-01-11T02:15:30.000Z", "coords": coords}}


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_reads_osmand_query_string(tracker, vehicle, method):
    response = tracker.client.generic(method, f"{tracker.osmand_path}?{OSMAND_QUERY}")

    assert response.json() == {"acceptedCount": 1, "rejections": []}
    assert load_reading(vehicle) == EXPECTED_READING


def test_reads_osmand_form_body(tracker, vehicle):
    tracker.send_form(id=DEVICE_ID, lat=LAT, lon=LNG, timestamp=NOW_TIMESTAMP, speed=19.44, bearing=90)

    assert load_reading(vehicle) == EXPECTED_READING


def test_reads_alternative_osmand_parameter_names(tracker, vehicle):
    tracker.send_form(deviceid=DEVICE_ID, location=f"{LAT},{LNG}", speed=19.44, heading=90)

    assert load_reading(vehicle) == EXPECTED_READING


@pytest.mark.parametrize(
    "timestamp",
    [
        NOW_TIMESTAMP - 60,
        (NOW_TIMESTAMP - 60) * 1000,
        "2027-01-11T02:14:30Z",
        "2027-01-10T19:14:30-07:00",
        "2027-01-11T07:44:30+05:30",
        "2027-01-11T07:44:30 05:30",
        "2027-01-11 02:14:30",
    ],
)
def test_reads_osmand_timestamp_format(tracker, vehicle, timestamp):
    tracker.send_query(timestamp=timestamp)

    assert load_position_ages(vehicle) == [60]


def test_uses_time_of_receipt_without_timestamp(tracker, vehicle):
    tracker.send_query(timestamp=None)

    assert load_state(vehicle).last_update == NOW


def test_key_overrides_osmand_speed_unit(organization, vehicle):
    _, secret = create_ingest_key(organization=organization, name="OsmAnd", speed_unit=SpeedUnit.METERS_PER_SECOND)

    Tracker(secret).send_query(speed=10)

    assert load_state(vehicle).speed_kmh == 36


def test_heartbeat_records_contact_without_position(tracker, vehicle):
    response = tracker.send_form(id=DEVICE_ID, batt=81)

    assert get_rejection_codes(response) == []
    state = load_state(vehicle)
    assert (state.last_contact_at, state.last_update) == (NOW, None)


def test_reads_traccar_client_json(tracker, vehicle):
    tracker.send_json(tracker.osmand_path, build_client_json(speed=10, heading=90))

    assert load_reading(vehicle) == EXPECTED_READING


def test_derives_speed_and_heading_that_traccar_client_sends_as_minus_one(tracker, vehicle):
    tracker.send_positions(build_position(seconds_ago=10, meters_north=100))

    tracker.send_json(tracker.osmand_path, build_client_json(speed=-1, heading=-1))

    assert load_reading(vehicle) == (NOW, LAT, LNG, 36.0, 180)


@pytest.mark.parametrize("offset", ["Z", "+0000", "+00:00"])
def test_reads_traccar_forwarding(tracker, vehicle, offset):
    tracker.send_forwarded(fixTime=f"2027-01-11T02:15:30.000{offset}", speed=19.44, course=90)

    assert load_reading(vehicle) == EXPECTED_READING


def test_deduplicates_forwarded_positions_on_fix_time(tracker, vehicle):
    for fix_time in ["2027-01-11T02:15:30Z", "2027-01-11T02:15:20Z", "2027-01-11T02:15:30+00:00"]:
        tracker.send_forwarded(fixTime=fix_time)

    assert load_position_ages(vehicle) == [10, 0]


@pytest.mark.parametrize("timestamp", [NOW_TIMESTAMP, NOW_TIMESTAMP * 1000, NOW.isoformat()])
def test_reads_batch_position(tracker, vehicle, timestamp):
    tracker.send_positions(build_position(timestamp=timestamp, speedKmh=36, headingDeg=90))

    assert load_reading(vehicle) == EXPECTED_READING


def test_batch_lists_rejections_by_index_and_stores_the_rest(tracker, vehicle):
    response = tracker.send_positions(
        "not an object", build_position(deviceId="unknown"), build_position(), build_position(lat=91)
    )

    assert response.json() == {
        "acceptedCount": 1,
        "rejections": [
            {"index": 0, "code": "invalid_record"},
            {"index": 1, "code": "unknown_device"},
            {"index": 3, "code": "invalid_coordinates"},
        ],
    }
    assert load_position_ages(vehicle) == [0]


def test_accepts_empty_batch(tracker):
    assert tracker.send_positions().json() == {"acceptedCount": 0, "rejections": []}


@pytest.mark.parametrize("path", ["/ingest/traccar", "/ingest/positions", "/ingest/attendance"])
@pytest.mark.parametrize("body", [b"", b"{", b"[]", b"{}", b"\xff"])
def test_refuses_malformed_body(tracker, path, body):
    response = tracker.send_json(path, body)

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")


def test_refuses_osmand_request_without_device_id(tracker):
    response = tracker.send_query(id=None)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["id"])


def test_refuses_unsupported_method(tracker):
    response = tracker.client.get("/ingest/positions")

    assert (response.status_code, response["Allow"]) == (405, "POST")
