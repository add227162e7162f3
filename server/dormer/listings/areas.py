"""Tells a newcomer which cities have listings."""

import json
from collections import defaultdict
from functools import lru_cache
from statistics import fmean

from sqlalchemy import Text, cast, func, select

from dormer.core.database import db
from dormer.geo import find_zip, load_zip_areas
from dormer.listings.models import ZipStatistics
from dormer.listings.schemas import ListingArea

MAX_AREA_COUNT = 20

_select_counts_json = select(
    cast(func.json_object_agg(ZipStatistics.zip, ZipStatistics.listing_count), Text)
).where(ZipStatistics.listing_count > 0)


def list_listing_areas() -> list[ListingArea]:
    """Return the cities with the most active listings, the fullest first."""
    return _group_by_city(db.session.scalar(_select_counts_json) or "{}")


# Grouping thousands of ZIPs takes far longer than reading them, and only an import changes them.
@lru_cache(maxsize=1)
def _group_by_city(counts_json: str) -> list[ListingArea]:
    counts = sorted(json.loads(counts_json).items(), key=lambda item: (-item[1], item[0]))
    cities: dict[tuple[str, str], dict[str, int]] = defaultdict(dict)
    for zip_code, listing_count in counts:
        if area := find_zip(zip_code):
            cities[area.city, area.state][zip_code] = listing_count
    fullest = sorted(cities.items(), key=lambda item: -sum(item[1].values()))[:MAX_AREA_COUNT]
    return [build_area(city, state, counts) for (city, state), counts in fullest]


def build_area(city: str, state: str, counts_by_zip: dict[str, int]) -> ListingArea:
    areas = [load_zip_areas()[zip_code] for zip_code in counts_by_zip]
    counts = counts_by_zip.values()
    return ListingArea(
        city=city,
        state=state,
        listing_count=sum(counts),
        lat=round(fmean([area.lat for area in areas], counts), 4),
        lng=round(fmean([area.lng for area in areas], counts), 4),
        zips=list(counts_by_zip),
    )
