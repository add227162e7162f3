"""The interface between a source of listings and the import."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple, Protocol

from dormer.listings.enums import Feature, PriceEventKind, PropertyStatus, PropertyType


class FeedError(Exception):
    """The batch cannot be read. Nothing of it is stored."""


@dataclass(frozen=True, slots=True)
class PriceEvent:
    occurred_on: date
    kind: PriceEventKind
    price: int


@dataclass(slots=True, kw_only=True)
class ListingRecord:
    """One listing as its feed states it. `None` means unknown."""

    source_id: str
    # The MLS that issued `source_id`. Ids are unique only within one system.
    source_system: str = ""
    # `HIDDEN` means that the seller withholds consent to display the listing.
    status: PropertyStatus = PropertyStatus.ACTIVE
    type: PropertyType
    address: str | None
    is_address_withheld: bool = False
    city: str
    state: str
    zip: str
    lat: float | None = None
    lng: float | None = None
    price: int
    beds: int | None = None
    baths: float | None = None
    sqft: int | None = None
    lot_sqft: int | None = None
    year_built: int | None = None
    hoa_monthly: int | None = None
    tax_annual: int | None = None
    features: Sequence[Feature] = ()
    photos: Sequence[str] = ()
    description: str = ""
    schools: Sequence[str] = ()
    list_office: str | None = None
    price_history: Sequence[PriceEvent] = ()
    listed_at: datetime | None = None
    # Dates a new listing that has no `listed_at`.
    days_on_market: int | None = None
    updated_at: datetime | None = None


class PreparedListing(NamedTuple):
    """A record that its feed has already passed to `prepare_listing`, in another process."""

    values: tuple[object, ...]


@dataclass(frozen=True, slots=True)
class RejectedRow:
    """A row that is left out while the rest of its batch loads."""

    location: str
    reason: str
    # Without an id the row could be any listing, so its batch retires nothing.
    source_id: str | None = None

    def __str__(self) -> str:
        return f"{self.location}: {self.reason}"


@dataclass(frozen=True, slots=True)
class NextPageNotice:
    """Marks a batch as one page of a longer response, which retires nothing."""


FeedRow = ListingRecord | RejectedRow | NextPageNotice


@dataclass(frozen=True)
class ListingBatch:
    """Rows that are stored in one transaction, such as one file."""

    # Listings belong to a feed, and a complete batch retires only those of its own.
    feed_name: str
    # Polling imports each key once.
    key: str
    read_rows: Callable[[], Iterable[FeedRow | PreparedListing]]
    is_complete: bool = False


class ListingFeed(Protocol):
    def list_batches(self) -> Sequence[ListingBatch]:
        """Return the available batches, oldest first, without reading their rows."""
        ...
