import pytest
from sqlalchemy.exc import IntegrityError

from dormer.agents.access import find_active_link, require_client
from dormer.agents.activity import record_client_activity
from dormer.agents.models import ActivityKind, AgentStatus, LinkState
from dormer.core.errors import NotFoundError
from tests.agents.factories import AgentFactory, AgentLinkFactory


def test_approved_agent_with_an_active_link_has_access(buyer):
    link = AgentLinkFactory(buyer_id=buyer.id)

    assert require_client(link.agent_id, buyer.id, lock=True) == link


def test_ended_link_grants_nothing(buyer):
    AgentLinkFactory(buyer_id=buyer.id, state=LinkState.ENDED)

    assert find_active_link(buyer.id) is None


@pytest.mark.parametrize("status", [AgentStatus.PENDING, AgentStatus.REJECTED])
def test_agent_who_is_not_approved_is_told_nothing(buyer, status):
    AgentLinkFactory(buyer_id=buyer.id, agent_id=AgentFactory(profile__status=status).id)

    assert record_client_activity(buyer.id, ActivityKind.PREFERENCES_CHANGED) is None


def test_another_agents_client_is_not_found(buyer):
    AgentLinkFactory(buyer_id=buyer.id)

    with pytest.raises(NotFoundError):
        require_client(AgentFactory().id, buyer.id)


def test_database_refuses_a_second_active_link(buyer):
    AgentLinkFactory(buyer_id=buyer.id)

    with pytest.raises(IntegrityError):
        AgentLinkFactory(buyer_id=buyer.id)


def test_repeated_action_sets_its_badge_once(buyer):
    AgentLinkFactory(buyer_id=buyer.id)

    record_client_activity(buyer.id, ActivityKind.PREFERENCES_CHANGED)
    link = record_client_activity(buyer.id, ActivityKind.PREFERENCES_CHANGED)

    assert link.badges == ["preferences"]
