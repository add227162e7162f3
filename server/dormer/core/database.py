"""The SQLAlchemy base class, the session, and column types that the models share."""

import enum
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, mapped_column

from dormer.core.services import get_now


def _list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        # An enum is stored as its API value, so a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=_list_enum_values
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_now)]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


def describe_connection_error(error: OperationalError) -> str:
    """Return one sentence about an unreachable database, without its password."""
    cause = str(error.orig).splitlines()[0].rpartition("failed: ")[2].strip()
    url = db.engine.url.set(drivername="postgresql")
    return f"Cannot connect to PostgreSQL at {url} ({cause}): start it or set DATABASE_URL."
