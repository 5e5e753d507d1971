import asyncio
import os
import sys
from datetime import datetime, timedelta
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import connection, transaction
from django.utils import timezone

from config.asgi import application
from waybell.accounts.models import Membership, User
from waybell.accounts.tests.factories import OrganizationFactory
from waybell.accounts.tokens import create_login_session, decode_session_token, revoke_login_session
from waybell.core.changes import MAX_FRAME_RECORD_COUNT, publish_changes
from waybell.fleet.publishing import batch_fleet_changes
from waybell.fleet.tests.factories import VehicleFactory
from waybell.ingest.services import create_ingest_key
from waybell.realtime import consumers
from waybell.realtime.tests.sockets import open_authenticated_socket, open_socket, receive_close_code, receive_frame

pytestmark = pytest.mark.django_db(transaction=True)

publish = database_sync_to_async(publish_changes)


def get_test_database_url():
    url = urlsplit(os.environ.get("DATABASE_URL", "postgres:///waybell"))
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


@pytest.fixture
def tokens(member):
    return create_login_session(user=member)


@pytest.fixture
def osmand_path(organization):
    with batch_fleet_changes(organization.id):
        VehicleFactory(organization=organization, device_id="bus-17")
    return f"/ingest/osmand/{create_ingest_key(organization=organization, name='All vehicles')[1]}"


@pytest.fixture
def short_heartbeat_interval(monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.05)


@pytest.fixture
async def socket(tokens, organization):
    async with open_authenticated_socket(tokens.session_token, organization.id) as socket:
        assert (await receive_frame(socket))["type"] == "ready"
        yield socket


async def test_ready_message_has_server_time(tokens, organization):
    start_time = timezone.now() - timedelta(milliseconds=1)

    async with open_authenticated_socket(tokens.session_token, organization.id) as socket:
        frame = await receive_frame(socket)

    assert start_time <= datetime.fromisoformat(frame["serverTime"]) <= timezone.now()


async def test_sends_heartbeats(short_heartbeat_interval, socket):
    assert [(await receive_frame(socket))["type"] for _ in range(2)] == ["heartbeat", "heartbeat"]


async def test_sends_ingested_position(osmand_path, socket, async_client):
    await async_client.get(osmand_path, {"id": "bus-17", "lat": 40.76, "lon": -111.89})

    frame = await receive_frame(socket)
    # The frame for the creation of the vehicle can still be on its way.
    vehicles = frame["vehicles"] or (await receive_frame(socket))["vehicles"]
    assert [(vehicle["lat"], vehicle["lng"]) for vehicle in vehicles] == [(40.76, -111.89)]


async def test_sends_changes_of_process_that_exits_at_once(socket, organization):
    code = f"from waybell.core.changes import publish_changes; publish_changes('{organization.id}', refetch=['stops'])"
    environment = os.environ | {"DATABASE_URL": get_test_database_url()}

    process = await asyncio.create_subprocess_exec(sys.executable, "-m", "django", "shell", "-c", code, env=environment)

    assert await process.wait() == 0
    assert (await receive_frame(socket))["refetch"] == ["stops"]


async def test_does_not_send_changes_of_another_organization(socket, organization):
    await publish(uuid4(), refetch=["stops"])
    await publish(organization.id, refetch=["routes"])

    assert (await receive_frame(socket))["refetch"] == ["routes"]


async def test_does_not_send_changes_that_were_rolled_back(socket, organization):
    @transaction.atomic
    def publish_and_roll_back():
        publish_changes(organization.id, refetch=["stops"])
        transaction.set_rollback(True)

    await database_sync_to_async(publish_and_roll_back)()
    await publish(organization.id, refetch=["routes"])

    assert (await receive_frame(socket))["refetch"] == ["routes"]


async def test_splits_many_records_into_frames(socket, organization):
    await publish(organization.id, vehicles=[{}] * (MAX_FRAME_RECORD_COUNT + 1))

    assert [len((await receive_frame(socket))["vehicles"]) for _ in range(2)] == [MAX_FRAME_RECORD_COUNT, 1]


async def test_closing_one_socket_does_not_affect_another(socket, tokens, organization):
    async with open_authenticated_socket(tokens.session_token, organization.id) as other_socket:
        await receive_frame(other_socket)

    await publish(organization.id, refetch=["routes"])

    assert (await receive_frame(socket))["refetch"] == ["routes"]


@pytest.mark.parametrize(
    "message",
    [
        {"text_data": "{"},
        {"text_data": "[]"},
        {"bytes_data": b"\xff"},
        {"text_data": f'{{"type": "authenticate", "token": "invalid", "organizationId": "{uuid4()}"}}'},
    ],
)
async def test_closes_on_invalid_first_message(message):
    async with open_socket() as socket:
        await socket.send_to(**message)

        assert await receive_close_code(socket) == 4401


async def test_closes_on_refresh_token(tokens, organization):
    async with open_authenticated_socket(tokens.refresh_token, organization.id) as socket:
        assert await receive_close_code(socket) == 4401


async def test_closes_without_first_message(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    async with open_socket() as socket:
        assert await receive_close_code(socket) == 4408


async def test_closes_without_a_frame_for_organization_of_which_user_is_no_member(tokens):
    other_organization = await database_sync_to_async(OrganizationFactory)()

    async with open_authenticated_socket(tokens.session_token, other_organization.id) as socket:
        assert await socket.receive_output(20) == {"type": "websocket.close", "code": 4403}


async def test_closes_when_token_expires(tokens, organization, time_machine):
    time_machine.move_to(decode_session_token(tokens.session_token)["exp"] - 0.2, tick=False)

    async with open_authenticated_socket(tokens.session_token, organization.id) as socket:
        assert (await receive_frame(socket))["type"] == "ready"
        assert await receive_close_code(socket) == 4401


async def test_closes_when_member_is_removed(socket, member):
    await database_sync_to_async(Membership.objects.filter(user=member).delete)()

    assert await receive_close_code(socket) == 4403


async def test_closes_when_account_is_disabled(socket, member):
    member.is_active = False
    await database_sync_to_async(member.save)()

    assert await receive_close_code(socket) == 4403


async def test_closes_when_password_is_reset(socket, member):
    member.set_password("another-test-password")
    await database_sync_to_async(member.save)()

    assert await receive_close_code(socket) == 4401


async def test_closes_on_logout(socket, tokens):
    await database_sync_to_async(revoke_login_session)(refresh_token=tokens.refresh_token)

    assert await receive_close_code(socket) == 4401


async def test_periodic_check_notices_unpublished_access_change(short_heartbeat_interval, socket, member):
    await database_sync_to_async(User.objects.filter(id=member.id).update)(is_active=False)

    assert await receive_close_code(socket) == 4403


async def test_refuses_unknown_path():
    is_connected, _ = await WebsocketCommunicator(application, "/unknown").connect(timeout=20)

    assert not is_connected
