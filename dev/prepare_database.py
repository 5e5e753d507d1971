"""Check that PostgreSQL and Redis are reachable, then create and migrate the database."""

import argparse
import os
import sys

import django
import psycopg
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from psycopg import sql
from redis import Redis, RedisError

CONNECT_TIMEOUT_SECONDS = 3


def check_redis() -> None:
    try:
        Redis.from_url(settings.REDIS_URL, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except RedisError as error:
        sys.exit(f"Redis is not reachable. Start it, or set REDIS_URL.\n{error}")


def create_database(*, should_recreate: bool) -> None:
    name = connection.settings_dict["NAME"]
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        with psycopg.connect(**parameters, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS) as server:
            if should_recreate:
                server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))
            if server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    except psycopg.Error as error:
        sys.exit(
            f"PostgreSQL is not reachable, or cannot create the database {name!r}. "
            f"Start it, or set DATABASE_URL to a role with CREATEDB.\n{error}"
        )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--recreate", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.demo.settings")
    django.setup()
    check_redis()
    create_database(should_recreate=arguments.recreate)
    call_command("migrate", verbosity=0)


if __name__ == "__main__":
    main()
