"""Socket.IO updates. Any process can emit; Redis carries the event to the process that holds the socket."""

from datetime import timedelta
from typing import Any, cast
from uuid import UUID

from flask import Flask, current_app, request
from flask import session as socket_session
from flask_socketio import SocketIO, join_room

from joulebook.auth.sessions import find_session
from joulebook.services import build_redis_key, get_services
from joulebook.settings import Settings

MAX_CLIENT_MESSAGE_BYTES = 4096
SOCKET_INDEX_TTL = timedelta(days=30)
SOCKET_INDEX_KEY_NAME = "socket_index_key"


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
    socket_session[SOCKET_INDEX_KEY_NAME] = socket_index_key = build_socket_index_key(session.id)
    redis = get_services().redis
    redis.sadd(socket_index_key, get_socket_id())
    redis.expire(socket_index_key, SOCKET_INDEX_TTL)
    return True


def remove_connection(_reason: object = None) -> None:
    get_services().redis.srem(socket_session[SOCKET_INDEX_KEY_NAME], get_socket_id())


def get_socket_id() -> str:
    return cast(str, cast(Any, request).sid)


def emit_to_user(user_id: UUID, event: str, payload: dict[str, Any]) -> None:
    """Send a JSON payload to the connected devices of user_id. Call it after the commit."""
    get_socketio().emit(event, payload, to=build_user_room(user_id))


def disconnect_session_sockets(session_id: UUID) -> None:
    redis = get_services().redis
    socket_index_key = build_socket_index_key(session_id)
    for socket_id in cast(set[bytes], redis.smembers(socket_index_key)):
        get_socketio().server.disconnect(socket_id.decode())  # type: ignore[attr-defined]
    redis.delete(socket_index_key)


def get_socketio() -> SocketIO:
    return cast(SocketIO, current_app.extensions["socketio"])


def build_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def build_socket_index_key(session_id: UUID) -> str:
    return build_redis_key(f"sockets:{session_id}")
