"""Tells the linked agent what a client did: the feed, the pipeline's order and its badges."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from dormer.agents.access import find_active_link
from dormer.agents.models import ActivityKind, AgentLink, ClientActivity, ClientBadge
from dormer.core.database import db
from dormer.core.events import emit_after_commit
from dormer.core.schemas import ResponseModel
from dormer.core.services import get_now

BADGES_BY_KIND = {
    ActivityKind.PREFERENCES_CHANGED: ClientBadge.PREFERENCES,
    ActivityKind.SHOWING_REQUESTED: ClientBadge.SHOWINGS,
    ActivityKind.SHOWING_CANCELLED: ClientBadge.SHOWINGS,
    ActivityKind.OFFER_STARTED: ClientBadge.OFFERS,
    ActivityKind.OFFER_SUBMITTED: ClientBadge.OFFERS,
    ActivityKind.OFFER_WITHDRAWN: ClientBadge.OFFERS,
    ActivityKind.LETTER_UPLOADED: ClientBadge.LETTER,
}

_insert_entry = insert(ClientActivity)
_upsert_entry = _insert_entry.on_conflict_do_update(
    index_elements=["link_id", "kind", "property_id"],
    set_={"at": _insert_entry.excluded.at, "sequence": _insert_entry.excluded.sequence},
)


class ClientEvent(ResponseModel):
    buyer_id: UUID


def record_client_activity(
    buyer_id: UUID, kind: ActivityKind, property_id: UUID | None = None
) -> AgentLink | None:
    """Record a buyer's own action. Return the locked link, or None if no agent may see it."""
    link = find_active_link(buyer_id, lock=True)
    if link is None:
        return None
    link.last_activity_at = get_now()
    link.last_activity_kind = kind
    link.last_activity_property_id = property_id
    badge = BADGES_BY_KIND.get(kind)
    if badge and badge not in link.badges:
        link.badges = [*link.badges, badge]
    entry = {"link_id": link.id, "kind": kind, "property_id": property_id}
    db.session.connection().execute(_upsert_entry, entry)
    emit_after_commit(link.agent_id, "client.updated", ClientEvent(buyer_id=buyer_id))
    return link
