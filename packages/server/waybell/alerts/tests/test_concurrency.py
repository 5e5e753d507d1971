from functools import partial

import pytest

from waybell.accounts.tests.clients import create_api_client
from waybell.alerts.checks import run_periodic_checks
from waybell.alerts.drafts import Incident, build_sos_draft
from waybell.alerts.mail import send_due_emails
from waybell.alerts.models import Alert, AlertEmail
from waybell.alerts.services import raise_alerts
from waybell.alerts.tests.factories import AlertFactory
from waybell.alerts.tests.helpers import START, get_time, run_concurrently
from waybell.fleet.tests.factories import DocumentFactory

pytestmark = pytest.mark.django_db(transaction=True)

# A race needs several attempts to produce both orders.
ATTEMPT_COUNT = 10


def build_request(user, alert, status):
    return partial(create_api_client(user).patch, f"/alerts/{alert.id}", {"status": status})


def raise_sos(vehicle, minute=0):
    return raise_alerts(drafts=[build_sos_draft(Incident(vehicle, get_time(minute)))], now=START)


def test_two_users_resolving_at_once_see_same_stamp(organization, member, admin):
    for alert in AlertFactory.create_batch(ATTEMPT_COUNT, organization=organization):
        first, second = run_concurrently(
            build_request(member, alert, "resolved"), build_request(admin, alert, "resolved")
        )

        assert first.json() == second.json()
        assert first.json()["version"] == 2


def test_acknowledging_and_resolving_at_once_leave_consistent_history(organization, member, admin):
    for alert in AlertFactory.create_batch(ATTEMPT_COUNT, organization=organization):
        acknowledgement, _ = run_concurrently(
            build_request(member, alert, "acknowledged"), build_request(admin, alert, "resolved")
        )

        alert.refresh_from_db()
        assert (alert.status, alert.resolved_by) == ("resolved", admin)
        assert (acknowledgement.status_code, alert.acknowledged_by) in [(200, member), (409, None)]
        assert (alert.acknowledged_at or alert.resolved_at) <= alert.resolved_at


def test_two_workers_raising_one_episode_store_one_alert_and_one_email(vehicle, admin):
    for minute in range(ATTEMPT_COUNT):
        run_concurrently(partial(raise_sos, vehicle, minute), partial(raise_sos, vehicle, minute))

    assert (Alert.objects.count(), AlertEmail.objects.count()) == (ATTEMPT_COUNT, ATTEMPT_COUNT)


def test_two_workers_running_checks_raise_one_alert(vehicle):
    DocumentFactory(vehicle=vehicle, expires_on=START.date())

    run_concurrently(partial(run_periodic_checks, START), partial(run_periodic_checks, START))

    assert Alert.objects.count() == 1


def test_two_workers_send_each_email_once(vehicle, admin, mailoutbox):
    for minute in range(ATTEMPT_COUNT):
        raise_sos(vehicle, minute)

    run_concurrently(partial(send_due_emails, now=START), partial(send_due_emails, now=START))

    assert len(mailoutbox) == ATTEMPT_COUNT
