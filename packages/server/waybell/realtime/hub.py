"""Shares one channel layer subscription among the sockets of a process, and detects the loss of Redis."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterable, Mapping
from contextlib import asynccontextmanager
from typing import NamedTuple

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis import RedisError

from waybell.core.event_loops import cache_per_event_loop

logger = logging.getLogger(__name__)

# The channel layer resubscribes silently a second after it loses Redis, so a shorter interval detects every loss.
PING_INTERVAL_SECONDS = 0.5
REDIS_TIMEOUT_SECONDS = 5
REDIS_ERRORS = (RedisError, OSError)


class Event(NamedTuple):
    message: Mapping[str, str]
    loop_time: float


class Subscriber:
    def __init__(self) -> None:
        self.events: asyncio.Queue[Event] = asyncio.Queue()
        self.is_connected = True

    def put_message(self, message: Mapping[str, str]) -> None:
        self.events.put_nowait(Event(message, asyncio.get_running_loop().time()))


class Hub:
    """Connected while it has subscribers. When Redis is lost, each one gets a last message of type redis.lost."""

    def __init__(self) -> None:
        self._layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        self._lock = asyncio.Lock()
        self._subscribers_by_group: dict[str, set[Subscriber]] = {}
        self._channel_name = ""
        self._receiver: asyncio.Task[None] | None = None
        self._has_pong = asyncio.Event()

    @asynccontextmanager
    async def subscribe(self, subscriber: Subscriber, group_names: Iterable[str]) -> AsyncIterator[None]:
        try:
            # The shields keep a socket that closes from interrupting a command on the shared connection.
            await asyncio.shield(self._add_subscriber(subscriber, group_names))
            yield
        finally:
            await asyncio.shield(self._remove_subscriber(subscriber, group_names))

    async def _add_subscriber(self, subscriber: Subscriber, group_names: Iterable[str]) -> None:
        async with self._use_connection():
            for group_name in group_names:
                self._subscribers_by_group.setdefault(group_name, set()).add(subscriber)
            if self._receiver is None:
                self._channel_name = await self._layer.new_channel()
                self._receiver = asyncio.create_task(self._receive_until_lost())
            for group_name in group_names:
                await self._layer.group_add(group_name, self._channel_name)

    async def _remove_subscriber(self, subscriber: Subscriber, group_names: Iterable[str]) -> None:
        async with self._use_connection():
            for group_name in group_names:
                subscribers = self._subscribers_by_group.get(group_name, set())
                if subscribers == {subscriber}:
                    del self._subscribers_by_group[group_name]
                    await self._layer.group_discard(group_name, self._channel_name)
                subscribers.discard(subscriber)
            if not self._subscribers_by_group:
                await self._disconnect()

    @asynccontextmanager
    async def _use_connection(self) -> AsyncIterator[None]:
        async with self._lock:
            try:
                async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                    yield
            except REDIS_ERRORS as error:
                logger.warning("Closing all live sockets, because Redis is unavailable: %r", error)
                await self._disconnect()

    async def _receive_until_lost(self) -> None:
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._dispatch_messages())
                tasks.create_task(self._send_pings())
        except* Exception as errors:
            logger.warning("Closing all live sockets, because Redis is lost: %r", errors.exceptions[0])
        async with self._lock:
            self._receiver = None
            await self._disconnect()

    async def _dispatch_messages(self) -> None:
        while True:
            message = await self._layer.receive(self._channel_name)
            if message["type"] == "ping":
                self._has_pong.set()
                continue
            for subscriber in self._subscribers_by_group.get(message["group"], ()):
                subscriber.put_message(message)

    async def _send_pings(self) -> None:
        while True:
            await asyncio.sleep(PING_INTERVAL_SECONDS)
            self._has_pong.clear()
            async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                await self._layer.send(self._channel_name, {"type": "ping"})
                await self._has_pong.wait()

    async def _disconnect(self) -> None:
        for subscriber in set().union(*self._subscribers_by_group.values()):
            subscriber.is_connected = False
            subscriber.put_message({"type": "redis.lost"})
        self._subscribers_by_group = {}
        receiver, self._receiver = self._receiver, None
        if receiver is not None:
            receiver.cancel()
            await asyncio.wait([receiver])
        await self._layer.flush()


get_hub = cache_per_event_loop(Hub)
