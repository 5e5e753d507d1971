import pytest

from waybell.fleet.tests.factories import VehicleFactory
from waybell.ingest.services import create_ingest_key
from waybell.ingest.tests.trackers import DEVICE_ID, NOW, Tracker


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(NOW, tick=False)
    return time_machine


@pytest.fixture
def vehicle(organization, clock):
    return VehicleFactory(organization=organization, device_id=DEVICE_ID)


@pytest.fixture
def tracker(organization, vehicle):
    _, secret = create_ingest_key(organization=organization, name="All vehicles")
    return Tracker(secret)
