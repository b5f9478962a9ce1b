"""The entry point of gunicorn."""

import gc

from joulebook.app import create_app
from joulebook.logs import configure_logging

app = create_app()
configure_logging()
# Otherwise each full collection traverses the objects of every imported module, and stalls a request.
gc.freeze()
