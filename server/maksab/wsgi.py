"""The production entry point of gunicorn (`app`), the Celery worker (`celery`) and the flask command."""

import logging.config

from maksab.ai.openai_provider import create_ai_provider
from maksab.app import create_app
from maksab.auth.codes import generate_random_code
from maksab.billing.verifier import create_purchase_verifier
from maksab.config import Config
from maksab.logs import build_logging_config
from maksab.mail.smtp import SmtpMailer, SmtpSettings
from maksab.services import Services

logging.config.dictConfig(build_logging_config())

config = Config()
app = create_app(
    config,
    Services(
        mailer=SmtpMailer(SmtpSettings()),
        generate_code=generate_random_code,
        purchase_verifier=create_purchase_verifier(config),
        ai_provider=create_ai_provider(config),
    ),
)
celery = app.extensions["celery"]
