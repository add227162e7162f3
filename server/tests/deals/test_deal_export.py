from dormer.deals.export import export_user_data
from tests.crm.factories import CrmConnectionFactory
from tests.letters.factories import ApprovalLetterFactory
from tests.offers.factories import OfferFactory
from tests.showings.factories import ShowingFactory


def test_buyer_export_holds_showings_offers_and_the_letter(buyer, link):
    showing, offer = ShowingFactory(link=link), OfferFactory(link=link)
    ApprovalLetterFactory(buyer_id=buyer.id)

    data = export_user_data(buyer.id)

    assert [item["id"] for item in data["showings"] + data["offers"]] == [
        str(showing.id),
        str(offer.id),
    ]
    assert data["approvalLetter"]["imageData"]


def test_agent_export_holds_only_the_crm_address(agent, link, receiver):
    CrmConnectionFactory(agent_id=agent.id, url=receiver.url)
    ShowingFactory(link=link)

    assert export_user_data(agent.id) == {"crmUrl": receiver.url}
