import pytest

from tests.agents.factories import AgentFactory


@pytest.fixture
def agent(app):
    return AgentFactory(display_name="Dana Whitfield", profile__agent_code="DANA2345")
