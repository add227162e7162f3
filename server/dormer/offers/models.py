from datetime import date
from enum import StrEnum

from sqlalchemy.orm import Mapped

from dormer.accounts.models import Role
from dormer.deals.models import Deal
from dormer.deals.transitions import TransitionTable


class OfferState(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    REVIEWING = "reviewing"
    SENT = "sent"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


# The agent records what happened outside the app, and may skip a step that has already passed.
OFFER_TRANSITIONS = TransitionTable(
    (OfferState.DRAFT, Role.BUYER, OfferState.SUBMITTED),
    (OfferState.DRAFT, Role.BUYER, OfferState.WITHDRAWN),
    (OfferState.SUBMITTED, Role.AGENT, OfferState.REVIEWING),
    (OfferState.SUBMITTED, Role.AGENT, OfferState.SENT),
    (OfferState.SUBMITTED, Role.AGENT, OfferState.ACCEPTED),
    (OfferState.SUBMITTED, Role.AGENT, OfferState.REJECTED),
    (OfferState.SUBMITTED, Role.BUYER, OfferState.WITHDRAWN),
    (OfferState.REVIEWING, Role.AGENT, OfferState.SENT),
    (OfferState.REVIEWING, Role.AGENT, OfferState.ACCEPTED),
    (OfferState.REVIEWING, Role.AGENT, OfferState.REJECTED),
    (OfferState.REVIEWING, Role.BUYER, OfferState.WITHDRAWN),
    (OfferState.SENT, Role.AGENT, OfferState.ACCEPTED),
    (OfferState.SENT, Role.AGENT, OfferState.REJECTED),
    (OfferState.SENT, Role.BUYER, OfferState.WITHDRAWN),
)


class Financing(StrEnum):
    CASH = "cash"
    CONVENTIONAL = "conventional"
    FHA = "FHA"
    VA = "VA"
    OTHER = "other"


class Contingency(StrEnum):
    INSPECTION = "inspection"
    APPRAISAL = "appraisal"
    FINANCING = "financing"
    TITLE = "title"
    ATTORNEY_REVIEW = "attorneyReview"
    HOME_SALE = "homeSale"


class Offer(Deal):
    __tablename__ = "offers"
    OPEN_STATES = (OfferState.DRAFT, OfferState.SUBMITTED, OfferState.REVIEWING, OfferState.SENT)
    UNANSWERED_STATE = OfferState.SUBMITTED

    state: Mapped[OfferState]
    price: Mapped[int]
    earnest: Mapped[int]
    financing: Mapped[Financing]
    closing_date: Mapped[date]
    contingencies: Mapped[list[str]]
