"""Seeded property tests: no input makes a parser raise or an endpoint answer 5xx."""

from uuid import uuid4

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from waybell.fleet.models import VehicleState
from waybell.ingest.filters import filter_readings
from waybell.ingest.reports import Reading
from waybell.ingest.tests.trackers import DEVICE_ID, LAT, LNG, NOW_TIMESTAMP, get_lat
from waybell.ingest.values import parse_timestamp

endpoint_settings = settings(
    max_examples=100, suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow]
)

scalars = st.one_of(
    st.none(),
    st.booleans(),
    st.integers(),
    st.floats(allow_nan=False, allow_infinity=False),
    st.text(),
    st.sampled_from(["NaN", "-inf", "1e999", "sos", "\0", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]),
)
json_values = scalars | st.lists(scalars, max_size=2) | st.dictionaries(st.text(max_size=2), scalars, max_size=2)
timestamps = st.integers(NOW_TIMESTAMP - 7200, NOW_TIMESTAMP + 200)
lats = st.just(LAT) | st.floats(-90, 90)
lngs = st.just(LNG) | st.floats(-180, 180)
speeds = st.floats(-1, 400)
headings = st.floats(-1, 361)
device_ids = st.just(DEVICE_ID)
alarms = st.just("sos")


def build_objects(**fields):
    """Return a strategy for objects with valid fields, of which at most two are replaced by arbitrary values."""
    replacements = st.dictionaries(st.sampled_from(sorted(fields)), json_values, max_size=2)
    return st.builds(lambda valid, replaced: valid | replaced, st.fixed_dictionaries(fields), replacements)


@endpoint_settings
@given(
    build_objects(id=device_ids, lat=lats, lon=lngs, timestamp=timestamps, speed=speeds, bearing=headings, alarm=alarms)
)
def test_osmand_form_never_fails(tracker, parameters):
    assert tracker.send_form(**parameters).status_code in {200, 400, 404}


@endpoint_settings
@given(
    build_objects(
        device_id=device_ids,
        location=build_objects(
            timestamp=timestamps,
            coords=build_objects(latitude=lats, longitude=lngs, speed=speeds, heading=headings),
            extras=build_objects(alarm=alarms),
        ),
    )
)
def test_traccar_client_json_never_fails(tracker, body):
    assert tracker.send_json(tracker.osmand_path, body).status_code in {200, 400, 404}


@endpoint_settings
@given(
    build_objects(
        fixTime=timestamps,
        deviceTime=timestamps,
        valid=st.booleans(),
        latitude=lats,
        longitude=lngs,
        speed=speeds,
        course=headings,
        attributes=build_objects(alarm=alarms),
    )
)
def test_forwarded_position_of_known_device_always_gets_200(tracker, fields):
    assert tracker.send_forwarded(**fields).status_code == 200


@endpoint_settings
@given(
    st.lists(
        build_objects(
            deviceId=device_ids, timestamp=timestamps, lat=lats, lng=lngs, speedKmh=speeds, headingDeg=headings
        ),
        max_size=5,
    )
)
def test_batch_accounts_for_every_position(tracker, positions):
    result = tracker.send_positions(*positions).json()

    assert result["acceptedCount"] + len(result["rejections"]) == len(positions)


@endpoint_settings
@given(
    st.lists(
        build_objects(deviceId=device_ids, studentRef=st.text(), event=st.just("boarded"), at=timestamps), max_size=5
    )
)
def test_batch_accounts_for_every_scan(tracker, events):
    result = tracker.send_scans(*events).json()

    assert result["acceptedCount"] + len(result["rejections"]) == len(events)


@endpoint_settings
@given(st.binary(), st.sampled_from(["application/json", "application/x-www-form-urlencoded", "multipart/form-data"]))
def test_arbitrary_bytes_never_fail(tracker, body, content_type):
    assert tracker.client.generic("POST", tracker.osmand_path, body, content_type).status_code in {400, 404}


@given(st.integers(10**9, 4 * 10**9))
def test_seconds_and_milliseconds_give_the_same_timestamp(seconds):
    assert parse_timestamp(str(seconds * 1000)) == parse_timestamp(seconds) == seconds


@given(st.lists(st.lists(st.tuples(st.integers(0, 60), st.sampled_from([0, 50, 30_000])), max_size=6), max_size=6))
def test_filter_accepts_each_timestamp_at_most_once_and_state_only_advances(batches):
    state = VehicleState(vehicle_id=uuid4())
    stored_fixes = []

    for batch in batches:
        readings = [Reading(NOW_TIMESTAMP + seconds, get_lat(meters), LNG) for seconds, meters in batch]
        result = filter_readings(state, readings, stored_fixes)
        stored_fixes = sorted(stored_fixes + result.late_fixes + result.live_fixes)

        assert len({fix.timestamp for fix in stored_fixes}) == len(stored_fixes)
        assert not stored_fixes or state.last_update.timestamp() == stored_fixes[-1].timestamp
