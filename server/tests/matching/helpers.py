from datetime import timedelta

from sqlalchemy import select

from dormer.core.database import db
from dormer.core.services import get_now
from dormer.listings.models import ListingChange
from dormer.matching.models import Match
from dormer.matching.tasks import match_changed_listings
from dormer.notifications.models import Notification
from tests.listings.factories import PropertyFactory


def list_ids(items):
    return [item["property"]["id"] for item in items]


def format_ids(*homes):
    return [str(home.id) for home in homes]


def create_homes(count, **values):
    """Create `count` homes in one commit, the newest first."""
    homes = [
        PropertyFactory.build(listed_at=get_now() - timedelta(days=index + 1), **values)
        for index in range(count)
    ]
    db.session.add_all(homes)
    db.session.commit()
    return homes


def release_home(**values):
    """Create a home as an import does, and run the batch."""
    home = PropertyFactory(**values)
    db.session.add(ListingChange(property_id=home.id))
    run_task(match_changed_listings)
    return home


def change_home(home, **values):
    """Change a home as an import does, and run the batch."""
    db.session.add(
        ListingChange(property_id=home.id, previous_price=home.price, previous_status=home.status)
    )
    for name, value in values.items():
        setattr(home, name, value)
    run_task(match_changed_listings)


def run_task(task):
    db.session.commit()
    task()
    db.session.expire_all()


def load_stored_scores(preference_set):
    statement = select(Match.property_id, Match.score).where(Match.set_id == preference_set.id)
    return dict(db.session.execute(statement).all())


def list_notifications():
    return db.session.scalars(select(Notification).order_by(Notification.sequence)).all()
