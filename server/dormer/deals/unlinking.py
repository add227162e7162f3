"""What the end of an agent link does to showings, offers, the letter and CRM deliveries."""

from collections.abc import Sequence

from sqlalchemy import delete, select

from dormer.agents.models import AgentLink
from dormer.core.database import db
from dormer.crm.models import CrmDelivery
from dormer.deals.access import DealModel
from dormer.deals.schemas import UnlinkEffects
from dormer.letters.models import LetterState
from dormer.letters.service import find_letter
from dormer.offers.models import Offer, OfferState
from dormer.showings.models import Showing, ShowingState


def preview_unlink(link: AgentLink) -> UnlinkEffects:
    offers = _list_open_deals(Offer, link)
    draft_count = sum(offer.state == OfferState.DRAFT for offer in offers)
    letter = find_letter(link.buyer_id)
    return UnlinkEffects(
        open_showing_count=len(_list_open_deals(Showing, link)),
        open_offer_count=len(offers) - draft_count,
        draft_offer_count=draft_count,
        resets_letter_verification=bool(letter and letter.review_state == LetterState.VERIFIED),
    )


def close_link_deals(link: AgentLink) -> None:
    """The caller holds the lock on `link`, and announces the change with `link.updated`."""
    for showing in _list_open_deals(Showing, link):
        showing.set_state(ShowingState.CANCELLED, role=None)
    for offer in _list_open_deals(Offer, link):
        if offer.state == OfferState.DRAFT:
            offer.link_id = None
        else:
            offer.set_state(OfferState.WITHDRAWN, role=None)
    if letter := find_letter(link.buyer_id, lock=True):
        letter.reset_review()
    db.session.execute(delete(CrmDelivery).where(CrmDelivery.link_id == link.id))


def _list_open_deals(model: type[DealModel], link: AgentLink) -> Sequence[DealModel]:
    statement = select(model).where(model.link_id == link.id, model.state.in_(model.OPEN_STATES))
    return db.session.scalars(statement).all()
