"""Creates and migrates the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(drivername="postgresql", database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection[TupleRow]:
    return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5)


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it does not exist, and apply all migrations."""
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))


@contextmanager
def create_scratch_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of database_url, and drop it afterwards."""
    scratch_url = replace_database_name(database_url, f"joulebook_scratch_{uuid4().hex[:12]}")
    try:
        prepare_database(scratch_url)
        yield scratch_url
    finally:
        drop_database(scratch_url)
