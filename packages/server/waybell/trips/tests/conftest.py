import pytest

from waybell.accounts.tests.factories import OrganizationFactory
from waybell.fleet.tests.factories import VehicleFactory
from waybell.trips.tests.fixtures import fail_on_logged_error  # noqa: F401
from waybell.trips.tests.scenarios import ZONE, Driver, create_route, create_run, get_time


@pytest.fixture
def organization(db):
    return OrganizationFactory(time_zone=ZONE.key)


@pytest.fixture
def route(organization):
    return create_route(organization)


@pytest.fixture
def vehicle(organization, route):
    return VehicleFactory(organization=organization, routes=[route])


@pytest.fixture
def run(route, vehicle):
    """The vehicle's daily run, from 08:00 with 100 s between stops."""
    return create_run(route, vehicle=vehicle)


@pytest.fixture
def driver(vehicle, run):
    """The vehicle has left on time, and is between its second and third stop."""
    return Driver(vehicle, get_time("08:00")).drive((1500, 0))
