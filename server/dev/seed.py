"""Fills an empty development database."""

from sqlalchemy import exists, select

from dev.sample_accounts import seed_sample_accounts
from dev.sample_listings import seed_sample_listings
from dormer.accounts.models import User
from dormer.core.database import db


def seed_database() -> None:
    if db.session.scalar(select(exists().select_from(User))):
        return
    seed_sample_listings()
    seed_sample_accounts()
    db.session.commit()
