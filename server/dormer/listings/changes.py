"""Records, in the transaction that changes listings, the background work that must follow."""

from typing import Any

from sqlalchemy import Select, literal, true
from sqlalchemy.dialects.postgresql import Insert, insert

from dormer.core.services import get_now
from dormer.listings.models import ListingChange, ZipStatistics


def build_change_insert(previous_values: Select[*tuple[Any, ...]]) -> Insert:
    """Queue rows of (property id, previous price, previous status) for matching."""
    statement = insert(ListingChange).from_select(
        ["property_id", "previous_price", "previous_status", "created_at"],
        previous_values.add_columns(literal(get_now())),
    )
    # A queued change keeps its older values. The update locks it, so that matching cannot
    # claim it before this transaction's own change is visible.
    return statement.on_conflict_do_update(
        index_elements=[ListingChange.property_id], set_={"created_at": ListingChange.created_at}
    )


def build_stale_zip_insert(zips: Select[*tuple[Any, ...]]) -> Insert:
    """Queue the ZIPs in the one column of `zips` for new statistics and a review."""
    (zip_column,) = zips.selected_columns
    # A fixed order keeps two transactions from locking the same ZIPs crosswise.
    rows = zips.add_columns(true()).distinct().order_by(zip_column)
    return (
        insert(ZipStatistics)
        .from_select(["zip", "is_stale"], rows)
        .on_conflict_do_update(index_elements=[ZipStatistics.zip], set_={"is_stale": True})
    )
