"""Locks that span a request to Tesla. They are in Redis, so that neither holder nor waiter uses a database connection.

Commit before taking one.
"""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager, suppress
from uuid import UUID

from redis.exceptions import LockNotOwnedError

from joulebook.services import build_redis_key, get_services, get_settings
from joulebook.tesla.errors import TeslaUnavailableError

# Frees the lock of a killed process. A holder sends at most two requests, each with a connect and a read timeout.
LOCK_LIFETIME_IN_TIMEOUTS = 10


def hold_refresh_lock(account_id: UUID) -> AbstractContextManager[None]:
    """Admit one token refresh of account_id at a time, because a refresh token is single-use."""
    return _hold_lock("refresh", str(account_id))


def hold_config_lock(vin: str) -> AbstractContextManager[None]:
    """Admit one change of vin's telemetry configuration at a time, so that the last one decided is the last applied."""
    return _hold_lock("config", vin)


@contextmanager
def _hold_lock(kind: str, key: str) -> Iterator[None]:
    timeout_seconds = get_settings().tesla.timeout_seconds
    lock = get_services().redis.lock(
        build_redis_key(f"tesla_lock:{kind}:{key}"), timeout=timeout_seconds * LOCK_LIFETIME_IN_TIMEOUTS
    )
    if not lock.acquire(blocking_timeout=timeout_seconds):
        raise TeslaUnavailableError(f"{kind} lock was not released within {timeout_seconds} s")
    try:
        yield
    finally:
        # A Redis restart drops the lock.
        with suppress(LockNotOwnedError):
            lock.release()
