from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select

from dormer.agents.models import ClientActivity
from dormer.core.database import db
from dormer.listings.enums import PropertyStatus
from dormer.matching.models import Interaction
from dormer.triage.export import export_user_data
from dormer.triage.models import TriageState
from tests.agents.factories import AgentLinkFactory
from tests.listings.factories import PropertyFactory
from tests.matching.helpers import create_homes, format_ids, list_ids, load_stored_scores
from tests.preferences.factories import PreferenceSetFactory
from tests.triage.factories import TriageFactory


@pytest.fixture
def home(app):
    return PropertyFactory()


@pytest.fixture
def preference_set(buyer, home):
    return PreferenceSetFactory(buyer_id=buyer.id)


def triage_home(client, home, state, **values):
    return client.put(f"/triage/{home.id}", {"state": state, **values})


def list_triaged_ids(client, state):
    return list_ids(client.get("/triage", query={"state": state}).json["items"])


def list_interaction_kinds():
    return db.session.scalars(select(Interaction.kind)).all()


def test_home_is_listed_only_under_its_latest_state(buyer_client, home):
    triage_home(buyer_client, home, "saved")

    triage_home(buyer_client, home, "viewFirst")

    assert list_triaged_ids(buyer_client, "viewFirst") == format_ids(home)
    assert list_triaged_ids(buyer_client, "saved") == []


def test_list_counts_every_state_in_four_queries(buyer, buyer_client):
    TriageFactory.create_batch(2, buyer_id=buyer.id)
    TriageFactory(buyer_id=buyer.id, state=TriageState.VIEW_FIRST)
    TriageFactory(state=TriageState.DISMISSED)

    response = buyer_client.get("/triage", query={"state": "saved"})

    assert response.json["counts"] == {"viewFirst": 1, "saved": 2, "dismissed": 0}
    assert response.query_count == 4


def test_saved_home_that_is_pending_stays_with_its_status(buyer_client, home):
    triage_home(buyer_client, home, "saved")

    home.status = PropertyStatus.PENDING

    assert buyer_client.get("/triage").json["items"][0]["property"]["status"] == "pending"


def test_state_of_one_home_is_null_after_removal(buyer_client, home):
    triage_home(buyer_client, home, "saved")
    assert buyer_client.get(f"/triage/{home.id}").json["state"] == "saved"

    buyer_client.delete(f"/triage/{home.id}")

    assert buyer_client.get(f"/triage/{home.id}").json["state"] is None


def test_removing_an_untriaged_home_succeeds(buyer_client, home):
    assert buyer_client.delete(f"/triage/{home.id}").status_code == 204


def test_unknown_home_is_not_found(buyer_client):
    assert buyer_client.put(f"/triage/{uuid4()}", {"state": "saved"}).status_code == 404


def test_dismissal_refills_every_set_to_100(buyer, buyer_client):
    homes = create_homes(101)
    sets = PreferenceSetFactory.create_batch(2, buyer_id=buyer.id)

    triage_home(buyer_client, homes[0], "dismissed", setId=str(sets[0].id))

    expected_ids = {home.id for home in homes[1:]}
    assert [set(load_stored_scores(item)) for item in sets] == [expected_ids, expected_ids]


def test_undoing_a_dismissal_restores_the_match_and_its_score(buyer_client, home, preference_set):
    triage_home(buyer_client, home, "dismissed")

    buyer_client.delete(f"/triage/{home.id}")

    assert (load_stored_scores(preference_set), list_interaction_kinds()) == ({home.id: 80}, [])


def test_only_the_latest_state_is_rewarded(buyer_client, home, preference_set):
    for state in ("saved", "viewFirst", "dismissed", "dismissed"):
        triage_home(buyer_client, home, state)

    assert list_interaction_kinds() == ["dismiss"]


def test_write_that_names_a_deleted_set_is_kept(buyer_client, home, preference_set):
    triage_home(buyer_client, home, "saved", setId=str(uuid4()))

    assert list_interaction_kinds() == ["save"]


def test_concurrent_writes_for_one_home_all_succeed(buyer_client, home, preference_set):
    path = f"/triage/{home.id}"

    with ThreadPoolExecutor(3) as executor:
        responses = executor.map(
            lambda state: buyer_client.request("PUT", path, {"state": state}), TriageState
        )

    assert {response.status_code for response in responses} == {200}
    assert len(list_interaction_kinds()) == 1


def test_linked_agents_feed_shows_the_action(buyer, buyer_client, home):
    AgentLinkFactory(buyer_id=buyer.id)

    triage_home(buyer_client, home, "saved")

    assert db.session.scalars(select(ClientActivity.kind)).all() == ["saved"]


def test_export_holds_triaged_homes(buyer, buyer_client, home):
    triage_home(buyer_client, home, "saved")

    assert [item["address"] for item in export_user_data(buyer.id)["triage"]] == [home.address]
