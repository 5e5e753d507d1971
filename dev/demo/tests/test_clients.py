import json

import httpx
import pytest

from dev.demo import clients
from dev.demo.clients import IngestClient, RequestRefusedError, ServerClient
from dev.demo.scenario.district import DISTRICT
from dev.demo.simulator import fetch_resume_timestamp

ACCEPTED = httpx.Response(200, json={"acceptedCount": 1, "rejections": []})


@pytest.fixture(autouse=True)
def disable_retry_delay(monkeypatch):
    monkeypatch.setattr(clients, "RETRY_DELAY_SECONDS", 0)


def create_server(*outcomes):
    """Return a client whose requests get the outcomes in turn, and the list of its requests."""
    requests = []

    def handle_request(request):
        requests.append(request)
        outcome = outcomes[len(requests) - 1]
        if isinstance(outcome, Exception):
            raise outcome
        return outcome

    return ServerClient(httpx.MockTransport(handle_request)), requests


def test_request_is_repeated_until_the_server_has_restarted():
    server, requests = create_server(httpx.ConnectError("refused"), httpx.Response(503), ACCEPTED)

    IngestClient(server, "key").post_positions([{"deviceId": "bus-1"}])

    assert [json.loads(request.content) for request in requests] == [{"positions": [{"deviceId": "bus-1"}]}] * 3


def test_refused_key_is_not_retried():
    server, _ = create_server(httpx.Response(401, json={"code": "invalid_key"}))

    with pytest.raises(RequestRefusedError, match="401"):
        IngestClient(server, "key").post_positions([{}])


def test_backlog_is_split_into_batches():
    server, requests = create_server(ACCEPTED, ACCEPTED)

    IngestClient(server, "key").post_positions([{}] * (clients.BATCH_SIZE + 1))

    assert [len(json.loads(request.content)["positions"]) for request in requests] == [clients.BATCH_SIZE, 1]


def test_simulator_resumes_from_the_oldest_position_of_a_driven_vehicle():
    vehicles = [
        {"label": "Bus 6", "lastUpdate": "2027-01-11T00:00:10+00:00"},
        {"label": "Bus 14", "lastUpdate": "2027-01-11T00:00:05+00:00"},
        {"label": "Bus 31", "lastUpdate": "2027-01-10T00:00:00+00:00"},
    ]
    tokens = httpx.Response(200, json={"sessionToken": "session", "refreshToken": "refresh"})
    server, _ = create_server(tokens, httpx.Response(200, json=vehicles), httpx.Response(204))

    assert fetch_resume_timestamp(server, DISTRICT) == 1799625605


def test_simulator_has_no_resume_time_if_its_login_is_locked():
    server, _ = create_server(httpx.Response(429, json={"code": "login_locked"}))

    assert fetch_resume_timestamp(server, DISTRICT) is None
