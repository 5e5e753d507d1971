from waybell.alerts.models import Alert, AlertEmail
from waybell.alerts.services import update_alert_status
from waybell.alerts.sos import SosSignal, raise_sos_alerts
from waybell.alerts.tests.helpers import get_time


def send_sos(vehicle, minute, *, lat=40.7, lng=-111.9, now=None):
    raise_sos_alerts([SosSignal(vehicle.state, get_time(minute).timestamp(), lat, lng)], now or get_time(minute))


def resolve_alert(user):
    update_alert_status(alert_id=Alert.objects.get().id, status="resolved", user=user)


def test_repeated_alarms_are_one_alert(vehicle):
    for minute in range(0, 20, 2):
        send_sos(vehicle, minute)

    assert Alert.objects.get().details["signal_count"] == 10


def test_resent_alarm_changes_nothing(vehicle):
    send_sos(vehicle, 0)
    send_sos(vehicle, 0)

    assert Alert.objects.get().version == 1


def test_resent_alarm_after_resolution_raises_no_alert(vehicle, member):
    send_sos(vehicle, 0)
    send_sos(vehicle, 1)
    resolve_alert(member)

    send_sos(vehicle, 1)

    assert Alert.objects.count() == 1


def test_new_alarm_after_resolution_raises_new_alert(vehicle, member):
    send_sos(vehicle, 0)
    resolve_alert(member)

    send_sos(vehicle, 1)

    assert Alert.objects.filter(status="open").count() == 1


def test_alarm_after_quiet_period_raises_new_alert(vehicle):
    send_sos(vehicle, 0)
    send_sos(vehicle, 6)

    assert Alert.objects.count() == 2


def test_alarm_without_coordinates_uses_last_position(vehicle):
    vehicle.state.lat, vehicle.state.lng = 41.0, -112.0

    send_sos(vehicle, 0, lat=None, lng=None)

    assert Alert.objects.values_list("lat", "lng").get() == (41.0, -112.0)


def test_buffered_alarm_is_emailed(vehicle, admin):
    send_sos(vehicle, 0, now=get_time(120))

    assert AlertEmail.objects.get().recipient == admin
