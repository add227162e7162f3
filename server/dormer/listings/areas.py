"""Tells a newcomer which cities have listings."""

from collections import defaultdict
from statistics import fmean

from sqlalchemy import select

from dormer.core.database import db
from dormer.geo import find_zip, load_zip_areas
from dormer.listings.models import ZipStatistics
from dormer.listings.schemas import ListingArea

MAX_AREA_COUNT = 20


def list_listing_areas() -> list[ListingArea]:
    """Return the cities with the most active listings, the fullest first."""
    cities: dict[tuple[str, str], dict[str, int]] = defaultdict(dict)
    for zip_code, listing_count in db.session.connection().execute(
        select(ZipStatistics.zip, ZipStatistics.listing_count)
        .where(ZipStatistics.listing_count > 0)
        .order_by(ZipStatistics.listing_count.desc(), ZipStatistics.zip)
    ):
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
