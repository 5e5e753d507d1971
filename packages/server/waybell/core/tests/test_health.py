from uuid import uuid4

import pytest

from waybell.core import health
from waybell.core.tasks import send_worker_heartbeat


@pytest.fixture(autouse=True)
def use_own_heartbeat_key(monkeypatch):
    monkeypatch.setattr(health, "WORKER_HEARTBEAT_KEY", f"test:{uuid4()}")


def test_health_reports_a_running_worker(anonymous_api_client):
    send_worker_heartbeat()

    assert anonymous_api_client.get("/health").json() == {"database": True, "redis": True, "worker": True}


def test_health_reports_a_missing_worker_without_failing(anonymous_api_client):
    response = anonymous_api_client.get("/health")

    assert (response.status_code, response.json()["worker"]) == (200, False)
