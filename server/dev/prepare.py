"""Checks PostgreSQL and Redis, then creates, migrates and seeds the dev database."""

import sys

import psycopg
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.control.users import seed_test_login
from dev.databases import connect_to_server, prepare_database
from dev.settings import DevSettings

CONNECTION_TIMEOUT_SECONDS = 5


def find_connection_error(settings: DevSettings) -> str | None:
    try:
        connect_to_server(settings.database_url).close()
    except psycopg.OperationalError:
        return _describe_connection_error("PostgreSQL", "DATABASE_URL", settings.database_url)
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=CONNECTION_TIMEOUT_SECONDS).ping()
    except RedisError:
        return _describe_connection_error("Redis", "REDIS_URL", settings.redis_url)
    return None


def _describe_connection_error(service_name: str, variable_name: str, url: str) -> str:
    masked_url = make_url(url).render_as_string(hide_password=True)
    return f"Cannot connect to {service_name} at {masked_url}. Start it, or set {variable_name}."


def prepare_dev_stack() -> None:
    settings = DevSettings()
    if error := find_connection_error(settings):
        sys.exit(error)
    prepare_database(settings.database_url)
    with create_dev_app().app_context():
        seed_test_login()


if __name__ == "__main__":
    prepare_dev_stack()
