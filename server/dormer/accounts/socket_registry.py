"""The sockets that are open on this process, and the login session of each."""

from uuid import UUID

from dormer.core.events import socketio

session_ids_by_socket_id: dict[str, UUID] = {}


def close_sockets(session_ids: set[UUID]) -> None:
    for socket_id, session_id in session_ids_by_socket_id.copy().items():
        if session_id in session_ids:
            socketio.server.disconnect(socket_id, ignore_queue=True)
