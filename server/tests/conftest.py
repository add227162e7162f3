"""Tests run on a throwaway PostgreSQL database with the real migrations and real commits."""

import os
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from uuid import uuid4

import flask_migrate
import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import make_url, text

from dev.address_policy import LoopbackAllowedPolicy
from dev.database import create_database_if_missing, drop_database
from dev.outbox import FakeMailer, FakePushSender, FakeSmsSender, Outbox
from dormer.app import create_app
from dormer.core.database import Base, db
from dormer.core.events import socketio
from dormer.core.rate_limits import RateLimiter
from dormer.core.services import Services
from dormer.core.settings import Settings
from tests.accounts.factories import FAST_HASH_METHOD, UserFactory
from tests.agents.factories import AgentFactory, AgentLinkFactory
from tests.api_client import ApiClient, issue_token
from tests.clock import FakeClock
from tests.fit.fake_scorer import FakeFitScorer

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("seeded")


def create_services(outbox, clock):
    return Services(
        sms_sender=FakeSmsSender(outbox),
        push_sender=FakePushSender(outbox),
        mailer=FakeMailer(outbox),
        listing_feed=None,
        fit_scorer=FakeFitScorer(),
        clock=clock,
        address_policy=LoopbackAllowedPolicy(),
        cpu_executor=ThreadPoolExecutor(1),
    )


@pytest.fixture(scope="session")
def migrated_app():
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://"))
    url = server_url.set(database=f"dormer_test_{uuid4().hex}").render_as_string(False)
    create_database_if_missing(url)
    settings = Settings(
        database_url=url, secret_key="test", redis_url=None, password_hash_method=FAST_HASH_METHOD
    )
    app = create_app(settings, create_services(Outbox(), FakeClock()))
    app.testing = True
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    drop_database(url)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def outbox():
    return Outbox()


@pytest.fixture
def app(migrated_app, outbox, clock):
    """The app, inside an app context, with empty tables and new stand-ins."""
    migrated_app.extensions.update(
        services=create_services(outbox, clock), rate_limiter=RateLimiter(None)
    )
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        tables = reversed(Base.metadata.sorted_tables)
        db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()


@pytest.fixture
def replace_services(app):
    def replace_members(**members):
        app.extensions["services"] = replace(app.extensions["services"], **members)

    return replace_members


@pytest.fixture
def guest_client(app):
    return ApiClient(app)


@pytest.fixture
def sign_in(app):
    return lambda user: ApiClient(app, issue_token(user))


@pytest.fixture
def buyer(app):
    return UserFactory()


@pytest.fixture
def buyer_client(sign_in, buyer):
    return sign_in(buyer)


@pytest.fixture
def agent(app):
    return AgentFactory(display_name="Dana Agent")


@pytest.fixture
def agent_client(sign_in, agent):
    return sign_in(agent)


@pytest.fixture
def link(buyer, agent):
    return AgentLinkFactory(buyer_id=buyer.id, agent_id=agent.id)


@pytest.fixture
def connect_socket(app):
    """Open a Socket.IO test client with a token. `get_received()` returns its events."""
    sockets = []

    def connect(token):
        with app.app_context():
            sockets.append(socketio.test_client(app, auth={"token": token}))
        return sockets[-1]

    yield connect
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()
