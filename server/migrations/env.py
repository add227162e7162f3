"""Runs Alembic on the Flask app's engine."""

from alembic import context

from dormer.core.database import Base, db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # A migration that waits for a lock blocks every request that queues behind it.
        context.execute("SET LOCAL lock_timeout = '10s'")
        context.run_migrations()
