import pytest

from tests.agents.factories import AgentFactory, AgentLinkFactory


@pytest.fixture
def agent(app):
    return AgentFactory(display_name="Dana Whitfield", profile__agent_code="DANA2345")


@pytest.fixture
def agent_client(sign_in, agent):
    return sign_in(agent)


@pytest.fixture
def link(buyer, agent):
    return AgentLinkFactory(buyer_id=buyer.id, agent_id=agent.id)
