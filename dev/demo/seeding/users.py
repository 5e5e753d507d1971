"""Creates the users in credentials.json."""

from dev.demo.credentials import CREDENTIALS
from dev.demo.scenario.definitions import ZONE
from waybell.accounts.models import Membership, Organization, Role, User


def create_users(*, district: Organization, courier: Organization) -> dict[str, User]:
    """Return the users by their key in credentials.json."""
    users = {
        "admin": _create_member("admin", "Dana Whitfield", district, Role.ADMIN, phone="+18015550101"),
        "member": _create_member("member", "Marcus Bell", district, Role.MEMBER, phone="+18015550102"),
        "disabled": _create_member("disabled", "Tom Keller", district, Role.MEMBER, is_active=False),
        "otherOrganization": _create_member("otherOrganization", "Priya Raman", courier, Role.ADMIN),
    }
    empty_organization = Organization.objects.create(name="Canyon View Academy", logo_text="CVA", time_zone=ZONE.key)
    Membership.objects.create(user=users["admin"], organization=empty_organization, role=Role.ADMIN)
    return users


def _create_member(
    credentials_key: str, name: str, organization: Organization, role: Role, *, phone: str = "", is_active: bool = True
) -> User:
    login = CREDENTIALS["users"][credentials_key]
    user = User(email=login["email"], name=name, phone=phone, is_active=is_active, active_organization=organization)
    user.set_password(login["password"])
    user.save()
    Membership.objects.create(user=user, organization=organization, role=role)
    return user
