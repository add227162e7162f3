"""Stores the lifestyle encoding of listings that have none, or one from another model."""

from uuid import UUID

from sqlalchemy import ColumnElement, or_, select, update

from dormer.core.database import db
from dormer.core.services import get_services
from dormer.fit.scorer import ListingInput
from dormer.listings.changes import build_change_insert
from dormer.listings.features import decode_features
from dormer.listings.models import Property

ENCODING_BATCH_SIZE = 128


def encode_new_listings() -> int:
    """Encode one batch of the listings that await their first encoding. Return its size."""
    return len(encode_listings(Property.fit_model_version.is_(None)))


def _build_outdated_condition() -> ColumnElement[bool]:
    version = get_services().fit_scorer.model_version
    # `!=` cannot use the index.
    return or_(Property.fit_model_version < version, Property.fit_model_version > version)


def has_outdated_listings() -> bool:
    versions = select(Property.fit_model_version).where(_build_outdated_condition())
    # The index order keeps the planner from scanning the table.
    return db.session.scalar(versions.order_by(Property.fit_model_version).limit(1)) is not None


def encode_outdated_listings() -> int:
    """Encode one batch again and queue it for matching. Return how many are now current."""
    version = get_services().fit_scorer.model_version
    current_ids = [
        property_id
        for property_id, new_version in encode_listings(_build_outdated_condition()).items()
        if new_version == version
    ]
    if current_ids:
        previous_values = select(Property.id, Property.price, Property.status)
        db.session.execute(build_change_insert(previous_values.where(Property.id.in_(current_ids))))
    return len(current_ids)


def encode_listings(condition: ColumnElement[bool]) -> dict[UUID, str]:
    """Encode one batch of the listings that meet `condition`. Return their new model versions."""
    rows = db.session.execute(
        select(
            Property.id,
            Property.description,
            Property.feature_mask,
            Property.type,
            Property.beds,
            Property.year_built,
            Property.lot_sqft,
            Property.hoa_monthly,
        )
        .where(condition)
        # The index order keeps the planner from scanning the table for a few rows.
        .order_by(Property.fit_model_version)
        .limit(ENCODING_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    if not rows:
        return {}
    inputs = [
        ListingInput(
            description=row.description,
            features=decode_features(row.feature_mask),
            property_type=row.type,
            beds=row.beds,
            year_built=row.year_built,
            lot_size_sqft=row.lot_sqft,
            hoa_fee=row.hoa_monthly,
        )
        for row in rows
    ]
    encodings = dict(
        zip(
            [row.id for row in rows], get_services().fit_scorer.encode_listings(inputs), strict=True
        )
    )
    db.session.execute(
        update(Property),
        [
            {
                "id": property_id,
                "fit_vector": encoding.vector,
                "fit_spans": encoding.spans,
                "fit_model_version": encoding.model_version,
            }
            for property_id, encoding in encodings.items()
        ],
    )
    return {property_id: encoding.model_version for property_id, encoding in encodings.items()}
