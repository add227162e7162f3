from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, exists, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from dormer.core.database import Base, CreationTime, PrimaryKey, UserId


class NotificationKind(StrEnum):
    """The comments name what `ref_id` refers to."""

    NEW_MATCH = "newMatch"  # preference set
    LISTING_UPDATE = "listingUpdate"  # property
    PREF_CHANGE = "prefChange"  # buyer
    NEW_CLIENT = "newClient"  # buyer
    SHOWING = "showing"  # showing
    OFFER = "offer"  # offer
    LETTER = "letter"  # buyer
    MESSAGE = "message"  # thread
    AGENT_STATUS = "agentStatus"  # agent
    ADMIN_REVIEW = "adminReview"  # queue of the Admin tab


class UnreadNotification(Base):
    """Reading deletes this row, which is several times faster than updating a notification."""

    __tablename__ = "unread_notifications"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # Not a foreign key, whose cascade would run one statement for each row of a deleted inbox.
    # A deleted notification can leave an orphan here, so queries join the two tables.
    sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True)


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "sequence"),
        Index(None, "push_due_at", postgresql_where=text("push_due_at IS NOT NULL")),
        Index(None, "client_id", postgresql_where=text("client_id IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UserId] = mapped_column()
    # The buyer whom an agent's notification is about. Unlinking deletes by this column.
    client_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    ref_id: Mapped[str]
    title: Mapped[str]
    body: Mapped[str]
    at: Mapped[CreationTime]
    push_due_at: Mapped[datetime | None]
    read: Mapped[bool] = column_property(
        ~exists()
        .where(UnreadNotification.user_id == user_id, UnreadNotification.sequence == sequence)
        .correlate_except(UnreadNotification)
    )
