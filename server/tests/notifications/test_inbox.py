from sqlalchemy import delete

from dormer.core.database import db
from dormer.notifications.models import Notification, NotificationKind
from dormer.notifications.service import NewNotification, create_notification
from tests.accounts.factories import UserFactory


def notify_user(user, title="3 new matches"):
    create_notification(
        NewNotification(user_id=user.id, kind=NotificationKind.NEW_MATCH, ref_id="1", title=title)
    )


def list_titles(response):
    return [item["title"] for item in response.json["items"]]


def test_inbox_pages_newest_first(buyer, buyer_client):
    for title in "ABC":
        notify_user(buyer, title)

    first_page = buyer_client.get("/notifications", query={"limit": 2})
    cursor = first_page.json["nextCursor"]
    second_page = buyer_client.get("/notifications", query={"limit": 2, "cursor": cursor})

    assert list_titles(first_page) + list_titles(second_page) == ["C", "B", "A"]
    assert second_page.json["nextCursor"] is None


def test_inbox_query_count_is_constant(buyer, buyer_client):
    for title in "ABC":
        notify_user(buyer, title)

    assert buyer_client.get("/notifications").query_count == 3


def test_inbox_omits_notifications_of_other_users(buyer_client):
    notify_user(UserFactory())

    assert list_titles(buyer_client.get("/notifications")) == []


def test_forged_cursor_is_refused(buyer_client):
    response = buyer_client.get("/notifications", query={"cursor": "WzFd.forged"})

    assert (response.status_code, response.json["code"]) == (422, "invalid_cursor")


def test_reading_one_notification_leaves_the_other_unread(buyer, buyer_client):
    notify_user(buyer)
    notify_user(buyer)
    notification_id = buyer_client.get("/notifications").json["items"][0]["id"]

    buyer_client.post("/notifications/read", {"ids": [notification_id]})

    assert buyer_client.get("/notifications").json["unreadCount"] == 1


def test_notification_after_reading_all_is_unread(buyer, buyer_client):
    notify_user(buyer)
    buyer_client.post("/notifications/read", {})

    notify_user(buyer)

    assert [item["read"] for item in buyer_client.get("/notifications").json["items"]] == [
        False,
        True,
    ]


def test_reading_all_leaves_another_inbox_unread(buyer_client, sign_in):
    other_user = UserFactory()
    notify_user(other_user)

    buyer_client.post("/notifications/read", {})

    assert sign_in(other_user).get("/notifications").json["unreadCount"] == 1


def test_deleted_notification_is_not_counted_as_unread(buyer, buyer_client):
    notify_user(buyer)

    db.session.execute(delete(Notification))

    assert buyer_client.get("/notifications").json["unreadCount"] == 0


def test_title_with_quotes_and_backslashes_is_stored_unchanged(buyer, buyer_client):
    title = 'A "ranch" \\ {100%} \n 🏡'

    notify_user(buyer, title)

    assert list_titles(buyer_client.get("/notifications")) == [title]


def test_socket_event_waits_for_the_commit(buyer, buyer_client, connect_socket):
    socket = connect_socket(buyer_client.token)

    notify_user(buyer)
    assert socket.get_received() == []
    db.session.commit()

    assert [event["name"] for event in socket.get_received()] == ["notification.new"]


def test_rollback_discards_the_socket_event(buyer, buyer_client, connect_socket):
    socket = connect_socket(buyer_client.token)

    notify_user(buyer)
    db.session.rollback()
    UserFactory()

    assert socket.get_received() == []
