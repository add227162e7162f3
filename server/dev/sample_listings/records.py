"""Turns a sample home into the listing that a feed would send."""

from datetime import datetime, timedelta
from random import Random

from dev.sample_listings.catalog import OFFICES
from dev.sample_listings.descriptions import write_description
from dev.sample_listings.homes import Home
from dev.sample_listings.photos import choose_photos
from dormer.geo import load_zip_areas
from dormer.listings.enums import Feature, PriceEventKind, PropertyType
from dormer.listings.feed import ListingRecord, PriceEvent

TAX_RATES = {"chicago": 0.0175, "seattle": 0.0088, "cape_cod": 0.0062}
HOA_PER_SQFT = {PropertyType.CONDO: (0.22, 0.48), PropertyType.TOWNHOUSE: (0.06, 0.16)}
ANNUAL_APPRECIATION = 1.04
DAYS_BEFORE_PRICE_CUT = 14


def build_record(
    random: Random, home: Home, source_id: str, listed_at: datetime, now: datetime
) -> ListingRecord:
    location, home_type = home.location, home.style.type
    zip_area = load_zip_areas()[location.zip]
    unit = f" #{home.floor}{random.choice('ABCDEF')}" if home_type is PropertyType.CONDO else ""
    hoa_range = HOA_PER_SQFT.get(home_type)
    lot_scale = 6 if location.area == "cape_cod" else 1
    return ListingRecord(
        source_id=source_id,
        type=home_type,
        address=location.street_address + unit,
        city=zip_area.city,
        state=zip_area.state,
        zip=location.zip,
        lat=location.lat,
        lng=location.lng,
        price=home.price,
        beds=home.beds,
        baths=home.baths,
        sqft=home.sqft,
        lot_sqft=None if hoa_range else random.randrange(3125, 6900, 125) * lot_scale,
        year_built=home.year_built,
        hoa_monthly=round(home.sqft * random.uniform(*hoa_range)) if hoa_range else 0,
        tax_annual=round(home.price * TAX_RATES[location.area] * random.uniform(0.85, 1.1)),
        features=[feature for feature in Feature if feature in home.traits],
        photos=choose_photos(random, home),
        description=write_description(random, home),
        list_office=random.choice(OFFICES[location.area]),
        price_history=[
            *create_past_sales(random, home, listed_at),
            *create_asking_prices(random, home, listed_at, now),
        ],
        listed_at=listed_at,
        updated_at=max(listed_at, now - timedelta(hours=random.uniform(1, 60))),
    )


def create_past_sales(random: Random, home: Home, listed_at: datetime) -> list[PriceEvent]:
    events = []
    for age_years in (random.uniform(11, 17), random.uniform(4, 9)):
        sold_on = (listed_at - timedelta(days=365 * age_years)).date()
        if sold_on.year >= home.year_built and random.random() < 0.8:
            price = home.price / ANNUAL_APPRECIATION**age_years * random.uniform(0.93, 1.04)
            events.append(PriceEvent(sold_on, PriceEventKind.SOLD, int(round(price, -3))))
    return events


def create_asking_prices(
    random: Random, home: Home, listed_at: datetime, now: datetime
) -> list[PriceEvent]:
    """The longer a home has been listed, the more price cuts lead to its current price."""
    age_days = (now - listed_at).days
    cut_count = min(random.choice([0, 0, 1, 1, 2]), age_days // DAYS_BEFORE_PRICE_CUT)
    cut = max(5000, round(home.price * random.uniform(0.02, 0.045) / 5000) * 5000)
    return [
        PriceEvent(
            (listed_at + timedelta(days=index * age_days / (cut_count + 0.6))).date(),
            PriceEventKind.PRICE_CHANGE if index else PriceEventKind.LISTED,
            home.price + cut * (cut_count - index),
        )
        for index in range(cut_count + 1)
    ]
