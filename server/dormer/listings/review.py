"""Recomputes the statistics of changed ZIPs, and finds their suspicious listings."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Double,
    Text,
    and_,
    case,
    cast,
    delete,
    exists,
    func,
    literal,
    or_,
    select,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import insert

from dormer.core.database import db
from dormer.core.services import get_now
from dormer.listings.enums import PropertyType, SuspicionReason
from dormer.listings.models import IS_ACTIVE, Property, Suspicion, ZipStatistics

ZIP_BATCH_SIZE = 50
MIN_MEDIAN_SAMPLE_COUNT = 5
# How many times above or below its ZIP's median a value may be.
MAX_PRICE_PER_SQFT_RATIO = 4
MAX_PRICE_RATIO = 10

IS_HOME = Property.type != PropertyType.LAND
PRICE_PER_SQFT = cast(Property.price, Double) / Property.sqft


def review_stale_zips() -> int:
    """Review one batch of the ZIPs whose listings changed. Return its size."""
    zips = db.session.scalars(
        select(ZipStatistics.zip)
        .where(ZipStatistics.is_stale)
        .limit(ZIP_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    if zips:
        update_statistics(zips)
        update_suspicions(zips)
    return len(zips)


def compute_median(value: ColumnElement[float]) -> ColumnElement[float]:
    home_value = case((IS_HOME, value))
    has_enough_samples = func.count(home_value) >= MIN_MEDIAN_SAMPLE_COUNT
    return case((has_enough_samples, func.percentile_cont(0.5).within_group(home_value)))


def update_statistics(zips: Sequence[str]) -> None:
    figures = (
        select(
            ZipStatistics.zip,
            func.count(Property.id).label("listing_count"),
            compute_median(cast(Property.price, Double)).label("median_price"),
            compute_median(PRICE_PER_SQFT).label("median_price_per_sqft"),
        )
        .outerjoin(
            Property, and_(Property.zip == ZipStatistics.zip, Property.zip.in_(zips), IS_ACTIVE)
        )
        .where(ZipStatistics.zip.in_(zips))
        .group_by(ZipStatistics.zip)
        .subquery()
    )
    db.session.execute(
        update(ZipStatistics)
        .where(ZipStatistics.zip == figures.c.zip)
        .values(
            is_stale=False,
            listing_count=figures.c.listing_count,
            median_price=figures.c.median_price,
            median_price_per_sqft=figures.c.median_price_per_sqft,
        )
        .execution_options(synchronize_session=False)
    )


def is_outlier(ratio: ColumnElement[float], max_ratio: int) -> ColumnElement[bool]:
    return or_(ratio > max_ratio, ratio < 1 / max_ratio)


def select_suspicions(zips: Sequence[str]) -> CompoundSelect[UUID, str, str]:
    """Select (property id, reason, evidence) for the active listings of `zips`."""
    has_outlying_price = func.coalesce(
        is_outlier(PRICE_PER_SQFT / ZipStatistics.median_price_per_sqft, MAX_PRICE_PER_SQFT_RATIO),
        is_outlier(cast(Property.price, Double) / ZipStatistics.median_price, MAX_PRICE_RATIO),
    )
    # The key includes the ZIP, so a listing's duplicates are in the same batch.
    shared_keys = (
        select(Property.address_key)
        .where(Property.zip.in_(zips), IS_ACTIVE)
        .group_by(Property.address_key)
        .having(func.count() > 1)
        .correlate(None)
    )
    has_duplicate = Property.address_key.in_(shared_keys)
    rules = {
        SuspicionReason.PRICE_OUTLIER: (
            and_(IS_HOME, Property.zip != "", has_outlying_price),
            cast(Property.price, Text),
        ),
        SuspicionReason.DUPLICATE_ADDRESS: (has_duplicate, Property.source_id),
        SuspicionReason.OUTSIDE_ZIP: (
            and_(Property.lat.is_not(None), ~Property.geo_verified),
            func.concat_ws(" ", Property.zip, Property.lat, Property.lng),
        ),
    }
    return union_all(
        *(
            select(Property.id, literal(reason.value).label("reason"), evidence.label("evidence"))
            .join_from(Property, ZipStatistics, ZipStatistics.zip == Property.zip)
            .where(Property.zip.in_(zips), IS_ACTIVE, condition)
            for reason, (condition, evidence) in rules.items()
        )
    )


def update_suspicions(zips: Sequence[str]) -> None:
    found = select_suspicions(zips).cte("found")
    statement = insert(Suspicion).from_select(
        ["property_id", "reason", "evidence", "at"], select(found, literal(get_now()))
    )
    opened = statement.on_conflict_do_update(
        index_elements=[Suspicion.property_id, Suspicion.reason],
        set_={"evidence": statement.excluded.evidence, "at": get_now(), "closed_at": None},
        where=Suspicion.evidence != statement.excluded.evidence,
    )
    # An open suspicion ends once the feed corrects the listing or takes it off the market.
    db.session.execute(
        delete(Suspicion)
        .where(
            Suspicion.property_id == Property.id,
            Suspicion.closed_at.is_(None),
            Property.zip.in_(zips),
            Property.hidden_at.is_(None),
            ~exists().where(
                found.c.id == Suspicion.property_id, found.c.reason == Suspicion.reason
            ),
        )
        .add_cte(opened.cte("opened"))
        .execution_options(synchronize_session=False)
    )
