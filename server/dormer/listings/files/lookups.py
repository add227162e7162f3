"""Maps the statuses and property types of RESO and of common exports to Dormer's."""

from dormer.listings.enums import PropertyStatus, PropertyType
from dormer.listings.files.aliases import index_terms, normalize_term
from dormer.listings.files.row import SourceRow

# fmt: off
STATUSES = index_terms({
    PropertyStatus.ACTIVE: ("A", "ACT", "For Sale", "New", "Back On Market", "Price Change"),
    PropertyStatus.PENDING: (
        "P", "U", "Active Under Contract", "Under Contract", "Contingent", "Active Contingent",
        "Backup",
    ),
    PropertyStatus.SOLD: ("S", "Closed", "Recently Sold"),
    PropertyStatus.OFF_MARKET: (
        "Coming Soon", "Pre On-Market", "Hold", "Withdrawn", "Canceled", "Cancelled", "Expired",
        "Incomplete", "Delete", "Other",
    ),
})

TYPES = index_terms({
    PropertyType.HOUSE: (
        "Single Family", "Single Family Residence", "Single Family Residential",
        "Single Family Home", "SFR", "Detached", "Cabin", "Farm", "Ranch",
    ),
    PropertyType.CONDO: (
        "Condominium", "Condos", "Condo/Co-op", "Co-op", "Apartment", "Stock Cooperative",
        "Own Your Own", "Tenancy in Common",
    ),
    PropertyType.TOWNHOUSE: ("Townhome", "Townhomes", "Row House", "TWNHS"),
    PropertyType.MULTI_FAMILY: (
        "Residential Income", "Duplex", "Triplex", "Quadruplex", "Duplex/Triplex",
        "Multi-Family (2-4 Unit)", "Multi-Family (5+ Unit)",
    ),
    PropertyType.MANUFACTURED: (
        "Manufactured Home", "Manufactured House", "Manufactured In Park", "Manufactured On Land",
        "Mobile", "Mobile Home", "Mobile/Manufactured Home",
    ),
    PropertyType.LAND: ("Unimproved Land", "Vacant Land", "Lot", "Lots/Land"),
})

NOT_FOR_SALE_TYPES = {
    "residentiallease", "commerciallease", "commercialsale", "businessopportunity", "boatslip",
    "moorage", "deededparking", "parking", "timeshare",
}
# fmt: on
UNSPECIFIC_TYPES = {"residential", "resi"}
TYPE_COLUMNS = ("PropertySubType", "StructureType", "PropertyType")


def parse_status(row: SourceRow) -> PropertyStatus:
    if row.get_boolean("InternetEntireListingDisplayYN") is False:
        return PropertyStatus.HIDDEN
    if status := row.get_lookup("StandardStatus", STATUSES):
        return status
    if normalize_term(row.get_text("SaleType")) == "pastsale":
        return PropertyStatus.SOLD
    if "StandardStatus" in row.headers:
        raise row.build_error("StandardStatus", "is blank")
    return PropertyStatus.ACTIVE


def parse_type(row: SourceRow) -> PropertyType:
    """Return the most specific known type. A row that says only "Residential" is a house."""
    terms = [
        (name, normalize_term(str(row.cells[name]))) for name in TYPE_COLUMNS if name in row.cells
    ]
    for name, term in terms:
        if term in NOT_FOR_SALE_TYPES:
            raise row.build_error(name, "is not a home for sale")
    for _, term in terms:
        if term in TYPES:
            return TYPES[term]
    for name, term in terms:
        # Some exports put the architectural style in the column that others use for the type.
        if term not in UNSPECIFIC_TYPES and name != "StructureType":
            raise row.build_error(name, "is not a known property type")
    return PropertyType.HOUSE
