"""Runs the server's production entry points as child processes."""

import json
import os
import signal
import socket
import subprocess
import sys
from collections.abc import Collection
from contextlib import suppress
from pathlib import Path
from typing import NamedTuple

import requests
from pydantic import SecretStr
from pydantic_settings import BaseSettings

from dev.ports import LOOPBACK_HOST
from joulebook.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SECONDS = 60

Process = subprocess.Popen[bytes]


class ApiProcess(NamedTuple):
    process: Process
    port: int

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"


class ServerProcesses:
    """With cpu_ids, every process runs on those cores only. close() kills them all."""

    def __init__(self, settings: Settings, cpu_ids: Collection[int] = ()) -> None:
        self._environment = {**os.environ, **convert_settings_to_environment(settings)}
        self._cpu_ids = cpu_ids
        self._processes: list[Process] = []

    def start_api(self) -> ApiProcess:
        with socket.create_server((LOOPBACK_HOST, 0)) as listener:
            arguments = ["gunicorn", "--bind", f"fd://{listener.fileno()}", "--log-level", "warning"]
            api = ApiProcess(self._start_module(arguments, [listener.fileno()]), listener.getsockname()[1])
        # The port already listens, so the request waits in its backlog until the worker has booted.
        requests.get(f"{api.url}/health", timeout=START_TIMEOUT_SECONDS).raise_for_status()
        return api

    def start_worker(self, concurrency: int, queue: str) -> Process:
        arguments = [f"--concurrency={concurrency}", f"--queues={queue}", f"--hostname={queue}@%h"]
        return self._start_celery("worker", *arguments, "--without-gossip", "--without-mingle")

    def start_beat(self) -> Process:
        return self._start_celery("beat", "--scheduler=celery.beat:Scheduler")

    def start_consumer(self, broker_url: str | None = None) -> Process:
        variables = {"TELEMETRY_BROKER_URL": broker_url} if broker_url else {}
        return self._start_module(["flask", "--app", "joulebook.app", "telemetry", "consume"], **variables)

    def close(self) -> None:
        while self._processes:
            kill_process_group(self._processes.pop())

    def _start_celery(self, *arguments: str) -> Process:
        return self._start_module(["celery", "--app", "joulebook.worker", "--quiet", *arguments])

    def _start_module(self, arguments: list[str], pass_fds: Collection[int] = (), /, **variables: str) -> Process:
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=self._environment | variables,
            stdout=sys.__stderr__,
            pass_fds=pass_fds,
            start_new_session=True,
        )
        self._processes.append(process)
        if self._cpu_ids:
            os.sched_setaffinity(process.pid, self._cpu_ids)
        return process


def kill_process_group(process: Process) -> None:
    if process.returncode is None:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def convert_settings_to_environment(settings: BaseSettings) -> dict[str, str]:
    return {
        name.upper(): json.dumps(value, default=_format_setting)
        if isinstance(value, dict | list)
        else _format_setting(value)
        for name, value in settings.model_dump(exclude_none=True).items()
    }


def _format_setting(value: object) -> str:
    return value.get_secret_value() if isinstance(value, SecretStr) else str(value)
