"""Reads a row's price and price history."""

from datetime import datetime

from dormer.listings.enums import PriceEventKind
from dormer.listings.feed import PriceEvent
from dormer.listings.files.aliases import index_terms, normalize_term
from dormer.listings.files.row import SourceRow
from dormer.listings.files.values import parse_amount, parse_timestamp

MAX_PRICE = 2_000_000_000
MAX_EVENT_COUNT = 30
EVENT_KINDS = index_terms(
    {
        PriceEventKind.LISTED: ("Listed for sale",),
        PriceEventKind.PRICE_CHANGE: (),
        PriceEventKind.SOLD: (),
    }
)


def get_price(row: SourceRow, name: str) -> int | None:
    return round(row.get_number(name, maximum=MAX_PRICE) or 0) or None


def parse_price(row: SourceRow) -> int:
    price = get_price(row, "ListPrice") or get_price(row, "ClosePrice")
    if price is None:
        raise row.build_error("ListPrice", "is not a price above 0")
    return price


def parse_price_history(row: SourceRow, price: int, listed_at: datetime | None) -> list[PriceEvent]:
    """Return the dated prices that the row states, oldest first."""
    if "PriceHistory" in row.cells:
        events = parse_event_list(row)
    else:
        events = build_listing_events(row, price, listed_at) + build_sale_events(row, price)
    return sorted(events, key=lambda event: event.occurred_on)[-MAX_EVENT_COUNT:]


def build_listing_events(
    row: SourceRow, price: int, listed_at: datetime | None
) -> list[PriceEvent]:
    original_price = get_price(row, "OriginalListPrice") or get_price(row, "PreviousListPrice")
    if listed_at is None or original_price is None:
        return []
    events = [PriceEvent(listed_at.date(), PriceEventKind.LISTED, original_price)]
    changed_at = row.get_timestamp("PriceChangeTimestamp")
    if changed_at is not None and original_price != price:
        events.append(PriceEvent(changed_at.date(), PriceEventKind.PRICE_CHANGE, price))
    return events


def build_sale_events(row: SourceRow, price: int) -> list[PriceEvent]:
    closed_at = row.get_timestamp("CloseDate")
    # An export of past sales has one price column, which holds the sale price.
    is_past_sale = normalize_term(row.get_text("SaleType")) == "pastsale"
    close_price = price if is_past_sale else get_price(row, "ClosePrice")
    if closed_at is None or close_price is None:
        return []
    return [PriceEvent(closed_at.date(), PriceEventKind.SOLD, close_price)]


def parse_event_list(row: SourceRow) -> list[PriceEvent]:
    """Parse `[{"date", "event", "price", "postingIsRental"}]`, newest first, without rentals."""
    events = []
    for entry in reversed(row.get_list("PriceHistory")):
        if not isinstance(entry, dict):
            raise row.build_error("PriceHistory", "is not a JSON array of objects")
        kind = EVENT_KINDS.get(normalize_term(str(entry.get("event"))))
        if kind is None or entry.get("postingIsRental") or not entry.get("price"):
            continue
        try:
            occurred_on = parse_timestamp(str(entry.get("date"))).date()
            price = parse_amount(str(entry["price"]))
        except ValueError as error:
            raise row.build_error("PriceHistory", f"has an entry that {error}") from None
        if 1 <= price <= MAX_PRICE:
            events.append(PriceEvent(occurred_on, kind, round(price)))
    return events
