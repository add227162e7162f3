from sqlalchemy import select

from dormer.core.database import db
from dormer.listings.models import Property


def get_listing(source_id):
    db.session.expire_all()
    return db.session.scalars(select(Property).where(Property.source_id == source_id)).one()


def get_statuses():
    return dict(db.session.execute(select(Property.source_id, Property.status)).all())
