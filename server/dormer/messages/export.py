from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import and_, or_, select

from dormer.agents.access import GRANTS_ACCESS
from dormer.agents.models import AgentLink
from dormer.core.database import db
from dormer.messages.models import ConductReport, Message
from dormer.messages.threads import build_message


def export_user_data(user_id: UUID) -> dict[str, JsonValue]:
    """A buyer gets every thread that they had; an agent only those of current clients."""
    is_visible = or_(
        AgentLink.buyer_id == user_id, and_(AgentLink.agent_id == user_id, GRANTS_ACCESS)
    )
    rows = db.session.execute(
        select(Message, AgentLink)
        .join(AgentLink)
        .where(is_visible)
        .order_by(AgentLink.since, AgentLink.id, Message.sequence)
    )
    reports = db.session.scalars(
        select(ConductReport).where(ConductReport.reporter_id == user_id).order_by(ConductReport.at)
    )
    return {
        "messages": [
            build_message(message, link, {}).model_dump(mode="json", exclude={"property"})
            for message, link in rows
        ],
        "conductReports": [
            {"reason": report.reason, "note": report.note, "at": report.at.isoformat()}
            for report in reports
        ],
    }
