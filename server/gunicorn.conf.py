# Each connected phone holds a WebSocket, so a worker needs a greenlet per connection, not a thread.
worker_class = "gevent"
worker_connections = 5000
wsgi_app = "joulebook.wsgi:app"
control_socket_disable = True
