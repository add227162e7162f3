from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import Base, CreationTime, PrimaryKey, UserId


class Message(Base):
    """A message belongs to a link, so that a later link never sees it."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("link_id", "sequence"),
        Index(
            "ix_messages_unread", "link_id", "sequence", postgresql_where=text("read_at IS NULL")
        ),
        Index(None, "property_id", postgresql_where=text("property_id IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    link_id: Mapped[UUID] = mapped_column(ForeignKey("agent_links.id", ondelete="CASCADE"))
    # Counts from 1 within the link, in commit order.
    sequence: Mapped[int]
    sender_id: Mapped[UserId] = mapped_column(index=True)
    text: Mapped[str]
    property_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("properties.id", ondelete="SET NULL")
    )
    sent_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]


class ConductReason(StrEnum):
    HARASSMENT = "harassment"
    DISCRIMINATION = "discrimination"
    SCAM = "scam"
    SPAM = "spam"
    OTHER = "other"


class ConductReport(Base):
    """A report to the operator about one message or, without `message_id`, about a user."""

    __tablename__ = "conduct_reports"
    __table_args__ = (
        Index(
            "uq_conduct_reports_open",
            "reporter_id",
            "reported_user_id",
            "message_id",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[UserId] = mapped_column(index=True)
    reported_user_id: Mapped[UserId] = mapped_column(index=True)
    # Not a foreign key: both users' cascades already cover every way that a message is deleted.
    message_id: Mapped[UUID | None]
    reason: Mapped[ConductReason]
    note: Mapped[str]
    at: Mapped[CreationTime]
    closed_at: Mapped[datetime | None]
