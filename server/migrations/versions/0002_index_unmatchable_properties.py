"""Index the properties that cannot be matches."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_index(
        "ix_properties_unmatchable",
        "properties",
        ["id"],
        postgresql_where=sa.text("status <> 'active' OR NOT geo_verified"),
    )


def downgrade() -> None:
    op.drop_index("ix_properties_unmatchable")
