"""Socket.IO connections and their rooms.

A client may send `{token}` as its `auth` payload, and emits `watch` with the rooms of the places
and events that it displays. The server emits `update`, and `resync` after missing any update.
"""

import logging
from typing import Annotated

from flask import Flask, request
from flask_socketio import SocketIO, join_room, leave_room, rooms
from gevent import monkey
from pydantic import Field, StringConstraints, TypeAdapter, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from waywell.accounts.models import Role
from waywell.accounts.tokens import find_user_by_token
from waywell.live.listener import NotificationListener
from waywell.live.publish import MODERATORS_ROOM, USER_ROOM_PREFIX, LiveUpdate, get_user_room

logger = logging.getLogger(__name__)

EVERYONE_ROOM = "everyone"
PUBLIC_ROOM_PREFIXES = ("place:", "event:")
MAX_MESSAGE_BYTES = 4096

PublicRoom = Annotated[str, StringConstraints(pattern=r"^(place|event):[0-9]{1,19}$")]
public_rooms_adapter = TypeAdapter(Annotated[set[PublicRoom], Field(max_length=20)])


def list_private_rooms(token: str) -> list[str]:
    """The rooms that `token` is entitled to now. An unusable token has none."""
    user = find_user_by_token(token)
    if user is None:
        return []
    return [get_user_room(user.id), *([MODERATORS_ROOM] if user.role == Role.MODERATOR else [])]


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id


class LiveServer:
    """The sockets of one web process."""

    def __init__(self, app: Flask) -> None:
        self.app = app
        self.tokens_by_socket_id: dict[str, str] = {}
        self.listener = NotificationListener(
            app.config["SETTINGS"].database_url, self.deliver_update, self.request_resync
        )
        # The type stubs lack `transports` and `server`.
        self.socketio = SocketIO(  # type: ignore[call-arg]
            app,
            async_mode="gevent" if monkey.is_module_patched("socket") else "threading",
            # Long polling would need sticky sessions between web processes.
            transports=["websocket"],
            # No cookie authorises a socket, so another origin gains only what a visitor has.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            # Keeps a client's `watch` messages in order.
            async_handlers=False,
        )
        self.socketio.on_event("connect", self.handle_connect)
        self.socketio.on_event("disconnect", self.handle_disconnect)
        self.socketio.on_event("watch", self.handle_watch)

    def handle_connect(self, auth: object = None) -> bool:
        self.listener.start()
        token = auth.get("token") if isinstance(auth, dict) else None
        if isinstance(token, str) and token.isascii():
            try:
                private_rooms = list_private_rooms(token)
            except SQLAlchemyError:
                logger.error("Refused a socket: the database is unavailable")
                return False
            self.tokens_by_socket_id[get_socket_id()] = token
            for room in private_rooms:
                join_room(room)
        join_room(EVERYONE_ROOM)
        return True

    def handle_disconnect(self, _reason: object = None) -> None:
        self.tokens_by_socket_id.pop(get_socket_id(), None)

    def handle_watch(self, room_names: object = None, *_extra_arguments: object) -> bool:
        """Replace the socket's public rooms. Acknowledges whether `room_names` was valid."""
        try:
            public_rooms = public_rooms_adapter.validate_python(room_names)
        except ValidationError:
            return False
        for room in rooms():
            if room.startswith(PUBLIC_ROOM_PREFIXES):
                leave_room(room)
        for room in public_rooms:
            join_room(room)
        return True

    def deliver_update(self, update: LiveUpdate) -> None:
        if update.room == MODERATORS_ROOM or update.room.startswith(USER_ROOM_PREFIX):
            self.disconnect_unauthorized_sockets(update.room)
        self.socketio.emit("update", update.model_dump(mode="json"), to=update.room)

    def disconnect_unauthorized_sockets(self, room: str) -> None:
        """Checking at delivery covers sign-out, expiry, deletion and demotion alike."""
        server = self.socketio.server  # type: ignore[attr-defined]
        with self.app.app_context():
            for socket_id, _ in list(server.manager.get_participants("/", room)):
                if room not in list_private_rooms(self.tokens_by_socket_id.get(socket_id, "")):
                    server.disconnect(socket_id)

    def request_resync(self) -> None:
        self.socketio.emit("resync", to=EVERYONE_ROOM)
