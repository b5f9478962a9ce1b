from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select, text

from dev.waiting import wait_until
from joulebook.accounts.tasks import erase_deleted_records
from joulebook.database import Base, db
from joulebook.telemetry.scheduling import create_missing_logbooks, lock_logbooks
from tests.factories import create_car, create_client, create_trip, create_user
from tests.history import record_history


def list_nonempty_tables():
    return [
        name
        for name, table in Base.metadata.tables.items()
        if db.session.scalar(select(func.count()).select_from(table))
    ]


@pytest.mark.usefixtures("car")
def test_deletion_ends_every_sign_in(user, client):
    second_device = create_client(user)

    client.delete("/account")

    assert second_device.get("/account").status_code == 401


def test_deletion_leaves_no_row_in_any_table(tesla, car, client, clock):
    record_history(car, client, clock)

    client.delete("/account")
    erase_deleted_records()
    tesla.run_upkeep()

    assert list_nonempty_tables() == []


def test_deletion_keeps_other_users_records(client):
    other_user = create_user()
    trip = create_trip(create_car(other_user))

    client.delete("/account")
    erase_deleted_records()

    assert create_client(other_user).get(f"/trips/{trip.id}").status_code == 200


@pytest.mark.usefixtures("car")
def test_email_signs_in_to_a_new_account_before_the_erasure_has_run(user, client, anonymous_client, mailer):
    email = user.email
    client.delete("/account")

    anonymous_client.post("/auth/code", json={"email": email})
    response = anonymous_client.post("/auth/verify", json={"email": email, "code": mailer.emails[-1].subject[:6]})

    assert response.json["isNewAccount"] is True


def test_erasure_waits_for_a_worker_that_is_writing_the_cars_rows(car, client):
    create_missing_logbooks([car.id])
    db.session.commit()
    client.delete("/account")
    worker_id = db.session.scalar(select(func.pg_backend_pid()))
    is_worker_blocking = text("SELECT bool_or(:id = ANY(pg_blocking_pids(pid))) FROM pg_locks WHERE NOT granted")
    lock_logbooks([car.id])

    with ThreadPoolExecutor() as executor:
        erasure = executor.submit(erase_deleted_records.apply, throw=True)
        wait_until(lambda: db.session.scalar(is_worker_blocking, {"id": worker_id}), "the erasure to block")
        create_trip(car)

    erasure.result()
    assert list_nonempty_tables() == []
