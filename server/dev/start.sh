#!/bin/sh
# Starts the server's processes, and the app's command if that is passed as the argument.
# npm puts concurrently on PATH, and Poetry the Python tools.
set -e

python -m dev.prepare

exec concurrently --kill-others --names api,worker,consumer,tools,app \
  "exec gunicorn --config python:dev.gunicorn_config" \
  "exec celery --app dev.worker --quiet worker --beat --scheduler celery.beat:Scheduler --pool solo --without-gossip --without-mingle" \
  "exec python -m dev.consumer" \
  "exec python -m dev.control.server" \
  "$@"
