"""HTTP clients for the server at SERVER_URL."""

import logging
import os
import time
from collections.abc import Mapping, Sequence
from typing import Any

import httpx

logger = logging.getLogger(__name__)

BATCH_SIZE = 1000
REQUEST_TIMEOUT_SECONDS = 30
RETRY_DELAY_SECONDS = 2

Message = Mapping[str, object]


class RequestRefusedError(Exception):
    """The server answered with a status that a retry does not change."""


class ServerClient:
    """Retries each request until the server answers, so callers survive its restarts."""

    def __init__(self, transport: httpx.BaseTransport | None = None) -> None:
        self._http = httpx.Client(
            base_url=os.environ.get("SERVER_URL", "http://localhost:8000"),
            timeout=REQUEST_TIMEOUT_SECONDS,
            transport=transport,
            trust_env=False,
        )

    def send_request(self, method: str, path: str, *, token: str | None = None, **body: Any) -> httpx.Response:
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        has_logged_failure = False
        while True:
            try:
                response = self._http.request(method, path, headers=headers, **body)
            except httpx.TransportError as error:
                failure = type(error).__name__
            else:
                if response.is_success:
                    return response
                if not response.is_server_error and not _is_rate_limited(response):
                    raise RequestRefusedError(f"The server answered {response.status_code}: {response.text}")
                failure = f"status {response.status_code}"
            if not has_logged_failure:
                logger.warning("Waiting for the server at %s (%s).", self._http.base_url, failure)
                has_logged_failure = True
            time.sleep(RETRY_DELAY_SECONDS)


class IngestClient:
    """Posts as a tracker integration would. Resending a message is harmless."""

    def __init__(self, server: ServerClient, key: str) -> None:
        self._server = server
        self._key = key
        self._logged_codes: set[str] = set()

    def post_positions(self, positions: Sequence[Message]) -> None:
        self._post_batches("/ingest/positions", "positions", positions)

    def post_attendance(self, events: Sequence[Message]) -> None:
        self._post_batches("/ingest/attendance", "events", events)

    def post_osmand(self, fields: Message) -> None:
        self._server.send_request("POST", f"/ingest/osmand/{self._key}", data=fields)

    def _post_batches(self, path: str, list_name: str, messages: Sequence[Message]) -> None:
        for start in range(0, len(messages), BATCH_SIZE):
            body = {list_name: messages[start : start + BATCH_SIZE]}
            rejections = self._server.send_request("POST", path, token=self._key, json=body).json()["rejections"]
            for code in {rejection["code"] for rejection in rejections} - self._logged_codes:
                logger.warning("%s rejected a message as %s. Repetitions are not logged.", path, code)
                self._logged_codes.add(code)


def _is_rate_limited(response: httpx.Response) -> bool:
    """A locked sign-in has the same status, but lasts too long to wait for."""
    return response.status_code == httpx.codes.TOO_MANY_REQUESTS and response.json()["code"] != "login_locked"
