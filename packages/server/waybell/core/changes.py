"""Publishes committed changes to the live sockets of every server process."""

import asyncio
import logging
import time
from collections.abc import Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import Any, Literal
from uuid import UUID

import uvloop
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

from waybell.core.renderers import encode_json

logger = logging.getLogger(__name__)

Record = Mapping[str, Any]
Resource = Literal["me", "org", "vehicles", "routes", "stops", "sites", "schedules", "trips", "attendance", "alerts"]

MAX_FRAME_RECORD_COUNT = 500
# A message that Redis has not taken by then is dropped. Apps repair the gap by refetching.
PUBLISH_TIMEOUT_SECONDS = 5

# One thread keeps messages in order, and its one event loop keeps the Redis connection open.
# Callers never wait for Redis, and the executor sends what is queued before the process exits.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="publisher")
# asyncio's own loop resolves host names in a thread pool, which accepts no work once the process is exiting.
_runner = asyncio.Runner(loop_factory=uvloop.new_event_loop)


def publish_changes(
    organization_id: UUID,
    *,
    vehicles: Sequence[Record] = (),
    trips: Sequence[Record] = (),
    alerts: Sequence[Record] = (),
    refetch: Sequence[Resource] = (),
) -> None:
    """Publish on commit, in frames of at most MAX_FRAME_RECORD_COUNT records of each kind."""
    for index in range(0, max(len(vehicles), len(trips), len(alerts), len(refetch)), MAX_FRAME_RECORD_COUNT):
        part = slice(index, index + MAX_FRAME_RECORD_COUNT)
        frame = {
            "type": "changes",
            "vehicles": vehicles[part],
            "trips": trips[part],
            "alerts": alerts[part],
            "refetch": refetch[part],
        }
        message = {"type": "send.frame", "text": encode_json(frame).decode()}
        transaction.on_commit(partial(_send_to_group, get_organization_group(organization_id), message))


def publish_access_change(user_id: UUID) -> None:
    """Make the user's open sockets check their token and membership again."""
    transaction.on_commit(partial(_send_to_group, get_user_group(user_id), {"type": "check.access"}))


def get_organization_group(organization_id: UUID) -> str:
    return f"organization.{organization_id}"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def _send_to_group(group_name: str, message: dict[str, str]) -> None:
    deadline = time.monotonic() + PUBLISH_TIMEOUT_SECONDS
    _executor.submit(lambda: _runner.run(_send_before_deadline(group_name, message, deadline)))


async def _send_before_deadline(group_name: str, message: dict[str, str], deadline: float) -> None:
    send_message = partial(
        channel_layers[DEFAULT_CHANNEL_LAYER].group_send, group_name, {**message, "group": group_name}
    )
    try:
        async with asyncio.timeout(deadline - time.monotonic()):
            try:
                await send_message()
            except RedisError:
                # The first command after a Redis restart finds its connection closed.
                await send_message()
    except (RedisError, OSError) as error:
        logger.warning("Cannot publish to group %s: %r", group_name, error)
