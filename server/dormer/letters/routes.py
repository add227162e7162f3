from dormer.accounts.guards import get_current_user, require_buyer
from dormer.agents.access import require_approved_agent, require_client
from dormer.agents.schemas import ClientPath
from dormer.core.routing import Router
from dormer.letters import review, service
from dormer.letters.schemas import (
    LetterChanges,
    LetterPath,
    LetterRequest,
    LetterResponse,
    LetterSummary,
    LetterSummaryResponse,
    LetterTransitionRequest,
)

router = Router()


@router.get("/approval-letter", guard=require_buyer)
def get_letter() -> LetterResponse:
    return service.get_letter(get_current_user().id)


@router.get("/approval-letter/summary", guard=require_buyer)
def get_letter_summary() -> LetterSummaryResponse:
    """Return the letter without its image, which clients must not store."""
    return service.get_letter_summary(get_current_user().id)


@router.put("/approval-letter", guard=require_buyer, stores_response=False)
def put_letter(body: LetterRequest) -> LetterSummary:
    return service.save_letter(get_current_user(), body)


@router.patch("/approval-letter", guard=require_buyer, stores_response=False)
def update_letter(body: LetterChanges) -> LetterSummary:
    """Any change but an earlier expiry makes a new letter, with a new id, in state uploaded."""
    return service.save_letter(get_current_user(), body)


@router.delete("/approval-letter", guard=require_buyer)
def delete_letter() -> None:
    service.delete_letter(get_current_user())


@router.post("/approval-letters/<letterId>/transitions", guard=require_approved_agent)
def review_letter(path: LetterPath, body: LetterTransitionRequest) -> LetterSummary:
    return review.review_letter(get_current_user(), path.letter_id, body)


@router.get("/clients/<buyerId>/approval-letter", guard=require_approved_agent)
def get_client_letter(path: ClientPath) -> LetterResponse:
    link = require_client(get_current_user().id, path.buyer_id)
    return service.get_letter(link.buyer_id)


@router.get("/clients/<buyerId>/approval-letter/summary", guard=require_approved_agent)
def get_client_letter_summary(path: ClientPath) -> LetterSummaryResponse:
    link = require_client(get_current_user().id, path.buyer_id)
    return service.get_letter_summary(link.buyer_id)
