"""The change log of a buyer's sets, and what the linked agent is told."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import insert, select

from dormer.accounts.models import User
from dormer.agents.activity import record_client_activity
from dormer.agents.models import ActivityKind
from dormer.core.database import db
from dormer.core.events import emit_after_commit
from dormer.core.pagination import PageQuery, fetch_page
from dormer.core.services import get_now
from dormer.crm.events import queue_crm_event
from dormer.crm.models import CrmEvent
from dormer.notifications.models import NotificationKind
from dormer.notifications.service import NewNotification, create_notification
from dormer.preferences.models import ChangeKind, PreferenceChange
from dormer.preferences.schemas import (
    PreferenceChangedEvent,
    PreferenceChangePage,
    PreferenceChangeResponse,
    PreferenceCrmData,
    PreferenceValues,
)

ACTION_PHRASES = {
    ChangeKind.CREATED: "started a new search",
    ChangeKind.UPDATED: "changed their preferences",
    ChangeKind.DELETED: "deleted a search",
}
FIELD_PHRASES = {
    "name": "name",
    "purpose": "purpose",
    "areaLabel": "area",
    "zips": "area",
    "centerLat": "area",
    "centerLng": "area",
    "radiusMi": "area",
    "priceMin": "min price",
    "priceMax": "max price",
    "bedsMin": "beds",
    "bathsMin": "baths",
    "types": "home types",
    "mustHaves": "must-haves",
    "lifestyle": "lifestyle notes",
    "removedAttributes": "lifestyle notes",
    "alertsOn": "alerts",
}

_insert_change = insert(PreferenceChange)


def record_change(
    buyer: User,
    set_id: UUID,
    old_values: PreferenceValues | None,
    new_values: PreferenceValues | None,
) -> None:
    """Log a creation (no old_values), an edit or a deletion, unless nothing differs."""
    old_json = old_values.model_dump(mode="json") if old_values else None
    new_json = new_values.model_dump(mode="json") if new_values else None
    if old_json == new_json:
        return
    if old_json and new_json:
        kind = ChangeKind.UPDATED
        changed_fields = [field for field, value in new_json.items() if value != old_json[field]]
    else:
        kind = ChangeKind.CREATED if new_json else ChangeKind.DELETED
        changed_fields = [field for field, value in (new_json or {}).items() if value]
    change = {
        "id": uuid4(),
        "buyer_id": buyer.id,
        "set_id": set_id,
        "set_name": (new_json or old_json or {})["name"],
        "kind": kind,
        "changed_fields": changed_fields,
        "old_values": old_json,
        "new_values": new_json,
        "at": get_now(),
    }
    db.session.connection().execute(_insert_change, change)
    _notify_agent(buyer, PreferenceChangeResponse.model_validate(change))


def _notify_agent(buyer: User, change: PreferenceChangeResponse) -> None:
    link = record_client_activity(buyer.id, ActivityKind.PREFERENCES_CHANGED)
    if link is None:
        return
    emit_after_commit(link.agent_id, "pref.changed", PreferenceChangedEvent.model_validate(change))
    body = change.set_name
    if change.kind is ChangeKind.UPDATED:
        phrases = dict.fromkeys(FIELD_PHRASES[field] for field in change.changed_fields)
        body += f": {', '.join(phrases)}"
    create_notification(
        NewNotification(
            user_id=link.agent_id,
            kind=NotificationKind.PREF_CHANGE,
            ref_id=buyer.id,
            client_id=buyer.id,
            title=f"{buyer.display_name} {ACTION_PHRASES[change.kind]}",
            body=body,
        )
    )
    queue_crm_event(link, CrmEvent.PREFERENCES_CHANGED, PreferenceCrmData(change=change))


def list_preference_changes(
    buyer_id: UUID, query: PageQuery, since: datetime | None = None
) -> PreferenceChangePage:
    """List the newest first."""
    statement = select(PreferenceChange).where(PreferenceChange.buyer_id == buyer_id)
    if since:
        statement = statement.where(PreferenceChange.at >= since)
    rows, cursor = fetch_page(statement, query, [PreferenceChange.sequence])
    items = [PreferenceChangeResponse.model_validate(row.PreferenceChange) for row in rows]
    return PreferenceChangePage(items=items, next_cursor=cursor)
