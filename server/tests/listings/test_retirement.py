import pytest

from dormer.core.database import db
from dormer.listings.enums import ModerationAction
from dormer.listings.feed import FeedError, ListingBatch, NextPageNotice, RejectedRow
from dormer.listings.importer import import_batch
from dormer.listings.moderation import moderate_property
from tests.listings.factories import ListingRecordFactory
from tests.listings.queries import get_listing, get_statuses

RECORDS = {source_id: ListingRecordFactory(source_id=source_id) for source_id in "ABCDEFGH"}


def select_records(source_ids):
    return [RECORDS[source_id] for source_id in source_ids]


def list_retired_ids():
    return sorted(name for name, status in get_statuses().items() if status == "offMarket")


@pytest.fixture(autouse=True)
def import_whole_feed(import_rows):
    import_rows(*RECORDS.values(), is_complete=True)


def test_listing_missing_from_a_complete_batch_is_off_market(import_rows):
    import_rows(*select_records("ACDEFGH"), is_complete=True)

    assert list_retired_ids() == ["B"]


def test_retired_listing_that_returns_is_active(import_rows):
    import_rows(*select_records("ACDEFGH"), is_complete=True)

    import_rows(*RECORDS.values(), is_complete=True)

    assert list_retired_ids() == []


def test_batch_that_fails_halfway_changes_nothing():
    def read_rows():
        yield from [*select_records("ABCDEFG"), ListingRecordFactory(source_id="Z")]
        raise FeedError("connection lost")

    with pytest.raises(FeedError):
        import_batch(ListingBatch("default", "key", read_rows, is_complete=True), print)
    db.session.rollback()

    assert get_statuses() == dict.fromkeys("ABCDEFGH", "active")


def test_partial_batch_retires_nothing(import_rows):
    import_rows(*select_records("ACDEFGH"))

    assert list_retired_ids() == []


def test_complete_batch_retires_nothing_of_another_feed(import_rows):
    import_rows(ListingRecordFactory(), feed_name="other", is_complete=True)

    assert list_retired_ids() == []


def test_listing_whose_row_was_rejected_stays(import_rows):
    import_rows(*select_records("CDEFGH"), RejectedRow("line 2", "bad", "A"), is_complete=True)

    assert list_retired_ids() == ["B"]


@pytest.mark.parametrize("gap", [RejectedRow("line 9", "too few cells"), NextPageNotice()])
def test_batch_with_a_gap_retires_nothing(import_rows, gap):
    result = import_rows(*select_records("ABCDEFG"), gap, is_complete=True)

    assert list_retired_ids() == []
    assert result.retirement_refusal


def test_more_than_a_quarter_is_not_retired_unconfirmed(import_rows):
    result = import_rows(*select_records("DEFGH"), is_complete=True)

    assert list_retired_ids() == []
    assert "3 of the feed's 8 listings" in result.retirement_refusal


def test_more_than_a_quarter_is_retired_when_confirmed(import_rows):
    import_rows(*select_records("DEFGH"), is_complete=True, is_retirement_confirmed=True)

    assert list_retired_ids() == ["A", "B", "C"]


def test_listing_retired_while_hidden_is_restored_as_off_market(import_rows):
    moderate_property(get_listing("B").id, ModerationAction.HIDE)
    import_rows(*select_records("ACDEFGH"), is_complete=True)
    assert get_statuses()["B"] == "hidden"

    moderate_property(get_listing("B").id, ModerationAction.RESTORE)

    assert list_retired_ids() == ["B"]
