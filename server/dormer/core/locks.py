from sqlalchemy import Text, bindparam, func, select

from dormer.core.database import db

_acquire_lock = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("name", type_=Text), 0))
)


def acquire_transaction_lock(name: str) -> None:
    """Wait until no other transaction holds `name`, then hold it until this one ends."""
    db.session.connection().execute(_acquire_lock, {"name": name})
