from dev.ports import DevPorts

_ports = DevPorts()

bind = f"{_ports.bind_host}:{_ports.api_port}"
worker_class = "gevent"
wsgi_app = "dev.app:create_dev_app()"
loglevel = "warning"
# An open WebSocket would otherwise delay the shutdown for 30 s.
graceful_timeout = 1
