"""Posts to the server's ingest endpoints, as a tracker integration would."""

import logging
import os
import time
from collections.abc import Mapping, Sequence

import httpx

logger = logging.getLogger(__name__)

BATCH_SIZE = 1000
REQUEST_TIMEOUT_SECONDS = 30
RETRY_DELAY_SECONDS = 2

Message = Mapping[str, object]


class IngestRefusedError(Exception):
    """The server answered with a status that a retry does not change."""


class IngestClient:
    """Retries each request until the server is reachable. Resending a message is harmless."""

    def __init__(self, key: str, transport: httpx.BaseTransport | None = None) -> None:
        self._key = key
        self._http = httpx.Client(
            base_url=os.environ.get("SERVER_URL", "http://localhost:8000"),
            headers={"Authorization": f"Bearer {key}"},
            timeout=REQUEST_TIMEOUT_SECONDS,
            transport=transport,
            trust_env=False,
        )

    def post_positions(self, positions: Sequence[Message]) -> None:
        for start in range(0, len(positions), BATCH_SIZE):
            self._send("/ingest/positions", json={"positions": positions[start : start + BATCH_SIZE]})

    def post_attendance(self, events: Sequence[Message]) -> None:
        for start in range(0, len(events), BATCH_SIZE):
            self._send("/ingest/attendance", json={"events": events[start : start + BATCH_SIZE]})

    def post_osmand(self, fields: Message) -> None:
        self._send(f"/ingest/osmand/{self._key}", form=fields)

    def _send(self, path: str, *, json: Message | None = None, form: Message | None = None) -> None:
        has_logged_failure = False
        while True:
            try:
                response = self._http.post(path, json=json, data=form)
            except httpx.TransportError as error:
                failure = type(error).__name__
            else:
                if response.is_success:
                    return
                if not response.is_server_error and response.status_code != httpx.codes.TOO_MANY_REQUESTS:
                    raise IngestRefusedError(f"The server answered {response.status_code}: {response.text}")
                failure = f"status {response.status_code}"
            if not has_logged_failure:
                logger.warning("Waiting for the server at %s (%s).", self._http.base_url, failure)
                has_logged_failure = True
            time.sleep(RETRY_DELAY_SECONDS)
