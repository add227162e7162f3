from uuid import UUID

from pydantic import JsonValue

from dormer.accounts.models import Role, User
from dormer.core.database import db
from dormer.crm.models import CrmConnection
from dormer.deals.access import select_deals
from dormer.letters.service import find_letter, get_letter
from dormer.offers.models import Offer
from dormer.offers.queries import build_offer_responses
from dormer.showings.models import Showing
from dormer.showings.queries import build_showing_responses


def export_user_data(user_id: UUID) -> dict[str, JsonValue]:
    """An agent's export holds the CRM address, but neither its secret nor any client's data."""
    user = db.session.get_one(User, user_id)
    if user.role != Role.BUYER:
        connection = db.session.get(CrmConnection, user_id)
        return {"crmUrl": connection.url} if connection else {}
    showings = build_showing_responses(db.session.execute(select_deals(Showing, user)).all(), user)
    offers = build_offer_responses(db.session.execute(select_deals(Offer, user)).all(), user)
    letter = get_letter(user_id) if find_letter(user_id) else None
    return {
        "showings": [showing.model_dump(mode="json") for showing in showings],
        "offers": [offer.model_dump(mode="json") for offer in offers],
        "approvalLetter": letter.model_dump(mode="json") if letter else None,
    }
