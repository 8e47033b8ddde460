"""gunicorn reads this file from the working directory."""

import gc
import os

from maksab.logs import build_logging_config

wsgi_app = "maksab.wsgi:app"
bind = f"{os.environ.get('HOST', '127.0.0.1')}:{os.environ.get('PORT', '8000')}"

# With gevent an open socket costs a greenlet, not a thread. The application must not be preloaded: psycopg detects
# gevent when it is imported.
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_connections = 4000

# Longer than a proxy's usual idle timeout of 60 s, so that the proxy never reuses a connection that is being closed.
keepalive = 75
# The app gives up on a call after 15 s.
graceful_timeout = 15
control_socket_disable = True

logconfig_dict = build_logging_config()


def post_worker_init(_worker: object) -> None:
    # A page of records allocates enough to trigger full collections, which would otherwise visit every imported object.
    gc.freeze()
