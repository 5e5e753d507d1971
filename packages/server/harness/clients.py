"""Trackers and phones, as a reverse proxy would pass them to the server."""

from collections.abc import Mapping, Sequence
from typing import Any

import aiohttp
import orjson

from harness.fleet import Fleet

KMH_PER_KNOT = 1.852
REQUEST_TIMEOUT_SECONDS = 60

Position = Mapping[str, str | float]
Socket = aiohttp.ClientWebSocketResponse[bool]


def create_session() -> aiohttp.ClientSession:
    return aiohttp.ClientSession(
        connector=aiohttp.TCPConnector(limit=0),
        headers={"X-Forwarded-Proto": "https"},
        timeout=aiohttp.ClientTimeout(total=REQUEST_TIMEOUT_SECONDS),
    )


async def send_osmand_position(
    session: aiohttp.ClientSession, server_url: str, fleet: Fleet, position: Position, alarm: str = ""
) -> int:
    """Send position as Traccar Client does, and return the response status."""
    form = {
        "id": position["deviceId"],
        "timestamp": position["timestamp"],
        "lat": position["lat"],
        "lon": position["lng"],
        "speed": float(position["speedKmh"]) / KMH_PER_KNOT,
        "bearing": position["headingDeg"],
        "alarm": alarm,
    }
    async with session.post(f"{server_url}/ingest/osmand/{fleet.ingest_key}", data=form) as response:
        await response.read()
        return response.status


async def send_batch(
    session: aiohttp.ClientSession, server_url: str, fleet: Fleet, positions: Sequence[Position]
) -> None:
    headers = {"Authorization": f"Bearer {fleet.ingest_key}", "Content-Type": "application/json"}
    body = orjson.dumps({"positions": positions})
    async with session.post(f"{server_url}/ingest/positions", data=body, headers=headers) as response:
        result = await response.json()
    if result.get("acceptedCount") != len(positions):
        raise RuntimeError(f"A batch of {len(positions)} positions got status {response.status}: {result}")


async def fetch_bytes(session: aiohttp.ClientSession, url: str, session_token: str) -> bytes:
    headers = {"Authorization": f"Bearer {session_token}"}
    async with session.get(url, headers=headers, raise_for_status=True) as response:
        return await response.read()


async def fetch_json(session: aiohttp.ClientSession, url: str, session_token: str) -> Any:
    return orjson.loads(await fetch_bytes(session, url, session_token))


async def open_socket(session: aiohttp.ClientSession, server_url: str, fleet: Fleet, user_index: int = 0) -> Socket:
    """Return a socket that has received its ready message, or raise ConnectionError with the close code."""
    socket = await session.ws_connect(f"{server_url}/live", compress=15)
    token = fleet.session_tokens[user_index]
    await socket.send_json({"type": "authenticate", "token": token, "organizationId": fleet.organization_id})
    message = await socket.receive(REQUEST_TIMEOUT_SECONDS)
    if message.type is not aiohttp.WSMsgType.TEXT:
        raise ConnectionError(f"The socket closed with code {socket.close_code}.")
    return socket
