"""Socket.IO events. They only announce a change; the HTTP API holds the data."""

from typing import Literal
from uuid import UUID

from flask_socketio import SocketIO

from dormer.core.after_commit import run_after_response
from dormer.core.schemas import ResponseModel

socketio = SocketIO()

EventName = Literal[
    "message.new",
    "message.read",
    "pref.changed",
    "showing.updated",
    "offer.updated",
    "notification.new",
    "client.updated",
    "crm.updated",
    "letter.updated",
    "link.updated",
]


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_after_commit(user_id: UUID, name: EventName, payload: ResponseModel) -> None:
    data = payload.model_dump(mode="json")
    run_after_response(lambda: socketio.emit(name, data, to=get_user_room(user_id)))
