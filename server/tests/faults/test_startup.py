import signal

import pytest

from joulebook.settings import Settings
from joulebook.tesla.settings import TeslaSettings
from tests.faults.deployment import COMMANDS, MIGRATION_COMMAND, QUEUE_WORKER_COMMANDS, SERVER_DIRECTORY

DOCS_DIRECTORY = SERVER_DIRECTORY.parent / "docs"


def test_documented_commands_are_those_under_test():
    page = (DOCS_DIRECTORY / "deployment.md").read_text()
    commands = [*COMMANDS.values(), *QUEUE_WORKER_COMMANDS.values(), MIGRATION_COMMAND]

    assert [command for command in commands if f"`{command}`" not in page] == []


def test_every_variable_is_documented():
    pages = (DOCS_DIRECTORY / "deployment.md").read_text() + (DOCS_DIRECTORY / "tesla-link.md").read_text()
    names = [*Settings.model_fields.keys() - {"tesla"}, *(f"tesla_{name}" for name in TeslaSettings.model_fields)]

    assert [name for name in names if f"`{name.upper()}`" not in pages] == []


def test_migration_command_succeeds_without_dev_package(deployment):
    process = deployment.create_process("migration", MIGRATION_COMMAND)

    process.start()

    assert process.wait_for_exit() == 0, process.read_log()


@pytest.mark.parametrize(
    ("name", "variable"), [("api", "SECRET_KEY"), ("worker", "TESLA_TOKEN_KEYS"), ("consumer", "TESLA_CLIENT_SECRET")]
)
def test_missing_secret_refuses_to_start(deployment, request, name, variable):
    process = deployment.create_process(f"{name}-without-secret", COMMANDS[name], omitted_variable=variable)
    process.environment["GUNICORN_CMD_ARGS"] = "--bind 127.0.0.1:0"
    request.addfinalizer(process.kill)

    process.start()

    assert process.wait_for_exit() != 0
    assert f"{variable.lower().removeprefix('tesla_')}\n  Field required" in process.read_log()


def test_consumer_exits_cleanly_on_sigterm(deployment, recording):
    recording.publish_records().wait_for_storage()

    deployment.processes["consumer"].send_signal(signal.SIGTERM)

    assert deployment.processes["consumer"].wait_for_exit() == 0
