import pytest

from waybell.fleet.models import Position
from waybell.fleet.tests.factories import VehicleFactory
from waybell.ingest.submissions import device_rate_limiter, key_rate_limiter
from waybell.ingest.tests.trackers import build_position
from waybell.ingest.views import MAX_BATCH_RECORD_COUNT


def test_accepts_batch_of_maximum_size(tracker):
    response = tracker.send_positions(*(build_position(index) for index in range(MAX_BATCH_RECORD_COUNT)))

    assert response.json()["acceptedCount"] == Position.objects.count() == MAX_BATCH_RECORD_COUNT


def test_refuses_batch_above_maximum_size(tracker):
    response = tracker.send_positions(*[build_position()] * (MAX_BATCH_RECORD_COUNT + 1))

    assert response.status_code == 400
    assert "at most 5000" in response.json()["detail"]


@pytest.mark.parametrize("limiter", [key_rate_limiter, device_rate_limiter], ids=["key", "device"])
def test_refuses_requests_above_rate_limit_until_next_window(tracker, clock, monkeypatch, limiter):
    monkeypatch.setattr(limiter, "max_count", 1)
    tracker.send_query()

    response = tracker.send_query()

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    clock.shift(int(response["Retry-After"]))
    assert tracker.send_query().status_code == 200


def test_device_rate_limit_does_not_affect_other_devices(tracker, organization, monkeypatch):
    monkeypatch.setattr(device_rate_limiter, "max_count", 1)
    tracker.send_query()

    response = tracker.send_query(id=VehicleFactory(organization=organization).device_id)

    assert response.status_code == 200
