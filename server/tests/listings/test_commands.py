import json

import pytest

from tests.listings.queries import get_listing, get_statuses
from tests.preferences.factories import PreferenceSetFactory

HEADER = "id,status,address,zip,lat,lng,price,beds,baths,sqft\n"


def format_row(source_id, status="Active", price="400000", baths="2", sqft="1500"):
    address = f"{ord(source_id)} N Seminary Ave"
    return f"{source_id},{status},{address},60614,41.92,-87.65,{price},3,{baths},{sqft}\n"


@pytest.fixture
def import_file(run_command, write_file):
    return lambda *rows, options=(): run_command(
        "import", write_file(HEADER + "".join(rows)), *options
    )


def list_properties(client, path):
    return {
        item["property"]["sourceId"]: item["property"] for item in client.get(path).json["items"]
    }


def test_import_prints_counts_and_rejections(import_file):
    result = import_file(format_row("A"), format_row("B", price="soon"))

    assert result.exit_code == 0
    assert "1 created, 0 updated, 0 unchanged, 0 skipped, 1 rejected" in result.stdout
    assert "line 3: column 'price', value 'soon' is not a number" in result.stderr


def test_refused_file_fails_and_changes_nothing(import_file):
    result = import_file(format_row("A"), '"unclosed')

    assert (result.exit_code, get_statuses()) == (1, {})
    assert "changed nothing: line 3" in result.stderr


def test_unconfirmed_retirement_fails_and_names_the_option(import_file):
    import_file(format_row("A"), format_row("B"))

    result = import_file(format_row("A"), options=["--complete"])

    assert result.exit_code == 1
    assert "--confirm-retirement" in result.stderr


def test_check_prints_json_lines_and_stores_nothing(run_command, write_file):
    result = run_command("check", write_file(HEADER + format_row("A")))

    listing = json.loads(result.stdout)
    assert (listing["sourceId"], listing["price"], listing["geoVerified"]) == ("A", 400_000, True)
    assert get_statuses() == {}


@pytest.mark.parametrize("list_name", ["matches", "properties"])
def test_only_the_active_listing_is_searchable(import_file, buyer, buyer_client, list_name):
    preference_set = PreferenceSetFactory(buyer_id=buyer.id)

    import_file(format_row("A"), format_row("B", "Pending"), format_row("C", "Contingent"))

    path = f"/preference-sets/{preference_set.id}/{list_name}"
    assert list(list_properties(buyer_client, path)) == ["A"]


def test_saved_home_stays_saved_with_its_new_status(import_file, buyer_client):
    import_file(format_row("A"))
    buyer_client.put(f"/triage/{get_listing('A').id}", {"state": "saved"})

    import_file(format_row("A", "Contingent"))

    assert list_properties(buyer_client, "/triage?state=saved")["A"]["status"] == "pending"


def test_blank_baths_fail_a_minimum_and_blank_area_stays_unknown(import_file, buyer, buyer_client):
    preference_set = PreferenceSetFactory(buyer_id=buyer.id, baths_min=2)

    import_file(format_row("A", baths="2.5"), format_row("B", baths=""), format_row("C", sqft=""))

    matches = list_properties(buyer_client, f"/preference-sets/{preference_set.id}/matches")
    assert {name: (home["baths"], home["sqft"]) for name, home in matches.items()} == {
        "A": (2.5, 1500),
        "C": (2, None),
    }
