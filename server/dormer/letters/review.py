"""The agent's review of a client's approval letter."""

from uuid import UUID

from sqlalchemy import or_, select

from dormer.accounts.models import Role, User
from dormer.agents.access import GRANTS_ACCESS, require_client
from dormer.agents.badges import clear_badge
from dormer.agents.models import AgentLink, ClientBadge
from dormer.core.database import db
from dormer.core.errors import ConflictError, InvalidInputError
from dormer.core.services import get_now
from dormer.deals.alerts import notify_counterpart
from dormer.letters.models import LETTER_TRANSITIONS, ApprovalLetter, LetterState
from dormer.letters.schemas import LetterSummary, LetterTransitionRequest
from dormer.letters.service import (
    build_letter_summary,
    emit_letter_event,
    find_letter,
    require_letter,
)
from dormer.notifications.models import NotificationKind


def review_letter(agent: User, letter_id: UUID, request: LetterTransitionRequest) -> LetterSummary:
    letter, link = _lock_client_letter(agent, letter_id)
    state = build_letter_summary(letter).state
    LETTER_TRANSITIONS.check_transition(state, Role.AGENT, request.state)
    if request.state == LetterState.VERIFIED:
        letter.verified_by = agent.id
    elif request.reject_reason:
        letter.reject_reason = request.reject_reason
    else:
        raise InvalidInputError(
            "missing", "rejectReason is required when state is rejected", field="rejectReason"
        )
    letter.review_state = request.state
    letter.reviewed_at = get_now()
    clear_badge(link, ClientBadge.LETTER)
    title = f"{agent.display_name} {request.state} your approval letter"
    body = letter.reject_reason or "It can back your offers."
    notify_counterpart(link, Role.AGENT, NotificationKind.LETTER, letter.buyer_id, title, body)
    return emit_letter_event(letter, link)


def _lock_client_letter(agent: User, letter_id: UUID) -> tuple[ApprovalLetter, AgentLink]:
    statement = (
        select(ApprovalLetter)
        .join(AgentLink, AgentLink.buyer_id == ApprovalLetter.buyer_id)
        .where(
            AgentLink.agent_id == agent.id,
            GRANTS_ACCESS,
            or_(ApprovalLetter.id == letter_id, ApprovalLetter.previous_ids.contains([letter_id])),
        )
    )
    buyer_id = require_letter(db.session.scalar(statement)).buyer_id
    link = require_client(agent.id, buyer_id, lock=True)
    letter = require_letter(find_letter(buyer_id, lock=True))
    if letter.id != letter_id:
        raise ConflictError("letter_changed", f"Letter {letter_id} was replaced by {letter.id}")
    return letter, link
