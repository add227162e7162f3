"""Merges a feed's price history with the prices that imports have seen."""

from collections.abc import Sequence
from datetime import date

from dormer.listings.enums import PriceEventKind
from dormer.listings.feed import PriceEvent

# `[ISO date, PriceEventKind, price]`
StoredPriceEvent = tuple[str, str, int]


def encode_price_events(events: Sequence[PriceEvent]) -> list[StoredPriceEvent]:
    return [(event.occurred_on.isoformat(), event.kind, event.price) for event in events]


def merge_price_events(
    feed_prices: Sequence[StoredPriceEvent], observed_prices: Sequence[StoredPriceEvent]
) -> list[PriceEvent]:
    """Return one history, oldest first, without the observations that the feed also states."""
    events: list[PriceEvent] = []
    for day, kind, price in sorted([*feed_prices, *observed_prices], key=lambda event: event[0]):
        event = PriceEvent(date.fromisoformat(day), PriceEventKind(kind), price)
        if not events or not is_repetition(events[-1], event):
            events.append(event)
    return events


def is_repetition(previous: PriceEvent, event: PriceEvent) -> bool:
    if previous.price != event.price:
        return False
    return event.kind in (previous.kind, PriceEventKind.PRICE_CHANGE)


def find_previous_price(events: Sequence[PriceEvent], price: int) -> int | None:
    """Return the last asking price of the current listing that differs from `price`."""
    for event in reversed(events):
        if event.kind is PriceEventKind.SOLD:
            return None
        if event.price != price:
            return event.price
        if event.kind is PriceEventKind.LISTED:
            return None
    return None
