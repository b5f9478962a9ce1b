from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from joulebook.accounts.models import User
from joulebook.database import Base, UserForeignKey, UuidPrimaryKey


class SignInChallenge(Base):
    """The current code and the lockout state of one email address, which need not have an account."""

    __tablename__ = "sign_in_challenges"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes | None]
    expires_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class AuthSession(Base):
    """One signed-in device."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]

    user: Mapped[User] = relationship()


class SocketConnection(Base):
    """A device's open Socket.IO connection."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey(AuthSession.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
