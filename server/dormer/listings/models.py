from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Double,
    ForeignKey,
    Index,
    String,
    UniqueConstraint,
    literal_column,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import Base, CreationTime, PrimaryKey, UserId
from dormer.listings.enums import (
    Feature,
    PropertyStatus,
    PropertyType,
    ReportReason,
    SuspicionReason,
)
from dormer.listings.features import decode_features
from dormer.listings.price_history import StoredPriceEvent

ZipCode = String(5, collation="C")


class Property(Base):
    """One home. It keeps its id when it is relisted under another `source_id`."""

    __tablename__ = "properties"
    __table_args__ = (
        UniqueConstraint("source_id", "source_system", "feed_name"),
        Index(
            "ix_properties_active_zip",
            "zip",
            postgresql_include=[
                *("id", "listed_at", "price", "beds", "baths", "type", "lat", "lng"),
                *("geo_verified", "feature_mask", "fit_vector", "sqft"),
            ],
            postgresql_where=text("status = 'active'"),
        ),
        Index(
            "ix_properties_active_unverified_location",
            "lat",
            "lng",
            postgresql_where=text("status = 'active' AND NOT geo_verified"),
        ),
        Index(
            "ix_properties_unmatchable",
            "id",
            postgresql_where=text("status <> 'active' OR NOT geo_verified"),
        ),
        Index(None, "address_key"),
        Index(None, "fit_model_version"),
        Index(None, "hidden_at", postgresql_where=text("hidden_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    feed_name: Mapped[str]
    source_system: Mapped[str]
    source_id: Mapped[str]
    # `feed_status`, or `HIDDEN` while an operator's `hidden_at` is set.
    status: Mapped[PropertyStatus]
    feed_status: Mapped[PropertyStatus]
    hidden_at: Mapped[datetime | None]
    type: Mapped[PropertyType]

    # Where the seller withholds the address, it is null and the coordinates are rounded.
    address: Mapped[str | None]
    address_key: Mapped[bytes | None]
    is_address_withheld: Mapped[bool] = mapped_column(default=False)
    city: Mapped[str]
    state: Mapped[str]
    # Empty if the feed gives only coordinates.
    zip: Mapped[str] = mapped_column(ZipCode)
    lat: Mapped[float | None] = mapped_column(Double)
    lng: Mapped[float | None] = mapped_column(Double)
    geo_verified: Mapped[bool]
    time_zone: Mapped[str]

    price: Mapped[int]
    previous_price: Mapped[int | None]
    beds: Mapped[int | None]
    baths: Mapped[float | None] = mapped_column(Double)
    sqft: Mapped[int | None]
    lot_sqft: Mapped[int | None]
    year_built: Mapped[int | None]
    hoa_monthly: Mapped[int | None]
    tax_annual: Mapped[int | None]
    feature_mask: Mapped[int] = mapped_column(BigInteger)
    listed_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    # All three are null until the listing is encoded.
    fit_vector: Mapped[bytes | None]
    fit_spans: Mapped[bytes | None]
    fit_model_version: Mapped[str | None]

    list_office: Mapped[str | None]
    photos: Mapped[list[str]]
    description: Mapped[str]
    schools: Mapped[list[str]] = mapped_column(default=list)
    # The history that the feed states, and the prices that imports have seen.
    feed_prices: Mapped[list[StoredPriceEvent]] = mapped_column(JSONB, default=list)
    observed_prices: Mapped[list[StoredPriceEvent]] = mapped_column(JSONB, default=list)

    @property
    def features(self) -> list[Feature]:
        return decode_features(self.feature_mask)


# A bound parameter would keep a prepared statement from using the partial indexes.
IS_ACTIVE = Property.status == literal_column("'active'")


class ListingChange(Base):
    """A listing that matching has yet to see. Both previous values are null for a new one."""

    __tablename__ = "listing_changes"

    # Not a foreign key: properties are never deleted, and the checks are a tenth of an upsert.
    property_id: Mapped[UUID] = mapped_column(primary_key=True)
    previous_price: Mapped[int | None]
    previous_status: Mapped[PropertyStatus | None]
    created_at: Mapped[CreationTime]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(
            "uq_reports_open",
            "property_id",
            "buyer_id",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
        Index(None, "buyer_id"),
    )

    id: Mapped[PrimaryKey]
    property_id: Mapped[UUID] = mapped_column(ForeignKey(Property.id, ondelete="CASCADE"))
    buyer_id: Mapped[UserId]
    reason: Mapped[ReportReason]
    note: Mapped[str]
    at: Mapped[CreationTime]
    closed_at: Mapped[datetime | None]


class Suspicion(Base):
    """A fault that the import suspects. A closed one reopens only if `evidence` changes."""

    __tablename__ = "suspicions"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey(Property.id, ondelete="CASCADE"), primary_key=True
    )
    reason: Mapped[SuspicionReason] = mapped_column(primary_key=True)
    # The value that raised it, such as the price.
    evidence: Mapped[str]
    at: Mapped[CreationTime]
    closed_at: Mapped[datetime | None]


class ZipStatistics(Base):
    """Figures about the active listings of one ZIP, recomputed after each change to them."""

    __tablename__ = "zip_statistics"
    __table_args__ = (Index("ix_zip_statistics_stale", "zip", postgresql_where=text("is_stale")),)

    zip: Mapped[str] = mapped_column(ZipCode, primary_key=True)
    is_stale: Mapped[bool]
    listing_count: Mapped[int] = mapped_column(server_default="0")
    # Both leave out land, and are null while the ZIP has too few homes.
    median_price: Mapped[int | None]
    median_price_per_sqft: Mapped[float | None] = mapped_column(Double)


class ImportedBatch(Base):
    """A batch that polling has stored or refused."""

    __tablename__ = "imported_batches"

    feed_name: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    outcome: Mapped[str]
    at: Mapped[CreationTime]
