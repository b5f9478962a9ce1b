"""Socket.IO updates. Any process can emit; Redis carries the event to the process that holds the socket."""

import logging
import time
from collections.abc import Iterable
from typing import Any, cast
from uuid import UUID

from flask import Flask, current_app, request
from flask.ctx import AppContext
from flask_socketio import SocketIO, join_room
from sqlalchemy.exc import SQLAlchemyError

from joulebook.auth.sessions import find_session
from joulebook.database import db
from joulebook.presence import RENEWAL_INTERVAL, add_connection, delete_connection, renew_connection
from joulebook.settings import Settings

MAX_CLIENT_MESSAGE_BYTES = 4096

logger = logging.getLogger(__name__)


def init_live_updates(app: Flask, settings: Settings) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        message_queue=settings.redis_url,
        channel=f"{settings.redis_namespace}:socketio",
        async_mode="threading",
        # Without long polling, a load balancer needs no sticky sessions.
        transports=["websocket"],
        # Origin is no protection here: a client authenticates with its token, never with a cookie.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )
    socketio.on_event("connect", accept_connection)
    socketio.on_event("disconnect", remove_connection)


def accept_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = find_session(token) if isinstance(token, str) else None
    if session is None:
        return False
    join_room(build_user_room(session.user_id))
    add_connection(get_socket_id(), session.id)
    get_socketio().start_background_task(renew_until_disconnected, current_app.app_context(), get_socket_id())
    return True


def renew_until_disconnected(app_context: AppContext, socket_id: str) -> None:
    with app_context:
        while True:
            time.sleep(RENEWAL_INTERVAL.total_seconds())
            if not get_socketio().server.rooms(socket_id):  # type: ignore[attr-defined]
                return
            try:
                renew_connection(socket_id)
            except SQLAlchemyError as error:
                db.session.rollback()
                logger.warning("Could not renew a socket's presence: %s", type(error).__name__)


def remove_connection(_reason: object = None) -> None:
    delete_connection(get_socket_id())


def get_socket_id() -> str:
    return cast(str, cast(Any, request).sid)


def emit_to_user(user_id: UUID, event: str, payload: dict[str, Any]) -> None:
    """Send a JSON payload to the connected devices of user_id. Call it after the commit."""
    get_socketio().emit(event, payload, to=build_user_room(user_id))


def disconnect_sockets(socket_ids: Iterable[str]) -> None:
    for socket_id in socket_ids:
        get_socketio().server.disconnect(socket_id)  # type: ignore[attr-defined]


def get_socketio() -> SocketIO:
    return cast(SocketIO, current_app.extensions["socketio"])


def build_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"
