"""Authenticates sockets, and closes those whose session another instance revoked."""

import logging
import time
from typing import cast

from flask import Flask, request
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import join_room
from sqlalchemy import Uuid, exists, func, select, type_coerce
from sqlalchemy.exc import SQLAlchemyError

from dormer.accounts.models import LoginSession
from dormer.accounts.sessions import find_session
from dormer.accounts.socket_registry import close_sockets, session_ids_by_socket_id
from dormer.core.bulk_rows import ID_ARRAY
from dormer.core.database import db
from dormer.core.events import get_user_room, socketio

logger = logging.getLogger(__name__)

REVOCATION_CHECK_INTERVAL_SECONDS = 1

_connected = func.unnest(ID_ARRAY).table_valued("id").render_derived()
# Returns few rows, however many sockets are open: the check runs between requests.
_select_revoked_ids = select(type_coerce(_connected.c.id, Uuid)).where(
    ~exists().where(LoginSession.id == _connected.c.id)
)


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
    session_ids = list(session_ids_by_socket_id.values())
    if not session_ids:
        return
    if revoked_ids := set(db.session.scalars(_select_revoked_ids, {"ids": session_ids})):
        close_sockets(revoked_ids)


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
