import logging

import pytest

from waybell.fleet.tests.factories import VehicleFactory


@pytest.fixture
def vehicle(organization):
    return VehicleFactory(organization=organization, label="Bus 14")


@pytest.fixture(autouse=True)
def fail_on_logged_error(caplog):
    """The check runner and ingest log exceptions, which would let a test of "no alert" pass by accident."""
    yield
    assert [record for record in caplog.get_records("call") if record.levelno >= logging.ERROR] == []


@pytest.fixture
def published_alerts(monkeypatch):
    records = []
    monkeypatch.setattr(
        "waybell.alerts.services.publish_changes", lambda organization_id, alerts: records.extend(alerts)
    )
    return records
