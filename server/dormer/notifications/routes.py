from dormer.accounts.guards import get_current_user, require_user
from dormer.core.pagination import PageQuery
from dormer.core.routing import Router
from dormer.notifications import service
from dormer.notifications.schemas import NotificationPage, ReadNotificationsRequest

router = Router()


@router.get("/notifications", guard=require_user)
def list_notifications(query: PageQuery) -> NotificationPage:
    """List the inbox, newest first."""
    return service.list_notifications(get_current_user().id, query)


@router.post("/notifications/read", guard=require_user)
def mark_notifications_read(body: ReadNotificationsRequest) -> None:
    service.mark_notifications_read(get_current_user().id, body)
