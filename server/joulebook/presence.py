"""Which devices hold a socket. It is kept in PostgreSQL, so that a Redis restart does not silence them.

Rows expire by the system time, not by the injected clock, because they stand for real connections.
"""

from collections.abc import Collection, Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from joulebook.auth.models import AuthSession, SocketConnection
from joulebook.bulk import is_any_of
from joulebook.database import db

RENEWAL_INTERVAL = timedelta(minutes=5)
# Removes the sockets of an API process that died.
CONNECTION_TTL = timedelta(hours=1)


def add_connection(socket_id: str, session_id: UUID) -> None:
    expires_at = datetime.now(UTC) + CONNECTION_TTL
    db.session.add(SocketConnection(socket_id=socket_id, session_id=session_id, expires_at=expires_at))
    db.session.commit()


def renew_connection(socket_id: str) -> None:
    expires_at = datetime.now(UTC) + CONNECTION_TTL
    db.session.execute(update(SocketConnection).filter_by(socket_id=socket_id).values(expires_at=expires_at))
    db.session.commit()


def delete_connection(socket_id: str) -> None:
    db.session.execute(delete(SocketConnection).filter_by(socket_id=socket_id))
    db.session.commit()


def delete_expired_connections() -> None:
    db.session.execute(delete(SocketConnection).where(SocketConnection.expires_at <= datetime.now(UTC)))


def list_socket_ids(session_ids: Collection[UUID]) -> Sequence[str]:
    statement = select(SocketConnection.socket_id).where(SocketConnection.session_id.in_(session_ids))
    return db.session.scalars(statement).all()


def filter_connected_user_ids(user_ids: Collection[UUID]) -> set[UUID]:
    statement = select(AuthSession.user_id).join(SocketConnection).where(is_any_of(AuthSession.user_id, user_ids))
    return set(db.session.scalars(statement))
