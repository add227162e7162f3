"""Applies the staged rows to the stored listings, in a few set-based statements."""

from datetime import datetime
from typing import Any, cast

from sqlalchemy import (
    ColumnElement,
    Table,
    and_,
    case,
    delete,
    exists,
    func,
    literal,
    or_,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert

from dormer.core.database import db
from dormer.listings.changes import build_change_insert, build_stale_zip_insert
from dormer.listings.enums import ON_MARKET_STATUSES, PriceEventKind, PropertyStatus
from dormer.listings.models import Property
from dormer.listings.staged_rows import FEED_COLUMN_NAMES
from dormer.listings.staging import staged, staged_listings

# The inputs of the lifestyle encoding.
ENCODED_COLUMN_NAMES = (
    *("description", "feature_mask", "type", "beds", "year_built", "lot_sqft", "hoa_monthly"),
)
properties_table = cast(Table, Property.__table__)
properties = properties_table.c


def is_same_listing(stored: Any, rows: Any, feed_name: str) -> ColumnElement[bool]:
    """Join a column collection of `properties` to one of `staged_listings`."""
    return and_(
        stored.source_id == rows.source_id,
        stored.source_system == rows.source_system,
        stored.feed_name == feed_name,
    )


def has_differences(left: Any, right: Any, names: tuple[str, ...]) -> ColumnElement[bool]:
    return tuple_(*(left[name] for name in names)).is_distinct_from(
        tuple_(*(right[name] for name in names))
    )


def adopt_relisted_homes(feed_name: str) -> None:
    """Give a new on-market listing the row, and so the id, of an earlier one at its address.

    A listing that this batch or another feed still has on the market keeps its row. The two are
    then duplicates, which the review sends to the operator.
    """
    own_row, other_rows = properties_table.alias(), staged_listings.alias()
    candidates = (
        select(
            properties.id,
            staged.source_id,
            staged.source_system,
            func.row_number()
            .over(partition_by=staged.row_number, order_by=properties.updated_at.desc())
            .label("property_rank"),
            func.row_number()
            .over(partition_by=properties.id, order_by=staged.row_number)
            .label("row_rank"),
        )
        .where(
            properties.address_key == staged.address_key,
            properties.type == staged.type,
            staged.feed_status.in_(ON_MARKET_STATUSES),
            ~exists().where(is_same_listing(own_row.c, staged, feed_name)),
            or_(properties.feed_name == feed_name, ~properties.feed_status.in_(ON_MARKET_STATUSES)),
            ~exists().where(
                is_same_listing(properties, other_rows.c, feed_name),
                other_rows.c.feed_status.in_(ON_MARKET_STATUSES),
            ),
        )
        .subquery()
    )
    db.session.execute(
        update(properties_table)
        .where(properties.id == candidates.c.id)
        .where(candidates.c.property_rank == 1, candidates.c.row_rank == 1)
        .values(
            feed_name=feed_name,
            source_id=candidates.c.source_id,
            source_system=candidates.c.source_system,
        )
    )


def remove_unneeded_rows(feed_name: str) -> int:
    """Drop new rows that may not be shown, or that are past listings of a home already stored."""
    is_known_home = exists().where(properties.address_key == staged.address_key)
    statement = delete(staged_listings).where(
        ~staged.feed_status.in_(ON_MARKET_STATUSES),
        ~exists().where(is_same_listing(properties, staged, feed_name)),
        or_(staged.feed_status == PropertyStatus.HIDDEN, is_known_home),
    )
    return db.session.connection().execute(statement).rowcount


def build_price_event(day: Any, kind: PriceEventKind) -> ColumnElement[Any]:
    """Build a JSON array that holds one `StoredPriceEvent` at the staged price."""
    date_text = func.to_char(func.timezone(staged.time_zone, day), "YYYY-MM-DD")
    return func.jsonb_build_array(func.jsonb_build_array(date_text, kind.value, staged.price))


def build_derived_values(old: Any, now: datetime) -> dict[str, ColumnElement[Any]]:
    """Return the values that depend on the stored row `old`, which is null for a new listing."""
    is_new = old.id.is_(None)
    is_relisted = and_(
        ~old.feed_status.in_(ON_MARKET_STATUSES), staged.feed_status.in_(ON_MARKET_STATUSES)
    )
    updated_at = func.coalesce(staged.updated_at, now)
    has_feed_asking_price = or_(
        *(
            staged.feed_prices.contains([[kind]])
            for kind in (PriceEventKind.LISTED, PriceEventKind.PRICE_CHANGE)
        )
    )
    no_events = literal([], JSONB)
    observed_price = case(
        (
            is_new & has_feed_asking_price,
            build_price_event(updated_at, PriceEventKind.PRICE_CHANGE),
        ),
        (is_new & ~staged.feed_status.in_(ON_MARKET_STATUSES), no_events),
        (is_new | is_relisted, build_price_event(staged.listed_at, PriceEventKind.LISTED)),
        (old.price != staged.price, build_price_event(updated_at, PriceEventKind.PRICE_CHANGE)),
        else_=no_events,
    )
    return {
        "listed_at": case((is_new | is_relisted, staged.listed_at), else_=old.listed_at),
        "updated_at": updated_at,
        "previous_price": case(
            (is_new | is_relisted, staged.previous_price),
            (old.price != staged.price, old.price),
            else_=old.previous_price,
        ),
        "observed_prices": func.coalesce(old.observed_prices, no_events).concat(observed_price),
    }


def build_upsert(feed_name: str, now: datetime) -> Insert:
    old = properties_table.alias("stored")
    updated_values = {name: staged[name] for name in FEED_COLUMN_NAMES} | build_derived_values(
        old.c, now
    )
    values = updated_values | {
        "id": func.gen_random_uuid(),
        "feed_name": literal(feed_name),
        "source_system": staged.source_system,
        "source_id": staged.source_id,
        "status": staged.feed_status,
    }
    changed_rows = (
        select(*values.values())
        .outerjoin_from(staged_listings, old, is_same_listing(old.c, staged, feed_name))
        .where(has_differences(old.c, staged, FEED_COLUMN_NAMES))
        # Neighbours on disk make an area's listings fewer pages to read.
        .order_by(staged.zip)
    )
    statement = insert(properties_table).from_select(list(values), changed_rows)
    excluded = statement.excluded
    needs_encoding = has_differences(properties, excluded, ENCODED_COLUMN_NAMES)
    return statement.on_conflict_do_update(
        index_elements=["source_id", "source_system", "feed_name"],
        set_={name: excluded[name] for name in updated_values}
        | {
            name: case((needs_encoding, None), else_=properties[name])
            for name in ("fit_vector", "fit_spans", "fit_model_version")
        }
        | {"status": case((properties.hidden_at.is_(None), excluded.status), else_="hidden")},
    )


def upsert_staged_rows(feed_name: str, now: datetime) -> tuple[int, int]:
    """Store the new and changed rows and queue their work. Return the counts of both."""
    upserted = build_upsert(feed_name, now).returning(properties.id, properties.zip).cte("upserted")
    # Every part of one statement sees `properties` as it was before the statement.
    changes = (
        select(
            upserted.c.id,
            upserted.c.zip,
            properties.zip.label("previous_zip"),
            properties.price,
            properties.status,
        )
        .outerjoin_from(upserted, properties_table, properties.id == upserted.c.id)
        .cte("changes")
    )
    zips = (
        select(changes.c.zip)
        .union(select(changes.c.previous_zip).where(changes.c.previous_zip.is_not(None)))
        .subquery()
    )
    total_count, updated_count = db.session.execute(
        select(func.count(), func.count(changes.c.status)).add_cte(
            build_change_insert(select(changes.c.id, changes.c.price, changes.c.status)).cte(),
            build_stale_zip_insert(select(zips.c.zip)).cte(),
        )
    ).one()
    return total_count - updated_count, updated_count
