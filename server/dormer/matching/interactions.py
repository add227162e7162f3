"""Records what a buyer does with a home, for the learned weight."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from dormer.agents.activity import record_client_activity
from dormer.agents.models import ActivityKind
from dormer.core.database import db
from dormer.core.services import get_now
from dormer.core.tasks import enqueue_after_commit
from dormer.listings.models import Property
from dormer.listings.service import get_property
from dormer.matching.enums import InteractionKind
from dormer.matching.filters import SET_PASSES_FILTERS
from dormer.matching.match_store import add_rematch_requests
from dormer.matching.models import Interaction
from dormer.matching.tasks import rematch_set
from dormer.preferences.lookup import get_preference_set
from dormer.preferences.models import PreferenceSet


def list_passed_set_ids(buyer_id: UUID, property_id: UUID) -> list[UUID]:
    """Return the buyer's sets whose hard filters the home passes."""
    statement = (
        select(PreferenceSet.id)
        .join(Property, Property.id == property_id)
        .where(PreferenceSet.buyer_id == buyer_id, SET_PASSES_FILTERS)
    )
    return list(db.session.scalars(statement))


def request_rematches(set_ids: Collection[UUID]) -> None:
    add_rematch_requests(set_ids)
    for set_id in set_ids:
        enqueue_after_commit(rematch_set, str(set_id))


def insert_interactions(
    buyer_id: UUID, property_id: UUID, kind: InteractionKind, set_id: UUID | None
) -> set[UUID]:
    """Return the sets that gained an interaction.

    A `set_id` that is not the buyer's counts as omitted: a write queued offline can name a set
    that was deleted since.
    """
    # The lock keeps a set from being deleted before the insert.
    own_sets = select(PreferenceSet.id).where(PreferenceSet.buyer_id == buyer_id)
    own_set_ids = set(db.session.scalars(own_sets.with_for_update(read=True, key_share=True)))
    set_ids = own_set_ids & {set_id} or own_set_ids.intersection(
        list_passed_set_ids(buyer_id, property_id)
    )
    if not set_ids:
        return set()
    values = {"buyer_id": buyer_id, "property_id": property_id, "kind": kind, "at": get_now()}
    statement = insert(Interaction).values([values | {"set_id": set_id} for set_id in set_ids])
    return set(db.session.scalars(statement.on_conflict_do_nothing().returning(Interaction.set_id)))


def delete_interactions(buyer_id: UUID, property_id: UUID, kind: InteractionKind) -> set[UUID]:
    """Return the sets that lost an interaction."""
    statement = delete(Interaction).where(
        Interaction.buyer_id == buyer_id,
        Interaction.property_id == property_id,
        Interaction.kind == kind,
    )
    return set(db.session.scalars(statement.returning(Interaction.set_id)))


def record_interaction(
    buyer_id: UUID, property_id: UUID, kind: InteractionKind, set_id: UUID | None = None
) -> None:
    """Record `kind` once for `set_id`, or else for every set whose filters the home passes."""
    request_rematches(insert_interactions(buyer_id, property_id, kind, set_id))


def record_open(buyer_id: UUID, property_id: UUID, set_id: UUID | None) -> None:
    if set_id:
        get_preference_set(buyer_id, set_id)
    get_property(property_id)
    record_client_activity(buyer_id, ActivityKind.OPENED, property_id)
    record_interaction(buyer_id, property_id, InteractionKind.OPEN, set_id)
