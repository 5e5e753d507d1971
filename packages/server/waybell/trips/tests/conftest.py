import logging

import pytest

from waybell.accounts.tests.factories import OrganizationFactory
from waybell.fleet.tests.factories import VehicleFactory
from waybell.trips.tests.scenarios import ZONE, create_route, create_run


@pytest.fixture(autouse=True)
def fail_on_logged_error(caplog):
    """The pipeline logs an exception of the trip logic instead of raising it."""
    yield
    errors = [record for record in caplog.get_records("call") if record.levelno >= logging.ERROR]
    assert not errors, logging.Formatter().format(errors[0])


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
