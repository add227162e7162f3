from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dormer.accounts.models import Role
from dormer.core.database import Base, PrimaryKey, UserId
from dormer.deals.dates import get_local_date
from dormer.deals.transitions import TransitionTable


class LetterState(StrEnum):
    UPLOADED = "uploaded"
    VERIFIED = "verified"
    REJECTED = "rejected"
    EXPIRED = "expired"


LETTER_TRANSITIONS = TransitionTable(
    (LetterState.UPLOADED, Role.AGENT, LetterState.VERIFIED),
    (LetterState.UPLOADED, Role.AGENT, LetterState.REJECTED),
)


class ApprovalLetter(Base):
    """A buyer's one letter. A change that needs another review gives the row a new `id`."""

    __tablename__ = "approval_letters"

    id: Mapped[PrimaryKey]
    buyer_id: Mapped[UserId] = mapped_column(unique=True)
    # Tells a review of an earlier version apart from a review of an unknown letter.
    previous_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    image: Mapped[bytes] = mapped_column(deferred=True)
    lender: Mapped[str]
    amount: Mapped[int]
    expires_on: Mapped[date]
    uploaded_at: Mapped[datetime]
    # Never EXPIRED, which `get_state` derives.
    review_state: Mapped[LetterState]
    reviewed_at: Mapped[datetime | None]
    reject_reason: Mapped[str | None]
    verified_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )

    def get_state(self, buyer_time_zone: str) -> LetterState:
        is_expired = get_local_date(buyer_time_zone) > self.expires_on
        return LetterState.EXPIRED if is_expired else self.review_state

    def reset_review(self) -> None:
        self.review_state = LetterState.UPLOADED
        self.reviewed_at = None
        self.reject_reason = None
        self.verified_by = None
