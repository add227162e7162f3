from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from dormer.core.pagination import Page, PageQuery
from dormer.core.schemas import QueryModel, RequestModel, ResponseModel
from dormer.fit.explanation import EvidenceStatus
from dormer.fit.scorer import Strength
from dormer.listings.enums import Feature
from dormer.listings.schemas import PropertySummary
from dormer.preferences.schemas import SearchCriteria
from dormer.triage.models import TriageState


class LifestyleAttribute(ResponseModel):
    key: str
    label: str
    sign: int = Field(description="1 if the note asks for the attribute, -1 if it rules it out.")
    strength: Strength


class LifestyleEvidence(LifestyleAttribute):
    status: EvidenceStatus
    quote: str | None = Field(description="The listing's own sentence; null for a listed fact.")


class Tendency(ResponseModel):
    """A feature, or else a price band, that the buyer tends to save or to dismiss."""

    direction: Literal["saves", "dismisses"]
    feature: Feature | None = None
    price_min: int | None = None
    price_max: int | None = None


class MatchExplanation(ResponseModel):
    must_have_share: float = Field(description="From 0 to 1; worth 60 points.")
    fit: float = Field(description="From 0 to 1; worth 25 points.")
    learned_weight: float = Field(description="From 0 to 1; worth 15 points.")
    must_haves_met: list[Feature]
    must_haves_missed: list[Feature]
    lifestyle: list[LifestyleEvidence]
    lifted_by: Tendency | None = Field(description="Set if learning moved the home up the list.")


class AreaItem(ResponseModel):
    property: PropertySummary
    triage_state: TriageState | None


class MatchItem(AreaItem):
    score: int
    reasons: list[str] = Field(description="The strongest first. Empty only for a score of 0.")
    explanation: MatchExplanation
    fit_vector: str = Field(description="The listing's encoding in base64, for offline ranking.")
    fit_model_version: str


class MatchPage(Page[MatchItem]):
    total_count: int | None = Field(description="Only on the first page.")


class HardFilter(StrEnum):
    AREA = "area"
    PRICE = "price"
    BEDS = "beds"
    BATHS = "baths"
    TYPE = "type"


class PropertyMatch(MatchItem):
    is_match: bool = Field(description="Whether the home is in the set's Matched list.")
    failed_filters: list[HardFilter] = Field(description="The score is 0 if there are any.")


class PropertyMatchPath(RequestModel):
    id: UUID
    property_id: UUID


class AreaQuery(PageQuery):
    narrowed: bool = Field(default=False, description="Apply price, beds, baths and types too.")


class AreaPage(Page[AreaItem]):
    total_count: int | None = Field(description="Only on the first page.")


class MapQuery(QueryModel):
    """An omitted side of the viewport is unbounded."""

    narrowed: bool = False
    south: float = Field(default=-90, ge=-90, le=90)
    west: float = Field(default=-180, ge=-360, le=360)
    north: float = Field(default=90, ge=-90, le=90)
    east: float = Field(default=180, ge=-360, le=360)


class MapBounds(ResponseModel):
    south: float
    west: float
    north: float
    east: float


class MapPin(ResponseModel):
    property_id: UUID
    lat: float
    lng: float
    price: int
    triage_state: TriageState | None


class MapCluster(MapBounds):
    lat: float
    lng: float
    count: int


class MapView(ResponseModel):
    pins: list[MapPin]
    clusters: list[MapCluster]
    total_count: int = Field(description="The homes in the viewport.")
    bounds: MapBounds | None = Field(description="Encloses the verified homes among them.")


class PreviewRequest(SearchCriteria):
    """The editor's draft. Its area may still be missing."""

    set_id: UUID | None = Field(default=None, description="Applies what this set has learned.")


class Preview(ResponseModel):
    area_count: int = Field(description="Active listings in the area.")
    fit_count: int = Field(description="Homes that would score 60 or more; not limited to 100.")
    attributes: list[LifestyleAttribute]
    has_ignored_text: bool = Field(description="The note has text about residents, left unused.")


class Suggestion(ResponseModel):
    """An edit of one field of the set. Only the value that `field` names is set."""

    field: Literal["priceMax", "bedsMin", "bathsMin", "mustHaves"]
    additional_count: int
    price_max: int | None = None
    beds_min: int | None = None
    baths_min: float | None = None
    removed_must_have: Feature | None = None


class Discoveries(ResponseModel):
    worth_a_look: list[MatchItem] = Field(description="Homes that miss exactly one must-have.")
    suggestions: list[Suggestion]


class Learning(ResponseModel):
    tendencies: list[Tendency]
    home_count: int = Field(description="The homes that the set has learned from.")


class InteractionRequest(RequestModel):
    set_id: UUID | None = Field(default=None, description="By default, every set that it passes.")
    property_id: UUID
    kind: Literal["open"]
