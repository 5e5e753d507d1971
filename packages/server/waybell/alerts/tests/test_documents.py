from datetime import date

from waybell.alerts.checks import run_periodic_checks
from waybell.alerts.models import Alert
from waybell.alerts.tests.helpers import START, get_alert_types
from waybell.fleet.tests.factories import DocumentFactory


def get_messages():
    return list(Alert.objects.order_by("created_at").values_list("message", flat=True))


def test_document_outside_notice_period_raises_no_alert(vehicle):
    DocumentFactory(vehicle=vehicle, expires_on=date(2027, 2, 11))

    run_periodic_checks(START)

    assert get_alert_types() == []


def test_document_raises_one_alert_ahead_and_one_on_its_date(vehicle):
    DocumentFactory(vehicle=vehicle, expires_on=date(2027, 1, 14))

    for day in range(11, 18):
        run_periodic_checks(START.replace(day=day))

    assert [alert.created_at for alert in Alert.objects.order_by("created_at")] == [START, START.replace(day=14)]


def test_expiry_date_alert_waits_for_morning(vehicle):
    DocumentFactory(vehicle=vehicle, expires_on=date(2027, 1, 12))
    run_periodic_checks(START)

    run_periodic_checks(START.replace(day=12, hour=5))

    assert Alert.objects.count() == 1


def test_document_entered_after_its_date_raises_one_alert(vehicle):
    DocumentFactory(vehicle=vehicle, expires_on=date(2027, 1, 2))

    run_periodic_checks(START)

    assert get_messages() == ["Registration for Bus 14 expired on Jan 2, 2027."]


def test_driver_document_names_driver(vehicle):
    vehicle.driver_name = "Dana Reyes"
    vehicle.save()
    DocumentFactory(vehicle=vehicle, subject="driver", kind="License", expires_on=date(2027, 1, 20))

    run_periodic_checks(START)

    assert get_messages() == ["License for Dana Reyes of Bus 14 expires on Jan 20, 2027."]


def test_renewal_ends_alert(vehicle):
    document = DocumentFactory(vehicle=vehicle, expires_on=date(2027, 1, 20))
    run_periodic_checks(START)
    document.expires_on = date(2028, 1, 20)
    document.save()

    run_periodic_checks(START.replace(hour=9))

    assert Alert.objects.get().ended_at == START.replace(hour=9)
