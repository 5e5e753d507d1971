from datetime import timedelta

import pytest

from waybell.alerts.models import Alert, AlertType
from waybell.ingest.tests.trackers import DEVICE_ID, LAT, LNG, NOW, NOW_TIMESTAMP, build_position


def count_sos_alerts():
    return Alert.objects.filter(type=AlertType.SOS).count()


@pytest.mark.parametrize(
    "parameters",
    [
        pytest.param({"timestamp": NOW_TIMESTAMP + 5}, id="new position"),
        pytest.param({}, id="duplicate position"),
        pytest.param({"timestamp": NOW_TIMESTAMP - 3600}, id="late position"),
        pytest.param({"lat": 0, "lon": 0}, id="no fix"),
        pytest.param({"lat": None, "lon": None}, id="no coordinates"),
        pytest.param({"lat": 10, "timestamp": NOW_TIMESTAMP + 5}, id="jump"),
        pytest.param({"timestamp": NOW_TIMESTAMP + 86_400}, id="future timestamp"),
        pytest.param({"timestamp": "unreadable"}, id="unreadable timestamp"),
    ],
)
def test_osmand_alarm_raises_alert(tracker, parameters):
    tracker.send_positions(build_position())

    tracker.send_query(alarm="sos", **parameters)

    assert count_sos_alerts() == 1


def test_alarm_with_jump_is_located_at_last_position(tracker):
    tracker.send_positions(build_position(seconds_ago=10))

    tracker.send_query(alarm="sos", lat=10)

    assert Alert.objects.get(type=AlertType.SOS).lat == LAT


def test_traccar_client_alarm_raises_alert(tracker):
    location = {"coords": {"latitude": LAT, "longitude": LNG}, "extras": {"alarm": "sos"}}

    tracker.send_json(tracker.osmand_path, {"device_id": DEVICE_ID, "location": location})

    assert count_sos_alerts() == 1


def test_forwarded_alarm_is_found_among_other_alarms(tracker):
    tracker.send_forwarded(attributes={"alarm": "lowBattery,sos"})

    assert count_sos_alerts() == 1


def test_forwarded_alarm_without_fix_is_dated_by_device_time(tracker):
    fix_time = (NOW - timedelta(hours=2)).isoformat()

    tracker.send_forwarded(valid=False, fixTime=fix_time, deviceTime=NOW.isoformat(), attributes={"alarm": "sos"})

    assert Alert.objects.get(type=AlertType.SOS).occurred_at == NOW


def test_resent_alarm_raises_one_alert(tracker):
    tracker.send_query(alarm="sos")
    tracker.send_query(alarm="sos")

    assert count_sos_alerts() == 1


def test_other_alarm_raises_no_alert(tracker):
    tracker.send_query(alarm="lowBattery")

    assert count_sos_alerts() == 0
