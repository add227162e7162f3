from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from dormer.core.pagination import Page
from dormer.core.schemas import RequestModel, ResponseModel
from dormer.geo import NearbyPlaceKind
from dormer.listings.enums import (
    Feature,
    PriceEventKind,
    PropertyStatus,
    PropertyType,
    ReportReason,
    SuspicionReason,
)

MAX_REPORT_NOTE_LENGTH = 500


class PropertyPath(RequestModel):
    property_id: UUID


class PropertySummary(ResponseModel):
    """What a card shows. A null fact is unknown."""

    id: UUID
    source_id: str
    status: PropertyStatus
    type: PropertyType
    address: str | None
    city: str
    state: str
    zip: str
    lat: float | None
    lng: float | None
    time_zone: str
    price: int
    previous_price: int | None
    beds: int | None
    baths: float | None
    sqft: int | None
    lot_sqft: int | None
    year_built: int | None
    hoa_monthly: int | None
    features: list[Feature]
    photos: list[str] = Field(description="URLs, or paths on this server. A card has the first 5.")
    photo_count: int
    list_office: str | None
    listed_at: datetime
    geo_verified: bool
    flagged_inaccurate: bool


class PriceHistoryEntry(ResponseModel):
    occurred_on: date
    kind: PriceEventKind
    price: int


class NearbyPlaceDetail(ResponseModel):
    kind: NearbyPlaceKind
    name: str
    distance_mi: float


class PropertyDetail(PropertySummary):
    description: str
    is_address_withheld: bool = Field(description="If true, `lat` and `lng` are approximate.")
    tax_annual: int | None
    schools: list[str]
    price_history: list[PriceHistoryEntry] = Field(description="Oldest first.")
    zip_median_price_per_sqft: int | None
    nearby_places: list[NearbyPlaceDetail]
    report_count: int
    reported_by_me: bool
    updated_at: datetime


class ReportRequest(RequestModel):
    reason: ReportReason
    note: str = Field(default="", max_length=MAX_REPORT_NOTE_LENGTH)


class ReportDetail(ResponseModel):
    id: UUID
    property_id: UUID
    reason: ReportReason
    note: str
    at: datetime


class ModerationItem(ResponseModel):
    property: PropertySummary
    report_count: int = Field(description="Open reports.")
    reports: list[ReportDetail] = Field(description="The newest 10 open reports.")
    suspicions: list[SuspicionReason]
    at: datetime = Field(description="When it was last reported, found suspicious or hidden.")


class ModerationPage(Page[ModerationItem]):
    pass


class ListingArea(ResponseModel):
    city: str
    state: str
    listing_count: int
    lat: float
    lng: float
    zips: list[str] = Field(description="The ZIPs with active listings, the fullest first.")


class ListingAreaPage(Page[ListingArea]):
    pass
