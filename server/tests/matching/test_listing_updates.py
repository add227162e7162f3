import pytest

from dormer.listings.enums import PropertyStatus
from dormer.triage.models import TriageState
from tests.agents.factories import AgentLinkFactory
from tests.listings.factories import PropertyFactory
from tests.matching.helpers import change_home, list_notifications
from tests.showings.factories import ShowingFactory
from tests.triage.factories import TriageFactory


@pytest.fixture
def saved_home(buyer):
    home = PropertyFactory(address="2140 N Seminary Ave")
    TriageFactory(buyer_id=buyer.id, property_id=home.id)
    return home


def test_price_drop_of_a_saved_home_notifies_with_both_prices(buyer, saved_home):
    change_home(saved_home, price=385_000)

    (update,) = list_notifications()
    assert (update.user_id, update.kind) == (buyer.id, "listingUpdate")
    assert update.body == "2140 N Seminary Ave is now $385,000, down from $400,000"


def test_price_rise_of_a_saved_home_notifies(saved_home):
    change_home(saved_home, price=410_000)

    assert [update.title for update in list_notifications()] == ["Price rise on a home you saved"]


@pytest.mark.parametrize("status", sorted(set(PropertyStatus) - {PropertyStatus.ACTIVE}))
def test_status_change_of_a_saved_home_notifies(saved_home, status):
    change_home(saved_home, status=status)

    assert [update.ref_id for update in list_notifications()] == [str(saved_home.id)]


def test_new_description_notifies_nobody(saved_home):
    change_home(saved_home, description="Freshly painted.")

    assert list_notifications() == []


def test_price_drop_of_a_dismissed_home_notifies_nobody(app):
    home = PropertyFactory()
    TriageFactory(property_id=home.id, state=TriageState.DISMISSED)

    change_home(home, price=385_000)

    assert list_notifications() == []


def test_sale_tells_buyer_and_agent_of_an_open_showing_once_each(buyer, saved_home):
    link = AgentLinkFactory(buyer_id=buyer.id)
    ShowingFactory(link=link, property_id=saved_home.id)

    change_home(saved_home, status=PropertyStatus.SOLD)

    user_ids = [update.user_id for update in list_notifications()]
    assert sorted(user_ids) == sorted([buyer.id, link.agent_id])
