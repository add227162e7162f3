"""Takes the listings that a complete batch lacks off the market."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import ColumnElement, Text, and_, case, exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from dormer.core.database import db
from dormer.listings.changes import build_change_insert, build_stale_zip_insert
from dormer.listings.enums import ON_MARKET_STATUSES, PropertyStatus
from dormer.listings.models import Property
from dormer.listings.staging import staged
from dormer.listings.upsert import is_same_listing

MAX_UNCONFIRMED_SHARE = 0.25


def is_on_market(feed_name: str) -> ColumnElement[bool]:
    return and_(Property.feed_name == feed_name, Property.feed_status.in_(ON_MARKET_STATUSES))


def is_missing(feed_name: str, rejected_ids: Collection[str]) -> ColumnElement[bool]:
    """A listing whose row was rejected is still in its feed."""
    rejected = func.unnest(literal(list(rejected_ids), ARRAY(Text))).column_valued()
    return and_(
        is_on_market(feed_name),
        ~exists().where(is_same_listing(Property, staged, feed_name)),
        ~exists().where(rejected == Property.source_id),
    )


def count_listings(condition: ColumnElement[bool]) -> int:
    return db.session.execute(select(func.count(Property.id)).where(condition)).scalar_one()


def retire_listings(condition: ColumnElement[bool], now: datetime) -> None:
    previous_values = select(Property.id, Property.price, Property.status).where(condition)
    # Listings are locked before their changes, as in every other writer.
    db.session.execute(build_change_insert(previous_values.with_for_update(key_share=True)))
    db.session.execute(build_stale_zip_insert(select(Property.zip).where(condition)))
    off_market = PropertyStatus.OFF_MARKET
    db.session.execute(
        update(Property)
        .where(condition)
        .values(
            feed_status=off_market,
            status=case((Property.hidden_at.is_(None), off_market.value), else_=Property.status),
            updated_at=now,
        )
        .execution_options(synchronize_session=False)
    )
