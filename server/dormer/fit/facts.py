"""Turns a listing's structured fields into evidence, so that a short description loses nothing."""

import numpy as np
from numpy.typing import NDArray

from dormer.fit.attributes import ATTRIBUTE_INDEXES
from dormer.fit.scorer import ATTRIBUTE_COUNT, ListingInput

SQFT_PER_ACRE = 43_560
# Fixed, because a stored vector must not depend on the day it was encoded.
MIN_NEW_CONSTRUCTION_YEAR = 2022
MIN_RECENT_YEAR = 2015
MAX_HISTORIC_YEAR = 1939

# 1 and -1 state an attribute or its opposite. Smaller values move the fit but are never shown.
FEATURE_EVIDENCE: dict[str, dict[str, float]] = {
    "accessible": {"accessible": 1},
    "basement": {"basement": 1},
    "centralAir": {"air_conditioning": 1},
    "elevator": {"elevator": 1},
    "evCharging": {"ev_charging": 1},
    "fencedYard": {"fenced_yard": 1},
    "fireplace": {"fireplace": 1},
    "garage": {"garage": 1},
    "hardwoodFloors": {"hard_floors": 1, "hardwood": 1},
    "homeOffice": {"home_office": 1},
    "hotTub": {"hot_tub": 1},
    "inUnitLaundry": {"laundry": 1},
    "openFloorPlan": {"open_plan": 1},
    "outdoorSpace": {"patio_deck": 1},
    "petsAllowed": {"pets_allowed": 1},
    "pool": {"private_pool": 0.5, "community_pool": 0.25},
    "porch": {"porch": 1},
    "singleStory": {"single_level": 1},
    "solar": {"solar": 1},
    "updatedKitchen": {"chef_kitchen": 0.7},
    "view": {"scenic_view": 1},
    "walkInCloset": {"walk_in_closet": 1},
    "waterfront": {"waterfront": 1},
    "yard": {"large_yard": 0.3},
}

TYPE_EVIDENCE: dict[str, dict[str, float]] = {
    "house": {"condo": -1, "townhouse": -1},
    "condo": {"condo": 1},
    "townhouse": {"condo": 1, "townhouse": 1},
    "multiFamily": {"multi_unit": 1},
    "manufactured": {"manufactured": 1},
    "land": {"buildable_land": 1},
}


def encode_facts(listing: ListingInput) -> NDArray[np.float32]:
    """Return the signed evidence of listing's structured fields, one value per attribute."""
    evidence = _collect_numeric_evidence(listing)
    evidence |= TYPE_EVIDENCE.get(listing.property_type or "", {})
    for feature in listing.features:
        evidence = FEATURE_EVIDENCE[feature] | evidence
    facts = np.zeros(ATTRIBUTE_COUNT, np.float32)
    for key, value in evidence.items():
        facts[ATTRIBUTE_INDEXES[key]] = value
    return facts


def _collect_numeric_evidence(listing: ListingInput) -> dict[str, float]:
    evidence: dict[str, float] = {}
    if listing.beds is not None and listing.beds != 3:
        evidence["many_bedrooms"] = 1 if listing.beds > 3 else -1
    if listing.hoa_fee is not None:
        # Some feeds write 0 for an unknown fee.
        evidence["hoa"] = 1 if listing.hoa_fee > 0 else -0.5
    if listing.year_built:
        if listing.year_built >= MIN_RECENT_YEAR:
            is_new = listing.year_built >= MIN_NEW_CONSTRUCTION_YEAR
            evidence["new_construction"] = 1 if is_new else 0.5
        else:
            evidence["new_construction"] = -1
        if listing.year_built <= MAX_HISTORIC_YEAR:
            evidence["historic"] = 0.6
    # A condo's lot size is that of the whole complex.
    if listing.lot_size_sqft and listing.property_type not in ("condo", "townhouse"):
        if listing.lot_size_sqft >= SQFT_PER_ACRE:
            evidence["acreage"] = 1
        if listing.lot_size_sqft >= SQFT_PER_ACRE / 4:
            evidence["large_yard"] = 0.7
    return evidence
