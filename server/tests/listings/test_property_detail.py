from uuid import uuid4

import pytest

from dormer.accounts.models import Role
from dormer.core.database import db
from dormer.listings.enums import Feature, ModerationAction
from dormer.listings.models import ZipStatistics
from dormer.listings.moderation import moderate_property
from dormer.listings.summaries import load_summaries
from tests.accounts.factories import UserFactory
from tests.listings.factories import PropertyFactory

pytestmark = pytest.mark.usefixtures("app")

PHOTOS = [f"https://photos.example.com/{index}.jpg" for index in range(8)]


def create_hidden_listing():
    listing = PropertyFactory()
    moderate_property(listing.id, ModerationAction.HIDE)
    db.session.commit()
    return listing


def test_detail_has_facts_and_every_photo(buyer_client):
    listing = PropertyFactory(photos=PHOTOS, baths=2.5, features=[Feature.POOL, Feature.GARAGE])

    detail = buyer_client.get(f"/properties/{listing.id}").json

    assert (detail["photos"], detail["baths"]) == (PHOTOS, 2.5)
    assert detail["features"] == ["garage", "pool"]


def test_summary_has_first_photos_and_total_count():
    listing = PropertyFactory(photos=PHOTOS)

    summary = load_summaries([listing.id])[listing.id]

    assert (summary.photos, summary.photo_count) == (PHOTOS[:5], 8)


def test_detail_takes_one_query_besides_the_session(buyer_client):
    assert buyer_client.get(f"/properties/{PropertyFactory().id}").query_count == 2


def test_unknown_id_is_not_found(buyer_client):
    response = buyer_client.get(f"/properties/{uuid4()}")

    assert (response.status_code, response.json["code"]) == (404, "property_not_found")


def test_detail_has_zip_median(buyer_client):
    db.session.add(ZipStatistics(zip="60614", is_stale=False, median_price_per_sqft=312.4))
    listing = PropertyFactory()

    assert buyer_client.get(f"/properties/{listing.id}").json["zipMedianPricePerSqft"] == 312


def test_verified_home_has_nearby_places(buyer_client):
    places = buyer_client.get(f"/properties/{PropertyFactory().id}").json["nearbyPlaces"]

    assert "station" in {place["kind"] for place in places}


def test_unverified_home_has_no_nearby_places(buyer_client):
    listing = PropertyFactory(geo_verified=False)

    assert buyer_client.get(f"/properties/{listing.id}").json["nearbyPlaces"] == []


def test_hidden_listing_shows_a_buyer_no_photos_or_text(buyer_client):
    detail = buyer_client.get(f"/properties/{create_hidden_listing().id}").json

    assert (detail["status"], detail["photos"], detail["description"]) == ("hidden", [], "")


def test_hidden_listing_stays_whole_for_an_operator(sign_in):
    listing = create_hidden_listing()

    detail = sign_in(UserFactory(role=Role.OPERATOR)).get(f"/properties/{listing.id}").json

    assert (detail["photos"], detail["description"]) == (listing.photos, listing.description)


def test_card_of_a_hidden_listing_shows_a_buyer_no_photos(buyer_client):
    buyer_client.put(f"/triage/{create_hidden_listing().id}", {"state": "saved"})

    card = buyer_client.get("/triage").json["items"][0]["property"]

    assert (card["photos"], card["photoCount"]) == ([], 0)


def test_card_of_a_hidden_listing_keeps_its_photos_for_an_operator(sign_in):
    listing = create_hidden_listing()

    page = sign_in(UserFactory(role=Role.OPERATOR)).get("/admin/reports?hidden=true").json

    assert page["items"][0]["property"]["photos"] == listing.photos
