from http import HTTPStatus

from dormer.accounts.guards import get_current_user, require_user
from dormer.core.routing import Router
from dormer.messages import reports, service, threads
from dormer.messages.schemas import (
    ConductReportRequest,
    MessageListQuery,
    MessagePage,
    MessageRequest,
    MessageResponse,
    ReadThreadQuery,
    ThreadListQuery,
    ThreadPage,
    ThreadPath,
)

router = Router()


@router.get("/threads", guard=require_user)
def list_threads(query: ThreadListQuery) -> ThreadPage:
    """List the caller's threads, the most recently active first."""
    return threads.list_threads(get_current_user(), query)


@router.get("/threads/<threadId>/messages", guard=require_user)
def list_messages(path: ThreadPath, query: MessageListQuery) -> MessagePage:
    """List a thread's messages, newest first."""
    return service.list_messages(get_current_user(), path.thread_id, query)


@router.post("/threads/<threadId>/messages", guard=require_user, status=HTTPStatus.CREATED)
def send_message(path: ThreadPath, body: MessageRequest) -> MessageResponse:
    return service.send_message(get_current_user(), path.thread_id, body)


@router.post("/threads/<threadId>/read", guard=require_user)
def mark_thread_read(path: ThreadPath, query: ReadThreadQuery) -> None:
    service.mark_thread_read(get_current_user(), path.thread_id, query.through)


@router.post("/threads/<threadId>/reports", guard=require_user)
def report_conduct(path: ThreadPath, body: ConductReportRequest) -> None:
    reports.create_report(get_current_user(), path.thread_id, body)
