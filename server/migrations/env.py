"""Runs the migrations against DATABASE_URL, or against the database_url attribute of the Alembic config."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

import joulebook.app  # noqa: F401  (registers every model on Base.metadata)
import joulebook.alerts.models, joulebook.charges.models, joulebook.trips.models  # noqa: E401, F401, I001
from joulebook.database import Base, build_engine_url

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
