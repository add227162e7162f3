from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import Base, CreationTime, PrimaryKey


class AdminActionKind(StrEnum):
    AGENT_APPROVED = "agentApproved"
    AGENT_REJECTED = "agentRejected"
    AGENT_SET_PENDING = "agentSetPending"
    PREMIUM_GRANTED = "premiumGranted"
    PREMIUM_REVOKED = "premiumRevoked"
    LISTING_HIDDEN = "listingHidden"
    LISTING_CLEARED = "listingCleared"
    LISTING_RESTORED = "listingRestored"
    CONDUCT_REPORT_RESOLVED = "conductReportResolved"


class AdminAction(Base):
    """One entry of the audit log. It outlives the accounts that it refers to."""

    __tablename__ = "admin_actions"

    id: Mapped[PrimaryKey]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    operator_id: Mapped[UUID]
    operator_name: Mapped[str]
    kind: Mapped[AdminActionKind]
    subject_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    property_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("properties.id", ondelete="SET NULL"), index=True
    )
    note: Mapped[str | None]
    at: Mapped[CreationTime]
