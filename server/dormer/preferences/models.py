from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import BigInteger, Double, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import Base, CreationTime, PrimaryKey, UserId
from dormer.listings.enums import Feature
from dormer.listings.features import decode_features, encode_features


class Purpose(StrEnum):
    HOME = "home"
    INVESTMENT = "investment"
    VACATION = "vacation"
    OTHER = "other"


class PreferenceSet(Base):
    """One search of a buyer. Its area is the union of `zips` and the circle."""

    __tablename__ = "preference_sets"
    __table_args__ = (
        # Batch matching probes these two for every changed listing, and a pending list would be
        # scanned on each probe.
        Index(None, "zips", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        Index(
            "ix_preference_sets_bounds",
            text("box(point(west, south), point(east, north))"),
            postgresql_using="gist",
            postgresql_where=text("radius_mi IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    buyer_id: Mapped[UserId] = mapped_column(index=True)
    name: Mapped[str]
    purpose: Mapped[Purpose]
    area_label: Mapped[str | None]
    zips: Mapped[list[str]] = mapped_column(default=list)
    center_lat: Mapped[float | None] = mapped_column(Double)
    center_lng: Mapped[float | None] = mapped_column(Double)
    radius_mi: Mapped[float | None] = mapped_column(Double)
    # The bounding box of the circle.
    south: Mapped[float | None] = mapped_column(Double)
    west: Mapped[float | None] = mapped_column(Double)
    north: Mapped[float | None] = mapped_column(Double)
    east: Mapped[float | None] = mapped_column(Double)
    price_min: Mapped[int | None]
    price_max: Mapped[int | None]
    beds_min: Mapped[int | None]
    baths_min: Mapped[float | None] = mapped_column(Double)
    types: Mapped[list[str]] = mapped_column(default=list)
    must_have_mask: Mapped[int] = mapped_column(BigInteger, default=0)
    lifestyle: Mapped[str] = mapped_column(default="")
    removed_attributes: Mapped[list[str]] = mapped_column(default=list)
    alerts_on: Mapped[bool] = mapped_column(default=True)
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime]

    @property
    def must_haves(self) -> list[Feature]:
        return decode_features(self.must_have_mask)

    @must_haves.setter
    def must_haves(self, features: list[Feature]) -> None:
        self.must_have_mask = encode_features(features)


class ChangeKind(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    DELETED = "deleted"


class PreferenceChange(Base):
    """One entry of the change log. The values are whole sets, as the API writes them."""

    __tablename__ = "preference_changes"
    __table_args__ = (Index(None, "buyer_id", "sequence"),)

    id: Mapped[PrimaryKey]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    buyer_id: Mapped[UserId]
    # Not a foreign key: the log outlives a deleted set.
    set_id: Mapped[UUID]
    set_name: Mapped[str]
    kind: Mapped[ChangeKind]
    changed_fields: Mapped[list[str]]
    old_values: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
    new_values: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
    at: Mapped[CreationTime]
