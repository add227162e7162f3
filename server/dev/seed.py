"""Fills an empty development database."""

from importlib import import_module
from importlib.util import find_spec

from sqlalchemy import exists, select

from dormer.accounts.models import User
from dormer.core.database import db


def seed_database() -> None:
    if db.session.scalar(select(exists().select_from(User))):
        return
    for name in ("sample_listings", "sample_accounts"):
        if find_spec(f"dev.{name}"):
            getattr(import_module(f"dev.{name}"), f"seed_{name}")()
            db.session.commit()
