from dataclasses import replace

from dormer.core.pagination import PageQuery
from dormer.listings.enums import ModerationAction, PropertyStatus, PropertyType
from dormer.listings.moderation import list_moderation_queue, moderate_property
from tests.listings.factories import ListingRecordFactory
from tests.listings.queries import get_listing

NEIGHBORS = ListingRecordFactory.build_batch(5)
CHEAP = ListingRecordFactory(source_id="cheap", price=40_000)


def get_suspicions():
    items = list_moderation_queue(PageQuery()).items
    return {item.property.source_id: item.suspicions for item in items}


def test_ordinary_listings_are_not_suspicious(import_rows):
    import_rows(*NEIGHBORS, ListingRecordFactory(lat=None, lng=None))

    assert get_suspicions() == {}


def test_outlying_price_is_queued_and_stays_visible(import_rows):
    import_rows(*NEIGHBORS, CHEAP)

    assert get_suspicions() == {"cheap": ["priceOutlier"]}
    assert get_listing("cheap").status is PropertyStatus.ACTIVE


def test_outlying_price_is_found_without_square_feet(import_rows):
    import_rows(*NEIGHBORS, replace(CHEAP, price=4000, sqft=None))

    assert get_suspicions() == {"cheap": ["priceOutlier"]}


def test_cheap_land_is_not_suspicious(import_rows):
    import_rows(*NEIGHBORS, replace(CHEAP, type=PropertyType.LAND))

    assert get_suspicions() == {}


def test_both_listings_at_one_address_are_queued(import_rows):
    import_rows(*(ListingRecordFactory(source_id=name, address="1 Elm St") for name in "AB"))

    assert get_suspicions() == {"A": ["duplicateAddress"], "B": ["duplicateAddress"]}


def test_point_outside_the_zip_is_queued(import_rows):
    import_rows(ListingRecordFactory(source_id="A", lat=41.5))

    assert get_suspicions() == {"A": ["outsideZip"]}


def test_corrected_listing_leaves_the_queue(import_rows):
    import_rows(*NEIGHBORS, CHEAP)

    import_rows(replace(CHEAP, price=400_000))

    assert get_suspicions() == {}


def test_cleared_suspicion_stays_closed(import_rows):
    import_rows(*NEIGHBORS, CHEAP)
    moderate_property(get_listing("cheap").id, ModerationAction.CLEAR)

    import_rows(replace(CHEAP, description="Priced to sell."))

    assert get_suspicions() == {}


def test_cleared_suspicion_reopens_for_another_outlying_price(import_rows):
    import_rows(*NEIGHBORS, CHEAP)
    moderate_property(get_listing("cheap").id, ModerationAction.CLEAR)

    import_rows(replace(CHEAP, price=400))

    assert get_suspicions() == {"cheap": ["priceOutlier"]}


def test_zip_has_a_median_from_five_homes_on(import_rows, buyer_client):
    import_rows(*NEIGHBORS[:4])
    path = f"/properties/{get_listing(NEIGHBORS[0].source_id).id}"
    assert buyer_client.get(path).json["zipMedianPricePerSqft"] is None

    import_rows(NEIGHBORS[4])

    assert buyer_client.get(path).json["zipMedianPricePerSqft"] == 250


def test_areas_list_cities_by_their_active_listings(import_rows, buyer_client):
    import_rows(
        *NEIGHBORS,
        ListingRecordFactory(zip="60657"),
        ListingRecordFactory(zip="98109"),
        ListingRecordFactory(zip="02134", status=PropertyStatus.SOLD),
    )

    response = buyer_client.get("/listing-areas")

    areas = [(area["city"], area["listingCount"], area["zips"]) for area in response.json["items"]]
    assert areas == [("Chicago", 6, ["60614", "60657"]), ("Seattle", 1, ["98109"])]
    assert response.query_count == 2
