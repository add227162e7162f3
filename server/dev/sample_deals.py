"""Gives the sample agent's clients showings, offers and letters, through the real services."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dev.sample_letter import draw_sample_letter
from dormer.accounts.models import User
from dormer.agents.models import AgentLink
from dormer.core.database import db
from dormer.deals.dates import get_local_date
from dormer.letters.models import LetterState
from dormer.letters.review import review_letter
from dormer.letters.schemas import LetterRequest, LetterTransitionRequest
from dormer.letters.service import save_letter
from dormer.listings.models import IS_ACTIVE, Property
from dormer.matching.models import Match
from dormer.offers.models import Contingency, Financing, OfferState
from dormer.offers.schemas import OfferRequest, OfferTransitionRequest
from dormer.offers.service import create_draft, transition_offer
from dormer.preferences.models import PreferenceSet
from dormer.showings.models import ShowingState
from dormer.showings.schemas import ShowingRequest, ShowingTransitionRequest
from dormer.showings.service import request_showing, transition_showing
from dormer.triage.models import Triage, TriageState, is_triage_of

LENDER = "Prairie Oak Bank"
HOME_COUNT = 4


@dataclass(frozen=True)
class SampleClient:
    buyer: User
    agent: User
    homes: Sequence[Property]

    def add_letter(self, *, is_verified: bool) -> None:
        amount = round(max(home.price for home in self.homes) + 40_000, -4)
        expires_on = get_local_date(self.buyer.time_zone) + timedelta(days=75)
        image_data = draw_sample_letter(self.buyer.display_name, LENDER, amount, expires_on)
        request = LetterRequest(
            image_data=image_data, lender=LENDER, amount=amount, expires_on=expires_on
        )
        letter = save_letter(self.buyer, request)
        if is_verified:
            review_letter(
                self.agent, letter.id, LetterTransitionRequest(state=LetterState.VERIFIED)
            )

    def add_showing(
        self,
        home_index: int,
        slot_offsets: Sequence[tuple[int, int]],
        state: ShowingState | None = None,
        note: str = "",
    ) -> None:
        """`slot_offsets` are (days ahead, hour) pairs. The agent then sets `state`."""
        home = self.homes[home_index % len(self.homes)]
        today = get_local_date(home.time_zone)
        slots = [
            datetime.combine(today + timedelta(days=days), time(hour), ZoneInfo(home.time_zone))
            for days, hour in slot_offsets
        ]
        request = ShowingRequest(property_id=home.id, slots=slots, note=note)
        showing = request_showing(self.buyer, request)
        if state:
            transition = ShowingTransitionRequest(state=state, confirmed_slot=slots[0])
            transition_showing(self.agent, showing.id, transition)

    def add_offer(self, home_index: int, *states: OfferState, note: str = "") -> None:
        home = self.homes[home_index % len(self.homes)]
        request = OfferRequest(
            property_id=home.id,
            price=round(home.price * 98 // 100, -3),
            earnest=round(home.price // 50, -3),
            financing=Financing.CONVENTIONAL,
            closing_date=get_local_date(self.buyer.time_zone) + timedelta(days=45),
            contingencies=[Contingency.INSPECTION, Contingency.APPRAISAL, Contingency.FINANCING],
            note=note,
        )
        offer = create_draft(self.buyer, request)
        for state in states:
            actor = self.buyer if state == OfferState.SUBMITTED else self.agent
            transition_offer(actor, offer.id, OfferTransitionRequest(state=state))


def _load_client(link: AgentLink) -> SampleClient:
    """The homes are those that the buyer saved, followed by their best matches."""
    homes = db.session.scalars(
        select(Property)
        .join(Match, Match.property_id == Property.id)
        .join(PreferenceSet, PreferenceSet.id == Match.set_id)
        .outerjoin(Triage, is_triage_of(link.buyer_id))
        .where(
            PreferenceSet.buyer_id == link.buyer_id,
            IS_ACTIVE,
            Triage.state.is_distinct_from(TriageState.DISMISSED),
        )
        .order_by(Triage.state.desc().nulls_last(), Match.score.desc(), Property.source_id)
        .limit(HOME_COUNT)
    ).all()
    buyer, agent = (db.session.get_one(User, user_id) for user_id in (link.buyer_id, link.agent_id))
    return SampleClient(buyer, agent, homes)


def _seed_main_client(client: SampleClient) -> None:
    client.add_letter(is_verified=True)
    client.add_showing(3, [(1, 18)], ShowingState.DECLINED)
    client.add_showing(0, [(2, 10), (2, 14)], ShowingState.CONFIRMED)
    client.add_showing(1, [(3, 11), (4, 17), (6, 10)], note="Could we see the basement too?")
    client.add_offer(2)
    client.add_offer(
        0, OfferState.SUBMITTED, OfferState.REVIEWING, note="We can be flexible about closing."
    )


def _seed_touring_client(client: SampleClient) -> None:
    # Overlaps the first slot that the main client asks for.
    client.add_showing(0, [(3, 11)], ShowingState.CONFIRMED, "My sister is coming along.")
    client.add_showing(1, [(1, 15)], ShowingState.CONFIRMED)
    client.add_letter(is_verified=False)


def _seed_bidding_client(client: SampleClient) -> None:
    client.add_letter(is_verified=True)
    client.add_offer(0, OfferState.SUBMITTED, note="Please ask whether the appliances stay.")


def _seed_new_client(client: SampleClient) -> None:
    client.add_showing(0, [(5, 9), (5, 13)], note="Mornings are best.")


def seed_sample_deals(links: Sequence[AgentLink]) -> None:
    """The first link gets the fullest history. Each buyer needs a set with matches."""
    scenarios = (_seed_main_client, _seed_touring_client, _seed_bidding_client, _seed_new_client)
    for seed_client, link in zip(scenarios, links, strict=False):
        seed_client(_load_client(link))
