import pytest

from dormer.messages.threads import format_thread_id
from tests.agents.factories import AgentFactory, AgentLinkFactory


@pytest.fixture
def agent(app):
    return AgentFactory()


@pytest.fixture
def agent_client(sign_in, agent):
    return sign_in(agent)


@pytest.fixture
def link(buyer, agent):
    return AgentLinkFactory(buyer_id=buyer.id, agent_id=agent.id)


@pytest.fixture
def thread_path(link):
    return f"/threads/{format_thread_id(link)}"


@pytest.fixture
def send_text(thread_path):
    def send(client, text, **options):
        return client.post(f"{thread_path}/messages", {"text": text}, **options)

    return send
