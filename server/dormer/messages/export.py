from uuid import UUID

from sqlalchemy import and_, or_, select

from dormer.agents.access import GRANTS_ACCESS
from dormer.agents.models import AgentLink
from dormer.core.database import db
from dormer.core.exports import fetch_records
from dormer.messages.models import ConductReport, Message
from dormer.messages.threads import format_thread_id


def export_user_data(user_id: UUID) -> dict[str, object]:
    """A buyer gets every thread that they had; an agent only those of current clients."""
    is_visible = or_(
        AgentLink.buyer_id == user_id, and_(AgentLink.agent_id == user_id, GRANTS_ACCESS)
    )
    links = db.session.scalars(
        select(AgentLink).where(is_visible).order_by(AgentLink.since, AgentLink.id)
    )
    thread_ids = {str(link.id): format_thread_id(link) for link in links}
    messages = fetch_records(
        select(Message.__table__)
        .join(AgentLink)
        .where(AgentLink.id.in_(thread_ids))
        .order_by(AgentLink.since, AgentLink.id, Message.sequence)
    )
    for message in messages:
        message["threadId"] = thread_ids[message.pop("linkId")]
    reports = fetch_records(
        select(ConductReport.reason, ConductReport.note, ConductReport.at)
        .where(ConductReport.reporter_id == user_id)
        .order_by(ConductReport.at)
    )
    return {"messages": messages, "conductReports": reports}
