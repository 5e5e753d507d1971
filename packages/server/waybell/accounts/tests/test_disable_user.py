import pytest
from django.core.management import CommandError, call_command


def test_disabled_user_loses_access_at_once(member, api_client):
    call_command("disable_user", member.email.upper())

    assert api_client.get("/vehicles").json()["code"] == "account_disabled"


def test_undo_restores_access(member, api_client):
    call_command("disable_user", member.email)

    call_command("disable_user", member.email, "--undo")

    assert api_client.get("/vehicles").status_code == 200


def test_unknown_address_is_refused(db):
    with pytest.raises(CommandError, match="No user has"):
        call_command("disable_user", "nobody@example.org")
