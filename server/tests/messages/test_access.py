import pytest

from dormer.agents.models import LinkState
from dormer.core.database import db
from dormer.messages.export import export_user_data
from tests.accounts.factories import UserFactory
from tests.agents.factories import AgentFactory, AgentLinkFactory


@pytest.fixture
def ended_link(link, buyer_client, send_text):
    send_text(buyer_client, "Private")
    link.state = LinkState.ENDED
    db.session.commit()
    return link


@pytest.mark.parametrize("create_outsider", [UserFactory, AgentFactory])
def test_outsider_can_neither_read_nor_write(create_outsider, sign_in, thread_path, send_text):
    client = sign_in(create_outsider())

    assert client.get(f"{thread_path}/messages").status_code == 404
    assert send_text(client, "Hello").status_code == 404


@pytest.mark.usefixtures("ended_link")
def test_former_agent_loses_the_thread(agent_client, thread_path):
    assert agent_client.get(f"{thread_path}/messages").status_code == 404
    assert agent_client.get("/threads").json == {"items": [], "nextCursor": None, "unreadCount": 0}


@pytest.mark.usefixtures("ended_link")
def test_linking_again_starts_an_empty_thread(buyer, agent, agent_client, thread_path):
    AgentLinkFactory(buyer_id=buyer.id, agent_id=agent.id)

    assert agent_client.get(f"{thread_path}/messages").json["items"] == []


@pytest.mark.usefixtures("ended_link")
def test_only_the_buyer_exports_an_ended_thread(buyer, agent):
    assert [item["text"] for item in export_user_data(buyer.id)["messages"]] == ["Private"]
    assert export_user_data(agent.id)["messages"] == []


def test_malformed_thread_id_is_refused(buyer_client):
    assert buyer_client.get("/threads/not-a-thread/messages").status_code == 422
