import enum
import typing
from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, Double, Enum, ForeignKey, MetaData, Numeric, Text, make_url
from sqlalchemy.orm import DeclarativeBase, mapped_column

MAX_ENUM_VALUE_LENGTH = 32

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserForeignKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
CarForeignKey = Annotated[UUID, mapped_column(ForeignKey("cars.id", ondelete="CASCADE"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        datetime: DateTime(timezone=True),
        Decimal: Numeric(),
        float: Double(),
        str: Text(),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=MAX_ENUM_VALUE_LENGTH,
            values_callable=lambda members: [member.value for member in members],
        ),
        typing.Literal: Enum(enum.Enum, native_enum=False, length=MAX_ENUM_VALUE_LENGTH),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_engine_url(database_url: str) -> URL:
    """Return database_url with psycopg 3 as its driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")
