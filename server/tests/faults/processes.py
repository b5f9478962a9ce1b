"""Child processes that log to a file and can be signaled and restarted."""

import os
import socket
import subprocess

from dev.ports import LOOPBACK_HOST
from dev.processes import kill_process_group

WAIT_TIMEOUT_SECONDS = 120


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


class ChildProcess:
    """Runs in its own process group, so that a signal also reaches the children that it forks."""

    def __init__(self, arguments, environment, working_directory, log_path):
        self.arguments = arguments
        self.environment = environment
        self.working_directory = working_directory
        self.log_path = log_path
        self._process = None

    @property
    def is_running(self):
        return self._process is not None and self._process.poll() is None

    def start(self):
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self.arguments,
                env=self.environment,
                cwd=self.working_directory,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def send_signal(self, signal_number):
        os.killpg(self._process.pid, signal_number)

    def wait_for_exit(self):
        return self._process.wait(WAIT_TIMEOUT_SECONDS)

    def kill(self):
        if self._process:
            kill_process_group(self._process)

    def read_log(self):
        return self.log_path.read_text() if self.log_path.exists() else ""
