from uuid import UUID

from sqlalchemy import select

from dormer.core.database import db
from dormer.core.exports import fetch_records
from dormer.matching.models import Interaction
from dormer.preferences.models import PreferenceChange, PreferenceSet
from dormer.preferences.schemas import PreferenceChangeResponse, PreferenceValues


def export_user_data(user_id: UUID) -> dict[str, object]:
    preference_sets = db.session.scalars(
        select(PreferenceSet)
        .where(PreferenceSet.buyer_id == user_id)
        .order_by(PreferenceSet.sequence)
    )
    changes = db.session.scalars(
        select(PreferenceChange)
        .where(PreferenceChange.buyer_id == user_id)
        .order_by(PreferenceChange.sequence)
    )
    interactions = fetch_records(
        select(Interaction.set_id, Interaction.property_id, Interaction.kind, Interaction.at)
        .where(Interaction.buyer_id == user_id)
        .order_by(Interaction.at)
    )
    return {
        "preferenceSets": [
            {"id": str(item.id), **PreferenceValues.model_validate(item).model_dump(mode="json")}
            for item in preference_sets
        ],
        "preferenceChanges": list(map(PreferenceChangeResponse.model_validate, changes)),
        "interactions": interactions,
    }
