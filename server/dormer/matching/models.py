from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Double, ForeignKey, Identity, Index, SmallInteger, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import Base, CreationTime, UserId
from dormer.matching.enums import InteractionKind


def _declare_key_column(target: str) -> Mapped[UUID]:
    foreign_key = ForeignKey(target, ondelete="CASCADE")
    return mapped_column(Uuid, foreign_key, primary_key=True)


class MatchState(Base):
    """What matching has derived from one set. Whoever writes the set's matches locks this row."""

    __tablename__ = "match_states"

    set_id: Mapped[UUID] = _declare_key_column("preference_sets.id")
    # Counts full rematches, so that a batch can tell that what it read is out of date.
    revision: Mapped[int]
    matched_at: Mapped[datetime]
    preference_vector: Mapped[bytes]
    fit_model_version: Mapped[str]
    # Null until the set has an interaction.
    learned_coefficients: Mapped[bytes | None]
    learned_intercept: Mapped[float] = mapped_column(Double)
    tendency_indexes: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    # The last match of a full list. No qualifying home outside the list ranks above it, and while
    # it is null no qualifying home is outside the list.
    cutoff_score: Mapped[int | None]
    cutoff_listed_at: Mapped[datetime | None]
    last_alert_at: Mapped[datetime | None]


class Match(Base):
    __tablename__ = "matches"

    set_id: Mapped[UUID] = _declare_key_column("match_states.set_id")
    # Not a foreign key: properties are never deleted, and checking one locks and dirties its page,
    # a hundred times in each save.
    property_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    score: Mapped[int] = mapped_column(SmallInteger)
    # A copy of the property's, so that ordering matches needs no join.
    listed_at: Mapped[datetime]
    must_have_share: Mapped[float] = mapped_column(Double)
    fit: Mapped[float] = mapped_column(Double)
    learned_weight: Mapped[float] = mapped_column(Double)
    is_lifted: Mapped[bool]


class MatchAlert(Base):
    """A match to announce. The row stays after sending, so a listing alerts once per set."""

    __tablename__ = "match_alerts"
    __table_args__ = (
        Index(None, "due_at", postgresql_where=text("due_at IS NOT NULL")),
        Index("ix_match_alerts_unsent", "set_id", postgresql_where=text("due_at IS NOT NULL")),
    )

    set_id: Mapped[UUID] = _declare_key_column("match_states.set_id")
    property_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Null once the alert is sent.
    due_at: Mapped[datetime | None]


class RematchRequest(Base):
    """Asks for a background rematch.

    A set can have several rows. With one row per set, a request made while the worker holds that
    row would either wait for the worker or be lost.
    """

    __tablename__ = "rematch_requests"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Not a foreign key, so that a batch takes no lock on the set. Orphans are simply consumed.
    set_id: Mapped[UUID] = mapped_column(index=True)


class ZipChange(Base):
    """When a listing in a ZIP last changed. The nightly job skips sets in unchanged ZIPs."""

    __tablename__ = "zip_changes"

    zip: Mapped[str] = mapped_column(primary_key=True)
    changed_at: Mapped[datetime]


class Interaction(Base):
    __tablename__ = "interactions"
    __table_args__ = (Index(None, "buyer_id", "property_id"),)

    set_id: Mapped[UUID] = _declare_key_column("preference_sets.id")
    property_id: Mapped[UUID] = _declare_key_column("properties.id")
    kind: Mapped[InteractionKind] = mapped_column(primary_key=True)
    buyer_id: Mapped[UserId]
    at: Mapped[CreationTime]
