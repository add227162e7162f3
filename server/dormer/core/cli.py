"""Support for `flask` commands."""

import click
from sqlalchemy import inspect
from sqlalchemy.exc import OperationalError

from dormer.core.database import db, describe_connection_error


def require_database() -> None:
    """End the command with one sentence unless the database is reachable and migrated."""
    try:
        is_migrated = inspect(db.engine).has_table("alembic_version")
    except OperationalError as error:
        raise click.ClickException(describe_connection_error(error)) from None
    if not is_migrated:
        raise click.ClickException("The database has no tables: run `flask db upgrade` first.")
