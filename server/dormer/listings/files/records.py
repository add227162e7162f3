"""Turns one row of a file into a listing, or into the reason why it is rejected."""

import re

from dormer.listings.addresses import build_address_key
from dormer.listings.feed import ListingRecord, RejectedRow
from dormer.listings.files import locations, lookups, measurements, prices
from dormer.listings.files.feature_rules import parse_features
from dormer.listings.files.photos import parse_photos
from dormer.listings.files.row import MAX_TEXT_LENGTH, RowError, SourceRow
from dormer.listings.files.values import clean_text

MAX_DESCRIPTION_LENGTH = 4000
MAX_SCHOOL_COUNT = 5
MIN_YEAR_BUILT = 1500
MAX_YEAR_BUILT = 2200
MAX_DAYS_ON_MARKET = 36_500
ID_COLUMNS = ("ListingKey", "ListingId", "ListingKeyNumeric")
LISTED_AT_COLUMNS = (
    "OnMarketTimestamp",
    "OnMarketDate",
    "ListingContractDate",
    "OriginalEntryTimestamp",
)
SCHOOL_COLUMNS = ("ElementarySchool", "MiddleOrJuniorSchool", "HighSchool")
# A numeric id after a spreadsheet formatted it: `1,070,769` or `1070769.0`.
FORMATTED_NUMBER_PATTERN = re.compile(r"(\d{1,3}(?:[, ]\d{3})+|\d+(?=\.0))(?:\.0+)?")
# How a spreadsheet writes a long numeric id after rounding it.
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d[.,]\d+E\+\d+", re.IGNORECASE)


def parse_row(row: SourceRow) -> ListingRecord | RejectedRow:
    source_id = None
    try:
        source_id = parse_source_id(row)
        return build_record(row, source_id)
    except RowError as error:
        return RejectedRow(row.location, str(error), source_id)


def is_address_withheld(row: SourceRow) -> bool:
    return (
        row.get_boolean("InternetAddressDisplayYN") is False
        or row.get_boolean("AddressUndisclosedYN") is True
    )


def parse_source_id(row: SourceRow) -> str:
    """Return the row's id, or one derived from its address where it has none."""
    if name := row.find_name(*ID_COLUMNS):
        source_id = row.get_text(name)
        if SCIENTIFIC_NOTATION_PATTERN.fullmatch(source_id):
            raise row.build_error(name, "was rounded by a spreadsheet; format the column as text")
        number = FORMATTED_NUMBER_PATTERN.fullmatch(source_id)
        return "".join(filter(str.isdecimal, number[1])) if number else source_id
    if is_address_withheld(row):
        # The id is public, and one derived from the address would reveal it.
        raise row.build_error("ListingId", "is blank, and the street address is withheld")
    address_key = build_address_key(locations.parse_address(row), locations.parse_zip(row))
    if address_key is None:
        raise row.build_error("ListingId", "is blank, and no street address identifies the home")
    return f"address-{address_key.hex()}"


def build_record(row: SourceRow, source_id: str) -> ListingRecord:
    price = prices.parse_price(row)
    zip_code = locations.parse_zip(row)
    city, state = locations.parse_city_and_state(row, zip_code)
    lat, lng = locations.parse_coordinates(row)
    listed_at = row.get_timestamp(*LISTED_AT_COLUMNS)
    days_on_market = row.get_number("DaysOnMarket", maximum=MAX_DAYS_ON_MARKET)
    return ListingRecord(
        source_id=source_id,
        source_system=row.get_text("OriginatingSystemName"),
        status=lookups.parse_status(row),
        type=lookups.parse_type(row),
        address=locations.parse_address(row),
        is_address_withheld=is_address_withheld(row),
        city=city,
        state=state,
        zip=zip_code,
        lat=lat,
        lng=lng,
        price=price,
        beds=measurements.parse_beds(row),
        baths=measurements.parse_baths(row),
        sqft=measurements.parse_sqft(row),
        lot_sqft=measurements.parse_lot_sqft(row),
        year_built=parse_year_built(row),
        hoa_monthly=measurements.parse_hoa_monthly(row),
        tax_annual=prices.get_price(row, "TaxAnnualAmount"),
        features=parse_features(row),
        photos=parse_photos(row),
        description=parse_description(row),
        schools=parse_schools(row),
        list_office=row.get_text("ListOfficeName") or None,
        price_history=prices.parse_price_history(row, price, listed_at),
        listed_at=listed_at,
        days_on_market=None if days_on_market is None else int(days_on_market),
        updated_at=row.get_timestamp("ModificationTimestamp"),
    )


def parse_year_built(row: SourceRow) -> int | None:
    """Feeds write 0 or 9999 for an unknown year, so any implausible year is unknown."""
    year = row.get_number("YearBuilt", maximum=9999) or 0
    return int(year) if MIN_YEAR_BUILT <= year <= MAX_YEAR_BUILT else None


def parse_description(row: SourceRow) -> str:
    description = str(row.cells.get("PublicRemarks", ""))
    return description.replace("\r\n", "\n").replace("\r", "\n")[:MAX_DESCRIPTION_LENGTH]


def parse_schools(row: SourceRow) -> list[str]:
    names = [row.get_text(name) for name in SCHOOL_COLUMNS if name in row.cells]
    for school in row.get_list("Schools"):
        name = school.get("name") if isinstance(school, dict) else school
        names.append(clean_text(name)[:MAX_TEXT_LENGTH])
    return list(dict.fromkeys(filter(None, names)))[:MAX_SCHOOL_COUNT]
