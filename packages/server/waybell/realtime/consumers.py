"""The /live socket."""

import asyncio
import itertools
import logging
from enum import IntEnum
from typing import Any, NamedTuple
from uuid import UUID

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError
from django.utils import timezone
from rest_framework_simplejwt.settings import api_settings as jwt_settings
from rest_framework_simplejwt.tokens import AccessToken

from waybell.accounts.errors import AccessRemovedError, AccountDisabledError, InvalidTokenError
from waybell.accounts.models import Organization
from waybell.accounts.scoping import get_membership
from waybell.accounts.tokens import decode_session_token, get_token_expiry, get_token_user
from waybell.core.changes import get_organization_group, get_user_group
from waybell.core.renderers import encode_json
from waybell.realtime.hub import Subscriber, get_hub
from waybell.realtime.serializers import AuthenticateMessageSerializer

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 15
# Covers an access change whose message was lost, or that was made directly in the database.
HEARTBEATS_PER_ACCESS_CHECK = 4
# A socket that falls further behind is closed, which bounds the memory that its queue holds.
MAX_LAG_SECONDS = 10


class CloseCode(IntEnum):
    INTERNAL_ERROR = 1011
    INVALID_TOKEN = 4401
    ACCESS_ENDED = 4403
    TIMEOUT = 4408
    SERVICE_UNAVAILABLE = 4503


class Credentials(NamedTuple):
    token: AccessToken
    organization_id: UUID


class RedisLostError(Exception):
    pass


class LiveConsumer(AsyncWebsocketConsumer):
    # No layer has this alias, so Channels opens no subscription for each socket. The hub has a shared one.
    channel_layer_alias = "none"

    async def connect(self) -> None:
        await self.accept()
        self._first_message: asyncio.Future[str] = asyncio.get_running_loop().create_future()
        self._session = asyncio.create_task(self._run_session())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if not self._first_message.done():
            self._first_message.set_result(text_data or "")

    async def disconnect(self, code: int) -> None:
        self._session.cancel()
        await asyncio.wait([self._session])

    async def _run_session(self) -> None:
        try:
            await self._stream_until_token_expires(await self._read_credentials())
            code = CloseCode.INVALID_TOKEN
        except InvalidTokenError:
            code = CloseCode.INVALID_TOKEN
        except (AccessRemovedError, AccountDisabledError):
            code = CloseCode.ACCESS_ENDED
        except TimeoutError:
            code = CloseCode.TIMEOUT
        except (RedisLostError, OperationalError):
            code = CloseCode.SERVICE_UNAVAILABLE
        except OSError:
            return  # The ASGI server raises it from send after the client has disconnected.
        except Exception:
            logger.exception("A live socket failed.")
            code = CloseCode.INTERNAL_ERROR
        await self.close(code.value)

    async def _read_credentials(self) -> Credentials:
        text = await asyncio.wait_for(self._first_message, AUTHENTICATION_TIMEOUT_SECONDS)
        try:
            serializer = AuthenticateMessageSerializer(data=orjson.loads(text))
        except orjson.JSONDecodeError as error:
            raise InvalidTokenError from error
        if not serializer.is_valid():
            raise InvalidTokenError
        message: dict[str, Any] = serializer.validated_data
        return Credentials(decode_session_token(message["token"]), message["organization_id"])

    async def _stream_until_token_expires(self, credentials: Credentials) -> None:
        user_id = UUID(credentials.token[jwt_settings.USER_ID_CLAIM])
        group_names = [get_organization_group(credentials.organization_id), get_user_group(user_id)]
        subscriber = Subscriber()
        lifetime_seconds = (get_token_expiry(credentials.token) - timezone.now()).total_seconds()
        timers = asyncio.create_task(_put_timer_messages(subscriber, lifetime_seconds))
        try:
            # Subscribing before the first check leaves no moment in which an access change goes unnoticed.
            async with get_hub().subscribe(subscriber, group_names):
                organization = await _check_access(credentials)
                if subscriber.is_connected:
                    await self.send(_encode_clock_frame("ready", organization))
                await self._handle_events(subscriber, credentials, organization)
        finally:
            timers.cancel()

    async def _handle_events(
        self, subscriber: Subscriber, credentials: Credentials, organization: Organization
    ) -> None:
        while True:
            message, loop_time = await subscriber.events.get()
            match message["type"]:
                case "send.frame":
                    await self._send_in_time(message["text"], loop_time)
                case "send.heartbeat":
                    await self._send_in_time(_encode_clock_frame("heartbeat", organization), loop_time)
                case "check.access":
                    organization = await _check_access(credentials)
                case "token.expired":
                    return
                case "redis.lost":
                    raise RedisLostError

    async def _send_in_time(self, text: str, queued_loop_time: float) -> None:
        async with asyncio.timeout_at(queued_loop_time + MAX_LAG_SECONDS):
            await self.send(text)


async def _put_timer_messages(subscriber: Subscriber, token_lifetime_seconds: float) -> None:
    try:
        async with asyncio.timeout(token_lifetime_seconds):
            for heartbeat_count in itertools.count(1):
                await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
                subscriber.put_message({"type": "send.heartbeat"})
                if heartbeat_count % HEARTBEATS_PER_ACCESS_CHECK == 0:
                    subscriber.put_message({"type": "check.access"})
    except TimeoutError:
        subscriber.put_message({"type": "token.expired"})


async def _check_access(credentials: Credentials) -> Organization:
    def load_organization() -> Organization:
        return get_membership(get_token_user(credentials.token), credentials.organization_id).organization

    # The default thread would make the check wait for ingest batches.
    organization: Organization = await database_sync_to_async(load_organization, thread_sensitive=False)()
    return organization


def _encode_clock_frame(frame_type: str, organization: Organization) -> str:
    server_time = timezone.localtime(timezone=organization.zone).isoformat(timespec="milliseconds")
    return encode_json({"type": frame_type, "serverTime": server_time}).decode()
