"""Authenticates sockets, and closes those whose session another instance revoked."""

import logging
import time
from typing import cast

from flask import Flask, request
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import join_room
from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import SQLAlchemyError

from dormer.accounts.models import LoginSession
from dormer.accounts.sessions import find_session
from dormer.accounts.socket_registry import close_sockets, session_ids_by_socket_id
from dormer.core.database import db
from dormer.core.events import get_user_room, socketio

logger = logging.getLogger(__name__)

REVOCATION_CHECK_INTERVAL_SECONDS = 1


def _get_socket_id() -> str:
    return cast(str, request.sid)  # type: ignore[attr-defined]


def authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = find_session(token) if isinstance(token, str) else None
    except SQLAlchemyError:
        raise SocketRefusedError("database_unavailable") from None
    if session is None or not session.user.phone_verified:
        raise SocketRefusedError("unauthorized")
    session_ids_by_socket_id[_get_socket_id()] = session.id
    join_room(get_user_room(session.user_id))


def unregister_socket(_reason: str) -> None:
    session_ids_by_socket_id.pop(_get_socket_id(), None)


def close_revoked_sockets() -> None:
    session_ids = set(session_ids_by_socket_id.copy().values())
    if session_ids:
        is_connected = LoginSession.id == any_(literal(list(session_ids), ARRAY(Uuid)))
        existing_ids = set(db.session.scalars(select(LoginSession.id).where(is_connected)))
        close_sockets(session_ids - existing_ids)


def watch_revoked_sessions(app: Flask) -> None:
    """Run forever. Reading PostgreSQL means that a revocation survives the loss of Redis."""
    while True:
        time.sleep(REVOCATION_CHECK_INTERVAL_SECONDS)
        try:
            with app.app_context():
                close_revoked_sockets()
        except SQLAlchemyError:
            logger.warning("Could not check the sessions of open sockets")


def register_socket_handlers() -> None:
    socketio.on_event("connect", authenticate_socket)
    socketio.on_event("disconnect", unregister_socket)
