from uuid import uuid4

import pytest

from tests.matching.helpers import create_homes, format_ids, list_ids


@pytest.fixture
def ids(buyer_client):
    """Four homes, added to View first in this order."""
    home_ids = format_ids(*create_homes(4))
    for home_id in home_ids:
        buyer_client.put(f"/triage/{home_id}", {"state": "viewFirst"})
    return home_ids


def list_order(client, state="viewFirst"):
    return list_ids(client.get("/triage", query={"state": state}).json["items"])


def test_view_first_appends_new_homes(buyer_client, ids):
    assert list_order(buyer_client) == ids


def test_saved_shows_the_newest_first(buyer_client, ids):
    for home_id in ids:
        buyer_client.put(f"/triage/{home_id}", {"state": "saved"})

    assert list_order(buyer_client, "saved") == ids[::-1]


def test_repeating_the_state_keeps_the_position(buyer_client, ids):
    buyer_client.put(f"/triage/{ids[0]}", {"state": "viewFirst"})

    assert list_order(buyer_client) == ids


def test_undo_with_the_old_rank_restores_the_position(buyer_client, ids):
    rank = buyer_client.get(f"/triage/{ids[1]}").json["rank"]
    buyer_client.put(f"/triage/{ids[1]}", {"state": "dismissed"})

    buyer_client.put(f"/triage/{ids[1]}", {"state": "viewFirst", "rank": rank})

    assert list_order(buyer_client) == ids


def test_new_order_persists_when_replayed(buyer_client, ids):
    new_order = [ids[2], ids[0], ids[3], ids[1]]

    for _ in range(2):
        buyer_client.put("/triage-order", {"propertyIds": new_order})

    assert list_order(buyer_client) == new_order


def test_homes_that_the_order_omits_keep_their_positions(buyer_client, ids):
    buyer_client.put("/triage-order", {"propertyIds": [ids[2], ids[0]]})

    assert list_order(buyer_client) == [ids[2], ids[1], ids[0], ids[3]]


def test_order_ignores_removed_unknown_and_repeated_ids(buyer_client, ids):
    buyer_client.delete(f"/triage/{ids[0]}")

    buyer_client.put("/triage-order", {"propertyIds": [str(uuid4()), *ids[::-1], ids[3]]})

    assert list_order(buyer_client) == [ids[3], ids[2], ids[1]]
