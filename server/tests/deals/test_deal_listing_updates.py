import pytest

from dormer.deals.listing_updates import notify_deal_participants
from dormer.listings.enums import PropertyStatus
from dormer.showings.models import ShowingState
from tests.deals.helpers import list_inbox_titles
from tests.listings.factories import PropertyFactory
from tests.offers.factories import OfferFactory
from tests.showings.factories import ShowingFactory


@pytest.fixture
def sold_home(app):
    return PropertyFactory(address="12 Elm St", status=PropertyStatus.SOLD)


def test_buyer_and_agent_are_each_told_once(buyer_client, agent_client, link, sold_home):
    ShowingFactory(link=link, property_id=sold_home.id, state=ShowingState.CONFIRMED)
    OfferFactory(link=link, property_id=sold_home.id)

    notify_deal_participants([sold_home.id])

    assert list_inbox_titles(buyer_client) == ["12 Elm St has sold"]
    assert list_inbox_titles(agent_client) == ["12 Elm St has sold"]


def test_showing_stays_listed_with_the_homes_status(buyer_client, link, sold_home):
    ShowingFactory(link=link, property_id=sold_home.id, state=ShowingState.CONFIRMED)

    notify_deal_participants([sold_home.id])

    [showing] = buyer_client.get("/showings").json["items"]
    assert (showing["state"], showing["property"]["status"]) == ("confirmed", "sold")


def test_closed_showing_tells_nobody(link, sold_home):
    ShowingFactory(link=link, property_id=sold_home.id, state=ShowingState.CANCELLED)

    assert notify_deal_participants([sold_home.id]) == set()


def test_unshared_draft_tells_only_the_buyer(buyer, link, sold_home):
    OfferFactory(link=link, link_id=None, property_id=sold_home.id)

    assert notify_deal_participants([sold_home.id]) == {(buyer.id, sold_home.id)}
