"""Converts a feed's record to column values. Parser processes import this, so it needs no ORM."""

from datetime import datetime, timedelta
from functools import cache
from operator import itemgetter
from statistics import mode

from dormer.geo import find_zip, is_geo_verified, load_zip_areas
from dormer.listings.addresses import build_address_key
from dormer.listings.enums import PropertyStatus
from dormer.listings.features import encode_features
from dormer.listings.feed import ListingRecord, PreparedListing
from dormer.listings.price_history import encode_price_events, find_previous_price

# About 0.7 mi, which places a home in its area without revealing its block.
WITHHELD_COORDINATE_DIGITS = 2
DEFAULT_TIME_ZONE = "America/Chicago"

# Stored as the feed states them. A listing has changed when one of these has.
FEED_COLUMN_NAMES = (
    *("feed_status", "type", "address", "address_key", "is_address_withheld", "city", "state"),
    *("zip", "lat", "lng", "geo_verified", "time_zone", "price", "beds", "baths", "sqft"),
    *("lot_sqft", "year_built", "hoa_monthly", "tax_annual", "feature_mask", "list_office"),
    *("photos", "description", "schools", "feed_prices"),
)
STAGED_COLUMN_NAMES = (
    *("source_system", "source_id", "previous_price", "listed_at", "updated_at"),
    *FEED_COLUMN_NAMES,
)
_get_staged_values = itemgetter(*STAGED_COLUMN_NAMES)


def prepare_listing(record: ListingRecord, now: datetime) -> PreparedListing:
    return PreparedListing(_get_staged_values(build_staged_row(record, now)))


def build_staged_row(record: ListingRecord, now: datetime) -> dict[str, object]:
    """Return the column values of `record`, without what its seller does not allow to be shown."""
    is_shown = record.status is not PropertyStatus.HIDDEN
    is_withheld = record.is_address_withheld or not is_shown
    lat, lng = record.lat, record.lng
    if is_withheld and lat is not None and lng is not None:
        lat, lng = round(lat, WITHHELD_COORDINATE_DIGITS), round(lng, WITHHELD_COORDINATE_DIGITS)
    zip_area = find_zip(record.zip)
    return {
        "source_system": record.source_system,
        "source_id": record.source_id,
        "previous_price": find_previous_price(record.price_history, record.price),
        "listed_at": min(record.listed_at or now - timedelta(record.days_on_market or 0), now),
        "updated_at": record.updated_at and min(record.updated_at, now),
        "feed_status": record.status.value,
        "type": record.type.value,
        "address": None if is_withheld else record.address,
        "address_key": build_address_key(record.address, record.zip),
        "is_address_withheld": is_withheld,
        "city": record.city,
        "state": record.state,
        "zip": record.zip,
        "lat": lat,
        "lng": lng,
        "geo_verified": is_geo_verified(record.zip, record.lat, record.lng),
        "time_zone": zip_area.time_zone if zip_area else find_state_time_zone(record.state),
        "price": record.price,
        "beds": record.beds,
        "baths": record.baths,
        "sqft": record.sqft,
        "lot_sqft": record.lot_sqft,
        "year_built": record.year_built,
        "hoa_monthly": record.hoa_monthly,
        "tax_annual": record.tax_annual,
        "feature_mask": encode_features(record.features),
        "list_office": record.list_office,
        "photos": list(record.photos) if is_shown else [],
        "description": record.description if is_shown else "",
        "schools": list(record.schools),
        "feed_prices": encode_price_events(record.price_history),
    }


@cache
def find_state_time_zone(state: str) -> str:
    """Return the zone of most of the state's ZIPs, for a listing whose own ZIP is unknown."""
    zones = [area.time_zone for area in load_zip_areas().values() if area.state == state]
    return mode(zones) if zones else DEFAULT_TIME_ZONE
