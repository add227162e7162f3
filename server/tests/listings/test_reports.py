from uuid import uuid4

import pytest

from dormer.accounts.models import Role
from dormer.core.database import db
from dormer.core.pagination import PageQuery
from dormer.listings.enums import ModerationAction
from dormer.listings.export import export_user_data
from dormer.listings.moderation import (
    count_moderation_queue,
    list_moderation_queue,
    moderate_property,
)
from tests.accounts.factories import UserFactory
from tests.listings.factories import PropertyFactory, ReportFactory

REPORT = {"reason": "wrongPrice", "note": "The sign says $500k."}


@pytest.fixture
def listing(app):
    return PropertyFactory()


@pytest.fixture
def get_detail(buyer_client, listing):
    return lambda: buyer_client.get(f"/properties/{listing.id}").json


def moderate(listing, action):
    moderate_property(listing.id, action)
    db.session.commit()


def list_queued_ids(**options):
    return [item.property.id for item in list_moderation_queue(PageQuery(), **options).items]


@pytest.mark.parametrize(("buyer_count", "is_flagged"), [(2, False), (3, True)])
def test_three_buyers_flag_the_listing(sign_in, listing, get_detail, buyer_count, is_flagged):
    for _ in range(buyer_count):
        sign_in(UserFactory()).post(f"/properties/{listing.id}/reports", REPORT)

    assert get_detail()["flaggedInaccurate"] is is_flagged


def test_one_buyer_counts_once(buyer_client, listing, get_detail):
    for _ in range(3):
        buyer_client.post(f"/properties/{listing.id}/reports", REPORT)

    assert (get_detail()["reportCount"], get_detail()["reportedByMe"]) == (1, True)


def test_operator_hears_of_the_first_and_the_flagging_report(sign_in, listing):
    operator_client = sign_in(UserFactory(role=Role.OPERATOR))

    for _ in range(4):
        sign_in(UserFactory()).post(f"/properties/{listing.id}/reports", REPORT)

    notifications = operator_client.get("/notifications").json["items"]
    assert [notification["refId"] for notification in notifications] == ["listings"] * 2


def test_agent_cannot_report(sign_in, listing):
    client = sign_in(UserFactory(role=Role.AGENT))

    assert client.post(f"/properties/{listing.id}/reports", REPORT).status_code == 403


def test_report_of_an_unknown_listing_is_not_found(buyer_client):
    assert buyer_client.post(f"/properties/{uuid4()}/reports", REPORT).status_code == 404


def test_long_note_is_refused_at_its_field(buyer_client, listing):
    response = buyer_client.post(f"/properties/{listing.id}/reports", REPORT | {"note": "x" * 501})

    assert [error["field"] for error in response.json["errors"]] == ["note"]


def test_reports_are_rate_limited(buyer_client, listing):
    responses = [buyer_client.post(f"/properties/{listing.id}/reports", REPORT) for _ in range(21)]

    assert [response.status_code for response in responses[-2:]] == [201, 429]


def test_clear_removes_the_flag_and_the_queue_entry(listing, get_detail):
    ReportFactory.create_batch(3, property_id=listing.id)

    moderate(listing, ModerationAction.CLEAR)

    assert (get_detail()["flaggedInaccurate"], count_moderation_queue()) == (False, 0)


def test_hide_moves_the_listing_to_the_hidden_list(listing):
    ReportFactory(property_id=listing.id)

    moderate(listing, ModerationAction.HIDE)

    assert (list_queued_ids(), list_queued_ids(hidden=True)) == ([], [listing.id])


def test_restore_makes_the_listing_active(listing, get_detail):
    moderate(listing, ModerationAction.HIDE)

    moderate(listing, ModerationAction.RESTORE)

    assert get_detail()["status"] == "active"


def test_queue_pages_from_the_most_reported(listing):
    ReportFactory.create_batch(2, property_id=listing.id)
    other_report = ReportFactory()

    first_page = list_moderation_queue(PageQuery(limit=1))
    second_page = list_moderation_queue(PageQuery(limit=1, cursor=first_page.next_cursor))

    assert [item.property.id for item in first_page.items + second_page.items] == [
        listing.id,
        other_report.property_id,
    ]


def test_export_holds_only_the_buyers_own_reports(buyer):
    ReportFactory(buyer_id=buyer.id, note="Mine")
    ReportFactory(note="Another buyer's")

    assert [report["note"] for report in export_user_data(buyer.id)["listingReports"]] == ["Mine"]
