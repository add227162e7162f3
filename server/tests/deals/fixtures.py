"""A linked buyer and agent and a home, for the packages that involve all three."""

import pytest

from tests.agents.factories import AgentFactory, AgentLinkFactory
from tests.core.receiver import run_receiver
from tests.listings.factories import PropertyFactory


@pytest.fixture
def agent(app):
    return AgentFactory(display_name="Dana Agent")


@pytest.fixture
def agent_client(sign_in, agent):
    return sign_in(agent)


@pytest.fixture
def link(buyer, agent):
    return AgentLinkFactory(buyer_id=buyer.id, agent_id=agent.id)


@pytest.fixture
def home(app):
    return PropertyFactory(address="12 Elm St")


@pytest.fixture
def receiver():
    with run_receiver() as server:
        yield server
