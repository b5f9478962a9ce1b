"""The entry point of gunicorn."""

import gc

from joulebook.app import create_app
from joulebook.logs import configure_logging

app = create_app()
configure_logging()
# Otherwise each full collection traverses the objects of every imported module, and stalls a request.
gc.freeze()
# A response allocates thousands of short-lived containers. The default of 700 would collect many times in each.
gc.set_threshold(20_000)
