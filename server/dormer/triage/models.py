from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, SQLColumnExpression, and_
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import Base, UserId
from dormer.listings.models import Property


class TriageState(StrEnum):
    VIEW_FIRST = "viewFirst"
    SAVED = "saved"
    DISMISSED = "dismissed"


class Triage(Base):
    """A buyer's decision about a home. It applies in all of the buyer's sets."""

    __tablename__ = "triage"
    __table_args__ = (Index(None, "buyer_id", "state", "rank", "property_id"),)

    buyer_id: Mapped[UserId] = mapped_column(primary_key=True)
    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    state: Mapped[TriageState]
    # Lists ascend by rank. Ranks may be negative and have gaps.
    rank: Mapped[int]
    at: Mapped[datetime]


def is_triage_of(buyer_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Return the condition that joins Property to one buyer's Triage."""
    return and_(Triage.buyer_id == buyer_id, Triage.property_id == Property.id)
