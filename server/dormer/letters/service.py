"""Reads and changes a buyer's approval letter."""

import base64
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import inspect, select
from sqlalchemy.orm import undefer

from dormer.accounts.models import Role, User
from dormer.agents.access import find_active_link
from dormer.agents.activity import record_client_activity
from dormer.agents.models import ActivityKind, AgentLink
from dormer.core.database import db
from dormer.core.errors import NotFoundError
from dormer.core.rate_limits import enforce_rate_limit
from dormer.core.services import get_now, get_services
from dormer.deals.access import lock_buyer_deals
from dormer.deals.alerts import emit_deal_event, notify_counterpart
from dormer.deals.schemas import DealEvent
from dormer.letters.images import normalize_image
from dormer.letters.models import ApprovalLetter
from dormer.letters.schemas import (
    LetterChanges,
    LetterRequest,
    LetterResponse,
    LetterSummary,
    LetterSummaryResponse,
)
from dormer.notifications.models import NotificationKind

MAX_PREVIOUS_ID_COUNT = 20


def find_letter(buyer_id: UUID, *, lock: bool = False) -> ApprovalLetter | None:
    statement = select(ApprovalLetter).where(ApprovalLetter.buyer_id == buyer_id)
    if lock:
        statement = statement.with_for_update().execution_options(populate_existing=True)
    return db.session.scalar(statement)


def require_letter(letter: ApprovalLetter | None) -> ApprovalLetter:
    if letter is None:
        raise NotFoundError("letter_not_found", "The caller can see no such approval letter")
    return letter


def build_letter_summary(letter: ApprovalLetter) -> LetterSummary:
    buyer = db.session.get_one(User, letter.buyer_id)
    return LetterSummary(**inspect(letter).dict, state=letter.get_state(buyer.time_zone))


def get_letter_summary(buyer_id: UUID) -> LetterSummaryResponse:
    letter = find_letter(buyer_id)
    return LetterSummaryResponse(letter=build_letter_summary(letter) if letter else None)


def get_letter(buyer_id: UUID) -> LetterResponse:
    # One statement, so that the image and the id belong to the same version.
    statement = select(ApprovalLetter).options(undefer(ApprovalLetter.image))
    letter = require_letter(db.session.scalar(statement.filter_by(buyer_id=buyer_id)))
    image_data = base64.b64encode(letter.image).decode()
    return LetterResponse(**dict(build_letter_summary(letter)), image_data=image_data)


def save_letter(buyer: User, request: LetterRequest | LetterChanges) -> LetterSummary:
    """Create the letter from a LetterRequest, or change it."""
    enforce_rate_limit("60/hour", "save_letter", buyer.id)
    values = request.model_dump(exclude={"image_data"}, exclude_none=True)
    if request.image_data is not None:
        job = get_services().cpu_executor.submit(normalize_image, request.image_data)
        values["image"] = job.result()

    letter, link = _lock_own_letter(buyer)
    if letter is None and isinstance(request, LetterRequest):
        letter = ApprovalLetter(buyer_id=buyer.id, previous_ids=[])
        needs_review = True
    else:
        letter = require_letter(letter)
        needs_review = _needs_review(letter, values)
    for name, value in values.items():
        setattr(letter, name, value)
    if needs_review:
        _start_version(letter, link, buyer)
    return emit_letter_event(letter, link)


def delete_letter(buyer: User) -> None:
    letter, link = _lock_own_letter(buyer)
    if letter:
        emit_letter_event(letter, link)
        db.session.delete(letter)


def emit_letter_event(letter: ApprovalLetter, link: AgentLink | None) -> LetterSummary:
    summary = build_letter_summary(letter)
    emit_deal_event("letter.updated", DealEvent.model_validate(summary), link)
    return summary


def _lock_own_letter(buyer: User) -> tuple[ApprovalLetter | None, AgentLink | None]:
    lock_buyer_deals(buyer.id)
    link = find_active_link(buyer.id, lock=True)
    return find_letter(buyer.id, lock=True), link


def _needs_review(letter: ApprovalLetter, values: dict[str, Any]) -> bool:
    """Only moving the expiry earlier keeps the agent's review."""
    return any(
        value > letter.expires_on if name == "expires_on" else value != getattr(letter, name)
        for name, value in values.items()
    )


def _start_version(letter: ApprovalLetter, link: AgentLink | None, buyer: User) -> None:
    if letter.id:
        letter.previous_ids = [*letter.previous_ids, letter.id][-MAX_PREVIOUS_ID_COUNT:]
    letter.id = uuid4()
    letter.uploaded_at = get_now()
    letter.reset_review()
    db.session.add(letter)
    if link:
        record_client_activity(buyer.id, ActivityKind.LETTER_UPLOADED)
        title = f"{buyer.display_name} added an approval letter"
        body = "Open it to verify it."
        notify_counterpart(link, Role.BUYER, NotificationKind.LETTER, buyer.id, title, body)
