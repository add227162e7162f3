"""What the end of an agent link does to showings, offers, the letter and CRM deliveries."""

from collections.abc import Sequence

from sqlalchemy import delete, select

from dormer.agents.models import AgentLink
from dormer.core.database import db
from dormer.crm.models import CrmDelivery
from dormer.deals.access import DealModel
from dormer.deals.schemas import UnlinkEffects
from dormer.letters.models import ApprovalLetter, LetterState
from dormer.letters.service import find_letter
from dormer.offers.models import Offer, OfferState
from dormer.showings.models import Showing, ShowingState


def preview_unlink(link: AgentLink) -> UnlinkEffects:
    offers = _list_open_deals(Offer, [link])
    draft_count = sum(offer.state == OfferState.DRAFT for offer in offers)
    letter = find_letter(link.buyer_id)
    return UnlinkEffects(
        open_showing_count=len(_list_open_deals(Showing, [link])),
        open_offer_count=len(offers) - draft_count,
        draft_offer_count=draft_count,
        resets_letter_verification=bool(letter and letter.review_state == LetterState.VERIFIED),
    )


def close_link_deals(*links: AgentLink) -> None:
    """The caller holds the locks on `links`, and announces the change with `link.updated`."""
    for showing in _list_open_deals(Showing, links):
        showing.set_state(ShowingState.CANCELLED, role=None)
    for offer in _list_open_deals(Offer, links):
        if offer.state == OfferState.DRAFT:
            offer.link_id = None
        else:
            offer.set_state(OfferState.WITHDRAWN, role=None)
    letters = (
        select(ApprovalLetter)
        .where(ApprovalLetter.buyer_id.in_([link.buyer_id for link in links]))
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    for letter in db.session.scalars(letters):
        letter.reset_review()
    link_ids = [link.id for link in links]
    db.session.execute(delete(CrmDelivery).where(CrmDelivery.link_id.in_(link_ids)))


def _list_open_deals(model: type[DealModel], links: Sequence[AgentLink]) -> Sequence[DealModel]:
    statement = select(model).where(
        model.link_id.in_([link.id for link in links]), model.state.in_(model.OPEN_STATES)
    )
    return db.session.scalars(statement).all()
