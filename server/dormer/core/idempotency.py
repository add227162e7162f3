"""Stores the response of a write under its Idempotency-Key, so that a retry repeats nothing."""

import hashlib
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from celery.schedules import crontab
from flask import request
from sqlalchemy import bindparam, delete, insert, select
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import Base, CreationTime, UserId, db
from dormer.core.errors import InvalidInputError
from dormer.core.locks import acquire_transaction_lock
from dormer.core.services import get_now
from dormer.core.tasks import periodic_task

MAX_KEY_LENGTH = 128
# Must exceed the time for which the app keeps a queued write.
RETENTION = timedelta(days=45)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    response_body: Mapped[str]
    created_at: Mapped[CreationTime] = mapped_column(index=True)


_select_record = select(IdempotencyRecord.request_hash, IdempotencyRecord.response_body).where(
    IdempotencyRecord.user_id == bindparam("user_id"), IdempotencyRecord.key == bindparam("key")
)
_insert_record = insert(IdempotencyRecord)


def run_once(user_id: UUID, key: str, run_write: Callable[[], str]) -> str:
    """Return the response body of `run_write`, or the stored one if `key` was already used."""
    if len(key) > MAX_KEY_LENGTH or not (key.isascii() and key.isprintable()):
        raise InvalidInputError(
            "invalid_idempotency_key",
            f"Idempotency-Key must be at most {MAX_KEY_LENGTH} printable ASCII characters",
        )
    target = f"{request.method} {request.full_path} ".encode()
    request_hash = hashlib.sha256(target + request.get_data()).digest()

    # A concurrent retry waits here until the first request commits or rolls back.
    acquire_transaction_lock(f"idempotency:{user_id}:{key}")
    record_key = {"user_id": user_id, "key": key}
    record = db.session.connection().execute(_select_record, record_key).one_or_none()
    if record is None:
        response_body = run_write()
        values = {"request_hash": request_hash, "response_body": response_body}
        db.session.connection().execute(_insert_record, record_key | values)
        return response_body
    if record.request_hash != request_hash:
        raise InvalidInputError(
            "idempotency_key_reused", f"Idempotency-Key {key} was used for a different request"
        )
    return str(record.response_body)


def delete_responses_about(subject_id: UUID, *, user_id: UUID) -> None:
    """Delete the responses to `user_id` that hold `subject_id`, so that a replay runs anew."""
    db.session.execute(
        delete(IdempotencyRecord).where(
            IdempotencyRecord.user_id == user_id,
            IdempotencyRecord.response_body.contains(str(subject_id)),
        )
    )


@periodic_task(crontab(minute="17"))
def delete_expired_records() -> None:
    db.session.execute(
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at < get_now() - RETENTION)
    )
