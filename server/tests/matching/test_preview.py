from tests.listings.factories import PropertyFactory
from tests.matching.helpers import create_homes


def preview_draft(client, **draft):
    return client.post("/preference-previews", draft).json


def test_preview_counts_the_area_and_the_homes_that_fit(buyer_client):
    create_homes(101, features=["garage"])
    PropertyFactory()
    PropertyFactory(features=["garage"], price=900_000)

    preview = preview_draft(buyer_client, zips=["60614"], priceMax=450_000, mustHaves=["garage"])

    assert (preview["areaCount"], preview["fitCount"]) == (103, 101)


def test_draft_without_an_area_has_no_homes(buyer_client):
    PropertyFactory()

    preview = preview_draft(buyer_client)

    assert (preview["areaCount"], preview["fitCount"]) == (0, 0)


def test_preview_lists_recognized_attributes_except_removed_ones(buyer_client):
    preview = preview_draft(
        buyer_client, lifestyle="no private pool, a hot tub", removedAttributes=["hot_tub"]
    )

    assert [(item["key"], item["sign"]) for item in preview["attributes"]] == [("private_pool", -1)]


def test_preview_says_when_text_about_residents_was_not_used(buyer_client):
    assert preview_draft(buyer_client, lifestyle="young neighbors")["hasIgnoredText"]


def test_a_home_with_some_must_haves_counts_only_if_its_score_is_a_match(buyer_client):
    PropertyFactory(features=["garage", "yard"])
    PropertyFactory(features=["garage"])

    preview = preview_draft(buyer_client, zips=["60614"], mustHaves=["garage", "yard", "pool"])

    assert preview["fitCount"] == 1
