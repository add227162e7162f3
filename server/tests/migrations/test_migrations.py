from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dormer.core.database import Base, db


def test_migrated_schema_matches_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []
