from datetime import timedelta

from django.utils import timezone

from waybell.accounts.tests.factories import MembershipFactory
from waybell.alerts.checks import run_periodic_checks
from waybell.alerts.models import Alert


def fail_login(client, email, attempt_count):
    for _ in range(attempt_count):
        client.post("/auth/login", {"email": email, "password": "incorrect"})


def test_lockout_raises_one_alert(anonymous_api_client, member):
    fail_login(anonymous_api_client, member.email, 8)

    alert = Alert.objects.get()
    assert (alert.type, alert.category, alert.user_ref) == ("login_locked", "user", member.email)


def test_lockout_reaches_each_organization_of_user(anonymous_api_client, member, organization):
    other_organization = MembershipFactory(user=member).organization

    fail_login(anonymous_api_client, member.email, 5)

    assert {alert.organization for alert in Alert.objects.all()} == {organization, other_organization}


def test_alert_is_ongoing_during_lockout(anonymous_api_client, member):
    fail_login(anonymous_api_client, member.email, 5)

    run_periodic_checks(timezone.now())

    assert Alert.objects.get().ended_at is None


def test_alert_ends_after_lockout(anonymous_api_client, member):
    fail_login(anonymous_api_client, member.email, 5)

    run_periodic_checks(timezone.now() + timedelta(hours=1))

    assert Alert.objects.get().ended_at is not None
