from collections.abc import Sequence
from uuid import UUID

from dormer.accounts.models import User
from dormer.deals.access import DealRow, fetch_deal_page, get_deal_row, load_response_fields
from dormer.deals.schemas import DealQuery
from dormer.offers.models import OFFER_TRANSITIONS, Offer
from dormer.offers.schemas import OfferPage, OfferResponse


def list_offers(viewer: User, query: DealQuery, buyer_id: UUID | None = None) -> OfferPage:
    rows, cursor = fetch_deal_page(Offer, viewer, query, buyer_id)
    return OfferPage(items=build_offer_responses(rows, viewer), next_cursor=cursor)


def get_offer(viewer: User, offer_id: UUID) -> OfferResponse:
    return build_offer_responses([get_deal_row(Offer, viewer, offer_id)], viewer)[0]


def build_offer_responses(rows: Sequence[DealRow], viewer: User) -> list[OfferResponse]:
    return [
        OfferResponse(
            **fields, next_states=OFFER_TRANSITIONS.list_next_states(fields["state"], viewer.role)
        )
        for fields in load_response_fields(rows)
    ]
