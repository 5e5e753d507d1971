from datetime import UTC, datetime

import time_machine

from waybell.accounts.tests.clients import create_api_client
from waybell.accounts.tests.factories import MembershipFactory, OrganizationFactory


def test_orgs_lists_only_the_users_organizations(api_client, organization):
    OrganizationFactory()

    assert [item["id"] for item in api_client.get("/orgs").json()] == [str(organization.id)]


def test_org_lists_only_enabled_modes(api_client, organization):
    organization.has_school_mode = False
    organization.save()

    assert api_client.get("/org").json()["modes"] == ["fleet"]


@time_machine.travel(datetime(2027, 7, 1, tzinfo=UTC))
def test_org_has_the_current_utc_offset(member):
    assert create_api_client(member).get("/org").json()["utcOffsetMinutes"] == -360


def test_header_takes_precedence_over_the_active_organization(api_client, member):
    other_id = str(MembershipFactory(user=member).organization_id)

    assert api_client.get("/org", headers={"X-Organization-Id": other_id}).json()["id"] == other_id


def test_header_is_checked_against_membership(api_client):
    response = api_client.get("/org", headers={"X-Organization-Id": str(OrganizationFactory().id)})

    assert (response.status_code, response.json()["code"]) == (403, "access_removed")


def test_malformed_header_is_refused(api_client):
    assert api_client.get("/org", headers={"X-Organization-Id": "1"}).json()["code"] == "validation_error"


def test_removed_user_is_not_moved_to_another_organization_silently(api_client, member):
    member.memberships.all().delete()
    MembershipFactory(user=member)

    assert api_client.get("/org").json()["code"] == "access_removed"


def test_admin_updates_the_organization(admin_api_client):
    admin_api_client.patch("/org", {"name": "Lakeview", "contactPhone": "801 555 0100", "logoText": "LV"})

    updated = admin_api_client.get("/org").json()

    assert (updated["name"], updated["contactPhone"], updated["logoText"]) == ("Lakeview", "8015550100", "LV")


def test_member_cannot_update_the_organization(api_client):
    response = api_client.patch("/org", {"name": "Lakeview"})

    assert (response.status_code, response.json()["code"]) == (403, "admin_required")
