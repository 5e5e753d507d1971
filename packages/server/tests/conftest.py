from types import SimpleNamespace

import pytest

from waybell.alerts.tests.factories import AlertFactory
from waybell.fleet.tests.factories import RouteFactory, ScheduledRunFactory, SiteFactory, StopFactory, VehicleFactory
from waybell.trips.tests.factories import AttendanceFactory, TripFactory


@pytest.fixture
def records(organization):
    """One record of each kind that the API serves."""
    stops = StopFactory.create_batch(2, organization=organization)
    route = RouteFactory(organization=organization, stops=stops)
    site = SiteFactory(organization=organization)
    vehicle = VehicleFactory(organization=organization, routes=[route], site=site, device_id="bus-1")
    trip = TripFactory(vehicle=vehicle, is_completed=True)
    return SimpleNamespace(
        stop=stops[0],
        route=route,
        site=site,
        vehicle=vehicle,
        run=ScheduledRunFactory(route=route, vehicle=vehicle),
        trip=trip,
        scan=AttendanceFactory(trip=trip),
        alert=AlertFactory(organization=organization),
    )
