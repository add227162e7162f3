"""Reads a row's baths, areas and fees, converting each to the unit that Dormer stores."""

from dormer.listings.files.aliases import normalize_term
from dormer.listings.files.row import SourceRow
from dormer.listings.files.values import parse_amount, parse_decimal, parse_json

MAX_ROOM_COUNT = 500
MAX_SQFT = 2_000_000_000
MAX_FEE = 10_000_000
SQFT_PER_ACRE = 43_560
SQFT_PER_UNIT = {
    "squarefeet": 1.0,
    "sqft": 1.0,
    "squaremeters": 10.7639,
    "acre": SQFT_PER_ACRE,
    "acres": SQFT_PER_ACRE,
}
BATH_WEIGHTS = {
    "BathroomsFull": 1.0,
    "BathroomsThreeQuarter": 0.75,
    "BathroomsHalf": 0.5,
    "BathroomsOneQuarter": 0.25,
}
PAYMENTS_PER_YEAR = {
    "daily": 365,
    "weekly": 52,
    "biweekly": 26,
    "semimonthly": 24,
    "monthly": 12,
    "bimonthly": 6,
    "quarterly": 4,
    "semiannually": 2,
    "annually": 1,
    "annual": 1,
    "yearly": 1,
    "onetime": 0,
    "seasonal": 0,
    "notapplicable": 0,
    "none": 0,
}


def get_room_count(row: SourceRow, name: str) -> float | None:
    return row.get_number(name, maximum=MAX_ROOM_COUNT, parse=parse_decimal)


def parse_beds(row: SourceRow) -> int | None:
    beds = get_room_count(row, "BedroomsTotal")
    if beds is not None and not beds.is_integer():
        raise row.build_error("BedroomsTotal", "is not a whole number")
    return None if beds is None else int(beds)


def parse_baths(row: SourceRow) -> float | None:
    """Return the baths with partial ones as fractions. Feeds write 0 for unknown."""
    if total := get_room_count(row, "BathroomsTotalDecimal"):
        return total
    if "BathroomsFull" not in row.cells:
        # The last resort, because it counts a half bath as a whole one.
        return get_room_count(row, "BathroomsTotalInteger") or None
    baths = sum(weight * (get_room_count(row, name) or 0) for name, weight in BATH_WEIGHTS.items())
    # `BathroomsPartial` repeats the sum of the fractional columns.
    if row.find_name("BathroomsThreeQuarter", "BathroomsHalf", "BathroomsOneQuarter") is None:
        baths += 0.5 * (get_room_count(row, "BathroomsPartial") or 0)
    return baths or None


def get_area(row: SourceRow, name: str, sqft_per_unit: float) -> int | None:
    parse = parse_acres if sqft_per_unit == SQFT_PER_ACRE else parse_amount
    area = row.get_number(name, maximum=MAX_SQFT // sqft_per_unit, parse=parse)
    return round((area or 0) * sqft_per_unit) or None


def parse_acres(text: str) -> float:
    """Parse acres, where `1.125` is a fraction and never a grouped thousand."""
    return parse_amount(text) if "," in text else parse_decimal(text)


def parse_sqft(row: SourceRow) -> int | None:
    sqft_per_unit = row.get_lookup("LivingAreaUnits", SQFT_PER_UNIT) or 1
    return (
        get_area(row, "LivingArea", sqft_per_unit)
        or get_area(row, "AboveGradeFinishedArea", sqft_per_unit)
        or get_area(row, "BuildingAreaTotal", sqft_per_unit)
    )


def parse_lot_sqft(row: SourceRow) -> int | None:
    lot_sqft = get_area(row, "LotSizeSquareFeet", 1) or get_area(row, "LotSizeAcres", SQFT_PER_ACRE)
    if lot_sqft is None and (sqft_per_unit := row.get_lookup("LotSizeUnits", SQFT_PER_UNIT)):
        return get_area(row, "LotSizeArea", sqft_per_unit)
    return lot_sqft


def parse_hoa_monthly(row: SourceRow) -> int | None:
    """Return the monthly sum of the association fees. A fee without a frequency is monthly."""
    if "AssociationFee" not in row.cells:
        if "AssociationDetails" in row.cells:
            return row.parse_cell("AssociationDetails", parse_hoa_details)
        return None
    annual_total = 0.0
    for name in ("AssociationFee", "AssociationFee2"):
        if fee := row.get_number(name, maximum=MAX_FEE):
            payment_count = row.get_lookup(f"{name}Frequency", PAYMENTS_PER_YEAR)
            annual_total += fee * (12 if payment_count is None else payment_count)
    return round(annual_total / 12)


def parse_hoa_details(text: str) -> int | None:
    """Parse the JSON cell `{"hoa_fee_value": 490, "hoa_fee_period": "monthly"}`."""
    details = parse_json(text)
    if not isinstance(details, dict) or details.get("hoa_fee_value") is None:
        return None
    fee = parse_amount(str(details["hoa_fee_value"]))
    period = normalize_term(str(details.get("hoa_fee_period") or "monthly"))
    if period not in PAYMENTS_PER_YEAR or not 0 <= fee <= MAX_FEE:
        raise ValueError("has an invalid hoa_fee_value or hoa_fee_period")
    return round(fee * PAYMENTS_PER_YEAR[period] / 12)
