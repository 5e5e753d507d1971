from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from waybell.accounts.models import LoginSession, User
from waybell.accounts.tasks import delete_expired_login_records
from waybell.accounts.tests.clients import JsonClient
from waybell.accounts.tokens import create_login_session


@pytest.fixture
def tokens(member):
    return create_login_session(user=member)


def get_me(session_token):
    return JsonClient().get("/me", headers={"Authorization": f"Bearer {session_token}"})


def post_refresh(refresh_token):
    return JsonClient().post("/auth/refresh", {"refreshToken": refresh_token})


def post_logout(refresh_token):
    return JsonClient().post("/auth/logout", {"refreshToken": refresh_token})


def test_expired_session_token_is_rejected(tokens):
    with time_machine.travel(timezone.now() + timedelta(minutes=16)):
        response = get_me(tokens.session_token)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


def test_refresh_issues_a_working_session_token_after_29_days(tokens):
    with time_machine.travel(timezone.now() + timedelta(days=29)):
        session_token = post_refresh(tokens.refresh_token).json()["sessionToken"]

        assert get_me(session_token).status_code == 200


def test_refresh_token_expires_after_30_days(tokens):
    with time_machine.travel(timezone.now() + timedelta(days=30, minutes=1)):
        response = post_refresh(tokens.refresh_token)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


def test_refresh_token_is_not_a_session_token(tokens):
    assert get_me(tokens.refresh_token).status_code == 401


def test_session_token_is_not_a_refresh_token(tokens):
    assert post_refresh(tokens.session_token).status_code == 401


def test_disabled_user_cannot_refresh(tokens):
    User.objects.update(is_active=False)

    assert post_refresh(tokens.refresh_token).json()["code"] == "account_disabled"


def test_logout_revokes_both_tokens(tokens):
    post_logout(tokens.refresh_token)

    assert post_refresh(tokens.refresh_token).status_code == 401
    assert get_me(tokens.session_token).status_code == 401


def test_logout_keeps_another_phone_signed_in(tokens, member):
    other_tokens = create_login_session(user=member)

    post_logout(tokens.refresh_token)

    assert get_me(other_tokens.session_token).status_code == 200


def test_password_change_revokes_both_tokens(tokens, member):
    member.set_password("another-password")
    member.save()

    assert post_refresh(tokens.refresh_token).status_code == 401
    assert get_me(tokens.session_token).status_code == 401


def test_cleanup_deletes_only_expired_sessions(tokens, admin):
    with time_machine.travel(timezone.now() + timedelta(days=31)):
        create_login_session(user=admin)
        delete_expired_login_records()

    assert [session.user for session in LoginSession.objects.all()] == [admin]
