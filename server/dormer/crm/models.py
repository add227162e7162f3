from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import Base, CreationTime, PrimaryKey, UserId
from dormer.core.outbound import FailureCause


class CrmEvent(StrEnum):
    LEAD_CREATED = "lead.created"
    PREFERENCES_CHANGED = "preferences.changed"
    SHOWING_REQUESTED = "showing.requested"
    OFFER_STARTED = "offer.started"


class DeliveryState(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class CrmConnection(Base):
    __tablename__ = "crm_connections"

    agent_id: Mapped[UserId] = mapped_column(primary_key=True)
    url: Mapped[str]
    encrypted_secret: Mapped[bytes]


class CrmDelivery(Base):
    __tablename__ = "crm_deliveries"
    __table_args__ = (
        Index(None, "agent_id", "sequence"),
        Index("ix_crm_deliveries_failed", "agent_id", postgresql_where=text("state = 'failed'")),
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    agent_id: Mapped[UUID] = mapped_column(ForeignKey(CrmConnection.agent_id, ondelete="CASCADE"))
    link_id: Mapped[UUID] = mapped_column(
        ForeignKey("agent_links.id", ondelete="CASCADE"), index=True
    )
    event: Mapped[CrmEvent]
    # The request body, stored as text so that every attempt sends the same bytes.
    payload: Mapped[str]
    state: Mapped[DeliveryState] = mapped_column(default=DeliveryState.PENDING)
    attempts: Mapped[int] = mapped_column(default=0)
    # Null unless the delivery is pending.
    next_attempt_at: Mapped[datetime | None]
    last_attempt_at: Mapped[datetime | None]
    last_error: Mapped[FailureCause | None]
    last_status_code: Mapped[int | None]
    created_at: Mapped[CreationTime] = mapped_column(index=True)
