"""Delivers CRM events. `next_attempt_at` is the schedule, so a lost task message loses nothing."""

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.schedules import crontab
from sqlalchemy import Select, delete, select

from dormer.agents.access import GRANTS_ACCESS
from dormer.agents.models import AgentLink
from dormer.core.database import db
from dormer.core.events import emit_after_commit
from dormer.core.outbound import REQUEST_TIMEOUT_SECONDS
from dormer.core.services import get_now, get_settings
from dormer.core.tasks import enqueue_after_commit, periodic_task
from dormer.crm.models import CrmConnection, CrmDelivery, DeliveryState
from dormer.crm.schemas import CrmAttemptResult, CrmDeliveryEvent
from dormer.crm.sending import send_payload

BATCH_SIZE = 100
# If a worker dies during a request, the delivery is due again after this time.
LEASE_DURATION = timedelta(seconds=REQUEST_TIMEOUT_SECONDS + 5)
RETENTION = timedelta(days=30)


def start_delivery(delivery: CrmDelivery) -> None:
    """Begin a full series of attempts once the current transaction commits."""
    delivery.state = DeliveryState.PENDING
    delivery.attempts = 0
    delivery.next_attempt_at = get_now()
    _emit_delivery_event(delivery)
    enqueue_after_commit(attempt_delivery, str(delivery.id))


@periodic_task(timedelta(seconds=1))
def enqueue_due_deliveries() -> None:
    statement = _select_due_deliveries().with_only_columns(CrmDelivery.id)
    for delivery_id in db.session.scalars(
        statement.order_by(CrmDelivery.next_attempt_at).limit(BATCH_SIZE)
    ):
        enqueue_after_commit(attempt_delivery, str(delivery_id))


@shared_task
def attempt_delivery(delivery_id: str) -> None:
    """Make one attempt if the delivery is due. A duplicate task message finds it leased."""
    delivery = db.session.scalar(
        _select_due_deliveries()
        .where(CrmDelivery.id == UUID(delivery_id))
        .with_for_update(of=CrmDelivery, skip_locked=True)
    )
    if delivery is None:
        return
    connection = db.session.get_one(CrmConnection, delivery.agent_id)
    lease_end = delivery.next_attempt_at = get_now() + LEASE_DURATION
    # No lock or database connection is held during the request.
    db.session.commit()

    result = send_payload(connection, delivery.payload)

    statement = select(CrmDelivery).filter_by(id=delivery.id, next_attempt_at=lease_end)
    if db.session.scalar(statement.with_for_update()):
        _record_attempt(delivery, result)


@periodic_task(crontab(hour="9", minute="41"))
def delete_old_deliveries() -> None:
    is_old = CrmDelivery.created_at < get_now() - RETENTION
    db.session.execute(delete(CrmDelivery).where(is_old, CrmDelivery.state == DeliveryState.SENT))


def _select_due_deliveries() -> Select[CrmDelivery]:
    """An agent whose license is under review receives nothing until it is approved again."""
    return (
        select(CrmDelivery)
        .join(AgentLink, AgentLink.id == CrmDelivery.link_id)
        .where(CrmDelivery.next_attempt_at <= get_now(), GRANTS_ACCESS)
    )


def _record_attempt(delivery: CrmDelivery, result: CrmAttemptResult) -> None:
    delays_seconds = get_settings().crm_retry_delays_seconds
    delivery.attempts += 1
    delivery.last_attempt_at = get_now()
    delivery.last_error = result.error
    delivery.last_status_code = result.status_code
    delivery.next_attempt_at = None
    if result.ok:
        delivery.state = DeliveryState.SENT
    elif delivery.attempts > len(delays_seconds):
        delivery.state = DeliveryState.FAILED
    else:
        delay = timedelta(seconds=delays_seconds[delivery.attempts - 1])
        delivery.next_attempt_at = get_now() + delay
    _emit_delivery_event(delivery)


def _emit_delivery_event(delivery: CrmDelivery) -> None:
    emit_after_commit(delivery.agent_id, "crm.updated", CrmDeliveryEvent.model_validate(delivery))
