import pytest
from django.core.cache import cache
from hypothesis import settings as hypothesis_settings

from waybell.accounts.models import Role
from waybell.accounts.tests.clients import JsonClient, create_api_client
from waybell.accounts.tests.factories import MembershipFactory, OrganizationFactory

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def reset_rate_limits():
    cache.clear()


@pytest.fixture
def organization(db):
    return OrganizationFactory()


@pytest.fixture
def member(organization):
    return MembershipFactory(organization=organization).user


@pytest.fixture
def admin(organization):
    return MembershipFactory(organization=organization, role=Role.ADMIN).user


@pytest.fixture
def anonymous_api_client(db):
    return JsonClient()


@pytest.fixture
def api_client(member):
    return create_api_client(member)


@pytest.fixture
def admin_api_client(admin):
    return create_api_client(admin)
