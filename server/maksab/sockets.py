"""Tells an account's devices, over Socket.IO, that there is something to pull.

A socket joins only the room of its session, and events are addressed to the sessions that exist in PostgreSQL. A
revoked session therefore receives nothing, even if the order to disconnect it was lost.
"""

from collections.abc import Iterable
from uuid import UUID

import socketio
from flask import Flask, current_app
from flask_socketio import SocketIO, join_room

from maksab.auth.sessions import authenticate_token, list_session_ids
from maksab.config import Config
from maksab.context import begin_transaction
from maksab.errors import convert_to_api_error

RECORDS_CHANGED_EVENT = "records_changed"
MAX_MESSAGE_BYTES = 8 * 1024


class DisconnectingManager(socketio.Manager):
    """Disconnects a room's sockets when the room is closed."""

    server: socketio.Server

    def close_room(self, room: str, namespace: str | None = None) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)


class ClientManager(socketio.RedisManager, DisconnectingManager):
    """RedisManager relays `close_room` to every process, where it reaches DisconnectingManager."""


def accept_connection(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        identity = authenticate_token(token if isinstance(token, str) else None)
    except Exception as error:
        raise socketio.exceptions.ConnectionRefusedError(convert_to_api_error(error).body.code) from None
    join_room(str(identity.session_id))


def register_sockets(app: Flask, config: Config) -> None:
    server = SocketIO(
        app,
        async_mode="gevent",
        transports=["websocket"],
        client_manager=ClientManager(
            config.redis_url,
            channel=f"{config.redis_key_prefix}:sockets",
            redis_options={"socket_connect_timeout": 1, "socket_timeout": 1},
        ),
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # Turns off the Origin check: a socket authenticates with a token, which another site's page does not have.
        cors_allowed_origins=[],
    )
    server.on_event("connect", accept_connection)


def get_socket_server() -> SocketIO:
    server: SocketIO = current_app.extensions["socketio"]
    return server


def notify_sessions(session_ids: Iterable[UUID]) -> None:
    # Socket.IO broadcasts to everyone when the list of rooms is empty.
    if rooms := [str(session_id) for session_id in session_ids]:
        get_socket_server().emit(RECORDS_CHANGED_EVENT, to=rooms)


def notify_account(account_id: UUID) -> None:
    """Make the account's devices pull. Call it after the commit, outside a transaction. Survives a Redis outage."""
    with begin_transaction() as session:
        session_ids = list_session_ids(session, account_id)
    notify_sessions(session_ids)


def disconnect_sessions(session_ids: Iterable[UUID]) -> None:
    for session_id in session_ids:
        get_socket_server().close_room(str(session_id))
