"""Helpers for tests of /live. They need Redis, and a database without a test transaction."""

from contextlib import asynccontextmanager

from asgiref.testing import ApplicationCommunicator
from channels.testing import WebsocketCommunicator

from config.asgi import application

RECEIVE_TIMEOUT_SECONDS = 20


class Socket(WebsocketCommunicator):
    """Channels' versions of these methods disable close_old_connections, which would exhaust the connection pool."""

    send_input = ApplicationCommunicator.send_input
    receive_output = ApplicationCommunicator.receive_output


@asynccontextmanager
async def open_socket(path="/live"):
    socket = Socket(application, path)
    await socket.connect(timeout=RECEIVE_TIMEOUT_SECONDS)
    try:
        yield socket
    finally:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


@asynccontextmanager
async def open_authenticated_socket(token, organization_id):
    async with open_socket() as socket:
        await socket.send_json_to({"type": "authenticate", "token": token, "organizationId": str(organization_id)})
        yield socket


async def receive_frame(socket):
    return await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)


async def receive_close_code(socket):
    """Skip frames until the server closes the socket."""
    while (message := await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["type"] != "websocket.close":
        pass
    return message["code"]
