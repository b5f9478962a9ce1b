"""The production processes, started with the commands of docs/deployment.md in a directory without dev/."""

import sys
from pathlib import Path

import requests

from dev.fake_tesla.settings import build_tesla_settings
from dev.kafka import MockKafkaCluster
from dev.ports import LOOPBACK_HOST
from dev.processes import convert_settings_to_environment
from dev.waiting import wait_until
from tests.faults.processes import WAIT_TIMEOUT_SECONDS, ChildProcess, find_free_port
from tests.faults.servers import HttpServer, RedisServer, SmtpServer

SERVER_DIRECTORY = Path(__file__).parents[2]
RELEASE_FILE_NAMES = ("joulebook", "migrations", "alembic.ini", "gunicorn.conf.py")
MIGRATION_COMMAND = "alembic upgrade head"
COMMANDS = {
    "api": "gunicorn",
    "worker": "celery --app joulebook.worker worker --concurrency 2 --without-gossip --without-mingle",
    "beat": "celery --app joulebook.worker beat --scheduler celery.beat:Scheduler",
    "consumer": "flask --app joulebook.app telemetry consume",
}
QUEUE_WORKER_COMMANDS = {
    queue: f"celery --app joulebook.worker worker --queues {queue} --hostname {queue}@%h "
    f"--concurrency {concurrency} --without-gossip --without-mingle"
    for queue, concurrency in {"celery": 2, "background": 4, "tesla": 4}.items()
}
NAMESPACE = "faults"
SIGN_IN_ADDRESS_REQUEST_COUNT = 5


class Deployment:
    def __init__(self, directory, database_url):
        self.directory = directory
        self.database_url = database_url
        self.api_port = find_free_port()
        self.api_url = f"http://{LOOPBACK_HOST}:{self.api_port}"
        self.redis = RedisServer(directory)
        self.kafka = MockKafkaCluster(NAMESPACE)
        self.smtp = SmtpServer()
        self.tesla = HttpServer()
        self.tesla_settings = build_tesla_settings(self.tesla.url)
        self.environment = self._build_environment()
        for name in RELEASE_FILE_NAMES:
            (directory / name).symlink_to(SERVER_DIRECTORY / name)
        # A message creates the topic, which the consumer would otherwise find only at its next metadata refresh.
        self.kafka.produce_messages([("", b"")])
        self.processes = {name: self.create_process(name, command) for name, command in COMMANDS.items()}

    def create_process(self, name, command, omitted_variable=None):
        environment = {key: value for key, value in self.environment.items() if key != omitted_variable}
        # `poetry -C server install` gives the console scripts a relative shebang, which fails in another directory.
        arguments = [sys.executable, "-m", *command.split()]
        return ChildProcess(arguments, environment, self.directory, self.directory / f"{name}.log")

    def start_stopped_processes(self):
        for process in self.processes.values():
            if not process.is_running:
                process.start()
        wait_until(self.is_healthy, "GET /health to return 200")

    def is_healthy(self):
        try:
            return self.send_request("GET", "/health").ok
        except requests.ConnectionError:
            return False

    def send_request(self, method, path, token=None, forwarded_for=None, **options):
        headers = {"Authorization": token and f"Bearer {token}", "X-Forwarded-For": forwarded_for}
        return requests.request(method, self.api_url + path, headers=headers, timeout=WAIT_TIMEOUT_SECONDS, **options)

    def read_logs(self):
        return "\n".join(process.read_log() for process in self.processes.values())

    def _build_environment(self):
        tesla_variables = convert_settings_to_environment(self.tesla_settings)
        return {f"TESLA_{name}": value for name, value in tesla_variables.items()} | {
            "PATH": str(Path(sys.executable).parent),
            "PYTHONUNBUFFERED": "1",
            "TMPDIR": str(self.directory),
            "GUNICORN_CMD_ARGS": f"--bind {LOOPBACK_HOST}:{self.api_port}",
            "DATABASE_URL": self.database_url,
            "REDIS_URL": self.redis.url,
            "REDIS_NAMESPACE": NAMESPACE,
            "SECRET_KEY": "fault-tests-secret-key-0123456789abcdef",
            # The mock cluster holds a rebalance for as long as the session timeout.
            "TELEMETRY_BROKER_URL": f"{self.kafka.url}?session.timeout.ms=4000&heartbeat.interval.ms=300",
            "SMTP_URL": f"smtp://{LOOPBACK_HOST}:{self.smtp.port}",
            "MAIL_FROM": "Joulebook <no-reply@joulebook.example>",
            "TRUSTED_PROXY_COUNT": "1",
            "SIGN_IN_ADDRESS_LIMIT": f"{SIGN_IN_ADDRESS_REQUEST_COUNT} per hour",
            "API_SESSION_LIMIT": "10000 per minute",
            "EXPORT_LIMIT": "10000 per minute",
        }
