from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import StringIO
from smtplib import SMTPException
from unittest.mock import patch

import pytest
import time_machine
from django.contrib.auth.models import AnonymousUser
from django.core.management import CommandError, call_command
from django.db import connection
from django.utils import timezone

from waybell.accounts.models import Membership, Organization, Role, User
from waybell.accounts.tests.factories import PASSWORD, MembershipFactory, UserFactory
from waybell.console.invitations import get_invitation_url
from waybell.console.models import Invitation
from waybell.console.tests.pages import find_link, get_record_url, get_text, get_url, submit_form
from waybell.console.views.public import handle_invitation

NEW_ACCOUNT = {"name": "Dana Reyes", "password": "a-long-new-password"}


def invite(console, email="dana@example.org", role=Role.MEMBER):
    return submit_form(console, get_url("console_invitation_add"), {"email": email, "role": role})


def run_create_organization(name="Wasatch Schools", time_zone="America/Denver"):
    output = StringIO()
    call_command("create_organization", name, "Dana@Example.org", "--time-zone", time_zone, stdout=output)
    return output.getvalue()


def test_first_admin_reaches_the_checklist_from_the_commands_email(db, client, mailoutbox):
    run_create_organization()

    response = client.post(find_link(mailoutbox[0]), NEW_ACCOUNT, follow=True)

    assert "Get Wasatch Schools on the map" in get_text(response)


def test_command_prints_the_link_when_mail_is_down(db):
    with patch("waybell.console.invitations.send_mail", side_effect=ConnectionRefusedError):
        output = run_create_organization()

    assert "not sent" in output
    assert "https://testserver/console/invitation/" in output


def test_repeated_command_invites_again_without_a_second_organization(db, mailoutbox):
    run_create_organization()
    run_create_organization()

    assert (Organization.objects.count(), Invitation.objects.count(), len(mailoutbox)) == (1, 1, 2)


def test_command_refuses_an_organization_that_has_members(organization, admin):
    with pytest.raises(CommandError, match="already exists"):
        run_create_organization(name=organization.name)


def test_command_refuses_an_unknown_time_zone(db):
    with pytest.raises(CommandError, match="'Mountain' is not a time zone"):
        run_create_organization(time_zone="Mountain")

    assert not Organization.objects.exists()


def test_opening_the_link_does_not_start_the_membership(console, client, mailoutbox):
    user = UserFactory()
    invite(console, user.email)

    client.get(find_link(mailoutbox[0]))

    assert not user.memberships.exists()


def test_invitee_can_sign_in_to_the_app_after_accepting(console, client, mailoutbox, anonymous_api_client):
    invite(console, "Dana@Example.org")

    client.post(find_link(mailoutbox[0]), NEW_ACCOUNT)

    credentials = {"email": "dana@example.org", "password": NEW_ACCOUNT["password"]}
    assert anonymous_api_client.post("/auth/login", credentials).status_code == 200


@pytest.fixture
def invited_user(console):
    user = MembershipFactory().user
    invite(console, user.email, Role.ADMIN)
    return user


def test_existing_user_joins_with_the_invited_role(invited_user, client, organization, mailoutbox):
    client.post(find_link(mailoutbox[0]))

    assert invited_user.memberships.get(organization=organization).role == Role.ADMIN


def test_invitation_does_not_change_an_existing_password(invited_user, client, mailoutbox):
    client.post(find_link(mailoutbox[0]), NEW_ACCOUNT)

    invited_user.refresh_from_db()
    assert invited_user.check_password(PASSWORD)


def test_invitation_does_not_sign_an_existing_user_in(invited_user, client, mailoutbox):
    response = client.post(find_link(mailoutbox[0]), follow=True)

    assert "Sign in to the console" in get_text(response)


def test_weak_password_creates_no_account(console, client, mailoutbox):
    invite(console)

    response = client.post(find_link(mailoutbox[0]), {**NEW_ACCOUNT, "password": "short"})

    assert "too short" in get_text(response)
    assert not User.objects.filter(email="dana@example.org").exists()


def test_link_works_once(console, client, mailoutbox):
    invite(console)
    client.post(find_link(mailoutbox[0]), NEW_ACCOUNT)

    assert client.get(find_link(mailoutbox[0])).status_code == 404


def test_link_expires_after_7_days(console, client, mailoutbox):
    invite(console)

    with time_machine.travel(timezone.now() + timedelta(days=7, minutes=1)):
        assert client.post(find_link(mailoutbox[0]), NEW_ACCOUNT).status_code == 404


def test_link_cannot_be_built_from_the_invitations_id(console, client):
    invite(console)

    assert client.get(f"/console/invitation/{Invitation.objects.get().id.hex}.x/").status_code == 404


def test_withdrawn_invitation_cannot_be_accepted(console, client, mailoutbox):
    invite(console)

    submit_form(console, get_record_url(Invitation.objects.get(), "delete"))

    assert client.post(find_link(mailoutbox[0]), NEW_ACCOUNT).status_code == 404


def test_sending_again_renews_an_expired_invitation(console, client, organization, mailoutbox):
    renewed_at = timezone.now() - timedelta(days=8)
    invitation = Invitation.objects.create(organization=organization, email="a@example.org", renewed_at=renewed_at)

    console.post(get_url("console_invitation_changelist"), {"resend": invitation.pk})

    assert client.get(find_link(mailoutbox[0])).status_code == 200


def test_mail_failure_is_shown(console):
    with patch("waybell.console.invitations.send_mail", side_effect=SMTPException):
        response = invite(console)

    assert "was not sent" in get_text(response)


def test_mail_failure_keeps_the_invitation(console):
    with patch("waybell.console.invitations.send_mail", side_effect=SMTPException):
        invite(console)

    assert Invitation.objects.exists()


def test_member_cannot_be_invited(console, member):
    assert "already a member" in get_text(invite(console, member.email))


def test_address_cannot_be_invited_twice(console):
    invite(console)

    assert "already invited" in get_text(invite(console))


def test_admin_chooses_a_members_emailed_alerts(console, member):
    submit_form(console, get_record_url(member.memberships.get()), {"alert_types": ["overspeed"]})

    assert member.memberships.get().email_subscription.alert_types == ["overspeed"]


def test_promoted_member_gets_the_urgent_alerts(console, member):
    response = submit_form(console, get_record_url(member.memberships.get()), {"role": Role.ADMIN})

    assert f"{member.email} Admin SOS, No exit scan" in get_text(response)


def test_admin_cannot_change_a_members_account(console, member):
    changes = {"email": "new@example.org", "password": "new", "user": UserFactory().pk}

    submit_form(console, get_record_url(member.memberships.get()), changes)

    user = User.objects.get(memberships__role=Role.MEMBER)
    assert (user.email, user.password) == (member.email, member.password)


def test_removal_ends_access_to_this_organization_only(console, organization, member, api_client):
    other_membership = MembershipFactory(user=member)

    submit_form(console, get_record_url(member.memberships.get(organization=organization), "delete"))

    assert api_client.get("/vehicles", headers={"X-Organization-Id": str(organization.pk)}).status_code == 403
    assert list(member.memberships.all()) == [other_membership]


def test_last_admin_cannot_be_removed(console, admin):
    response = submit_form(console, get_record_url(admin.memberships.get(), "delete"))

    assert "This is the only admin" in get_text(response)
    assert admin.memberships.exists()


def test_last_admin_cannot_be_demoted_in_favour_of_a_disabled_one(console, organization, admin):
    MembershipFactory(organization=organization, role=Role.ADMIN, user__is_active=False)

    response = submit_form(console, get_record_url(admin.memberships.get()), {"role": Role.MEMBER})

    assert "This is the only admin" in get_text(response)


def test_admin_can_leave_when_another_remains(console, organization, admin):
    MembershipFactory(organization=organization, role=Role.ADMIN)

    submit_form(console, get_record_url(admin.memberships.get(), "delete"))

    assert not Membership.objects.filter(user=admin).exists()


def test_address_that_cannot_be_encoded_is_reported_as_not_sent(console):
    assert "was not sent" in get_text(invite(console, f"dana@{'ü' * 60}.org"))


def test_simultaneous_acceptances_create_one_account(transactional_db, organization, rf):
    invitation = Invitation.objects.create(organization=organization, email="dana@example.org")
    token = get_invitation_url(invitation).split("/")[-2]

    def accept_invitation(_):
        request = rf.post("/", NEW_ACCOUNT)
        request.user = AnonymousUser()
        try:
            return handle_invitation(request, token).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor() as executor:
        status_codes = sorted(executor.map(accept_invitation, range(2)))

    assert status_codes == [200, 404]
