import pytest
from sqlalchemy import func, select

from joulebook.database import db
from joulebook.tesla.models import CarLink, TeslaAccount, TeslaCleanup
from joulebook.tesla.service import unlink_user
from joulebook.tesla.tasks import purge_tesla_cleanups
from tests.factories import create_client, create_user


def count_tesla_rows():
    models = (TeslaAccount, CarLink, TeslaCleanup)
    return sum(db.session.scalar(select(func.count()).select_from(model)) for model in models)


def test_removing_one_of_two_cars_removes_only_its_configuration(client, tesla):
    kept_car, removed_car = tesla.link_car(client, "Aurora"), tesla.link_car(client, "Comet")

    response = client.delete(f"/cars/{removed_car['id']}")
    tesla.run_upkeep()

    assert response.status_code == 204
    assert list(tesla.configs) == [kept_car["vin"]]
    assert client.get("/cars").json["items"] == [kept_car]


def test_removing_the_last_car_revokes_the_token(client, tesla):
    client.delete(f"/cars/{tesla.link_car(client)['id']}")

    tesla.run_upkeep()

    assert (tesla.grants, count_tesla_rows()) == ([], 0)


def test_removed_car_can_be_linked_again_as_a_new_car(client, tesla):
    car = tesla.link_car(client)
    client.delete(f"/cars/{car['id']}")

    new_car = tesla.link_car(client)

    assert new_car["id"] != car["id"]
    assert car["vin"] in tesla.configs


def test_car_of_another_user_cannot_be_removed(client, tesla):
    car = tesla.link_car(client)

    assert create_client(create_user()).delete(f"/cars/{car['id']}").status_code == 404


def test_unlinking_a_user_removes_configurations_and_revokes_the_token(user, client, tesla):
    tesla.link_car(client)

    unlink_user(user.id)
    db.session.commit()
    tesla.run_upkeep()

    assert (tesla.configs, tesla.grants, count_tesla_rows()) == ({}, [], 0)


def test_account_deletion_completes_during_an_outage_and_the_removal_is_retried(client, tesla):
    tesla.link_car(client)
    tesla.set_outage("unavailable")
    response = client.delete("/account")
    tesla.run_upkeep()
    config_count_during_outage = len(tesla.configs)
    tesla.set_outage(None)

    tesla.run_upkeep(minutes=2)

    assert (response.status_code, config_count_during_outage) == (204, 1)
    assert (tesla.configs, tesla.grants, count_tesla_rows()) == ({}, [], 0)


@pytest.mark.parametrize(("outage_days", "expected_count"), [(6, 2), (7, 0)])
def test_cleanups_that_tesla_never_answers_are_deleted_after_seven_days(client, tesla, outage_days, expected_count):
    tesla.link_car(client)
    tesla.set_outage("unavailable")
    client.delete("/account")
    tesla.run_upkeep(days=outage_days)

    purge_tesla_cleanups()

    assert count_tesla_rows() == expected_count
