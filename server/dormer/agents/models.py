from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import Base, CreationTime, PrimaryKey, UserId


class AgentStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class AgentProfile(Base):
    __tablename__ = "agent_profiles"
    __table_args__ = (
        Index(None, "service_zips", postgresql_using="gin", postgresql_where=text("premium")),
        Index(None, "status", "submitted_at", "user_id"),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    license_no: Mapped[str] = mapped_column(index=True)
    license_state: Mapped[str]
    brokerage: Mapped[str]
    service_zips: Mapped[list[str]]
    status: Mapped[AgentStatus] = mapped_column(default=AgentStatus.PENDING)
    reject_reason: Mapped[str | None]
    submitted_at: Mapped[CreationTime]
    premium: Mapped[bool] = mapped_column(default=False)
    # The premium agents with the lowest index are offered next, and then move to the end.
    rotation_index: Mapped[int] = mapped_column(BigInteger, default=0)
    agent_code: Mapped[str] = mapped_column(unique=True)


class LinkSource(StrEnum):
    CODE = "code"
    PREMIUM_MATCH = "premiumMatch"


class LinkState(StrEnum):
    ACTIVE = "active"
    ENDED = "ended"


class ActivityKind(StrEnum):
    LINKED = "linked"
    OPENED = "opened"
    VIEW_FIRST = "viewFirst"
    SAVED = "saved"
    DISMISSED = "dismissed"
    PREFERENCES_CHANGED = "preferencesChanged"
    SHOWING_REQUESTED = "showingRequested"
    SHOWING_CANCELLED = "showingCancelled"
    OFFER_STARTED = "offerStarted"
    OFFER_SUBMITTED = "offerSubmitted"
    OFFER_WITHDRAWN = "offerWithdrawn"
    LETTER_UPLOADED = "letterUploaded"
    MESSAGE_SENT = "messageSent"


class ClientBadge(StrEnum):
    """A part of a client's record with changes that the agent has not seen."""

    PREFERENCES = "preferences"
    SHOWINGS = "showings"
    OFFERS = "offers"
    LETTER = "letter"


class AgentLink(Base):
    """One period of working together. Linking again, even to the same agent, makes a new row."""

    __tablename__ = "agent_links"
    __table_args__ = (
        Index(
            "uq_agent_links_active_buyer",
            "buyer_id",
            unique=True,
            postgresql_where=text("state = 'active'"),
        ),
        Index(None, "agent_id", "last_activity_at", "id"),
    )

    id: Mapped[PrimaryKey]
    buyer_id: Mapped[UserId] = mapped_column(index=True)
    agent_id: Mapped[UserId]
    source: Mapped[LinkSource]
    state: Mapped[LinkState] = mapped_column(default=LinkState.ACTIVE)
    since: Mapped[CreationTime]
    ended_at: Mapped[datetime | None]
    last_activity_at: Mapped[CreationTime]
    last_activity_kind: Mapped[ActivityKind] = mapped_column(default=ActivityKind.LINKED)
    last_activity_property_id: Mapped[UUID | None]
    badges: Mapped[list[str]] = mapped_column(default=list)


class ClientActivity(Base):
    """One entry of a client's feed. Repeating an action moves its entry to the top."""

    __tablename__ = "client_activities"
    __table_args__ = (
        UniqueConstraint("link_id", "kind", "property_id", postgresql_nulls_not_distinct=True),
        Index(None, "link_id", "sequence"),
    )

    id: Mapped[PrimaryKey]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    link_id: Mapped[UUID] = mapped_column(ForeignKey("agent_links.id", ondelete="CASCADE"))
    kind: Mapped[ActivityKind]
    property_id: Mapped[UUID | None]
    at: Mapped[CreationTime]
