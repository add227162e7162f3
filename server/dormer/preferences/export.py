from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import select

from dormer.core.database import db
from dormer.matching.models import Interaction
from dormer.preferences.models import PreferenceChange, PreferenceSet
from dormer.preferences.schemas import PreferenceChangeResponse, PreferenceValues


def export_user_data(user_id: UUID) -> dict[str, JsonValue]:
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
    interactions = db.session.scalars(
        select(Interaction).where(Interaction.buyer_id == user_id).order_by(Interaction.at)
    )
    return {
        "preferenceSets": [
            {"id": str(item.id), **PreferenceValues.model_validate(item).model_dump(mode="json")}
            for item in preference_sets
        ],
        "preferenceChanges": [
            PreferenceChangeResponse.model_validate(item).model_dump(mode="json")
            for item in changes
        ],
        "interactions": [
            {
                "setId": str(item.set_id),
                "propertyId": str(item.property_id),
                "kind": item.kind.value,
                "at": item.at.isoformat(),
            }
            for item in interactions
        ],
    }
