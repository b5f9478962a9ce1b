from celery import shared_task

from joulebook.auth.codes import delete_expired_challenges
from joulebook.auth.sessions import delete_idle_sessions
from joulebook.database import db
from joulebook.presence import delete_expired_connections


@shared_task
def purge_expired_credentials() -> None:
    delete_expired_challenges()
    delete_idle_sessions()
    delete_expired_connections()
    db.session.commit()
