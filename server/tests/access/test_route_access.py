"""Walks every route of the OpenAPI file as each caller who must not see a buyer."""

import json
from pathlib import Path

import pytest

from dormer.accounts.models import Role
from dormer.core.routing import API_PREFIX
from tests.access.expectations import ADMITTED_CALLERS, BUYER_DATA_CALLERS, BUYERS, Caller
from tests.accounts.factories import PASSWORD, UserFactory
from tests.agents.factories import AgentFactory

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
ROUTES = [
    f"{method.upper()} {path.removeprefix(API_PREFIX)}"
    for path, operations in OPENAPI["paths"].items()
    for method in operations
]
GUARD_CODES = {"unauthorized", "phone_not_verified", "wrong_role", "agent_not_approved"}


def arrange_user(caller, scenario, sign_in):
    """The pending agent and the former agent are the one whom the buyer linked."""
    if caller is Caller.SIGNED_OUT:
        return None
    if caller is Caller.UNVERIFIED_USER:
        return UserFactory(phone_verified=False)
    if caller is Caller.OTHER_BUYER:
        return UserFactory()
    if caller is Caller.UNLINKED_AGENT:
        return AgentFactory()
    if caller is Caller.FORMER_AGENT:
        scenario.buyer_client.delete("/agent-link")
    else:
        operator_client = sign_in(UserFactory(role=Role.OPERATOR))
        operator_client.patch(f"/admin/agents/{scenario.agent.id}", {"status": "pending"})
    return scenario.agent


@pytest.fixture(params=Caller, ids=lambda caller: caller.value)
def caller(request):
    return request.param


@pytest.fixture
def walk_routes(caller, scenario, sign_in, guest_client):
    user = arrange_user(caller, scenario, sign_in)
    # One route signs out, so each request has its own session.
    return lambda: {
        route: scenario.call_route(sign_in(user) if user else guest_client, route)
        for route in ROUTES
    }


def get_expected_outcome(route, caller):
    if caller not in ADMITTED_CALLERS[route]:
        return 401 if caller is Caller.SIGNED_OUT else 403
    return 404 if route in BUYER_DATA_CALLERS else "admitted"


def get_outcome(route, response):
    is_refused = response.status_code >= 400 and response.json["code"] in GUARD_CODES
    if is_refused or route in BUYER_DATA_CALLERS or response.status_code >= 500:
        return response.status_code
    return "admitted"


def export_buyer_data(scenario):
    return scenario.buyer_client.post("/me/export", {"password": PASSWORD}).json["data"]


def test_every_route_has_an_expectation():
    assert set(ROUTES) == set(ADMITTED_CALLERS)


def test_every_route_answers_as_expected(caller, walk_routes):
    outcomes = {route: get_outcome(route, response) for route, response in walk_routes().items()}

    assert outcomes == {route: get_expected_outcome(route, caller) for route in ROUTES}


def test_no_route_reveals_the_buyer(scenario, walk_routes):
    responses = walk_routes()

    assert [route for route in ROUTES if scenario.reveals_buyer(responses[route])] == []


def test_no_route_changes_the_buyers_data(scenario, walk_routes):
    expected = export_buyer_data(scenario)

    walk_routes()

    assert export_buyer_data(scenario) == expected


@pytest.mark.parametrize("route", BUYER_DATA_CALLERS)
def test_request_that_strangers_are_refused_reaches_the_data_for_its_owner(scenario, route):
    is_buyer_route = BUYER_DATA_CALLERS[route] >= BUYERS
    client = scenario.buyer_client if is_buyer_route else scenario.agent_client

    response = scenario.call_route(client, route)

    # 409 is the answer to retrying a CRM delivery that was sent.
    assert response.status_code in {200, 201, 204, 409}
