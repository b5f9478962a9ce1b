"""Serves the control API, the SMTP sink and the fake Tesla in one process."""

import logging
from threading import Thread

import click
from aiosmtpd.controller import Controller
from werkzeug.serving import make_server

from dev.app import create_dev_services
from dev.control.routes import blueprint
from dev.fake_tesla import control as fake_tesla_control
from dev.fake_tesla.app import create_fake_tesla_app
from dev.fake_tesla.state import FakeTeslaStore
from dev.mail_sink import MailSink
from dev.ports import LOOPBACK_HOST, DevPorts
from dev.settings import TEST_LOGIN_EMAIL
from joulebook.app import JoulebookApp, create_app
from joulebook.services import Services


def create_control_app(services: Services, mail_sink: MailSink) -> JoulebookApp:
    app = create_app(services)
    # TRUSTED_HOSTS keeps a web page from reaching this API through DNS rebinding.
    app.config.update(TRUSTED_HOSTS=["localhost", LOOPBACK_HOST], MAX_CONTENT_LENGTH=None)
    app.extensions["mail_sink"] = mail_sink
    app.register_api(blueprint)
    app.register_api(fake_tesla_control.blueprint)
    return app


def serve_dev_tools() -> None:
    ports, services, mail_sink = DevPorts(), create_dev_services(), MailSink()
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    Controller(mail_sink, hostname=LOOPBACK_HOST, port=ports.smtp_port, server_hostname="localhost").start()

    fake_tesla_store = FakeTeslaStore(services.redis, services.settings.redis_namespace)
    fake_tesla_app = create_fake_tesla_app(fake_tesla_store, services.clock.get_now)
    fake_tesla_server = make_server(ports.bind_host, ports.fake_tesla_port, fake_tesla_app, threaded=True)
    Thread(target=fake_tesla_server.serve_forever, daemon=True).start()

    control_app = create_control_app(services, mail_sink)
    control_server = make_server(LOOPBACK_HOST, ports.control_port, control_app, threaded=True)
    click.echo(f"API: http://{ports.find_device_host()}:{ports.api_port}")
    click.echo(f"Control API: http://{LOOPBACK_HOST}:{ports.control_port}/dev")
    click.echo(f"Test login: {TEST_LOGIN_EMAIL} (its sign-in code is printed here)")
    control_server.serve_forever()


if __name__ == "__main__":
    serve_dev_tools()
