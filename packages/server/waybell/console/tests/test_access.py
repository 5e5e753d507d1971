from datetime import timedelta

import pytest
import time_machine
from django.core.cache import cache
from django.test import Client
from django.urls import reverse
from django.utils import timezone

from waybell.accounts.credentials import MAX_FAILURE_COUNT
from waybell.accounts.models import Role
from waybell.accounts.tests.factories import PASSWORD, MembershipFactory
from waybell.console.forms.access import RESET_EMAIL_INTERVAL
from waybell.console.tests.pages import find_link, get_text, get_url, read_form_values, submit_form
from waybell.fleet.models import Site
from waybell.fleet.tests.factories import SiteFactory

NEW_PASSWORD = "another-long-password"


def sign_in(client, email, password=PASSWORD):
    return client.post(get_url("login"), {"username": email, "password": password}, follow=True)


def request_reset(email):
    return Client().post(reverse("console-password-reset"), {"email": email}, follow=True)


def reset_password(user, mailoutbox):
    request_reset(user.email)
    client = Client()
    form_url = client.get(find_link(mailoutbox[-1])).url
    return client.post(form_url, {"new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD}, follow=True)


@pytest.fixture
def second_organization(admin):
    return MembershipFactory(user=admin, role=Role.ADMIN).organization


def test_admin_signs_in_with_any_spelling_of_the_email(client, admin):
    assert "on the map" in get_text(sign_in(client, f" {admin.email.upper()} "))


def test_member_is_sent_to_the_app(client, member):
    assert "The console is for admins" in get_text(sign_in(client, member.email))


def test_disabled_admin_is_refused(client, admin):
    admin.is_active = False
    admin.save()

    assert "This account is disabled" in get_text(sign_in(client, admin.email))


def test_failures_in_the_app_lock_the_console(client, admin, anonymous_api_client):
    for _ in range(MAX_FAILURE_COUNT):
        anonymous_api_client.post("/auth/login", {"email": admin.email, "password": "wrong"})

    assert "Too many failed attempts" in get_text(sign_in(client, admin.email))


def test_failures_in_the_console_lock_the_app(client, admin, anonymous_api_client):
    for _ in range(MAX_FAILURE_COUNT):
        sign_in(client, admin.email, "wrong")

    assert anonymous_api_client.post("/auth/login", {"email": admin.email, "password": PASSWORD}).status_code == 429


def test_switching_organization_changes_the_lists(console, organization, second_organization):
    SiteFactory(organization=organization, name="First yard")
    SiteFactory(organization=second_organization, name="Second yard")

    console.post(get_url("switch_organization"), {"organization": second_organization.pk})

    text = get_text(console.get(get_url("fleet_site_changelist")))
    assert "Second yard" in text
    assert "First yard" not in text


def test_form_saves_in_the_organization_that_it_was_opened_in(console, organization, second_organization):
    values = read_form_values(console.get(get_url("fleet_site_add")))
    console.post(get_url("switch_organization"), {"organization": second_organization.pk})

    console.post(get_url("fleet_site_add"), {**values, "organization": organization.pk, "name": "Yard"})

    assert Site.objects.get().organization == organization


def test_member_can_reset_the_password(member, mailoutbox, anonymous_api_client):
    reset_password(member, mailoutbox)

    assert (
        anonymous_api_client.post("/auth/login", {"email": member.email, "password": NEW_PASSWORD}).status_code == 200
    )


def test_reset_signs_the_user_out_of_the_app(member, api_client, mailoutbox):
    reset_password(member, mailoutbox)

    assert api_client.get("/me").status_code == 401


def test_reset_signs_the_user_out_of_the_console(admin, console, mailoutbox):
    reset_password(admin, mailoutbox)

    assert console.get(get_url("index")).url.startswith(get_url("login"))


def test_reset_ends_a_lockout(client, admin, mailoutbox):
    for _ in range(MAX_FAILURE_COUNT):
        sign_in(client, admin.email, "wrong")

    reset_password(admin, mailoutbox)

    assert "on the map" in get_text(sign_in(client, admin.email, NEW_PASSWORD))


def test_reset_link_works_once(client, member, mailoutbox):
    reset_password(member, mailoutbox)

    assert "This link no longer works" in get_text(client.get(find_link(mailoutbox[0])))


def test_reset_link_expires(client, member, mailoutbox):
    request_reset(member.email)

    with time_machine.travel(timezone.now() + timedelta(hours=3)):
        assert "This link no longer works" in get_text(client.get(find_link(mailoutbox[0])))


def test_reset_page_does_not_reveal_whether_an_address_is_known(member):
    assert get_text(request_reset(member.email)) == get_text(request_reset("nobody@example.org"))


def test_repeated_reset_requests_send_one_email(member, mailoutbox):
    request_reset(member.email)
    request_reset(member.email)

    assert len(mailoutbox) == 1


def test_reset_limit_does_not_depend_on_the_process_cache(member, mailoutbox):
    request_reset(member.email)
    cache.clear()

    request_reset(member.email)

    assert len(mailoutbox) == 1


def test_reset_can_be_requested_again_after_the_interval(member, mailoutbox):
    request_reset(member.email)

    with time_machine.travel(timezone.now() + RESET_EMAIL_INTERVAL):
        request_reset(member.email)

    assert len(mailoutbox) == 2


def test_admin_changes_own_password(console, admin):
    passwords = {"old_password": PASSWORD, "new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD}

    submit_form(console, get_url("password_change"), passwords)

    admin.refresh_from_db()
    assert admin.check_password(NEW_PASSWORD)
