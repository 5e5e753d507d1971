from unittest.mock import patch

import pytest

from waybell.fleet.publishing import batch_fleet_changes
from waybell.fleet.tests import factories
from waybell.fleet.tests.factories import RouteFactory, SiteFactory, VehicleFactory
from waybell.fleet.timetable import get_timetable


@pytest.fixture
def publish_changes():
    with patch("waybell.fleet.publishing.publish_changes") as mock:
        yield mock


def get_refetched_resources(publish_changes):
    return {resource for call in publish_changes.call_args_list for resource in call.kwargs.get("refetch", ())}


def test_saving_a_vehicle_publishes_its_record_with_a_higher_version(organization, publish_changes):
    vehicle = VehicleFactory(organization=organization)
    (first_record,) = publish_changes.call_args.kwargs["vehicles"]

    vehicle.label = "Renamed"
    vehicle.save()

    (record,) = publish_changes.call_args.kwargs["vehicles"]
    assert publish_changes.call_args.args == (organization.id,)
    assert (record["label"], record["version"]) == ("Renamed", first_record["version"] + 1)


def test_assigning_a_route_refetches_vehicles(organization, publish_changes):
    vehicle, route = VehicleFactory(organization=organization), RouteFactory(organization=organization)
    publish_changes.reset_mock()

    route.vehicles.add(vehicle)

    assert "vehicles" in get_refetched_resources(publish_changes)


RESOURCES_BY_FACTORY = [
    (factories.SiteFactory, "sites"),
    (factories.StopFactory, "stops"),
    (factories.RouteFactory, "routes"),
    (factories.ScheduledRunFactory, "schedules"),
    (factories.HolidayFactory, "stops"),
    (factories.ServiceExceptionFactory, "stops"),
    (factories.RunAssignmentFactory, "vehicles"),
]


@pytest.mark.parametrize(("factory", "resource"), RESOURCES_BY_FACTORY)
def test_saving_a_record_refetches_its_resource(db, publish_changes, factory, resource):
    record = factory()
    publish_changes.reset_mock()

    record.save()

    assert resource in get_refetched_resources(publish_changes)


@pytest.mark.parametrize(("factory", "resource"), [*RESOURCES_BY_FACTORY, (VehicleFactory, "vehicles")])
def test_deleting_a_record_refetches_its_resource(db, publish_changes, factory, resource):
    record = factory()
    publish_changes.reset_mock()

    record.delete()

    assert resource in get_refetched_resources(publish_changes)


def test_deleting_a_site_refetches_its_vehicles(organization, publish_changes):
    site = SiteFactory(organization=organization)
    publish_changes.reset_mock()

    site.delete()

    assert "vehicles" in get_refetched_resources(publish_changes)


def test_batch_publishes_once(organization, publish_changes):
    with batch_fleet_changes(organization.id):
        route = RouteFactory(organization=organization)
        VehicleFactory.create_batch(3, organization=organization, site=SiteFactory(organization=organization))

    publish_changes.assert_called_once()
    assert route.id in get_timetable(organization.id).routes
