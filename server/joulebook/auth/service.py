from collections.abc import Sequence

from sqlalchemy import select

from joulebook.accounts.models import User
from joulebook.auth.codes import consume_code
from joulebook.auth.models import AuthSession
from joulebook.auth.schemas import SignInResponse
from joulebook.auth.sessions import create_session
from joulebook.database import db
from joulebook.live import disconnect_sockets
from joulebook.presence import list_socket_ids
from joulebook.services import get_now


def sign_in_with_code(email: str, code: str) -> SignInResponse:
    consume_code(email, code)
    existing_user = db.session.scalar(select(User).where(User.email == email))
    token = create_session(existing_user or User(email=email, created_at=get_now()))
    db.session.commit()
    return SignInResponse(token=token, is_new_account=existing_user is None)


def end_sessions(sessions: Sequence[AuthSession]) -> None:
    socket_ids = list_socket_ids([session.id for session in sessions])
    for session in sessions:
        db.session.delete(session)
    db.session.commit()
    disconnect_sockets(socket_ids)
