from uuid import UUID

from sqlalchemy import bindparam, exists, select

from dormer.accounts.models import Role, User
from dormer.core.database import db
from dormer.core.errors import NotFoundError
from dormer.geo import list_nearby_places
from dormer.listings.enums import PropertyStatus
from dormer.listings.features import decode_features
from dormer.listings.models import Property, Report, ZipStatistics
from dormer.listings.price_history import merge_price_events
from dormer.listings.schemas import PropertyDetail
from dormer.listings.summaries import OPEN_REPORT_COUNT, SUMMARY_COLUMNS

# What only operators see of a hidden listing. The rest lets a buyer recognize a saved home.
HIDDEN_LISTING_VALUES: dict[str, object] = {
    "description": "",
    "photos": [],
    "photo_count": 0,
    "price_history": [],
    "nearby_places": [],
    "schools": [],
}

_is_reported_by_viewer = exists().where(
    Report.property_id == Property.id,
    Report.buyer_id == bindparam("viewer_id"),
    Report.closed_at.is_(None),
)
_select_detail = (
    select(
        *SUMMARY_COLUMNS,
        Property.photos.label("all_photos"),
        Property.description,
        Property.is_address_withheld,
        Property.tax_annual,
        Property.schools,
        Property.feed_prices,
        Property.observed_prices,
        Property.updated_at,
        OPEN_REPORT_COUNT.label("report_count"),
        _is_reported_by_viewer.label("reported_by_me"),
        ZipStatistics.median_price_per_sqft,
    )
    .outerjoin_from(Property, ZipStatistics, ZipStatistics.zip == Property.zip)
    .where(Property.id == bindparam("property_id"))
)


def build_not_found_error(property_id: UUID) -> NotFoundError:
    return NotFoundError("property_not_found", f"No property has the id {property_id}")


def get_property(property_id: UUID) -> Property:
    listing = db.session.get(Property, property_id)
    if listing is None:
        raise build_not_found_error(property_id)
    return listing


def get_property_detail(property_id: UUID, viewer: User) -> PropertyDetail:
    parameters = {"property_id": property_id, "viewer_id": viewer.id}
    row = db.session.connection().execute(_select_detail, parameters).one_or_none()
    if row is None:
        raise build_not_found_error(property_id)

    # Distances from a wrong or rounded point would mislead.
    has_exact_location = row.geo_verified and not row.is_address_withheld
    median = row.median_price_per_sqft
    values = row._asdict() | {
        "features": decode_features(row.feature_mask),
        "photos": row.all_photos,
        "price_history": merge_price_events(row.feed_prices, row.observed_prices),
        "nearby_places": list_nearby_places(row.lat, row.lng) if has_exact_location else [],
        "zip_median_price_per_sqft": median and round(median),
    }
    if row.status is PropertyStatus.HIDDEN and viewer.role is not Role.OPERATOR:
        values |= HIDDEN_LISTING_VALUES
    return PropertyDetail.model_validate(values)
