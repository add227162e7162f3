"""Reads a row's street address, city, state, ZIP and coordinates."""

import re
from string import capwords

from dormer.geo import find_zip
from dormer.listings.files.row import SourceRow
from dormer.listings.files.values import parse_decimal

# Five digits with any +4 suffix, or fewer where a spreadsheet dropped leading zeros.
# A ZIP that a spreadsheet formatted with a thousands separator: `92,648`.
GROUPED_ZIP_PATTERN = re.compile(r"^(\d{1,2})[,. ](\d{3})$", re.A)
ZIP_PATTERN = re.compile(r"(\d{5})(?:[-\s]?\d{4}|-\d{0,3}|\.0+)?|(\d{3,4})(?:-?\d{4}|\.0+)?", re.A)
UNIT_PATTERN = re.compile(r"(#|apt\b|unit\b|ste\b|suite\b|lot\b)", re.IGNORECASE)
STREET_COLUMNS = (
    "StreetNumber",
    "StreetDirPrefix",
    "StreetName",
    "StreetSuffix",
    "StreetDirSuffix",
)
MAX_CITY_CODE_LENGTH = 4


def parse_zip(row: SourceRow) -> str:
    """Return the five-digit ZIP, or an empty string for a row that has only coordinates."""
    text = row.get_text("PostalCode").removeprefix("'")
    if not text and "Latitude" in row.cells:
        return ""
    match = ZIP_PATTERN.fullmatch(GROUPED_ZIP_PATTERN.sub(r"\1\2", text))
    if match is None:
        raise row.build_error("PostalCode", "is not a US ZIP code")
    if match[1]:
        return match[1]
    area = find_zip(match[2].zfill(5))
    if area is None or area.state != row.get_text("StateOrProvince").upper():
        raise row.build_error("PostalCode", "is too short, and the state does not complete it")
    return area.zip


def parse_city_and_state(row: SourceRow, zip_code: str) -> tuple[str, str]:
    """Return the row's city and state, or the ZIP's where it has none or an MLS's local code."""
    city, state = row.get_text("City"), row.get_text("StateOrProvince").upper()
    area = find_zip(zip_code)
    if len(state) != 2:
        if area is None:
            raise row.build_error("StateOrProvince", "is not a two-letter state")
        state = area.state
    is_city_code = city.isupper() and len(city) <= MAX_CITY_CODE_LENGTH
    if area is not None and (not city or is_city_code):
        city = area.city
    if not city:
        raise row.build_error("City", "is blank, and the ZIP code is unknown")
    return capwords(city) if city.isupper() or city.islower() else city, state


def parse_address(row: SourceRow) -> str | None:
    """Return the street address with its unit, without city, state and ZIP."""
    if address := row.get_text("UnparsedAddress"):
        if "," in address:
            address = remove_locality(address, row.get_text("City"))
    else:
        address = " ".join(filter(None, map(row.get_text, STREET_COLUMNS)))
    unit = row.get_text("UnitNumber")
    if address and unit and not has_unit(address, unit):
        address += f" {unit}" if UNIT_PATTERN.match(unit) else f" #{unit}"
    return address or None


def remove_locality(address: str, city: str) -> str:
    """Cut `, Chicago, IL 60614` from the end of `address`, keeping a part such as `, Unit 2`."""
    street, *parts = (part.strip() for part in address.split(","))
    for part in parts:
        is_locality = (
            part.lower().startswith(city.lower()) if city else not UNIT_PATTERN.match(part)
        )
        if is_locality or re.fullmatch(r"[A-Z]{2}( [\d-]+)?", part):
            break
        street += f" {part}"
    return street


def has_unit(address: str, unit: str) -> bool:
    return address.split()[-1].lstrip("#").lower() == unit.split()[-1].lstrip("#").lower()


def parse_coordinates(row: SourceRow) -> tuple[float, float] | tuple[None, None]:
    """Return the coordinates. Feeds write 0 for unknown ones."""
    lat = row.get_number("Latitude", minimum=-90, maximum=90, parse=parse_decimal)
    lng = row.get_number("Longitude", minimum=-180, maximum=180, parse=parse_decimal)
    return (lat, lng) if lat and lng else (None, None)
