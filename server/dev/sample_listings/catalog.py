"""What each sample picture shows, and what homes cost in each sample ZIP."""

from dataclasses import dataclass

from dormer.listings.enums import PropertyType


@dataclass(frozen=True)
class Style:
    """The building in one exterior picture. `traits` are visible in it, so its home has them."""

    photo: str
    name: str
    type: PropertyType
    story_count: int
    years: tuple[int, int]
    traits: str = ""


@dataclass(frozen=True)
class Market:
    neighborhood: str
    price_per_sqft: int
    is_downtown: bool = False


def define_house(
    photo: str, name: str, story_count: int, years: tuple[int, int], traits: str
) -> Style:
    return Style(f"exterior-{photo}", name, PropertyType.HOUSE, story_count, years, traits)


# fmt: off
HOUSES = [
    define_house("bungalow-01", "bungalow", 1, (1915, 1930), "fireplace porch"),
    define_house("bungalow-02", "dormered bungalow", 2, (1912, 1928), "fireplace porch"),
    define_house("colonial-01", "white colonial", 2, (1925, 1965), "fireplace garage"),
    define_house("colonial-02", "red-brick Georgian", 2, (1905, 1940), "fireplace"),
    define_house("colonial-03", "center-hall colonial", 2, (1920, 1990), "fireplace garage"),
    define_house("colonial-04", "navy colonial", 2, (1930, 2005), "fireplace garage"),
    define_house("cottage-01", "Cape Cod cottage", 2, (1935, 1958), "fireplace garage"),
    define_house("cottage-02", "Tudor cottage", 2, (1922, 1938), "fireplace"),
    define_house("craftsman-01", "blue Craftsman", 2, (1998, 2018), "garage porch"),
    define_house("craftsman-02", "Craftsman", 2, (1908, 1926), "fireplace garage porch"),
    define_house("craftsman-03", "gabled Craftsman", 2, (2002, 2020), "garage porch"),
    define_house("craftsman-04", "two-story Craftsman", 2, (1995, 2016), "garage porch"),
    define_house("farmhouse-01", "modern farmhouse", 2, (2016, 2025), "garage porch"),
    define_house("farmhouse-02", "farmhouse", 2, (1895, 1925), "fireplace porch"),
    define_house("farmhouse-03", "charcoal farmhouse", 2, (2018, 2025), "garage porch"),
    define_house("farmhouse-04", "board-and-batten farmhouse", 2, (2012, 2024), "garage porch"),
    define_house("modern-01", "contemporary home", 2, (2012, 2025), "garage balcony"),
    define_house("modern-03", "modern home", 2, (2015, 2025), "garage balcony"),
    define_house("ranch-01", "ranch", 1, (1950, 1968), "fireplace garage porch"),
    define_house("ranch-02", "mid-century ranch", 1, (1952, 1966), "fireplace garage porch"),
    define_house("ranch-03", "Craftsman-style ranch", 1, (1985, 2012), "fireplace garage porch"),
]
CABINS = [
    define_house("cabin-01", "log cabin", 2, (1965, 2005), "fireplace porch wooded"),
    define_house("cabin-02", "A-frame", 2, (1968, 1985), "deck wooded"),
]
WATERFRONT_HOUSES = [
    define_house("lakefront-01", "waterfront home", 2, (1988, 2018), "fireplace deck waterfront"),
    define_house("lakefront-02", "waterfront lodge", 2, (1995, 2022), "fireplace deck waterfront"),
]
TOWNHOUSES = [
    Style("exterior-townhouse-01", "brick row house", PropertyType.TOWNHOUSE, 3, (1886, 1912)),
    Style("exterior-townhouse-02", "townhome", PropertyType.TOWNHOUSE, 2, (1996, 2015), "porch"),
    Style("exterior-townhouse-03", "modern townhome", PropertyType.TOWNHOUSE, 3, (2014, 2025),
          "balcony"),
]
DUPLEXES = [
    Style("exterior-duplex-01", "two-unit home", PropertyType.MULTI_FAMILY, 2, (1905, 1950),
          "porch"),
    Style("exterior-duplex-02", "side-by-side duplex", PropertyType.MULTI_FAMILY, 2, (1990, 2015),
          "garage porch"),
]
CONDOS = [
    Style("exterior-condo-01", "condo", PropertyType.CONDO, 4, (2003, 2019), "balcony"),
    Style("exterior-condo-02", "condo", PropertyType.CONDO, 5, (2012, 2025), "balcony elevator"),
    Style("exterior-condo-03", "condo", PropertyType.CONDO, 3, (1992, 2010), "balcony"),
]

FIREPLACE_ROOM_PHOTOS = ["living-room-01", "living-room-02", "living-room-04"]
LIVING_ROOM_PHOTOS = ["living-room-03", "living-room-05"]
KITCHEN_PHOTOS = ["kitchen-01", "kitchen-02", "kitchen-03", "kitchen-04"]
DINING_ROOM_PHOTOS = ["dining-room-01", "dining-room-02"]
BEDROOM_PHOTOS = ["bedroom-01", "bedroom-02", "bedroom-03", "bedroom-04"]
BATHROOM_PHOTOS = ["bathroom-01", "bathroom-02", "bathroom-03"]
OFFICE_PHOTOS = ["office-01", "office-02"]
DECK_PHOTOS = ["backyard-deck-01", "backyard-deck-02"]
POOL_PHOTO = "backyard-pool-01"

# Condos share three exteriors, so most of them lead with a room, as real ones do.
CONDO_COVER_TRAITS = {
    **dict.fromkeys(FIREPLACE_ROOM_PHOTOS, "fireplace"),
    **dict.fromkeys(KITCHEN_PHOTOS, "updatedKitchen"),
    **dict.fromkeys(OFFICE_PHOTOS, "homeOffice"),
    **dict.fromkeys(LIVING_ROOM_PHOTOS + DINING_ROOM_PHOTOS + BEDROOM_PHOTOS[:2], ""),
}

MARKETS = {
    "60605": Market("the South Loop", 320, is_downtown=True),
    "60607": Market("the West Loop", 370, is_downtown=True),
    "60608": Market("Pilsen", 225),
    "60610": Market("Old Town", 365, is_downtown=True),
    "60611": Market("Streeterville", 395, is_downtown=True),
    "60612": Market("the Near West Side", 235),
    "60613": Market("Lakeview", 310),
    "60614": Market("Lincoln Park", 375),
    "60615": Market("Hyde Park", 205),
    "60616": Market("Bridgeport", 240),
    "60618": Market("Avondale", 285),
    "60622": Market("Wicker Park", 340),
    "60639": Market("Belmont Cragin", 200),
    "60641": Market("Portage Park", 235),
    "60642": Market("Noble Square", 335),
    "60647": Market("Logan Square", 305),
    "60654": Market("River North", 390, is_downtown=True),
    "60657": Market("Lakeview", 340),
    "98102": Market("Eastlake", 610),
    "98103": Market("Wallingford", 570),
    "98105": Market("Ravenna", 560),
    "98107": Market("Ballard", 555),
    "98109": Market("Queen Anne", 600),
    "98112": Market("Madison Park", 660),
    "98115": Market("Wedgwood", 530),
    "98116": Market("West Seattle", 510),
    "98117": Market("Loyal Heights", 535),
    "98119": Market("Queen Anne", 590),
    "98122": Market("the Central District", 545),
    "98199": Market("Magnolia", 565),
    "02631": Market("Brewster", 410),
    "02633": Market("Chatham", 590),
    "02642": Market("Eastham", 420),
    "02646": Market("Harwich Port", 520),
    "02653": Market("Orleans", 480),
    "02657": Market("Provincetown", 690),
    "02666": Market("Truro", 500),
    "02667": Market("Wellfleet", 470),
}

# For the areas whose sample locations have no street.
INVENTED_STREETS = {
    "seattle": [
        "Alder Crest Ave", "Cedar Bluff Way", "Fernhill Pl", "Harbor Ridge Ave", "Hemlock Ct",
        "Madrone Ter", "Salal Way", "Trillium St", "Sound Vista Dr", "Larch Hill Ave",
    ],
    "cape_cod": [
        "Bayberry Ln", "Beach Plum Way", "Captains Row", "Cranberry Hollow Rd", "Dune Grass Ln",
        "Herring Run Rd", "Kettle Pond Way", "Old Wharf Rd", "Pitch Pine Rd", "Salt Marsh Ln",
    ],
}
OFFICES = {
    "chicago": [
        "Prairie & Pine Realty", "Six Corners Property Group", "Greystone Row Brokers",
        "Boulevard Lantern Homes", "Third Coast Residential",
    ],
    "seattle": ["Rain City Nest Realty", "Two Bridges Homes", "Soundline Property Group"],
    "cape_cod": ["Outer Bar Properties", "Shingle & Sail Realty"],
}
# fmt: on
