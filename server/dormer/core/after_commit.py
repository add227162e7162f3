"""Side effects that must wait until their transaction is visible to other connections."""

import logging
from collections.abc import Callable
from functools import partial

from flask import Response, after_this_request, has_request_context
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from dormer.core.database import db

logger = logging.getLogger(__name__)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits; a rollback discards it.

    The callback must not use the session. Its failure is logged and does not fail the request:
    periodic tasks and reconnecting clients recover from the committed rows.
    """
    session = db.session()
    if not session.in_transaction():
        session.begin()
    session.info.setdefault("after_commit", []).append(callback)


def run_after_response(callback: Callable[[], object]) -> None:
    """As run_after_commit, but a request first sends its response, so its caller does not wait.

    The callback has no application context.
    """

    def add_to_response(response: Response) -> Response:
        response.call_on_close(partial(_run_and_log_failure, callback))
        return response

    if has_request_context():
        run_after_commit(lambda: after_this_request(add_to_response))
    else:
        run_after_commit(callback)


def _run_and_log_failure(callback: Callable[[], object]) -> None:
    try:
        callback()
    except Exception:
        logger.exception("An after-commit callback failed")


@event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    # Releasing a savepoint fires this event too, while the rows are still invisible.
    if session.in_nested_transaction():
        return
    for callback in session.info.pop("after_commit", []):
        _run_and_log_failure(callback)


@event.listens_for(Session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop("after_commit", None)
