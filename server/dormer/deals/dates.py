from datetime import date
from zoneinfo import ZoneInfo

from dormer.core.services import get_now


def get_local_date(time_zone: str) -> date:
    return get_now().astimezone(ZoneInfo(time_zone)).date()
