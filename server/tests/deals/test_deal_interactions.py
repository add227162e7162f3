import pytest
from sqlalchemy import select

from dormer.core.database import db
from dormer.matching.models import Interaction
from tests.offers.factories import build_offer_body


@pytest.fixture(autouse=True)
def preference_set(buyer_client):
    buyer_client.post("/preference-sets", {"name": "Main", "purpose": "home", "zips": ["60614"]})


def list_interaction_kinds():
    return db.session.scalars(select(Interaction.kind)).all()


def test_showing_request_feeds_the_learned_weight(buyer_client, link, home):
    buyer_client.post("/showings", {"propertyId": str(home.id), "slots": ["2027-03-13T16:00:00Z"]})

    assert list_interaction_kinds() == ["showing"]


def test_offer_feeds_the_learned_weight(buyer_client, home):
    buyer_client.post("/offers", build_offer_body(home))

    assert list_interaction_kinds() == ["offer"]
