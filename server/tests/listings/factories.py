import factory

from dormer.core.services import get_now, get_services
from dormer.fit.scorer import ListingInput
from dormer.listings.enums import PropertyStatus, PropertyType, ReportReason
from dormer.listings.features import encode_features
from dormer.listings.feed import ListingRecord
from dormer.listings.models import Property, Report
from tests.accounts.factories import UserFactory
from tests.factories import ModelFactory


def encode_listing(listing):
    listing_input = ListingInput(listing.description, listing.features)
    return get_services().fit_scorer.encode_listings([listing_input])[0]


class HomeFactory(factory.Factory):
    """A $400,000 three-bed house in Chicago's 60614."""

    class Meta:
        abstract = True

    source_id = factory.Sequence(lambda index: f"S{index}")
    source_system = ""
    status = PropertyStatus.ACTIVE
    type = PropertyType.HOUSE
    address = factory.Sequence(lambda index: f"{2000 + index} N Seminary Ave")
    city = "Chicago"
    state = "IL"
    zip = "60614"
    lat = 41.9227
    lng = -87.6533
    price = 400_000
    beds = 3
    baths = 2.0
    sqft = 1600
    photos = factory.List(["https://photos.example.com/front.jpg"])
    description = "A bright home on a quiet street."


class ListingRecordFactory(HomeFactory):
    class Meta:
        model = ListingRecord


class PropertyFactory(ModelFactory, HomeFactory):
    """Stored and encoded, without a queued change."""

    class Meta:
        model = Property

    class Params:
        features = ()
        encoding = factory.LazyAttribute(encode_listing)

    feed_name = "default"
    feed_status = factory.SelfAttribute("status")
    geo_verified = True
    time_zone = "America/Chicago"
    feature_mask = factory.LazyAttribute(lambda listing: encode_features(listing.features))
    listed_at = factory.LazyFunction(get_now)
    updated_at = factory.LazyFunction(get_now)
    fit_vector = factory.SelfAttribute("encoding.vector")
    fit_spans = factory.SelfAttribute("encoding.spans")
    fit_model_version = factory.SelfAttribute("encoding.model_version")


class ReportFactory(ModelFactory):
    class Meta:
        model = Report

    property_id = factory.LazyFunction(lambda: PropertyFactory().id)
    buyer_id = factory.LazyFunction(lambda: UserFactory().id)
    reason = ReportReason.WRONG_PRICE
    note = ""
