from dormer.accounts.guards import get_current_user, require_agent, require_buyer
from dormer.agents import client_routes, directory, links, profiles, unlinking
from dormer.agents.schemas import (
    AgentCodeRequest,
    AgentLinkRequest,
    AgentLinkResponse,
    AgentProfileRequest,
    AgentProfileResponse,
    AgentSummary,
    PremiumAgentPage,
    PremiumAgentQuery,
)
from dormer.core.routing import Router
from dormer.deals.schemas import UnlinkEffects

router = Router(client_routes.router)


@router.get("/me/agent-profile", guard=require_agent)
def get_agent_profile() -> AgentProfileResponse:
    return profiles.describe_profile(profiles.get_profile(get_current_user().id))


@router.put("/me/agent-profile", guard=require_agent)
def put_agent_profile(body: AgentProfileRequest) -> AgentProfileResponse:
    """Save the profile. Changing the license returns the agent to pending."""
    return profiles.describe_profile(profiles.save_profile(get_current_user(), body))


@router.get("/agent-link", guard=require_buyer)
def get_agent_link() -> AgentLinkResponse:
    return links.describe_current_link(get_current_user().id)


@router.put("/agent-link", guard=require_buyer)
def put_agent_link(body: AgentLinkRequest) -> AgentLinkResponse:
    return links.link_agent(get_current_user(), body)


@router.delete("/agent-link", guard=require_buyer)
def delete_agent_link() -> None:
    unlinking.unlink_agent(get_current_user().id)


@router.post("/agent-link/code-lookups", guard=require_buyer)
def look_up_agent_code(body: AgentCodeRequest) -> AgentSummary:
    """Name the agent of a code, so that the buyer can confirm before linking."""
    return directory.get_agent_by_code(get_current_user().id, body.agent_code)


@router.get("/agent-link/unlink-effects", guard=require_buyer)
def get_unlink_effects() -> UnlinkEffects:
    return unlinking.list_unlink_effects(get_current_user().id)


@router.get("/premium-agents", guard=require_buyer)
def list_premium_agents(query: PremiumAgentQuery) -> PremiumAgentPage:
    """List up to three premium agents who serve the area. Agents take turns between calls."""
    agents = directory.rotate_premium_agents(get_current_user().id, query.set_id)
    return PremiumAgentPage(items=agents)
