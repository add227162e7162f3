"""revision_0001.sql holds sample data as the first release stored it. Never regenerate it."""

from pathlib import Path

import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import func, inspect, select, table, text

from dormer.accounts.models import User
from dormer.core.database import Base, db
from dormer.notifications.models import Notification

FIRST_REVISION_DATA = Path(__file__).with_name("revision_0001.sql")


def count_rows(table_names):
    counts = {
        name: db.session.scalar(select(func.count()).select_from(table(name)))
        for name in table_names
    }
    db.session.commit()
    return counts


def load_first_revision():
    flask_migrate.downgrade(revision="base")
    flask_migrate.upgrade(revision="0001")
    db.session.connection().connection.execute(FIRST_REVISION_DATA.read_text())


def upgrade_to_latest_revision():
    db.session.commit()
    flask_migrate.upgrade()
    # Pooled connections hold prepared statements for the dropped tables.
    db.engine.dispose()


@pytest.fixture
def counts_before_upgrade(app):
    load_first_revision()
    counts = count_rows(inspect(db.engine).get_table_names())
    upgrade_to_latest_revision()
    return counts


def test_migrated_schema_matches_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_upgrade_from_the_first_revision_keeps_every_row(counts_before_upgrade):
    assert counts_before_upgrade["offers"] > 0
    assert count_rows(counts_before_upgrade) == counts_before_upgrade


def test_upgraded_data_opens_through_the_api(counts_before_upgrade, sign_in):
    client = sign_in(db.session.scalar(select(User).filter_by(email="buyer@example.com")))
    paths = ["/preference-sets", "/triage", "/showings", "/offers", "/threads", "/notifications"]

    assert [path for path in paths if not client.get(path).json["items"]] == []


def test_upgrade_keeps_which_notifications_are_read(app):
    load_first_revision()
    mark_half_read = text("UPDATE notifications SET read = sequence % 2 = 0 RETURNING id, read")
    expected = dict(db.session.execute(mark_half_read).all())

    upgrade_to_latest_revision()

    assert set(expected.values()) == {True, False}
    assert dict(db.session.execute(select(Notification.id, Notification.read)).all()) == expected
