import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from dormer.core.pagination import Page
from dormer.core.schemas import RequestModel, ResponseModel
from dormer.fit.attributes import ATTRIBUTE_INDEXES
from dormer.geo import find_zip
from dormer.listings.enums import Feature, PropertyType
from dormer.preferences.models import ChangeKind, Purpose

MAX_ZIP_COUNT = 100
MAX_PRICE = 1_000_000_000


def normalize_zip(value: str) -> str:
    match = re.fullmatch(r"([0-9]{5})([- ]?[0-9]{4})?", value)
    if match is None or find_zip(match[1]) is None:
        raise PydanticCustomError("unknown_zip", "Not a known United States ZIP code")
    return match[1]


def check_attribute_key(key: str) -> str:
    if key not in ATTRIBUTE_INDEXES:
        raise PydanticCustomError("unknown_attribute", "Not the key of a lifestyle attribute")
    return key


def remove_duplicates(values: list[str]) -> list[str]:
    return list(dict.fromkeys(values))


Zip = Annotated[str, StringConstraints(max_length=10), AfterValidator(normalize_zip)]
AttributeKey = Annotated[str, StringConstraints(max_length=40), AfterValidator(check_attribute_key)]
Price = Annotated[int, Field(ge=0, le=MAX_PRICE)]
Unique = AfterValidator(remove_duplicates)


class SearchCriteria(RequestModel):
    """The fields of a set that decide its matches."""

    zips: Annotated[list[Zip], Unique] = Field(default=[], max_length=MAX_ZIP_COUNT)
    center_lat: float | None = Field(default=None, ge=-90, le=90)
    center_lng: float | None = Field(default=None, ge=-180, le=180)
    radius_mi: float | None = Field(default=None, ge=1, le=50)
    price_min: Price | None = None
    price_max: Price | None = None
    beds_min: int | None = Field(default=None, ge=0, le=20)
    baths_min: float | None = Field(default=None, ge=0, le=20)
    types: Annotated[list[PropertyType], Unique] = Field(default=[], max_length=20)
    must_haves: Annotated[list[Feature], Unique] = Field(default=[], max_length=64)
    lifestyle: str = Field(default="", max_length=500)
    removed_attributes: Annotated[list[AttributeKey], Unique] = Field(default=[], max_length=200)


class PreferenceSetRequest(SearchCriteria):
    name: str = Field(min_length=1, max_length=40)
    purpose: Purpose
    area_label: str | None = Field(default=None, max_length=120)
    alerts_on: bool = True


class CreatePreferenceSetRequest(PreferenceSetRequest):
    id: UUID | None = Field(
        default=None, description="Lets an offline client refer to the set before it is stored."
    )


class PreferenceSetPath(RequestModel):
    id: UUID


class PreferenceValues(ResponseModel):
    """Every field that the buyer edits."""

    name: str
    purpose: Purpose
    area_label: str | None
    zips: list[str]
    center_lat: float | None
    center_lng: float | None
    radius_mi: float | None
    price_min: int | None
    price_max: int | None
    beds_min: int | None
    baths_min: float | None
    types: list[PropertyType]
    must_haves: list[Feature]
    lifestyle: str
    removed_attributes: list[str]
    alerts_on: bool


class PreferenceSetResponse(PreferenceValues):
    id: UUID
    buyer_id: UUID
    version: int
    updated_at: datetime
    match_count: int = 0


class PreferenceSetPage(Page[PreferenceSetResponse]):
    pass


class PreferenceChangeResponse(ResponseModel):
    id: UUID
    set_id: UUID
    buyer_id: UUID
    set_name: str
    kind: ChangeKind
    changed_fields: list[str]
    old_values: PreferenceValues | None = Field(description="Null when the set was created.")
    new_values: PreferenceValues | None = Field(description="Null when the set was deleted.")
    at: datetime


class PreferenceChangePage(Page[PreferenceChangeResponse]):
    pass


class PreferenceCrmData(ResponseModel):
    change: PreferenceChangeResponse


class PreferenceChangedEvent(ResponseModel):
    id: UUID
    set_id: UUID
    buyer_id: UUID
    changed_fields: list[str]
