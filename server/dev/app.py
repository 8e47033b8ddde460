"""The dev entry point of gunicorn (`app`), the Celery worker (`celery`) and the flask command."""

import logging

from flask_cors import CORS

from dev.config import load_dev_config
from dev.services import create_dev_services
from maksab.app import create_app

# Plain logs with exception messages, which production's formatter leaves out.
logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(name)s: %(message)s", force=True)
logging.getLogger("maksab").setLevel(logging.WARNING)

app = create_app(load_dev_config(), create_dev_services())
celery = app.extensions["celery"]

# The browser preview runs on another port of this machine.
CORS(app, origins=[r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"], max_age=3600)
