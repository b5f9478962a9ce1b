#!/bin/sh
# Starts the server's processes, and the app's command if that is passed as the argument.
# npm puts concurrently on PATH, and Poetry the Python tools.
set -e

python -m dev.prepare

worker="celery --app dev.worker --quiet worker --pool solo --without-gossip --without-mingle"

exec concurrently --kill-others --names api,worker,background,consumer,tools,app \
  "exec gunicorn --config python:dev.gunicorn_config" \
  "exec $worker --queues celery --hostname celery@%h --beat --scheduler celery.beat:Scheduler" \
  "exec $worker --queues background,tesla --hostname background@%h" \
  "exec python -m dev.consumer" \
  "exec python -m dev.control.server" \
  "$@"
