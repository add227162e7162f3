"""The application factory that every entry point calls."""

from pathlib import Path
from typing import Any, Literal

import pydantic_core
from flask.json.provider import DefaultJSONProvider
from flask_migrate import Migrate
from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from dormer.accounts.sockets import register_socket_handlers
from dormer.core import health
from dormer.core.database import db
from dormer.core.errors import Problem, handle_validation_error, register_error_handlers
from dormer.core.events import socketio
from dormer.core.logs import register_request_logs
from dormer.core.rate_limits import RateLimiter
from dormer.core.routing import register_routers
from dormer.core.services import Services
from dormer.core.settings import Settings
from dormer.core.tasks import create_celery
from dormer.registry import COMMAND_GROUPS, ROUTERS, TASK_MODULES

MAX_BODY_BYTES = 1024 * 1024
MAX_SOCKET_MESSAGE_BYTES = 4096
MIGRATIONS_DIRECTORY = Path(__file__).parents[1] / "migrations"


class StrictJsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        """Unlike the json module, raise ValueError on deep nesting, NaN and lone surrogates."""
        return pydantic_core.from_json(s, allow_inf_nan=False)


def create_app(
    settings: Settings, services: Services, async_mode: Literal["threading", "gevent"] = "threading"
) -> OpenAPI:
    app = OpenAPI(
        "dormer",
        info=Info(title="Dormer API", version="1"),
        security_schemes={"bearer": {"type": "http", "scheme": "bearer"}},
        validation_error_model=Problem,
        validation_error_callback=handle_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    app.json = StrictJsonProvider(app)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": settings.database_pool_size,
            "pool_timeout": 10,
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC -c jit=off"},
        },
    )
    app.extensions.update(
        settings=settings,
        services=services,
        rate_limiter=RateLimiter(settings.redis_url),
    )

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    register_request_logs(app)
    register_error_handlers(app)
    app.register_blueprint(health.blueprint)
    register_routers(app, ROUTERS)
    for commands in COMMAND_GROUPS:
        app.cli.add_command(commands)
    app.extensions["celery"] = create_celery(app, settings, TASK_MODULES)
    socketio.init_app(
        app,
        async_mode=async_mode,
        message_queue=settings.redis_url,
        transports=["websocket"],
        # The token in `auth` is the only credential, so a socket's origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
    )
    register_socket_handlers()
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app
