"""A write that begins while an operator pauses the agent leaves that agent nothing."""

import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select, text

from dormer.agents.models import AgentStatus
from dormer.agents.profiles import get_profile, set_status
from dormer.core.database import db
from dormer.deals.listing_updates import notify_deal_participants
from dormer.notifications.models import Notification
from tests.showings.factories import ShowingFactory

LOCK_WAIT_TIMEOUT_SECONDS = 10
IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


def run_during_pause(agent, run_write):
    """Pause `agent`, and commit only once `run_write` waits for a lock or has finished."""
    db.session.commit()
    set_status(get_profile(agent.id, lock=True), AgentStatus.PENDING)
    db.session.flush()
    deadline = time.monotonic() + LOCK_WAIT_TIMEOUT_SECONDS
    with ThreadPoolExecutor(1) as executor:
        write = executor.submit(run_write)
        while not (write.done() or db.session.scalar(IS_BLOCKING) or time.monotonic() > deadline):
            continue
        db.session.commit()
        return write.result()


def list_notification_titles(user):
    return db.session.scalars(select(Notification.title).filter_by(user_id=user.id)).all()


def test_message_is_refused(buyer, buyer_client, agent, link):
    path = f"/threads/{buyer.id}_{agent.id}/messages"

    response = run_during_pause(agent, lambda: buyer_client.request("POST", path, {"text": "Hi"}))

    assert response.json["code"] == "thread_not_found"
    assert list_notification_titles(agent) == []


def test_new_link_is_not_announced(buyer_client, agent):
    body = {"agentCode": "DANA2345"}

    response = run_during_pause(agent, lambda: buyer_client.request("PUT", "/agent-link", body))

    assert response.json["isPaused"]
    assert list_notification_titles(agent) == []


def test_listing_update_reaches_only_the_buyer(app, buyer, agent, link):
    property_id = ShowingFactory(link=link).property_id

    def announce_status():
        with app.app_context():
            return notify_deal_participants([property_id])

    assert run_during_pause(agent, announce_status) == {(buyer.id, property_id)}
