from dormer.agents.models import LinkState
from dormer.core.database import db
from dormer.crm.events import queue_crm_event
from dormer.crm.models import CrmEvent
from dormer.deals.unlinking import close_link_deals, preview_unlink
from dormer.letters.models import LetterState
from dormer.offers.models import OfferState
from dormer.showings.models import ShowingState
from tests.accounts.factories import PASSWORD
from tests.agents.factories import AgentFactory, AgentLinkFactory
from tests.crm.factories import CrmConnectionFactory
from tests.letters.factories import ApprovalLetterFactory
from tests.offers.factories import OfferFactory
from tests.showings.factories import ShowingFactory


def end_link(link):
    close_link_deals(link)
    link.state = LinkState.ENDED
    db.session.commit()


def test_preview_counts_what_unlinking_changes(buyer, link):
    for state in ShowingState:
        ShowingFactory(link=link, state=state)
    for state in OfferState:
        OfferFactory(link=link, state=state)
    ApprovalLetterFactory(buyer_id=buyer.id, review_state=LetterState.VERIFIED)

    assert preview_unlink(link).model_dump() == {
        "openShowingCount": 2,
        "openOfferCount": 3,
        "draftOfferCount": 1,
        "resetsLetterVerification": True,
    }


def test_unlinking_cancels_open_showings_only(link):
    showings = [ShowingFactory(link=link, state=state) for state in ("confirmed", "done")]

    end_link(link)

    assert [showing.state for showing in showings] == ["cancelled", "done"]


def test_unlinking_withdraws_submitted_offers_and_keeps_drafts(link):
    offers = [OfferFactory(link=link, state=state) for state in ("draft", "sent", "accepted")]

    end_link(link)

    assert [offer.state for offer in offers] == ["draft", "withdrawn", "accepted"]


def test_unlinking_resets_the_letters_verification(buyer, agent, link):
    letter = ApprovalLetterFactory(
        buyer_id=buyer.id, review_state=LetterState.VERIFIED, verified_by=agent.id
    )

    end_link(link)

    assert (letter.review_state, letter.verified_by) == ("uploaded", None)


def test_deleting_an_agent_cancels_the_showings_of_their_clients_only(agent, agent_client, link):
    links = [link, AgentLinkFactory(agent_id=agent.id), AgentLinkFactory()]
    showings = [ShowingFactory(link=item) for item in links]

    agent_client.delete("/me", {"password": PASSWORD})

    db.session.expire_all()
    assert [showing.state for showing in showings] == ["cancelled", "cancelled", "requested"]


def test_unlinking_drops_undelivered_events(agent, agent_client, link, receiver):
    CrmConnectionFactory(agent_id=agent.id, url=receiver.url)
    receiver.status_code = 500
    queue_crm_event(link, CrmEvent.LEAD_CREATED)
    db.session.commit()

    end_link(link)

    assert agent_client.get("/me/crm/deliveries").json["items"] == []


def test_neither_former_nor_later_agent_sees_earlier_deals(buyer, agent_client, sign_in, link):
    ShowingFactory(link=link)
    OfferFactory(link=link)
    OfferFactory(link=link, state=OfferState.SENT)
    end_link(link)
    later_agent = AgentFactory()
    AgentLinkFactory(buyer_id=buyer.id, agent_id=later_agent.id)

    for client in (agent_client, sign_in(later_agent)):
        assert client.get("/showings").json["items"] == []
        assert client.get("/offers").json["items"] == []
