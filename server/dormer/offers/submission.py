"""What an offer needs before it goes to the agent."""

from dormer.accounts.models import User
from dormer.agents.models import AgentLink
from dormer.core.errors import ConflictError, InvalidInputError
from dormer.deals.access import require_agent_link, require_on_market
from dormer.deals.dates import get_local_date
from dormer.letters.models import LetterState
from dormer.letters.service import find_letter
from dormer.listings.models import Property
from dormer.offers.models import Financing, Offer


def check_submission(offer: Offer, listing: Property, buyer: User, link: AgentLink | None) -> None:
    require_on_market(listing)
    today = get_local_date(buyer.time_zone)
    if offer.closing_date < today:
        raise InvalidInputError(
            "closing_date_passed",
            f"closingDate {offer.closing_date} is before today, {today}",
            field="closingDate",
        )
    require_agent_link(link)
    if offer.financing != Financing.CASH:
        _require_covering_letter(offer, buyer)


def _require_covering_letter(offer: Offer, buyer: User) -> None:
    letter = find_letter(buyer.id)
    if letter is None:
        raise ConflictError(
            "letter_required", f"Add an approval letter: financing is {offer.financing}"
        )
    state = letter.get_state(buyer.time_zone)
    if state == LetterState.EXPIRED:
        raise ConflictError("letter_expired", f"The approval letter expired on {letter.expires_on}")
    if state == LetterState.REJECTED:
        raise ConflictError("letter_rejected", "The agent rejected the approval letter")
    if letter.amount < offer.price:
        raise ConflictError(
            "letter_amount_too_low",
            f"The approval letter's amount {letter.amount} is below price {offer.price}",
            parameters={"amount": letter.amount},
        )
