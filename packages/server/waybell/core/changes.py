"""Publishes committed changes to the live sockets of every server process."""

import logging
from collections.abc import Mapping, Sequence
from functools import partial
from typing import Any, Literal
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

from waybell.core.renderers import encode_json

logger = logging.getLogger(__name__)

Record = Mapping[str, Any]
Resource = Literal["me", "org", "vehicles", "routes", "stops", "sites", "schedules", "trips", "attendance", "alerts"]


def publish_changes(
    organization_id: UUID,
    *,
    vehicles: Sequence[Record] = (),
    trips: Sequence[Record] = (),
    alerts: Sequence[Record] = (),
    refetch: Sequence[Resource] = (),
) -> None:
    frame = {"type": "changes", "vehicles": vehicles, "trips": trips, "alerts": alerts, "refetch": refetch}
    message = {"type": "send.frame", "text": encode_json(frame).decode()}
    transaction.on_commit(partial(_send_to_group, f"organization.{organization_id}", message))


def publish_access_change(user_id: UUID) -> None:
    """Make the user's open sockets check their token and membership again."""
    transaction.on_commit(partial(_send_to_group, f"user.{user_id}", {"type": "check.access"}))


def _send_to_group(group_name: str, message: dict[str, str]) -> None:
    try:
        async_to_sync(get_channel_layer().group_send)(group_name, message)
    except RedisError as error:
        logger.warning("Cannot publish to group %s: %s", group_name, error)
