"""Generated requests, valid and invalid, never cause a server error."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error

from dormer.accounts.models import Role, User
from dormer.core.database import db
from dormer.core.outbound import PublicHttpsPolicy
from dormer.core.rate_limits import RateLimiter
from tests.accounts.factories import UserFactory
from tests.agents.factories import AgentFactory, AgentLinkFactory
from tests.api_client import issue_token
from tests.listings.factories import PropertyFactory
from tests.preferences.factories import PreferenceSetFactory

schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")
# The coverage phase sends hundreds of boundary requests for each route, too many for CI.
schema.config.phases.coverage.enabled = False


def refuse_lookup(host):
    raise OSError(f"host={host!r} is generated, so it is never looked up")


@pytest.fixture
def stored_ids(buyer):
    """Path parameters that exist, so that a generated body reaches the service."""
    agent = AgentFactory()
    AgentLinkFactory(buyer_id=buyer.id, agent_id=agent.id)
    return {
        "id": PreferenceSetFactory(buyer_id=buyer.id).id,
        "propertyId": PropertyFactory().id,
        "buyerId": buyer.id,
        "userId": agent.id,
        "threadId": f"{buyer.id}_{agent.id}",
    }


@pytest.fixture
def tokens(buyer, stored_ids):
    agent = db.session.get(User, stored_ids["userId"])
    return [issue_token(user) for user in (buyer, agent, UserFactory(role=Role.OPERATOR))]


@pytest.fixture(autouse=True)
def block_outbound_requests(replace_services):
    replace_services(address_policy=PublicHttpsPolicy(refuse_lookup))


@schema.parametrize()
@settings(max_examples=8, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
def test_generated_request_causes_no_server_error(case, app, tokens, stored_ids):
    app.extensions["rate_limiter"] = RateLimiter(None)
    generated_parameters = case.path_parameters or {}
    stored_parameters = {
        name: str(stored_ids.get(name, value)) for name, value in generated_parameters.items()
    }

    for token in tokens:
        for case.path_parameters in (generated_parameters, stored_parameters):
            with app.app_context():
                response = case.call(app=app, headers={"Authorization": f"Bearer {token}"})
            case.validate_response(response, checks=[not_a_server_error])
