"""Availability checks of the database, Redis and the Celery worker."""

from dataclasses import dataclass
from functools import cache

from django.conf import settings
from django.db import DatabaseError, connection
from redis import Redis, RedisError

WORKER_HEARTBEAT_KEY = "waybell:worker-heartbeat"
WORKER_HEARTBEAT_INTERVAL_SECONDS = 15
WORKER_HEARTBEAT_TIMEOUT_SECONDS = 60
REDIS_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class Health:
    database: bool
    redis: bool
    worker: bool


def check_health() -> Health:
    is_database_available = _is_database_available()
    try:
        has_worker_heartbeat = bool(_get_redis_client().exists(WORKER_HEARTBEAT_KEY))
    except RedisError:
        return Health(database=is_database_available, redis=False, worker=False)
    return Health(database=is_database_available, redis=True, worker=has_worker_heartbeat)


def store_worker_heartbeat() -> None:
    _get_redis_client().set(WORKER_HEARTBEAT_KEY, 1, ex=WORKER_HEARTBEAT_TIMEOUT_SECONDS)


def _is_database_available() -> bool:
    try:
        connection.ensure_connection()
    except DatabaseError:
        return False
    return connection.is_usable()


@cache
def _get_redis_client() -> Redis:
    return Redis.from_url(
        settings.REDIS_URL, socket_connect_timeout=REDIS_TIMEOUT_SECONDS, socket_timeout=REDIS_TIMEOUT_SECONDS
    )
