"""Tells a newcomer which cities have listings."""

from collections import defaultdict
from statistics import fmean

from sqlalchemy import select

from dormer.core.database import db
from dormer.geo import ZipArea, find_zip
from dormer.listings.models import ZipStatistics
from dormer.listings.schemas import ListingArea

MAX_AREA_COUNT = 20


def list_listing_areas() -> list[ListingArea]:
    """Return the cities with the most active listings, the fullest first."""
    cities: dict[tuple[str, str], dict[ZipArea, int]] = defaultdict(dict)
    for zip_code, listing_count in db.session.execute(
        select(ZipStatistics.zip, ZipStatistics.listing_count)
        .where(ZipStatistics.listing_count > 0)
        .order_by(ZipStatistics.listing_count.desc(), ZipStatistics.zip)
    ):
        if area := find_zip(zip_code):
            cities[area.city, area.state][area] = listing_count
    fullest = sorted(cities.items(), key=lambda item: -sum(item[1].values()))[:MAX_AREA_COUNT]
    return [
        ListingArea(
            city=city,
            state=state,
            listing_count=sum(counts.values()),
            lat=round(fmean([area.lat for area in counts], counts.values()), 4),
            lng=round(fmean([area.lng for area in counts], counts.values()), 4),
            zips=[area.zip for area in counts],
        )
        for (city, state), counts in fullest
    ]
