from uuid import UUID

from sqlalchemy import select

from dormer.accounts.models import User
from dormer.agents.models import AgentLink, AgentProfile, ClientActivity
from dormer.agents.profiles import describe_profile
from dormer.core.database import db
from dormer.core.exports import fetch_records


def export_user_data(user_id: UUID) -> dict[str, object]:
    """Export an agent's profile, or a buyer's links. An agent's export names no client."""
    if profile := db.session.get(AgentProfile, user_id):
        return {"agentProfile": describe_profile(profile).model_dump(mode="json")}
    links = (
        select(
            User.display_name.label("agent_name"),
            AgentLink.source,
            AgentLink.since,
            AgentLink.ended_at,
        )
        .join_from(AgentLink, User, User.id == AgentLink.agent_id)
        .where(AgentLink.buyer_id == user_id)
        .order_by(AgentLink.since)
    )
    activity = (
        select(ClientActivity.kind, ClientActivity.property_id, ClientActivity.at)
        .join(AgentLink)
        .where(AgentLink.buyer_id == user_id)
        .order_by(ClientActivity.sequence)
    )
    return {"agentLinks": fetch_records(links), "activitySharedWithAgent": fetch_records(activity)}
