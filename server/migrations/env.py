"""Runs the migrations against DATABASE_URL, or against the database_url attribute of the Alembic config."""

import os
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

from joulebook.database import Base, build_engine_url

for models_path in (Path(__file__).parents[1] / "joulebook").glob("*/models.py"):
    import_module(f"joulebook.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
