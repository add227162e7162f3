from sqlalchemy import func, select

from dormer.core.database import db


def acquire_transaction_lock(name: str) -> None:
    """Wait until no other transaction holds `name`, then hold it until this one ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
