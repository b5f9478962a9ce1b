"""Faults in the deployment's scratch database. Nothing here reaches another database."""

from contextlib import contextmanager

import psycopg

from dev.waiting import wait_until

CREATE_FAILING_FUNCTION = """
    CREATE OR REPLACE FUNCTION reject_row() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        RAISE EXCEPTION 'rejected %', concat(OLD, NEW) USING DETAIL = concat(OLD, NEW);
    END $$
"""
COUNT_BLOCKED_SESSIONS = "SELECT count(*) FROM pg_locks WHERE NOT granted AND %s = ANY(pg_blocking_pids(pid))"
TERMINATE_OTHER_SESSIONS = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
"""


class TableLock:
    def __init__(self, connection):
        self._connection = connection

    def wait_for_blocked_sessions(self, expected_count=1):
        backend_id = self._connection.info.backend_pid
        wait_until(
            lambda: self._connection.execute(COUNT_BLOCKED_SESSIONS, [backend_id]).fetchone()[0] >= expected_count,
            f"{expected_count} sessions to block on the table lock",
        )

    def drop_other_connections(self):
        self._connection.execute(TERMINATE_OTHER_SESSIONS)


@contextmanager
def lock_table(database_url, table_name, mode):
    """Stop a process in the middle of its transaction, at its first statement that conflicts with mode."""
    with psycopg.connect(database_url) as connection:
        connection.execute(f"LOCK TABLE {table_name} IN {mode} MODE")
        yield TableLock(connection)


@contextmanager
def reject_rows(database_url, event, table_name, condition):
    """Fail the matching writes with an error that quotes the whole row, as a constraint violation does."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(CREATE_FAILING_FUNCTION)
        connection.execute(
            f"CREATE TRIGGER reject_row BEFORE {event} ON {table_name} "
            f"FOR EACH ROW WHEN ({condition}) EXECUTE FUNCTION reject_row()"
        )
        try:
            yield
        finally:
            connection.execute(f"DROP TRIGGER reject_row ON {table_name}")


def try_delete_users(database_url):
    """Return False when the deletion lost a deadlock with a running worker."""
    try:
        with psycopg.connect(database_url) as connection:
            connection.execute("DELETE FROM users")
    except psycopg.errors.DeadlockDetected:
        return False
    return True
