from uuid import UUID, uuid4

from sqlalchemy import func, select

from dormer.accounts.models import User
from dormer.core.database import db
from dormer.core.errors import ConflictError, InvalidInputError
from dormer.core.locks import acquire_transaction_lock
from dormer.core.pagination import PageQuery, fetch_page
from dormer.core.services import get_now
from dormer.geo import compute_bounding_box
from dormer.matching.filters import get_circle
from dormer.matching.match_lists import count_matches
from dormer.matching.match_store import lock_match_states
from dormer.matching.rematch import match_saved_set
from dormer.notifications.models import NotificationKind
from dormer.notifications.service import delete_notifications
from dormer.preferences.changes import record_change
from dormer.preferences.lookup import get_preference_set
from dormer.preferences.models import PreferenceSet
from dormer.preferences.schemas import (
    CreatePreferenceSetRequest,
    PreferenceSetPage,
    PreferenceSetRequest,
    PreferenceSetResponse,
    PreferenceValues,
)

MAX_SET_COUNT = 10


def _build_response(preference_set: PreferenceSet, match_count: int) -> PreferenceSetResponse:
    response = PreferenceSetResponse.model_validate(preference_set)
    response.match_count = match_count
    return response


def list_preference_sets(buyer_id: UUID, query: PageQuery) -> PreferenceSetPage:
    """List the oldest first."""
    statement = select(PreferenceSet).where(PreferenceSet.buyer_id == buyer_id)
    rows, cursor = fetch_page(statement, query, [PreferenceSet.sequence], descending=False)
    preference_sets = [row.PreferenceSet for row in rows]
    counts = count_matches([item.id for item in preference_sets])
    items = [_build_response(item, counts[item.id]) for item in preference_sets]
    return PreferenceSetPage(items=items, next_cursor=cursor)


def create_preference_set(
    buyer: User, request: CreatePreferenceSetRequest
) -> PreferenceSetResponse:
    _check_request(request)
    # Concurrent requests of one buyer count the sets one after the other.
    acquire_transaction_lock(f"preference_sets:{buyer.id}")
    if request.id and db.session.get(PreferenceSet, request.id):
        raise ConflictError("id_in_use", f"A set with the id {request.id} exists", field="id")
    set_count = db.session.execute(
        select(func.count()).where(PreferenceSet.buyer_id == buyer.id)
    ).scalar_one()
    if set_count >= MAX_SET_COUNT:
        raise ConflictError(
            "preference_set_limit",
            f"A buyer can have at most {MAX_SET_COUNT} preference sets",
            parameters={"limit": MAX_SET_COUNT},
        )
    preference_set = PreferenceSet(id=request.id or uuid4(), buyer_id=buyer.id, version=1)
    db.session.add(preference_set)
    return _save_set(buyer, preference_set, request, old_values=None)


def update_preference_set(
    buyer: User, set_id: UUID, request: PreferenceSetRequest
) -> PreferenceSetResponse:
    preference_set = get_preference_set(buyer.id, set_id, lock=True)
    _check_request(request)
    old_values = PreferenceValues.model_validate(preference_set)
    preference_set.version += 1
    return _save_set(buyer, preference_set, request, old_values)


def delete_preference_set(buyer: User, set_id: UUID) -> None:
    preference_set = get_preference_set(buyer.id, set_id, lock=True)
    # A batch locks the state before the agent link, and so must this, or the two can deadlock.
    lock_match_states([set_id])
    record_change(buyer, set_id, PreferenceValues.model_validate(preference_set), None)
    delete_notifications(buyer.id, NotificationKind.NEW_MATCH, set_id)
    db.session.delete(preference_set)


def _check_request(request: PreferenceSetRequest) -> None:
    circle_values = {
        "centerLat": request.center_lat,
        "centerLng": request.center_lng,
        "radiusMi": request.radius_mi,
    }
    missing_fields = [field for field, value in circle_values.items() if value is None]
    if 0 < len(missing_fields) < len(circle_values):
        detail = "centerLat, centerLng and radiusMi must be given together"
        raise InvalidInputError("incomplete_circle", detail, field=missing_fields[0])
    if missing_fields and not request.zips:
        raise InvalidInputError("area_required", "A set needs zips or a circle", field="zips")
    if request.price_max is not None and request.price_max < (request.price_min or 0):
        detail = f"priceMax {request.price_max} is below priceMin {request.price_min}"
        raise InvalidInputError("price_range_reversed", detail, field="priceMax")


def update_bounds(preference_set: PreferenceSet) -> None:
    circle = get_circle(preference_set)
    bounds = compute_bounding_box(*circle) if circle else (None, None, None, None)
    preference_set.south, preference_set.west, preference_set.north, preference_set.east = bounds


def _save_set(
    buyer: User,
    preference_set: PreferenceSet,
    request: PreferenceSetRequest,
    old_values: PreferenceValues | None,
) -> PreferenceSetResponse:
    for name in PreferenceValues.model_fields:
        setattr(preference_set, name, getattr(request, name))
    update_bounds(preference_set)
    preference_set.updated_at = get_now()
    db.session.flush()

    match_count = match_saved_set(preference_set)
    new_values = PreferenceValues.model_validate(preference_set)
    record_change(buyer, preference_set.id, old_values, new_values)
    return _build_response(preference_set, match_count)
