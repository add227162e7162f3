"""The operator's decisions on what users and the import have reported."""

from uuid import UUID

from dormer.accounts.models import User
from dormer.admin.agent_review import count_pending_agents
from dormer.admin.audit import record_action
from dormer.admin.models import AdminActionKind
from dormer.admin.schemas import AdminQueueCounts
from dormer.listings.enums import ModerationAction
from dormer.listings.moderation import count_moderation_queue, moderate_property
from dormer.messages.reports import count_open_reports, resolve_report

LISTING_ACTIONS = {
    ModerationAction.HIDE: AdminActionKind.LISTING_HIDDEN,
    ModerationAction.CLEAR: AdminActionKind.LISTING_CLEARED,
    ModerationAction.RESTORE: AdminActionKind.LISTING_RESTORED,
}


def count_queues() -> AdminQueueCounts:
    return AdminQueueCounts(
        agents=count_pending_agents(),
        listings=count_moderation_queue(),
        conduct=count_open_reports(),
    )


def moderate_listing(operator: User, property_id: UUID, action: ModerationAction) -> None:
    moderate_property(property_id, action)
    record_action(operator, LISTING_ACTIONS[action], property_id=property_id)


def resolve_conduct_report(operator: User, report_id: UUID, note: str) -> None:
    reported_user_id = resolve_report(report_id).reported_user_id
    kind = AdminActionKind.CONDUCT_REPORT_RESOLVED
    record_action(operator, kind, user_id=reported_user_id, note=note)
