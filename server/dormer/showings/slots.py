"""The rules for a showing's times. Days are those of the property's time zone."""

from collections.abc import Sequence
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dormer.core.errors import ConflictError, InvalidInputError
from dormer.core.services import get_now
from dormer.deals.dates import get_local_date

MAX_DAYS_AHEAD = 30


def normalize_slots(slots: Sequence[datetime], time_zone: str) -> list[datetime]:
    """Return the distinct `slots` in UTC. Each must be from tomorrow to MAX_DAYS_AHEAD ahead."""
    midnight = datetime.combine(get_local_date(time_zone), time.min, ZoneInfo(time_zone))
    start = midnight + timedelta(days=1)
    end = midnight + timedelta(days=MAX_DAYS_AHEAD + 1)
    for slot in slots:
        if not start <= slot < end:
            raise InvalidInputError(
                "slot_out_of_range",
                f"slot {slot.isoformat()} is not in [{start.isoformat()}, {end.isoformat()})",
                field="slots",
            )
    return list(dict.fromkeys(slot.astimezone(UTC) for slot in slots))


def select_slot(slots: Sequence[datetime], confirmed_slot: datetime | None) -> datetime:
    if confirmed_slot is None or confirmed_slot not in slots:
        raise InvalidInputError(
            "slot_not_requested",
            f"confirmedSlot {confirmed_slot} is not one of the requested slots",
            field="confirmedSlot",
        )
    if confirmed_slot < get_now():
        raise ConflictError("slot_passed", f"confirmedSlot {confirmed_slot} is in the past")
    return confirmed_slot.astimezone(UTC)


def format_slot(slot: datetime, time_zone: str) -> str:
    """Return text such as "Mon, Mar 15 at 10:00 AM EDT"."""
    local = slot.astimezone(ZoneInfo(time_zone))
    return f"{local:%a, %b} {local.day} at {local.hour % 12 or 12}:{local:%M %p %Z}"
