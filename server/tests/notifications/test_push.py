from hashlib import sha256

from sqlalchemy import select

from dev.outbox import FakePushSender
from dormer.core.database import db
from dormer.core.services import SendError
from dormer.notifications.models import Notification, NotificationKind
from dormer.notifications.service import NewNotification, create_notification
from dormer.notifications.tasks import send_due_pushes
from tests.accounts.factories import UserFactory


class FailingPushSender:
    def send(self, token, title, body, data):
        raise SendError


def notify_user(user):
    create_notification(
        NewNotification(user_id=user.id, kind=NotificationKind.MESSAGE, ref_id="1", title="Hello")
    )
    db.session.commit()


def list_push_tokens(outbox):
    return [entry.to for entry in outbox.list_entries("push")]


def test_notification_is_pushed_once(buyer, buyer_client, outbox):
    buyer_client.patch("/me", {"pushToken": "device"})

    notify_user(buyer)
    send_due_pushes()

    assert list_push_tokens(outbox) == ["device"]


def test_push_names_the_channel_of_its_session(buyer, buyer_client, replace_services):
    channel_ids = []

    class RecordingPushSender:
        def send(self, token, title, body, data):
            channel_ids.append(data["channelId"])

    buyer_client.patch("/me", {"pushToken": "device"})
    replace_services(push_sender=RecordingPushSender())

    notify_user(buyer)

    assert channel_ids == [f"session-{sha256(buyer_client.token.encode()).hexdigest()[:16]}"]


def test_muted_kind_is_not_pushed(buyer, buyer_client, outbox):
    buyer_client.patch("/me", {"pushToken": "device", "mutedNotificationKinds": ["message"]})

    notify_user(buyer)

    assert list_push_tokens(outbox) == []


def test_token_moves_to_the_next_user_of_the_device(buyer, buyer_client, sign_in, outbox):
    buyer_client.patch("/me", {"pushToken": "device"})
    sign_in(UserFactory()).patch("/me", {"pushToken": "device"})

    notify_user(buyer)

    assert list_push_tokens(outbox) == []


def test_failed_push_still_fills_the_inbox(buyer, buyer_client, replace_services):
    buyer_client.patch("/me", {"pushToken": "device"})
    replace_services(push_sender=FailingPushSender())

    notify_user(buyer)

    assert buyer_client.get("/notifications").json["unreadCount"] == 1


def test_failed_push_is_retried(buyer, buyer_client, replace_services, outbox, clock):
    buyer_client.patch("/me", {"pushToken": "device"})
    replace_services(push_sender=FailingPushSender())
    notify_user(buyer)
    replace_services(push_sender=FakePushSender(outbox))

    clock.advance(minutes=1)
    send_due_pushes()

    assert list_push_tokens(outbox) == ["device"]


def test_inbox_row_is_not_locked_during_a_push(buyer, buyer_client, replace_services):
    unlocked_ids = []

    class ProbingPushSender:
        def send(self, token, title, body, data):
            with db.engine.connect() as connection:
                statement = select(Notification.id).with_for_update(skip_locked=True)
                unlocked_ids.extend(connection.scalars(statement))

    buyer_client.patch("/me", {"pushToken": "device"})
    replace_services(push_sender=ProbingPushSender())

    notify_user(buyer)

    assert len(unlocked_ids) == 1


def test_notification_from_before_a_device_registered_is_not_pushed(buyer, buyer_client, outbox):
    notify_user(buyer)
    buyer_client.patch("/me", {"pushToken": "device"})

    send_due_pushes()

    assert list_push_tokens(outbox) == []
