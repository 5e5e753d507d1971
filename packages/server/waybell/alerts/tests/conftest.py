import pytest

from waybell.fleet.tests.factories import VehicleFactory
from waybell.trips.tests.fixtures import fail_on_logged_error  # noqa: F401


@pytest.fixture
def vehicle(organization):
    return VehicleFactory(organization=organization, label="Bus 14")


@pytest.fixture
def published_alerts(monkeypatch):
    records = []
    monkeypatch.setattr(
        "waybell.alerts.services.publish_changes", lambda organization_id, alerts: records.extend(alerts)
    )
    return records
