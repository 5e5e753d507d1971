from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from waybell.accounts.credentials import LOCKOUT_DURATION, MAX_FAILURE_COUNT
from waybell.accounts.models import User
from waybell.accounts.tests.factories import PASSWORD, MembershipFactory


@pytest.fixture
def log_in(anonymous_api_client):
    def post_credentials(email, password=PASSWORD):
        return anonymous_api_client.post("/auth/login", {"email": email, "password": password})

    return post_credentials


def fail_logins(log_in, email, failure_count):
    for _ in range(failure_count):
        log_in(email, "incorrect")


def test_login_returns_a_session_token_that_authenticates(log_in, anonymous_api_client, member):
    session_token = log_in(member.email).json()["sessionToken"]

    response = anonymous_api_client.get("/me", headers={"Authorization": f"Bearer {session_token}"})

    assert response.json()["email"] == member.email


def test_login_ignores_case_and_surrounding_spaces_in_the_email(log_in, member):
    assert log_in(f"  {member.email.upper()} ").status_code == 200


def test_login_rejects_an_incorrect_password(log_in, member):
    response = log_in(member.email, "incorrect")

    assert (response.status_code, response.json()["code"]) == (401, "bad_credentials")


def test_login_answers_an_unknown_email_like_an_incorrect_password(log_in, member):
    assert log_in("nobody@example.org").json() == log_in(member.email, "incorrect").json()


def test_login_reports_a_disabled_account_after_a_correct_password(log_in, member):
    User.objects.update(is_active=False)

    response = log_in(member.email)

    assert (response.status_code, response.json()["code"]) == (403, "account_disabled")


def test_login_hides_a_disabled_account_after_an_incorrect_password(log_in, member):
    User.objects.update(is_active=False)

    assert log_in(member.email, "incorrect").json()["code"] == "bad_credentials"


def test_login_names_the_missing_field(anonymous_api_client):
    response = anonymous_api_client.post("/auth/login", {"email": "a@example.org"})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["password"])


def test_login_replaces_an_active_organization_that_the_user_has_left(log_in, member):
    member.memberships.all().delete()
    remaining_membership = MembershipFactory(user=member)

    log_in(member.email)

    assert User.objects.get(id=member.id).active_organization == remaining_membership.organization


def test_repeated_failures_lock_out_the_correct_password(log_in, member):
    fail_logins(log_in, member.email, MAX_FAILURE_COUNT)

    response = log_in(member.email)

    assert (response.status_code, response.json()["code"]) == (429, "login_locked")


def test_lockout_states_when_to_retry(log_in, member):
    with time_machine.travel(timezone.now(), tick=False):
        fail_logins(log_in, member.email, MAX_FAILURE_COUNT)

        assert int(log_in(member.email).headers["Retry-After"]) == LOCKOUT_DURATION.total_seconds()


def test_unknown_email_is_locked_like_a_known_one(log_in):
    fail_logins(log_in, "nobody@example.org", MAX_FAILURE_COUNT)

    assert log_in("nobody@example.org").json()["code"] == "login_locked"


def test_lockout_expires(log_in, member):
    fail_logins(log_in, member.email, MAX_FAILURE_COUNT)

    with time_machine.travel(timezone.now() + LOCKOUT_DURATION + timedelta(seconds=1)):
        assert log_in(member.email).status_code == 200


def test_successful_login_resets_the_failure_count(log_in, member):
    fail_logins(log_in, member.email, MAX_FAILURE_COUNT - 1)
    log_in(member.email)
    fail_logins(log_in, member.email, MAX_FAILURE_COUNT - 1)

    assert log_in(member.email).status_code == 200


def test_address_that_is_too_long_in_lower_case_is_bad_credentials(log_in):
    assert log_in("İ" * 250).json()["code"] == "bad_credentials"
