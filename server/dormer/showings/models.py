from datetime import datetime
from enum import StrEnum

from sqlalchemy import DateTime
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dormer.accounts.models import Role
from dormer.deals.models import Deal
from dormer.deals.transitions import TransitionTable


class ShowingState(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    DONE = "done"


SHOWING_TRANSITIONS = TransitionTable(
    (ShowingState.REQUESTED, Role.AGENT, ShowingState.CONFIRMED),
    (ShowingState.REQUESTED, Role.AGENT, ShowingState.DECLINED),
    (ShowingState.REQUESTED, Role.BUYER, ShowingState.CANCELLED),
    (ShowingState.CONFIRMED, Role.AGENT, ShowingState.DONE),
    (ShowingState.CONFIRMED, Role.BUYER, ShowingState.CANCELLED),
)


class Showing(Deal):
    __tablename__ = "showings"
    OPEN_STATES = (ShowingState.REQUESTED, ShowingState.CONFIRMED)
    UNANSWERED_STATE = ShowingState.REQUESTED

    state: Mapped[ShowingState]
    slots: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
    confirmed_slot: Mapped[datetime | None]
