"""Exits with one line if PostgreSQL or Redis is unreachable or too old."""

import sys

import psycopg
import redis

from dev.databases import REDIS_URL, build_database_url

MIN_POSTGRESQL_VERSION = 15


def check_prerequisites() -> None:
    try:
        with psycopg.connect(build_database_url("postgres"), connect_timeout=5) as connection:
            major_version = connection.info.server_version // 10_000
    except psycopg.OperationalError as error:
        sys.exit(f"Cannot connect to PostgreSQL; start it or set DATABASE_URL ({str(error).splitlines()[0]})")
    if major_version < MIN_POSTGRESQL_VERSION:
        sys.exit(f"PostgreSQL {MIN_POSTGRESQL_VERSION} or newer is required, found {major_version}")
    try:
        redis.Redis.from_url(REDIS_URL, socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot connect to Redis; start it or set REDIS_URL ({error})")


if __name__ == "__main__":
    check_prerequisites()
