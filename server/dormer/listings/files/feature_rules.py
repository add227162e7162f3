"""Derives features from RESO's flags, counts and lookups, and from an export's tags."""

from dormer.listings.enums import Feature
from dormer.listings.files.aliases import index_terms
from dormer.listings.files.row import SourceRow

FLAG_COLUMNS = {
    "GarageYN": Feature.GARAGE,
    "AttachedGarageYN": Feature.GARAGE,
    "PoolPrivateYN": Feature.POOL,
    "FireplaceYN": Feature.FIREPLACE,
    "WaterfrontYN": Feature.WATERFRONT,
    "ViewYN": Feature.VIEW,
    "BasementYN": Feature.BASEMENT,
    "SpaYN": Feature.HOT_TUB,
}
COUNT_COLUMNS = {"GarageSpaces": Feature.GARAGE, "FireplacesTotal": Feature.FIREPLACE}

# fmt: off
LOOKUP_VALUES: dict[str, dict[Feature, tuple[str, ...]]] = {
    "AccessibilityFeatures": {
        Feature.ACCESSIBLE: ("Accessible Entrance", "Accessible Bedroom", "Accessible Full Bath"),
    },
    "AssociationAmenities": {Feature.ELEVATOR: ("Elevator(s)",)},
    "Basement": {
        Feature.BASEMENT: (
            "Full", "Partial", "Finished", "Partially Finished", "Unfinished", "Daylight",
            "Walk-Out Access", "Walk-Up Access", "Yes",
        ),
    },
    "Cooling": {Feature.CENTRAL_AIR: ("CA", "Central")},
    "ExteriorFeatures": {Feature.YARD: ("Private Yard",), Feature.OUTDOOR_SPACE: ("Balcony",)},
    "Fencing": {Feature.FENCED_YARD: ("Fenced", "Back Yard", "Full", "Privacy")},
    "Flooring": {Feature.HARDWOOD_FLOORS: ("Hardwood", "Engineered Hardwood", "Wood")},
    "GreenEnergyGeneration": {Feature.SOLAR: ()},
    "InteriorFeatures": {
        Feature.ELEVATOR: (),
        Feature.OPEN_FLOOR_PLAN: (),
        Feature.WALK_IN_CLOSET: ("Walk-In Closet(s)",),
    },
    "LaundryFeatures": {Feature.IN_UNIT_LAUNDRY: ("In Unit", "Inside", "Laundry Room")},
    "Levels": {Feature.SINGLE_STORY: ("One",)},
    "LotFeatures": {Feature.YARD: ("Back Yard",), Feature.WATERFRONT: ()},
    "ParkingFeatures": {
        Feature.GARAGE: ("Heated Garage", "Garage Door Opener"),
        Feature.EV_CHARGING: ("Electric Vehicle Charging Station(s)",),
    },
    "PatioAndPorchFeatures": {
        Feature.OUTDOOR_SPACE: ("Deck", "Patio", "Terrace"),
        Feature.PORCH: ("Front Porch", "Rear Porch", "Side Porch", "Wrap Around"),
    },
    "PetsAllowed": {Feature.PETS_ALLOWED: ("Yes", "Cats OK", "Dogs OK")},
    "PoolFeatures": {Feature.POOL: ("Private",)},
    "RoomType": {Feature.HOME_OFFICE: ("Office",)},
    "Stories": {Feature.SINGLE_STORY: ("1", "1.0")},
    # Tags: every feature's own name, and the spellings of common exports.
    "Features": dict.fromkeys(Feature, ()) | {
        Feature.GARAGE: ("garage_1_or_more", "garage_2_or_more", "garage_3_or_more"),
        Feature.YARD: ("backyard", "private_backyard", "big_yard"),
        Feature.POOL: ("swimming_pool", "private_pool"),
        Feature.OUTDOOR_SPACE: ("balcony", "deck", "patio", "covered_patio", "private_courtyard"),
        Feature.IN_UNIT_LAUNDRY: ("laundry_room", "washer_dryer"),
        Feature.VIEW: ("views", "hill_or_mountain_view", "mountain_view", "water_view"),
        Feature.ACCESSIBLE: ("disability_features",),
        Feature.SOLAR: ("solar_panels", "solar_system"),
        Feature.HOME_OFFICE: ("office", "den_or_office"),
        Feature.UPDATED_KITCHEN: ("modern_kitchen",),
        Feature.OPEN_FLOOR_PLAN: ("open_concept", "open_concept_floor_plan", "open_plan"),
        Feature.HOT_TUB: ("spa_or_hot_tub",),
    },
}
# fmt: on
LOOKUP_COLUMNS = {name: index_terms(terms) for name, terms in LOOKUP_VALUES.items()}
FEATURE_COLUMNS = FLAG_COLUMNS.keys() | COUNT_COLUMNS.keys() | LOOKUP_COLUMNS.keys()

# Exports tag a home `swimming_pool` even when the only pool is the community's.
SHARED_AMENITY_TAGS = {
    "communityswimmingpool": "swimmingpool",
    "communityspaorhottub": "spaorhottub",
}
MAX_COUNT = 10_000


def parse_features(row: SourceRow) -> list[Feature]:
    features: set[Feature] = set()
    for name in sorted(FEATURE_COLUMNS & row.cells.keys()):
        if name in FLAG_COLUMNS:
            if row.get_boolean(name):
                features.add(FLAG_COLUMNS[name])
        elif name in COUNT_COLUMNS:
            if row.get_number(name, maximum=MAX_COUNT):
                features.add(COUNT_COLUMNS[name])
        else:
            terms = set(row.get_terms(name))
            terms -= {SHARED_AMENITY_TAGS[tag] for tag in terms & SHARED_AMENITY_TAGS.keys()}
            lookup = LOOKUP_COLUMNS[name]
            features.update(lookup[term] for term in terms & lookup.keys())
    if Feature.FENCED_YARD in features:
        features.add(Feature.YARD)
    return sorted(features)
