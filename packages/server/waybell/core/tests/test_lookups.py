import pytest

from waybell.accounts.models import Membership
from waybell.accounts.tests.factories import MembershipFactory

pytestmark = pytest.mark.django_db


def test_any_matches_listed_foreign_keys():
    *memberships, _ = MembershipFactory.create_batch(3)

    matches = Membership.objects.filter(user_id__any={membership.user_id for membership in memberships})

    assert set(matches) == set(memberships)


def test_any_treats_array_syntax_as_text():
    membership = MembershipFactory(user__name='{"a",NULL}\'%s\\')
    MembershipFactory(user__name="a")

    assert Membership.objects.get(user__name__any=[membership.user.name]) == membership


def test_any_matches_nothing_without_values():
    MembershipFactory()

    assert not Membership.objects.filter(id__any=[]).exists()
