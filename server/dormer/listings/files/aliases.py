"""The alias table: every column name that the import reads, under its RESO name.

A column that is not listed here is dropped as its row is read, which keeps private fields
such as `PrivateRemarks` and `OwnerPhone` out of the database.
"""

import re
from collections.abc import Iterable, Mapping
from functools import lru_cache
from typing import TypeVar

Key = TypeVar("Key", bound=str)

NON_ALPHANUMERIC_PATTERN = re.compile(r"[^a-z0-9]")

# `Features`, `PriceHistory`, `Schools`, `SaleType`, `AssociationDetails`, `AddressUndisclosedYN`
# and `BathroomsTotalDecimal` are not in the RESO Data Dictionary.
COLUMN_ALIASES: dict[str, tuple[str, ...]] = {
    "ListingKey": ("source id", "zpid", "property id"),
    "ListingId": ("MLS#", "MLS number", "MLS id", "id"),
    "ListingKeyNumeric": (),
    "OriginatingSystemName": ("source",),
    "StandardStatus": ("status", "home status", "listing status"),
    "SaleType": (),
    "PropertyType": ("type", "home type"),
    "PropertySubType": (),
    "StructureType": ("style",),
    "UnparsedAddress": ("address", "street", "street address", "full street line"),
    "StreetNumber": (),
    "StreetDirPrefix": (),
    "StreetName": (),
    "StreetSuffix": (),
    "StreetDirSuffix": (),
    "UnitNumber": ("unit",),
    "City": (),
    "StateOrProvince": ("state",),
    "PostalCode": ("ZIP", "ZIP code", "ZIP or postal code"),
    "Latitude": ("lat",),
    "Longitude": ("lng", "lon", "long"),
    "ListPrice": ("price", "listing price", "asking price"),
    "OriginalListPrice": (),
    "PreviousListPrice": (),
    "PriceChangeTimestamp": (),
    "ClosePrice": ("sold price",),
    "CloseDate": ("sold date", "last sold date", "date sold string"),
    "PriceHistory": (),
    "BedroomsTotal": ("beds", "bedrooms"),
    "BathroomsTotalDecimal": ("baths", "bathrooms"),
    "BathroomsFull": ("full baths",),
    "BathroomsThreeQuarter": (),
    "BathroomsHalf": ("half baths",),
    "BathroomsOneQuarter": (),
    "BathroomsPartial": (),
    "BathroomsTotalInteger": (),
    "LivingArea": ("sqft", "square feet", "square footage"),
    "AboveGradeFinishedArea": (),
    "BuildingAreaTotal": (),
    "LivingAreaUnits": (),
    "LotSizeSquareFeet": ("lot size", "lot sqft"),
    "LotSizeAcres": ("acres",),
    "LotSizeArea": ("lot area value",),
    "LotSizeUnits": ("lot area units",),
    "YearBuilt": (),
    "PublicRemarks": ("description", "text"),
    "OnMarketTimestamp": ("listed at",),
    "OnMarketDate": ("list date",),
    "ListingContractDate": (),
    "OriginalEntryTimestamp": (),
    "DaysOnMarket": ("days on MLS",),
    "ModificationTimestamp": ("updated at",),
    "Media": ("photos", "photo URLs", "primary photo"),
    "AssociationFee": ("HOA", "HOA per month", "HOA fee", "HOA monthly"),
    "AssociationFeeFrequency": (),
    "AssociationFee2": (),
    "AssociationFee2Frequency": (),
    "AssociationDetails": ("HOA details",),
    "TaxAnnualAmount": ("tax annual", "annual tax"),
    "ElementarySchool": (),
    "MiddleOrJuniorSchool": (),
    "HighSchool": (),
    "Schools": (),
    "ListOfficeName": ("list office", "office name", "broker name"),
    "InternetEntireListingDisplayYN": (),
    "InternetAddressDisplayYN": (),
    "AddressUndisclosedYN": ("is undisclosed address",),
    "Features": ("tags", "raw tags"),
}


@lru_cache(maxsize=4096)
def normalize_term(term: str) -> str:
    """Reduce a header or lookup value to lower-case letters and digits."""
    return NON_ALPHANUMERIC_PATTERN.sub("", term.lower())


def index_terms(aliases: Mapping[Key, Iterable[str]]) -> dict[str, Key]:
    """Map each normalized key and each of its aliases to the key."""
    return {normalize_term(term): key for key, terms in aliases.items() for term in (key, *terms)}
