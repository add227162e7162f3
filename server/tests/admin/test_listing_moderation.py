import pytest

from tests.listings.factories import PropertyFactory


@pytest.fixture
def reported_home(buyer_client):
    home = PropertyFactory(address="12 Elm St")
    buyer_client.post(f"/properties/{home.id}/reports", {"reason": "sold"})
    return home


def moderate_home(operator_client, home, action):
    operator_client.post(f"/admin/properties/{home.id}/moderation", {"action": action})


def count_items(operator_client, **query):
    return len(operator_client.get("/admin/reports", query=query).json["items"])


def test_reported_listing_is_counted_and_listed(operator_client, reported_home):
    response = operator_client.get("/admin/reports")

    assert response.json["items"][0]["reports"][0]["reason"] == "sold"
    assert response.query_count == 4
    assert operator_client.get("/admin/queue-counts").json["listings"] == 1


@pytest.mark.parametrize(
    ("actions", "open_count", "hidden_count"),
    [(["hide"], 0, 1), (["clear"], 0, 0), (["hide", "restore"], 0, 0)],
)
def test_action_moves_the_listing(
    operator_client, reported_home, actions, open_count, hidden_count
):
    for action in actions:
        moderate_home(operator_client, reported_home, action)

    assert count_items(operator_client) == open_count
    assert count_items(operator_client, hidden=True) == hidden_count


def test_actions_are_recorded_newest_first(operator_client, reported_home):
    moderate_home(operator_client, reported_home, "hide")
    moderate_home(operator_client, reported_home, "restore")

    actions = operator_client.get("/admin/actions").json["items"]

    assert [(action["kind"], action["subjectName"]) for action in actions] == [
        ("listingRestored", "12 Elm St"),
        ("listingHidden", "12 Elm St"),
    ]
