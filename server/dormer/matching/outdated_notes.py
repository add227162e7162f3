"""Finds the sets whose note was encoded by another model."""

from sqlalchemy import exists, select

from dormer.core.database import db
from dormer.core.services import get_services
from dormer.matching.match_store import add_rematch_requests
from dormer.matching.models import MatchState, RematchRequest

# About as many as one worker matches between two calls.
MAX_REQUEST_COUNT = 200


def request_outdated_notes() -> bool:
    """Ask for a rematch of the next outdated sets, and return whether there are any."""
    is_requested = exists().where(RematchRequest.set_id == MatchState.set_id)
    rows = db.session.execute(
        select(MatchState.set_id, is_requested.label("is_requested"))
        .where(MatchState.fit_model_version != get_services().fit_scorer.model_version)
        .order_by(MatchState.set_id)
        .limit(MAX_REQUEST_COUNT)
    ).all()
    add_rematch_requests([row.set_id for row in rows if not row.is_requested])
    return bool(rows)
