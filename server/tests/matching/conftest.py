from functools import partial

import pytest

from tests.preferences.factories import PreferenceSetFactory


@pytest.fixture
def create_set(buyer):
    return partial(PreferenceSetFactory, buyer_id=buyer.id)


@pytest.fixture
def get_matches(buyer_client):
    def get_match_items(preference_set):
        path = f"/preference-sets/{preference_set.id}/matches"
        return buyer_client.get(path, query={"limit": 100}).json["items"]

    return get_match_items
