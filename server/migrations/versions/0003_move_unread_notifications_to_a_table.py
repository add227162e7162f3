"""Replace notifications.read with a table of the unread notifications."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # Otherwise a notification that commits after the copy would count as read.
    op.execute("LOCK TABLE notifications")
    op.create_table(
        "unread_notifications",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_unread_notifications_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "sequence", name="pk_unread_notifications"),
    )
    op.execute(
        "INSERT INTO unread_notifications "
        "SELECT user_id, sequence FROM notifications WHERE NOT read"
    )
    op.drop_index("ix_notifications_unread")
    op.drop_column("notifications", "read")


def downgrade() -> None:
    op.add_column("notifications", sa.Column("read", sa.Boolean()))
    op.execute(
        "UPDATE notifications SET read = NOT EXISTS (SELECT FROM unread_notifications AS unread "
        "WHERE (unread.user_id, unread.sequence) = (notifications.user_id, notifications.sequence))"
    )
    op.alter_column("notifications", "read", nullable=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        postgresql_where=sa.text("NOT read"),
    )
    op.drop_table("unread_notifications")
