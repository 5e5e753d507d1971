import pytest

from waybell.accounts.models import Role
from waybell.accounts.tests.factories import MembershipFactory, OrganizationFactory


def test_me_describes_the_user(api_client, member, organization):
    assert api_client.get("/me").json() == {
        "id": str(member.id),
        "orgIds": [str(organization.id)],
        "activeOrgId": str(organization.id),
        "name": member.name,
        "email": member.email,
        "phone": None,
        "photoUrl": None,
        "role": "member",
        "pushToken": None,
    }


def test_removed_user_has_no_active_organization(api_client, member):
    member.memberships.all().delete()

    me = api_client.get("/me").json()

    assert (me["orgIds"], me["activeOrgId"], me["role"]) == ([], None, None)


def test_switching_organization_changes_the_role(api_client, member):
    other_organization = MembershipFactory(user=member, role=Role.ADMIN).organization

    api_client.patch("/me", {"activeOrgId": other_organization.id})

    assert api_client.get("/me").json()["role"] == "admin"


def test_switching_to_an_organization_without_membership_is_refused(api_client):
    response = api_client.patch("/me", {"activeOrgId": OrganizationFactory().id})

    assert (response.status_code, response.json()["code"]) == (403, "access_removed")


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [("+1 (801) 555-0142", "+18015550142"), ("801.555.0142", "8015550142"), ("", None), (None, None)],
)
def test_phone_is_normalized(api_client, typed_phone, expected_phone):
    assert api_client.patch("/me", {"phone": typed_phone}).json()["phone"] == expected_phone


@pytest.mark.parametrize("phone", ["12345", "1" * 21, "801+5550142", "call me", "()", "٠١٢٣٤٥٦"])
def test_invalid_phone_is_refused(api_client, phone):
    assert list(api_client.patch("/me", {"phone": phone}).json()["fields"]) == ["phone"]


@pytest.mark.parametrize("name", ["", "   ", "x" * 81, None])
def test_invalid_name_is_refused(api_client, name):
    assert list(api_client.patch("/me", {"name": name}).json()["fields"]) == ["name"]


def test_email_and_role_are_read_only(api_client, member):
    me = api_client.patch("/me", {"email": "new@example.org", "role": "admin"}).json()

    assert (me["email"], me["role"]) == (member.email, "member")


def test_null_clears_the_push_token(api_client):
    api_client.patch("/me", {"pushToken": "token"})

    assert api_client.patch("/me", {"pushToken": None}).json()["pushToken"] is None
