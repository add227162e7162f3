"""Streams a batch into a temporary table with binary COPY."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any, cast

import psycopg
from sqlalchemy import BigInteger, Column, MetaData, Table, delete, func, select, text

from dormer.core.database import db
from dormer.listings.feed import ListingRecord, PreparedListing
from dormer.listings.models import Property
from dormer.listings.staged_rows import STAGED_COLUMN_NAMES, prepare_listing

staged_listings = Table(
    "staged_listings",
    MetaData(),
    Column("row_number", BigInteger),
    *(Column(name, Property.__table__.c[name].type) for name in STAGED_COLUMN_NAMES),
    prefixes=["TEMPORARY"],
    postgresql_on_commit="DROP",
)
staged = staged_listings.c


def stage_records(records: Iterable[ListingRecord | PreparedListing], now: datetime) -> None:
    connection = db.session.connection()
    staged_listings.create(connection)
    driver_connection = cast(psycopg.Connection[Any], connection.connection.driver_connection)
    with driver_connection.cursor() as cursor:
        columns = cursor.execute("SELECT * FROM staged_listings").description or []
        with cursor.copy("COPY staged_listings FROM STDIN (FORMAT BINARY)") as copy:
            copy.set_types([column.type_code for column in columns])
            for row_number, record in enumerate(records):
                listing = (
                    prepare_listing(record, now) if isinstance(record, ListingRecord) else record
                )
                copy.write_row((row_number, *listing.values))
    # Autovacuum never sees a temporary table, and the joins that follow need its size.
    db.session.execute(text("ANALYZE staged_listings (source_id, address_key, feed_status)"))


def remove_repeated_rows() -> int:
    """Keep the newest row of each listing, or else the last. Return how many were removed."""
    rank = func.row_number().over(
        partition_by=(staged.source_id, staged.source_system),
        order_by=(staged.updated_at.desc().nulls_last(), staged.row_number.desc()),
    )
    ranked = select(staged.row_number, rank.label("rank")).subquery()
    repeated = select(ranked.c.row_number).where(ranked.c.rank > 1)
    statement = delete(staged_listings).where(staged.row_number.in_(repeated))
    return db.session.connection().execute(statement).rowcount
