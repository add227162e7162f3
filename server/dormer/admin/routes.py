from dormer.accounts.guards import get_current_user, require_operator
from dormer.admin import agent_review, audit, moderation
from dormer.admin.schemas import (
    AdminActionPage,
    AdminAgent,
    AdminAgentPage,
    AdminAgentPath,
    AdminAgentQuery,
    AdminAgentUpdate,
    AdminQueueCounts,
    ModerationPath,
    ModerationQuery,
    ModerationRequest,
    ResolutionRequest,
)
from dormer.core.pagination import PageQuery
from dormer.core.routing import Router
from dormer.listings.moderation import list_moderation_queue
from dormer.listings.schemas import ModerationPage
from dormer.messages.reports import list_open_reports
from dormer.messages.schemas import ConductReportPage

router = Router()


@router.get("/admin/queue-counts", guard=require_operator)
def count_admin_queues() -> AdminQueueCounts:
    return moderation.count_queues()


@router.get("/admin/agents", guard=require_operator)
def list_admin_agents(query: AdminAgentQuery) -> AdminAgentPage:
    return agent_review.list_agents(query)


@router.patch("/admin/agents/<userId>", guard=require_operator)
def update_admin_agent(path: AdminAgentPath, body: AdminAgentUpdate) -> AdminAgent:
    return agent_review.update_agent(get_current_user(), path.user_id, body)


@router.get("/admin/reports", guard=require_operator)
def list_admin_reports(query: ModerationQuery) -> ModerationPage:
    """List the reported and suspicious listings, most reported first."""
    return list_moderation_queue(query, hidden=query.hidden)


@router.post("/admin/properties/<id>/moderation", guard=require_operator)
def moderate_listing(path: ModerationPath, body: ModerationRequest) -> None:
    moderation.moderate_listing(get_current_user(), path.id, body.action)


@router.get("/admin/conduct-reports", guard=require_operator)
def list_conduct_reports(query: PageQuery) -> ConductReportPage:
    """List the open reports about messages and users, oldest first."""
    return list_open_reports(query)


@router.post("/admin/conduct-reports/<id>/resolution", guard=require_operator)
def resolve_conduct_report(path: ModerationPath, body: ResolutionRequest) -> None:
    moderation.resolve_conduct_report(get_current_user(), path.id, body.note)


@router.get("/admin/actions", guard=require_operator)
def list_admin_actions(query: PageQuery) -> AdminActionPage:
    """List the audit log, newest first."""
    return audit.list_actions(query)
